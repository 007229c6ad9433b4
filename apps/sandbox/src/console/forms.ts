import type { Parsed } from '@wallet/contract';

import { Rejection } from '../http';

/** What was typed into a form. A box that is not ticked is absent. */
export type Form = Record<string, string | undefined>;

export const toForm = (posted: unknown): Form =>
  Object.fromEntries(
    Object.entries(posted ?? {}).filter(([, value]) => typeof value === 'string')
  ) as Form;

export function readTyped<Value>(
  form: Form,
  field: string,
  parse: (typed: string) => Parsed<Value, string>
): Value {
  const parsed = parse(form[field] ?? '');
  if (parsed.ok) return parsed.value;
  throw new Rejection(400, 'invalid_input', { field, reason: parsed.reason });
}

const PRICE_ADVICE = 'Give the price in whole won, from 1 to 100,000,000.';

/** By the field at fault, or else by the refusal's code. */
const EXPLANATIONS: Record<string, string> = {
  name: 'Give the name that the line is registered in.',
  birthDate: 'Give a birth date in the past with the year first, such as 1990-01-05.',
  phone: 'Give a Korean mobile number, such as 010-0000-1234.',
  price: PRICE_ADVICE,
  items: PRICE_ADVICE,
  code: 'Give the 20 digits under the barcode on the Pay tab.',
  code_expired: 'Declined: this pay code has expired. Get a new one on the Pay tab.',
  code_used: 'Declined: this pay code has been used. Get a new one on the Pay tab.',
  not_found: 'The wallet does not know that. Check it and try again.',
  insufficient_balance: 'Declined: the balance is too low.',
};

export const explain = ({ code, facts }: Rejection): string =>
  EXPLANATIONS[facts.field?.replace(/\W.*/, '') ?? code] ??
  `Refused: ${code.replaceAll('_', ' ')}.`;
