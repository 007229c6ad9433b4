import { expect, it } from 'vitest';

import { extractCode } from './api/tickets';
import { parseNewPassword, parseNewPin } from './secrets';

it.each([
  ['abcdefg1', undefined],
  ['A1'.repeat(10), undefined],
  ['abcdef1', 'password_length'],
  [`${'A1'.repeat(10)}x`, 'password_length'],
  ['abcdefgh', 'password_needs_digit'],
  ['12345678', 'password_needs_letter'],
  ['abcd 1234', 'password_characters'],
  ['abcd1234!', 'password_characters'],
  ['ㅁㅠㅊㅇ1234', 'password_hangul'],
])('a new password %j has the fault %s', (password, reason) =>
  expect(parseNewPassword(password).reason).toBe(reason)
);

it.each([
  ['281937', undefined],
  ['２８１９３７', undefined],
  ['789012', undefined],
  ['210987', undefined],
  ['777777', 'pin_all_same'],
  ['012345', 'pin_straight_run'],
  ['987654', 'pin_straight_run'],
  ['28193', 'pin_digits'],
  ['28193a', 'pin_digits'],
])('a new PIN %j has the fault %s', (pin, reason) => expect(parseNewPin(pin).reason).toBe(reason));

it.each([
  '048213',
  ' 048 213 ',
  '048-213',
  '０４８２１３',
  '[쌈지] 가입 인증번호 048213 (3분 유효).',
])('finds the code in %j', (typed) => expect(extractCode(typed)).toBe('048213'));
