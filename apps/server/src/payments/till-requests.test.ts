import { parseMerchantQr } from '@wallet/contract';
import { balanceOf, logInOperator, openTill, saleOf, useWorld } from '@wallet/testkit';
import { expect, test } from 'vitest';

import { atTheTill, showCode } from './testing';

const world = useWorld();

const show = (till, sale) => world.call('openTillRequest', { as: till, body: sale });
const ask = (till, { id }) => world.call('readTillRequest', { as: till, params: { id } });
const read = (member, { id }) => world.call('readBill', { as: member, params: { id } });
const pay = (member, { id }, pin = member.pin) =>
  world.call('payBill', { as: member, params: { id }, body: { pin } });

test('a member scans, sees the merchant and amount, and pays; the till then hears of it', async () => {
  const { member, till } = await atTheTill(world, { name: 'Corner', discountRate: 25 });
  const request = await show(till, saleOf(4000));
  const bill = await read(member, { id: parseMerchantQr(request.qr).value });
  expect(bill).toMatchObject({ merchant: { name: 'Corner' }, amount: 3000, discount: 1000 });

  await expect(pay(member, bill, '000001')).rejects.toMatchObject({ code: 'wrong_pin' });
  expect(await ask(till, request)).toMatchObject({ status: 'open', approval: null });
  const { transactionId } = await pay(member, bill);
  expect(await balanceOf(world, member)).toBe(7000);

  await world.sandbox.advance(180);
  expect(await ask(till, request)).toMatchObject({ status: 'paid', approval: { transactionId } });
  await expect(ask(await openTill(world), request)).rejects.toMatchObject({ code: 'not_found' });
});

test('of two members who pay one request at once, one is charged', async () => {
  const { member, till } = await atTheTill(world);
  const { member: other } = await atTheTill(world);
  const request = await show(till, saleOf(1000));
  const answers = await Promise.allSettled([pay(member, request), pay(other, request)]);
  expect(answers.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['code_used']);
  expect((await balanceOf(world, member)) + (await balanceOf(world, other))).toBe(19_000);
});

test('a short balance leaves a request open, until it expires', async () => {
  const { member, till } = await atTheTill(world);
  const request = await show(till, saleOf(12_000));
  await expect(pay(member, request)).rejects.toMatchObject({ shortBy: 2000 });
  expect((await ask(till, request)).status).toBe('open');

  await world.sandbox.advance(180);
  await expect(read(member, request)).rejects.toMatchObject({ code: 'code_expired' });
  await expect(pay(member, request)).rejects.toMatchObject({ code: 'code_expired' });
  expect((await ask(till, request)).status).toBe('expired');
});

test('one reference makes one request, and cannot also be charged to a code', async () => {
  const { member, till, scan } = await atTheTill(world);
  const sale = saleOf(1000);
  expect(await show(till, sale)).toEqual(await show(till, sale));
  const token = await showCode(world, member);
  await expect(scan(token, sale)).rejects.toMatchObject({ code: 'request_id_reused' });
});

test('the member pays what was shown, though the discount has since ended', async () => {
  const { member, till } = await atTheTill(world, { discountRate: 25 });
  const request = await show(till, saleOf(4000));
  const operator = await logInOperator(world);
  await operator.act('change_merchant', till.merchantId, {
    name: 'Corner',
    category: 'cafe',
    discountRate: '0',
    pointsEligible: 'false',
    active: 'true',
  });
  expect(await pay(member, request)).toMatchObject({ amount: 3000 });
});
