import { expect, test } from 'vitest';

import { amountField, phoneField, pinField, proseField, shape } from './fields';
import { TRANSFER_RANGE } from './limits';

const form = shape({
  phone: phoneField(),
  amount: amountField(TRANSFER_RANGE),
  pin: pinField(),
  note: proseField(5),
});

test('typed values are cleaned, and stray keys dropped', () => {
  const typed = { phone: '010 0000 0001', pin: '１３５７９０', constructor: 1, toString: 2 };
  expect(form.validateSync(typed)).toStrictEqual({ phone: '+821000000001', pin: '135790' });
});

test('prose keeps emoji whole and loses only what cannot be stored', () => {
  expect(form.validateSync({ note: '👨‍👩‍👧' }).note).toBe('👨‍👩‍👧');
  expect(form.validateSync({ note: ' \u202e밥\0값\ud83d ' }).note).toBe('밥값');
  expect(form.validateSync({ note: '밥값'.normalize('NFD') }).note).toBe('밥값');
});

test.each([
  [{ amount: '0x3e8' }, 'invalid'],
  [{ amount: '1000' }, 'invalid'],
  [{ amount: 100.5 }, 'amount_decimal'],
  [{ amount: 99 }, 'amount_below_min'],
  [{ amount: 1_000_001 }, 'amount_above_max'],
  [{ pin: 135790 }, 'invalid'],
  [{ pin: { toString: 1 } }, 'invalid'],
  [{ amount: { toString: 1, valueOf: 1 } }, 'invalid'],
  [{ pin: '13579' }, 'pin_digits'],
  [{ phone: '010-000-0001' }, 'phone_length'],
  [{ phone: null }, 'invalid'],
  [{ note: '여섯 글자다' }, 'too_long'],
  [[], 'invalid'],
  [null, 'required'],
])('%j is refused as %s, without repeating the value', (input, reason) => {
  expect(() => form.validateSync(input)).toThrow(expect.objectContaining({ message: reason }));
});
