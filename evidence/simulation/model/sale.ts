import { MINUTE_MS } from './calendar';
import type { Person } from './person';

/** Of a pay code, and of a merchant's QR. */
export const CODE_LIFE_MS = 3 * MINUTE_MS;

export type Basket = { price: number; quantity: number; eligible: boolean }[];

export interface Terms {
  discountRate: number;
  pointsEligible: boolean;
}

/** Something that is shown to be paid once: a member's pay code, or a merchant's QR. */
export interface Shown {
  atMs: number;
  isUsed: boolean;
}

export function ringUp(basket: Basket, { discountRate, pointsEligible }: Terms, payer: Person) {
  let [amount, discount] = [0, 0];
  for (const { price, quantity, eligible } of basket) {
    const hundredths = eligible ? price * discountRate : 0;
    const off = (hundredths - (hundredths % 100)) / 100;
    amount += (price - off) * quantity;
    discount += off * quantity;
  }
  const earns = pointsEligible && payer.hasPointsCard;
  return { amount, discount, pointsEarned: earns ? Math.trunc(amount / 1000) : 0 };
}

export const barsOnPaying = ({ atMs, isUsed }: Shown, nowMs: number) => ({
  code_used: isUsed,
  code_expired: nowMs >= atMs + CODE_LIFE_MS,
});
