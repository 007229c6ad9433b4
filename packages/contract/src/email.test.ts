import { expect, it } from 'vitest';

import { maskEmail, parseEmail } from './email';

it.each([
  ' Min.su+pay@Example.COM\u200b',
  'Min.su+pay＠example.com',
  'mailto:Min.su+pay@example.com',
  '김민수 <Min.su+pay@example.com>',
])('reads the address in %j', (typed) =>
  expect(parseEmail(typed)).toEqual({ ok: true, value: 'Min.su+pay@example.com' })
);

it.each([
  'minsu',
  'minsu@example',
  'minsu@example,com',
  'min..su@example.com',
  'a@example.com, b@example.com',
  'a@example.com\r\nSubject: hello',
  `${'a'.repeat(250)}@example.com`,
])('refuses %j', (typed) => expect(parseEmail(typed).reason).toBe('email_invalid'));

it.each([
  ['minsu@example.com', 'mi***@example.com'],
  ['ab@example.com', 'a***@example.com'],
  ['a@example.com', '***@example.com'],
])('masks %s', (email, masked) => expect(maskEmail(email)).toBe(masked));
