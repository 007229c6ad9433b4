import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatWon, LANGUAGES } from './language';
import { parseAmount, won } from './money';

test.each([
  '15000',
  '15,000',
  '₩15,000',
  '₩ 15,000',
  '15,000원',
  ' 15 000 원 ',
  '１５，０００',
  '￦１５０００',
  '\\15,000',
  'KRW 15,000',
  '\u200e15,000\u200b',
])('%j is 15000 won', (typed) => {
  expect(parseAmount(typed)).toEqual({ ok: true, value: 15_000 });
});

test.each([
  ['', 'required'],
  ['원', 'required'],
  ['5,000.00', 'amount_decimal'],
  ['15.000', 'amount_decimal'],
  ['-5000', 'amount_negative'],
  ['₩-5,000', 'amount_negative'],
  ['−₩5,000', 'amount_negative'],
  ['15,00', 'amount_grouping'],
  ['1,5000', 'amount_grouping'],
  ['5만원', 'amount_not_digits'],
  ['1e3', 'amount_not_digits'],
  ['0x3e8', 'amount_not_digits'],
  ['$50', 'amount_not_digits'],
  ['9'.repeat(20), 'amount_too_large'],
])('%j is refused as %s', (typed, reason) => {
  expect(parseAmount(typed)).toEqual({ ok: false, reason });
});

test('an amount reads back as it was shown', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), fc.constantFrom(...LANGUAGES), (amount, language) => {
      expect(parseAmount(formatWon(amount, language))).toEqual({ ok: true, value: amount });
    }),
    { seed: 1 }
  );
});

test.each([0.5, -1, NaN, 2 ** 53])('%d cannot be branded as won', (amount) => {
  expect(() => won(amount)).toThrow(RangeError);
});
