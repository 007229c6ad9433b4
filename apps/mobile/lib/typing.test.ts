import { TRANSFER_RANGE } from '@wallet/contract';

import { inManUnits } from './format';
import { tidyAmount, tidyPhone, typedAmountField } from './typing';

const typeInto = (tidy, keys) => [...keys].reduce((shown, key) => tidy(shown + key, shown), '');
const read = (text) => typedAmountField(TRANSFER_RANGE).validateSync(text);

describe('an amount field', () => {
  it.each(['1000000', '1,000,000', '₩1,000,000', '1000000원', '１００００００'])(
    'groups %s, typed or pasted',
    (text) => {
      expect(typeInto(tidyAmount, text)).toBe('1,000,000');
      expect(tidyAmount(text, '')).toBe('1,000,000');
    }
  );

  it.each([
    ['15,000', '15,00', '1,500'],
    ['15,000', '15,7000', '157,000'],
    ['1,000', ',000', '000'],
    ['000', '2000', '2,000'],
  ])('regroups %s edited to %s', (before, edited, shown) => {
    expect(tidyAmount(edited, before)).toBe(shown);
  });

  it.each([
    ['5,000.00', 'amount_decimal'],
    ['-5000', 'amount_negative'],
    ['15,00', 'amount_grouping'],
    ['5만', 'amount_not_digits'],
    ['0x3e8', 'amount_not_digits'],
  ])('leaves %s as it is and refuses it', (text, reason) => {
    expect(typeInto(tidyAmount, text)).toBe(text);
    expect(tidyAmount(text, '5,000')).toBe(text);
    expect(() => read(text)).toThrow(reason);
  });

  it('holds the amount to its range', () => {
    expect(read('1,000,000')).toBe(1_000_000);
    expect(() => read('1,000,001')).toThrow('amount_above_max');
    expect(() => read('99')).toThrow('amount_below_min');
    expect(() => read('')).toThrow('required');
  });

  it('is read out in steps of ten thousand', () => {
    expect([900, 10_000, 125_000, 1_000_000].map(inManUnits)).toEqual([
      '900원',
      '1만원',
      '12만 5,000원',
      '100만원',
    ]);
  });
});

describe('a phone field', () => {
  it.each([
    '01000000001',
    '010-0000-0001',
    '010 0000 0001',
    '+82 10-0000-0001',
    '+82 010 0000 0001',
  ])('reads %s, typed or pasted', (text) => {
    expect(typeInto(tidyPhone, text)).toBe('010-0000-0001');
    expect(tidyPhone(text)).toBe('010-0000-0001');
  });

  it('never cuts a wrong number down to a valid one', () => {
    expect(tidyPhone('010-0000-00012')).toBe('010-0000-00012');
    expect(tidyPhone('+1 010 0000 0001')).toBe('+1 010 0000 0001');
  });
});
