import fc from 'fast-check';
import { expect, test } from 'vitest';

import { pointsFor, priceBasket } from './pricing';

const line = fc.record({
  price: fc.integer({ min: 0, max: 100_000_000 }),
  quantity: fc.integer({ min: 1, max: 20 }),
  eligible: fc.boolean(),
});
const forAnyBasket = (check) =>
  fc.assert(fc.property(fc.array(line, { minLength: 1 }), fc.nat(25), check), { seed: 34 });
const unitsOf = (basket) =>
  basket.flatMap((each) => Array(each.quantity).fill({ ...each, quantity: 1 }));
const totalOf = (units) => units.reduce((sum, { price }) => sum + price, 0);

test.each([
  [4000, 1, 25, 3000, 1000],
  [999, 3, 25, 2250, 747],
  [3, 100, 25, 300, 0],
  [100, 1, 7, 93, 7],
])('%i × %i at %i percent is charged %i', (price, quantity, percent, amount, discount) => {
  expect(priceBasket([{ price, quantity, eligible: true }], percent)).toEqual({ amount, discount });
});

test('the charge and the discount add up to the prices', () => {
  forAnyBasket((basket, percent) => {
    const { amount, discount } = priceBasket(basket, percent);
    expect(amount + discount).toBe(totalOf(unitsOf(basket)));
  });
});

test('the discount is the rate of the eligible units, less under a won for each', () => {
  forAnyBasket((basket, percent) => {
    const eligible = unitsOf(basket).filter((unit) => unit.eligible);
    const lostHundredths =
      totalOf(eligible) * percent - priceBasket(basket, percent).discount * 100;
    expect(lostHundredths).toBeGreaterThanOrEqual(0);
    expect(lostHundredths).toBeLessThanOrEqual(eligible.length * 99);
  });
});

test('neither the grouping nor the order of lines changes the price', () => {
  forAnyBasket((basket, percent) => {
    expect(priceBasket(unitsOf(basket).reverse(), percent)).toEqual(priceBasket(basket, percent));
  });
});

test('each whole thousand won earns one point', () => {
  const earnsThousands = (thousands, rest) => pointsFor(thousands * 1000 + rest) === thousands;
  const examples = [
    [0, 999],
    [1, 0],
  ];
  fc.assert(fc.property(fc.nat(2000), fc.nat(999), earnsThousands), { seed: 34, examples });
});
