import type { CouponProduct, Won } from '@wallet/contract';

export interface CouponProductRow extends CouponProduct {
  onSale: boolean;
}

export interface CouponRow {
  memberId: string;
  /** Shared with the transaction that paid for it. */
  id: string;
  productId: string;
  title: string;
  faceValue: Won;
  code: string;
  /** The last Seoul date on which it can be used. */
  validThrough: string;
  usedAt: Date | null;
}

declare module '../platform/database/tables' {
  interface Tables {
    couponProducts: CouponProductRow;
    coupons: CouponRow;
  }
}
