import type { InferType } from 'yup';

import {
  choiceField,
  dateField,
  idField,
  idParams,
  integerField,
  listOf,
  pageQuery,
  pinField,
  shape,
  stringField,
  wonField,
} from '../fields';
import { defineRoutes } from '../route';

export const couponProductSchema = shape({
  id: idField().required(),
  title: stringField().required(),
  price: wonField().required(),
  faceValue: wonField().required(),
  validDays: integerField().required(),
});
export type CouponProduct = InferType<typeof couponProductSchema>;

export const ownedCouponSchema = shape({
  id: idField().required(),
  userId: idField().required(),
  productId: idField().required(),
  title: stringField().required(),
  faceValue: wonField().required(),
  code: stringField().required(),
  status: choiceField(['unused', 'used', 'expired']).required(),
  /** It is valid to the end of this date in Seoul. */
  expiresAt: dateField().required(),
});
export type OwnedCoupon = InferType<typeof ownedCouponSchema>;

export const couponsRefusals = { coupon_expired: 409 } as const;

export const couponsRoutes = defineRoutes({
  listCouponProducts: {
    method: 'GET',
    path: '/coupons',
    summary: 'The coupons and gift certificates on sale',
    access: 'member',
    query: pageQuery,
    reply: listOf(couponProductSchema),
  },
  readCouponProduct: {
    method: 'GET',
    path: '/coupons/:id',
    summary: 'One product on sale. Its price and terms never change',
    access: 'member',
    params: idParams,
    reply: couponProductSchema,
  },
  buyCoupon: {
    method: 'POST',
    path: '/coupons/buy',
    summary: 'Buys a coupon from the balance',
    access: 'member',
    requestId: 'required',
    body: shape({ productId: idField().required(), pin: pinField().required() }),
    reply: ownedCouponSchema,
  },
  listMyCoupons: {
    method: 'GET',
    path: '/my-coupons',
    summary: "The member's coupons, with their codes",
    access: 'member',
    query: pageQuery,
    reply: listOf(ownedCouponSchema),
  },
  markCouponUsed: {
    method: 'POST',
    path: '/my-coupons/:id/use',
    summary: 'Marks a coupon as used, for good',
    access: 'member',
    params: idParams,
    reply: ownedCouponSchema,
  },
});
