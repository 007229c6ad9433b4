import { balanceOf, join, openTill, payAtTill, topUp, useWorld } from '@wallet/testkit';
import { expect, test } from 'vitest';

import { DAY_SECONDS } from '../testing';

const world = useWorld();

async function receiptsOf({ email }) {
  await world.settle();
  return (await world.sandbox.mail(email)).filter(({ subject }) => /receipt|영수증/.test(subject));
}

test("the read mark covers what was seen, never moves back, and is the member's own", async () => {
  const member = await join(world);
  const events = await world.events(member);
  const notices = async () => (await world.call('listNotices', { as: member })).items;
  const markRead = ({ id }, as = member) =>
    world.call('markNoticesRead', { as, body: { throughId: id } });
  for (const amount of [10_000, 20_000, 30_000]) await topUp(world, member, amount);
  await events.next('notices');

  const [third, second, first] = await notices();
  await markRead(second);
  await markRead(first);
  await expect(markRead(third, await join(world))).rejects.toMatchObject({ code: 'not_found' });
  expect(await notices()).toMatchObject([
    { kind: 'topup_done', amount: 30_000, unread: true },
    { amount: 20_000, unread: false },
    { amount: 10_000, unread: false },
  ]);
});

test('a top-up, a payment and a coupon each mail a receipt', async () => {
  const as = await join(world, { language: 'en' });
  await topUp(world, as, 50_000);
  await payAtTill(world, as, await openTill(world, { name: 'Corner', discountRate: 25 }), 4000);
  const [payment] = await receiptsOf(as);
  expect(payment.text).toContain('Corner\nAmount: ₩3,000\nDiscount: ₩1,000\n');

  const [{ id: productId }] = (await world.call('listCouponProducts', { as })).items;
  await world.call('buyCoupon', { as, body: { productId, pin: as.pin } });
  expect((await receiptsOf(as)).map(({ subject }) => subject)).toEqual([
    '[Ssamji] Coupon receipt',
    '[Ssamji] Payment receipt',
    '[Ssamji] Top-up receipt',
  ]);
});

test('mail that is down blocks nothing, and the receipt follows in Korean', async () => {
  const member = await join(world, { language: 'ko' });
  await world.sandbox.setModes({ mail: 'down' });
  await topUp(world, member, 10_000);
  expect(await balanceOf(world, member)).toBe(10_000);
  expect(await receiptsOf(member)).toEqual([]);

  await world.sandbox.resetModes();
  await world.sandbox.advance(120);
  expect(await receiptsOf(member)).toMatchObject([
    { subject: '[쌈지] 충전 영수증', text: expect.stringContaining('금액: 10,000원') },
  ]);
});

test('a notice is forgotten after a year', async () => {
  const member = await join(world);
  await topUp(world, member, 10_000);
  const stored = () => world.services.find('notices', { memberId: member.id });

  await world.sandbox.advance(364 * DAY_SECONDS);
  expect(await stored()).toMatchObject({ kind: 'topup_done' });
  await world.sandbox.advance(2 * DAY_SECONDS);
  expect(await stored()).toBeUndefined();
});
