import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { evenShares, workOutShares } from './shares';

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

describe('shares', () => {
  it('are even, but for a remainder that the owner takes', () => {
    const bills = [fc.integer({ min: 100, max: 20_000_000 }), fc.integer({ min: 1, max: 19 })];
    const property = fc.property(...bills, (total, otherCount) => {
      const { owner, others } = evenShares(total, otherCount);
      expect(others).toEqual(Array(otherCount).fill(others[0]));
      expect(owner + sum(others)).toBe(total);
      expect(owner - others[0]).toBe(total % (otherCount + 1));
    });
    fc.assert(property, { seed: 1 });
  });

  it('when custom, are taken only if they sum to the total', () => {
    const shares = fc.array(fc.integer({ min: 100, max: 1_000_000 }), {
      minLength: 1,
      maxLength: 19,
    });
    const property = fc.property(
      shares,
      fc.nat(1_000_000),
      fc.integer({ min: -2, max: 2 }),
      (others, owner, error) => {
        expect(workOutShares(owner + sum(others) + error, others, owner)).toEqual(
          error === 0 ? { ok: true, value: { owner, others } } : { ok: false, reason: 'shares_sum' }
        );
      }
    );
    fc.assert(property, { seed: 1 });
  });

  it.each([
    [1000, [500, undefined], 500, 'shares_incomplete'],
    [1000, [undefined], 500, 'shares_incomplete'],
    [199, [undefined], undefined, 'share_out_of_range'],
    [2_000_002, [undefined], undefined, 'share_out_of_range'],
  ])('of %i as %j with %s for the owner are refused: %s', (total, amounts, owner, reason) => {
    expect(workOutShares(total, amounts, owner)).toEqual({ ok: false, reason });
  });
});
