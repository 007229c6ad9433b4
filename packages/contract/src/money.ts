import { foldTyped, type Parsed } from './typed-text';

/** A whole, non-negative number of Korean won. */
export type Won = number & { readonly unit: 'won' };

/** Brands the result of arithmetic. Anything but a whole amount here is a bug, so it throws. */
export function won(amount: number): Won {
  if (!Number.isSafeInteger(amount) || amount < 0) throw new RangeError('Not a whole won amount');
  return amount as Won;
}

export type AmountReason =
  | 'required'
  | 'amount_negative'
  | 'amount_decimal'
  | 'amount_grouping'
  | 'amount_not_digits'
  | 'amount_too_large';

/** Reads `15,000`, `₩15,000`, `15,000원` and their full-width forms. It never reshapes the rest. */
export function parseAmount(typed: string): Parsed<Won, AmountReason> {
  // Korean keyboards and fonts put the won sign on the backslash.
  const figure = foldTyped(typed)
    .replace(/^(₩|\\|KRW)/i, '')
    .replace(/(원|KRW)$/i, '')
    .trim();
  if (figure === '') return { ok: false, reason: 'required' };
  if (/^[-−–]/.test(figure)) return { ok: false, reason: 'amount_negative' };
  if (/^[\d,]*\.[\d.,]*$/.test(figure)) return { ok: false, reason: 'amount_decimal' };
  if (!/^[\d, ]+$/.test(figure)) return { ok: false, reason: 'amount_not_digits' };
  // `15,00` may be a decimal comma or a lost digit.
  if (!/^(\d+|\d{1,3}([, ]\d{3})+)$/.test(figure)) return { ok: false, reason: 'amount_grouping' };

  const amount = Number(figure.replace(/\D/g, ''));
  return Number.isSafeInteger(amount)
    ? { ok: true, value: won(amount) }
    : { ok: false, reason: 'amount_too_large' };
}

export const groupDigits = (amount: number): string =>
  String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
