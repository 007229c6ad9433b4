import { PIN_LENGTH } from './limits';
import { foldTyped, type Parsed } from './typed-text';

export const PASSWORD_LENGTH = { min: 8, max: 20 };

/** A form ticks these off as they are met. The first that is unmet is the field's error. */
export interface SecretRule<Reason extends string = SecretReason> {
  reason: Reason;
  isMet: (secret: string) => boolean;
}

export const PASSWORD_RULES = [
  {
    reason: 'password_length',
    isMet: ({ length }) => length >= PASSWORD_LENGTH.min && length <= PASSWORD_LENGTH.max,
  },
  { reason: 'password_characters', isMet: (password) => /^[A-Za-z\d]+$/.test(password) },
  { reason: 'password_needs_letter', isMet: (password) => /[A-Za-z]/.test(password) },
  { reason: 'password_needs_digit', isMet: (password) => /\d/.test(password) },
] as const satisfies SecretRule<string>[];

export const PIN_RULES = [
  { reason: 'pin_digits', isMet: (pin) => pin.length === PIN_LENGTH && /^\d+$/.test(pin) },
  { reason: 'pin_all_same', isMet: (pin) => new Set(pin).size > 1 },
  {
    reason: 'pin_straight_run',
    isMet: (pin) => !'0123456789'.includes(pin) && !'9876543210'.includes(pin),
  },
] as const satisfies SecretRule<string>[];

export type SecretReason =
  'required' | 'password_hangul' | (typeof PASSWORD_RULES | typeof PIN_RULES)[number]['reason'];

/** A hidden field does not show that the keyboard is in Hangul, so forms say so. */
export const isTypedInHangul = (password: string): boolean => /\p{Script=Hangul}/u.test(password);

function parseSecret(secret: string, rules: readonly SecretRule[]): Parsed<string, SecretReason> {
  const reason = secret === '' ? 'required' : rules.find(({ isMet }) => !isMet(secret))?.reason;
  return reason ? { ok: false, reason } : { ok: true, value: secret };
}

export const parseNewPassword = (typed: string): Parsed<string, SecretReason> =>
  isTypedInHangul(typed)
    ? { ok: false, reason: 'password_hangul' }
    : parseSecret(typed, PASSWORD_RULES);

export const parseNewPin = (typed: string): Parsed<string, SecretReason> =>
  parseSecret(foldTyped(typed), PIN_RULES);
