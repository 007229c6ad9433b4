import { randomUUID } from 'node:crypto';

import type { Approval } from '@wallet/contract';
import { CARD_NUMBER } from '@wallet/testkit/money';

import type { Action, Circle } from '../circle';
import { dateOf, DAY_MS, dayOf } from '../model/calendar';
import { codesOf, type Person } from '../model/person';
import { barsOnPaying, ringUp, type Basket, type Shown } from '../model/sale';
import { expectFields } from '../referee';

/** The wallet forgets old codes in the end, and no rule says when. */
const OLDEST_SHOWN_MS = 20 * DAY_MS;

const pickBasket = (circle: Circle): Basket =>
  Array.from({ length: circle.dice.between(1, 3) }, () => ({
    price: circle.dice.between(1, circle.oneIn(8) ? 400_000 : 20_000),
    quantity: circle.dice.between(1, 4),
    eligible: !circle.oneIn(3),
  }));

function pickShown<Item extends Shown>(circle: Circle, items: Item[]): Item | undefined {
  const isOpen = (shown: Shown) => codesOf(barsOnPaying(shown, circle.nowMs)).length === 0;
  const item = circle.pickItem(items.slice(-3), isOpen);
  return item && circle.nowMs - item.atMs < OLDEST_SHOWN_MS ? item : undefined;
}

function recordPayment(circle: Circle, payer: Person, shown: Shown, { amount }: Approval): void {
  shown.isUsed = true;
  payer.record('payment', amount, circle.nowMs);
}

export const showPayCode: Action = async (circle) => {
  const { nowMs } = circle;
  const owner = circle.dice.pick(circle.members);
  const bars = { paused: nowMs < owner.pausedUntilMs };
  const reply = await circle.act('issuePayToken', owner, { body: { pin: circle.typePin() } }, bars);
  if (!reply) return;
  owner.livePayCode = reply.code;
  circle.payCodes.push({ code: reply.code, owner, atMs: nowMs, isUsed: false });
};

export const scanPayCode: Action = async (circle) => {
  const shown = pickShown(circle, circle.payCodes);
  if (!shown) return false;
  const { code, owner } = shown;
  const [till, items] = [circle.dice.pick(circle.stage.tills), pickBasket(circle)];
  const sale = ringUp(items, till, owner);
  const bars = {
    ...owner.barsOnSpending(sale.amount, circle.nowMs),
    ...barsOnPaying(shown, circle.nowMs),
    ...(owner.livePayCode !== code && { code_expired: true }),
  };
  const body = { code, items, reference: randomUUID() };
  const approval = await circle.referee.try('chargePayToken', { as: till, body }, bars);
  if (!approval) return;
  expectFields('A payment', approval, sale);
  recordPayment(circle, owner, shown, approval);
};

export const showBill: Action = async (circle) => {
  const [till, basket] = [circle.dice.pick(circle.stage.tills), pickBasket(circle)];
  const body = { items: basket, reference: randomUUID() };
  const { id } = await circle.referee.call('openTillRequest', { as: till, body });
  circle.bills.push({ id, basket, terms: till, atMs: circle.nowMs, isUsed: false });
};

export const payBill: Action = async (circle) => {
  const bill = pickShown(circle, circle.bills);
  if (!bill) return false;
  const payer = circle.dice.pick(circle.members);
  const sale = ringUp(bill.basket, bill.terms, payer);
  const bars = {
    ...payer.barsOnSpending(sale.amount, circle.nowMs),
    ...barsOnPaying(bill, circle.nowMs),
  };
  const asked = { params: { id: bill.id }, body: { pin: circle.typePin() } };
  const receipt = await circle.act('payBill', payer, asked, bars);
  if (!receipt) return;
  expectFields('A payment', receipt, sale);
  recordPayment(circle, payer, bill, receipt);
};

export const togglePointsCard: Action = async (circle) => {
  const member = circle.dice.pick(circle.members);
  await (member.hasPointsCard
    ? circle.act('unlinkPointsCard', member, {})
    : circle.act('linkPointsCard', member, { body: { number: CARD_NUMBER } }));
  if (member.isActive) member.hasPointsCard = !member.hasPointsCard;
};

export const buyCoupon: Action = async (circle) => {
  const { dice, nowMs } = circle;
  const member = dice.pick(circle.members);
  const { id: productId, price, validDays } = dice.pick(circle.stage.products);
  const asked = { body: { productId, pin: circle.typePin() } };
  const coupon = await circle.act('buyCoupon', member, asked, member.barsOnSpending(price, nowMs));
  if (!coupon) return;
  const lastDay = dayOf(nowMs) + validDays;
  expectFields('A new coupon', coupon, { status: 'unused', expiresAt: dateOf(lastDay) });
  member.record('coupon', price, nowMs);
  member.unusedCoupons.push({ id: coupon.id, lastDay });
};

export const useCoupon: Action = async (circle) => {
  const member = circle.dice.pick(circle.members);
  const coupon = member.isActive && member.unusedCoupons.pop();
  if (!coupon) return false;
  const bars = { coupon_expired: dayOf(circle.nowMs) > coupon.lastDay };
  await circle.act('markCouponUsed', member, { params: { id: coupon.id } }, bars);
};
