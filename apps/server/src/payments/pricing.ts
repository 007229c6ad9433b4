import { won, type BasketLine, type Won } from '@wallet/contract';

const WON_PER_POINT = 1000;

export interface Price {
  /** What is charged, after the discount. */
  amount: Won;
  discount: Won;
}

/** The discount is floored per unit, so it does not matter how a till groups its lines. */
export function priceBasket(basket: BasketLine[], discountPercent: number): Price {
  let total = 0;
  let discount = 0;
  for (const { price, quantity, eligible } of basket) {
    total += price * quantity;
    if (eligible) discount += Math.floor((price * discountPercent) / 100) * quantity;
  }
  return { amount: won(total - discount), discount: won(discount) };
}

export const pointsFor = (charged: Won): number => Math.floor(charged / WON_PER_POINT);
