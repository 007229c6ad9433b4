import {
  amountField,
  foldTyped,
  formatPhone,
  parseAmount,
  parsePhone,
  won,
  type Won,
} from '@wallet/contract';
import { createNumberMask, formatWithMask } from 'react-native-mask-input';

// A mask drops whatever does not fit, which would turn a pasted `5,000.00` into 500,000. So text
// is read first, and only text with one clear meaning is masked. The rest stays, to be refused.

const AMOUNT_MASK = createNumberMask({ delimiter: ',', precision: 0 });
const PHONE_MASK = [...'000-0000-0000'].map((slot) => (slot === '0' ? /\d/ : slot));

const grouped = (text: string) =>
  formatWithMask({ text: text.replace(/\D/g, ''), mask: AMOUNT_MASK }).masked;

/** What an edit put in, once the unchanged start and end are taken away. */
function inserted(text: string, before: string): string {
  const shared = Math.min(text.length, before.length);
  let [start, end] = [0, 0];
  while (start < shared && text[start] === before[start]) start++;
  while (start + end < shared && text.at(-1 - end) === before.at(-1 - end)) end++;
  return text.slice(start, text.length - end);
}

/** What an amount field shows after an edit. */
export function tidyAmount(text: string, before: string): string {
  // Typing or deleting among our own commas leaves them misplaced, through no fault of the typist.
  const keystroke = /^\d?$/.test(foldTyped(inserted(text, before)));
  if (keystroke && before === grouped(before)) return grouped(foldTyped(text));
  const parsed = parseAmount(text);
  return parsed.ok ? grouped(String(parsed.value)) : text;
}

/** What a phone field shows after an edit. */
export function tidyPhone(text: string): string {
  const parsed = parsePhone(text);
  if (parsed.ok) return formatPhone(parsed.value);
  const digits = text.replaceAll('-', '');
  return /^01\d{0,9}$/.test(digits)
    ? formatWithMask({ text: digits, mask: PHONE_MASK }).masked
    : text;
}

/** The contract's amount rule for a form, where the amount starts as text. */
export const typedAmountField = (range: { min: Won; max: Won }) =>
  amountField(range)
    .strict(false)
    .transform((_, typed: unknown) => {
      const parsed = parseAmount(String(typed));
      return parsed.ok ? parsed.value : NaN;
    })
    .typeError(({ originalValue }: { originalValue: unknown }) => {
      const parsed = parseAmount(String(originalValue));
      return parsed.ok ? 'invalid' : parsed.reason;
    })
    .required();

/** The amount that a field holds so far, or 0 while its text is no amount. */
export function amountSoFar(typed = ''): Won {
  const parsed = parseAmount(typed);
  return parsed.ok ? parsed.value : won(0);
}
