import { expect, test } from 'vitest';

import { formatPhone, maskPhone, parsePhone } from './phone';

test.each([
  '01000000001',
  '010-0000-0001',
  '010.0000.0001',
  '(010) 0000 0001',
  '+82 10-0000-0001',
  '+82 010 0000 0001',
  '+82 (0)10 0000 0001',
  '821000000001',
  '０１０－００００－０００１',
  '010‑0000–0001',
  '\u202a+82 10‑0000‑0001\u202c',
  'tel:+821000000001',
])('%j is one number', (typed) => {
  expect(parsePhone(typed)).toEqual({ ok: true, value: '+821000000001' });
});

test.each([
  ['', 'required'],
  ['010-000-0001', 'phone_length'],
  ['010-0000-00012', 'phone_length'],
  ['02-000-0001', 'phone_not_korean_mobile'],
  ['+1 415 555 0100', 'phone_not_korean_mobile'],
  ['010-****-0001', 'phone_not_korean_mobile'],
])('%j is refused as %s', (typed, reason) => {
  expect(parsePhone(typed)).toEqual({ ok: false, reason });
});

test('a number is shown in groups, and masked in the middle', () => {
  expect(formatPhone('+821012340001')).toBe('010-1234-0001');
  expect(formatPhone('+82111230001')).toBe('011-123-0001');
  expect(maskPhone('+821012340001')).toBe('010-****-0001');
});
