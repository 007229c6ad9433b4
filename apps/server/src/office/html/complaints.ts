import {
  groupDigits,
  seoulTime,
  after,
  MINUTE_MS,
  type CloseBlocker,
  type FieldReason,
  type Problem,
  type RefusalCode,
} from '@wallet/contract';

import type { Complaint } from './form';
import { money } from './parts';

type Words = string | ((problem: Problem) => string);

const figure = (fact: unknown) => groupDigits(Number(fact));
const minuteAfter = (instant: unknown) => seoulTime(after(new Date(String(instant)), MINUTE_MS));

const BLOCKERS: Record<CloseBlocker, string> = {
  balance: 'Money is left in the wallet.',
  pending: 'A top-up or a card is still pending.',
  coupon: 'A coupon is still unused.',
};

const WORDS: Partial<Record<RefusalCode | FieldReason, Words>> = {
  required: 'Fill this in.',
  too_long: ({ max }) => `Use at most ${figure(max)} characters.`,
  too_small: ({ min }) => `The least is ${figure(min)}.`,
  too_large: ({ field, max }) => (field ? `The most is ${figure(max)}.` : 'The form is too large.'),
  amount_not_digits: 'Type a whole number, such as 15 or 15,000.',
  amount_below_min: ({ min }) => `The whole balance, ${money(Number(min))}, must be paid out.`,
  invalid_input: 'This is not valid.',
  not_found: 'There is no such thing, or this no longer applies to it.',
  unauthorized: 'This form did not come from the back office, so it was ignored.',
  wrong_password: 'The name or the password is wrong.',
  rate_limited: ({ until }) =>
    `Too many tries. Try again ${until ? `at ${minuteAfter(until)}` : 'in a moment'}.`,
  request_id_reused: 'This form was already sent with other values. Check the audit trail first.',
  cannot_close: ({ blockers }) =>
    `Nothing was recorded. ${(blockers as CloseBlocker[]).map((left) => BLOCKERS[left]).join(' ')}`,
  insufficient_balance: ({ shortBy }) => `The balance is ${money(Number(shortBy))} short.`,
};

const UNCERTAIN = 'Something went wrong. Reload this page: a form never acts twice.';

export function complaintOf(problem: Problem): Complaint {
  const { field, code, reason = code } = problem;
  const words = WORDS[reason] ?? WORDS[code] ?? UNCERTAIN;
  return { field, words: typeof words === 'string' ? words : words(problem) };
}
