import { after, DAY_MS, seoulDate, type OwnedCoupon } from '@wallet/contract';

import { payForCoupon, recordTransaction, type Member, type Step } from '../ledger';
import { queueReceipt } from '../notices';
import { randomDigits } from '../platform/random-digits';
import { refuse } from '../platform/refusal';
import { findOnSale } from './products';
import type { CouponRow } from './tables';

const COUPON_CODE_DIGITS = 16;

function statusAt(now: Date, { usedAt, validThrough }: CouponRow): OwnedCoupon['status'] {
  if (usedAt) return 'used';
  return seoulDate(now) > validThrough ? 'expired' : 'unused';
}

export const toOwnedCoupon = (coupon: CouponRow, now: Date): OwnedCoupon => ({
  id: coupon.id,
  userId: coupon.memberId,
  productId: coupon.productId,
  title: coupon.title,
  faceValue: coupon.faceValue,
  code: coupon.code,
  status: statusAt(now, coupon),
  expiresAt: coupon.validThrough,
});

export async function buyCoupon(step: Step, member: Member, productId: string) {
  const { title, price: amount, faceValue, validDays } = await findOnSale(step.find, productId);
  const memberId = member.id;
  const { id } = recordTransaction(step, { memberId, type: 'coupon', amount, label: title });
  payForCoupon(step, member, { amount, causeId: id });

  const coupon = {
    memberId,
    id,
    productId,
    title,
    faceValue,
    code: randomDigits(COUPON_CODE_DIGITS),
    validThrough: seoulDate(after(step.now, validDays * DAY_MS)),
    usedAt: null,
  };
  step.insert('coupons', coupon);
  queueReceipt(step, id);
  return toOwnedCoupon(coupon, step.now);
}

export async function markCouponUsed(step: Step, memberId: string, id: string) {
  const coupon = (await step.find('coupons', { memberId, id })) ?? refuse('not_found');
  if (statusAt(step.now, coupon) === 'expired') refuse('coupon_expired');
  const usedAt = coupon.usedAt ?? step.now;
  step.update('coupons', { memberId, id }, { usedAt });
  return toOwnedCoupon({ ...coupon, usedAt }, step.now);
}

export async function hasUnusedCoupon(step: Step, memberId: string): Promise<boolean> {
  const unused = await step.db
    .selectFrom('coupons')
    .select('id')
    .where('memberId', '=', memberId)
    .where('usedAt', 'is', null)
    .where('validThrough', '>=', seoulDate(step.now))
    .limit(1)
    .executeTakeFirst();
  return unused !== undefined;
}
