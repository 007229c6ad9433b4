import { randomUUID } from 'node:crypto';

import { after, DAY_MS, seoulDate, startOfSeoulDate } from '@wallet/contract';
import { balanceOf, join, logInOperator, topUp, useWorld } from '@wallet/testkit';
import { expect, test } from 'vitest';

import { addCouponProduct } from './products';

const world = useWorld();
const TERMS = { title: 'Film ticket', price: 4000, faceValue: 5000, validDays: 2 };

async function inTheShop() {
  const as = await join(world);
  await topUp(world, as, 10_000);
  const productId = await world.services.runner.run({
    keys: [],
    decide: (step) => addCouponProduct(step, TERMS),
  });
  return {
    as,
    productId,
    buy: (requestId?) =>
      world.call('buyCoupon', { as, requestId, body: { productId, pin: as.pin } }),
    owned: async () => (await world.call('listMyCoupons', { as })).items,
  };
}

const markUsed = (as, { id }) => world.call('markCouponUsed', { as, params: { id } });

test('a purchase debits the price and gives one code, however often it is sent', async () => {
  const { as, productId: id, buy, owned } = await inTheShop();
  expect((await world.call('listCouponProducts', { as })).items[0]).toEqual({ id, ...TERMS });
  expect(await world.call('readCouponProduct', { as, params: { id } })).toEqual({ id, ...TERMS });

  const requestId = randomUUID();
  const [coupon, repeat] = await Promise.all([buy(requestId), buy(requestId)]);
  expect(coupon).toMatchObject({ status: 'unused', code: expect.stringMatching(/^\d{16}$/) });
  expect(await owned()).toEqual([repeat]);
  const wallet = await world.call('readWallet', { as });
  expect(wallet).toMatchObject({ balance: 6000, dailyOutTotal: 4000 });

  const line = await world.call('readTransaction', { as, params: { id: coupon.id } });
  expect(line).toMatchObject({ type: 'coupon', amount: 4000, label: 'Film ticket' });
  expect(coupon.expiresAt).toBe(seoulDate(after(new Date(line.createdAt), 2 * DAY_MS)));
});

test('purchases at once give a code for each debit, and none without', async () => {
  const { as, buy, owned } = await inTheShop();
  const answers = await Promise.allSettled([buy(), buy(), buy()]);
  expect(answers.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['insufficient_balance']);
  expect(await owned()).toHaveLength(2);
  expect(await balanceOf(world, as)).toBe(2000);
});

test('a coupon lasts to the end of its date in Seoul, and a used one stays used', async () => {
  const { as, buy, owned } = await inTheShop();
  const [used, kept] = [await buy(), await buy()];
  const statuses = async () => (await owned()).map(({ status }) => status);
  await expect(markUsed(await join(world), used)).rejects.toMatchObject({ code: 'not_found' });
  expect(await markUsed(as, used)).toEqual(await markUsed(as, used));

  const midnight = after(startOfSeoulDate(kept.expiresAt), DAY_MS);
  await world.sandbox.advance(Math.ceil((midnight - (await world.sandbox.now())) / 1000) - 60);
  expect(await statuses()).toEqual(['unused', 'used']);
  await world.sandbox.advance(60);
  expect(await statuses()).toEqual(['expired', 'used']);
  await expect(markUsed(as, kept)).rejects.toMatchObject({ code: 'coupon_expired' });
});

test('a withdrawn product is sold no more, and its coupons stay valid', async () => {
  const { as, productId, buy, owned } = await inTheShop();
  const coupon = await buy();
  await (await logInOperator(world)).act('withdraw_coupon_product', productId);
  await expect(buy()).rejects.toMatchObject({ code: 'not_found' });
  const { items } = await world.call('listCouponProducts', { as });
  expect(items.map(({ id }) => id)).not.toContain(productId);
  expect(await owned()).toEqual([coupon]);
});
