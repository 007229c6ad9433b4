import { randomUUID } from 'node:crypto';

import {
  actByLine,
  balanceOf,
  join,
  logIn,
  logInOperator,
  openTill,
  payAtTill,
  startTopup,
  topUp,
  useWorld,
} from '@wallet/testkit';
import { beforeEach, describe, expect, test } from 'vitest';

const world = useWorld();
let operator, member;
beforeEach(async () => {
  await world.sandbox.resetModes();
  [operator, member] = await Promise.all([logInOperator(world), join(world, { language: 'en' })]);
});

const trail = () =>
  world.services.db
    .selectFrom('auditTrail')
    .selectAll()
    .where('operatorName', '=', operator.name)
    .where('act', '!=', 'log_in')
    .orderBy('id')
    .execute();
const history = async () => (await world.call('listTransactions', { as: member })).items;

async function pendingTopup() {
  await world.sandbox.setModes({ provider: 'silent' });
  const topup = await startTopup(world, member, 10_000);
  await world.settle();
  return topup;
}

describe('every act', () => {
  test('needs a reason, which stays in a trail that cannot be rewritten', async () => {
    await expect(operator.act('lock', member.id, { reason: ' ' })).rejects.toThrow('Fill this in');
    await operator.act('lock', member.id, { reason: 'Phone lost' });
    expect(await trail()).toMatchObject([
      { act: 'lock', memberId: member.id, reason: 'Phone lost' },
    ]);

    const { db } = world.services;
    for (const rewrite of [
      db.deleteFrom('auditTrail'),
      db.updateTable('auditTrail').set({ reason: '' }),
    ]) {
      await expect(rewrite.execute()).rejects.toThrow('append-only');
    }
  });

  test('happens once when its form is sent twice', async () => {
    const form = { formId: randomUUID() };
    const lock = () => operator.act('lock', member.id, form);
    await Promise.all([lock(), lock()]);
    await logIn(world, member);
    expect((await world.call('readMe', { as: member })).lockReasons).toEqual(['operator']);

    await operator.act('lift_operator_lock', member.id);
    await lock();
    expect((await world.call('readMe', { as: member })).status).toBe('active');
    expect(await trail()).toMatchObject([{ act: 'lock' }, { act: 'lift_operator_lock' }]);
    const edited = operator.act('lock', member.id, { ...form, reason: 'Edited' });
    await expect(edited).rejects.toThrow('already sent');
  });
});

describe('helping a member back in', () => {
  test('a permitted reset works 72 hours later', async () => {
    await operator.act('permit_reset', member.id);
    await world.sandbox.advance(72 * 3600);
    await actByLine(world, 'reset_both', member, { newPassword: 'fresh1357', newPin: '730194' });
    await logIn(world, Object.assign(member, { password: 'fresh1357' }));
    expect(await balanceOf(world, member)).toBe(0);
  });

  test('a recorded name needs only the own-name check, and is masked in the trail', async () => {
    await operator.act('record_name_change', member.id, { name: ' 홍새별 ' });
    const line = await world.sandbox.addLine({ phone: member.phone, name: '홍새별' });
    expect((await actByLine(world, 'change_name', line)).next).toBe('done');
    expect(await trail()).toMatchObject([{ details: '홍*별' }]);
  });

  test('a released number leaves the member their money', async () => {
    await topUp(world, member, 10_000);
    await operator.act('release_number', member.id);
    const { page } = await operator.open(`/members/${member.id}`);
    expect(page).toContain('no number');
    expect(page).toContain('<dd>₩10,000</dd>');
  });
});

describe('reversing a top-up', () => {
  test('frees a pending one, whose callback then credits nothing', async () => {
    const { id } = await pendingTopup();
    await operator.act('reverse_topup', id);
    await world.sandbox.sendCallback(id);
    expect(await world.call('readWallet', { as: member })).toMatchObject({
      balance: 0,
      reserved: 0,
    });
    expect(await history()).toMatchObject([{ status: 'reversed' }]);
  });

  test('takes a finished one back once, and cancels the charge', async () => {
    await topUp(world, member, 30_000);
    await topUp(world, member, 10_000);
    const [{ id }] = await history();
    const answers = await Promise.all([1, 2].map(() => operator.submit('reverse_topup', id)));
    expect(answers.map(({ status }) => status).sort()).toEqual([303, 404]);
    await world.sandbox.sendCallback(id);
    await world.settle();
    expect(await balanceOf(world, member)).toBe(30_000);
    expect(await world.sandbox.charges(id)).toMatchObject([{ cancelled: true }]);
    expect((await operator.open('/cases')).page).not.toContain(id);
  });

  test('is refused when the balance does not cover it, and for a payment', async () => {
    await topUp(world, member, 10_000);
    await payAtTill(world, member, await openTill(world), 1);
    const [payment, topup] = await history();
    await expect(operator.act('reverse_topup', topup.id)).rejects.toThrow('₩1 short');
    await expect(operator.act('reverse_topup', payment.id)).rejects.toThrow('no such thing');
    expect(await history()).toEqual([payment, topup]);
    expect(await trail()).toEqual([]);
  });
});

test('a payout takes the whole balance and closes, or does nothing', async () => {
  const payOut = (amount) => operator.act('pay_out_and_close', member.id, { amount });
  await topUp(world, member, 25_000);
  await expect(payOut('24,999')).rejects.toThrow('₩25,000');
  await expect(payOut('25,001')).rejects.toThrow('₩1 short');
  const { id } = await pendingTopup();
  await expect(payOut('25,000')).rejects.toThrow('still pending');
  expect(await balanceOf(world, member)).toBe(25_000);

  await operator.act('reverse_topup', id);
  await payOut('₩25,000');
  const { page } = await operator.open(`/members/${member.id}`);
  expect(page).toMatch(/<dd>Closed<\/dd>.*<dd>₩0<\/dd>.*<td>Payout<\/td>/s);
  expect((await trail()).at(-1)).toMatchObject({ details: '₩25,000' });
});

describe('partners', () => {
  const terms = {
    name: 'New Shop',
    category: 'books',
    discountRate: '10',
    pointsEligible: 'false',
  };
  const newestPartner = async () => (await world.call('listPartners', { as: member })).items[0];

  test('a merchant is added, given one key, suspended, and loses the key', async () => {
    await topUp(world, member, 10_000);
    await operator.act('add_merchant', '', terms);
    const { id } = await newestPartner();
    const form = { label: 'Front till', formId: randomUUID() };
    const issue = async () =>
      /<code>(.+)<\/code>/.exec(await operator.act('issue_till_key', id, form))[1];
    const key = await issue();
    expect(await issue()).toBe(key);
    const pay = () => payAtTill(world, member, { key }, 1000);
    expect(await pay()).toMatchObject({ amount: 900 });
    for (const table of ['tillKeys', 'outcomes', 'auditTrail']) {
      const rows = await world.services.db.selectFrom(table).selectAll().execute();
      expect(JSON.stringify(rows)).not.toContain(key);
    }

    await operator.act('change_merchant', id, { ...terms, active: 'false' });
    await expect(pay()).rejects.toMatchObject({ code: 'merchant_suspended' });
    expect((await newestPartner()).id).not.toBe(id);

    const { page } = await operator.open(`/merchants/${id}`);
    const keyIds = page.match(/(?<=revoke_till_key\/)[\w-]+/g);
    expect(keyIds).toHaveLength(1);
    await operator.act('revoke_till_key', keyIds[0]);
    await expect(pay()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('a coupon product takes amounts as they are typed, and keeps a refused form', async () => {
    const product = { title: 'Cake', price: '9,500원', faceValue: '₩10,000', validDays: '90' };
    const { page } = await operator.submit('add_coupon_product', '', {
      ...product,
      price: '95.00',
    });
    expect(page).toMatch(/value="Cake".*value="95.00".*Type a whole number/s);

    await operator.act('add_coupon_product', '', product);
    const { items } = await world.call('listCouponProducts', { as: member });
    expect(items[0]).toMatchObject({
      title: 'Cake',
      price: 9500,
      faceValue: 10_000,
      validDays: 90,
    });
  });
});
