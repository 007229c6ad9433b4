import type { CouponProduct } from '@wallet/contract';

import type { Changes } from '../ledger';
import type { Find } from '../platform/database/finder';
import { newId } from '../platform/ids';
import { refuse } from '../platform/refusal';

/** A product is never edited, so nobody is charged a price other than the one that they saw. */
export function addCouponProduct(changes: Changes, terms: Omit<CouponProduct, 'id'>): string {
  const id = newId();
  changes.insert('couponProducts', { id, ...terms, onSale: true });
  return id;
}

/** Coupons that were already bought stay valid. */
export function withdrawCouponProduct(changes: Changes, id: string): void {
  changes.update('couponProducts', { id }, { onSale: false });
}

export async function findOnSale(find: Find, id: string): Promise<CouponProduct> {
  const { onSale, ...product } = (await find('couponProducts', { id })) ?? refuse('not_found');
  return onSale ? product : refuse('not_found');
}
