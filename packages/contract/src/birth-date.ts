import { isCalendarDate, seoulDate } from './time';
import { foldTyped, type Parsed } from './typed-text';

/** Under this age, Korean privacy law asks for a guardian's consent. */
export const OWN_CONSENT_AGE = 14;
export const ADULT_AGE = 19;
const EARLIEST_BIRTH_DATE = '1900-01-01';

export type BirthDateReason =
  | 'required'
  | 'birth_date_unreadable'
  /** `05/01/1990` is in January to some and in May to others. */
  | 'birth_date_ambiguous'
  | 'birth_date_impossible'
  | 'birth_date_future'
  | 'birth_date_too_early';

type Reading = [year: string, month: string, day: string];

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' '
  );

/**
 * Reads `19900105`, `1990.1.5`, `1990년 1월 5일`, `5 Jan 1990` and `900105` as `YYYY-MM-DD`.
 * A two-digit year is the latest that is not in the future, so a form should show the result.
 */
export function parseBirthDate(
  typed: string,
  today = seoulDate(new Date())
): Parsed<string, BirthDateReason> {
  const text = foldTyped(typed).toLowerCase();
  if (text === '') return { ok: false, reason: 'required' };
  const dates = readingsOf(text).map((reading) => toDate(reading, today));
  if (dates.length === 0) return { ok: false, reason: 'birth_date_unreadable' };

  const [date, another] = new Set(dates.filter(isCalendarDate));
  if (!date) return { ok: false, reason: 'birth_date_impossible' };
  if (another) return { ok: false, reason: 'birth_date_ambiguous' };
  if (date > today) return { ok: false, reason: 'birth_date_future' };
  if (date < EARLIEST_BIRTH_DATE) return { ok: false, reason: 'birth_date_too_early' };
  return { ok: true, value: date };
}

function readingsOf(text: string): Reading[] {
  const [, year, month, day] =
    /^((?:19|20)?\d\d)(\d\d)(\d\d)$/.exec(text) ??
    /^(\d{4}|\d\d) *[년年] *(\d\d?) *[월月] *(\d\d?) *[일日]?생?$/.exec(text) ??
    [];
  if (year && month && day) return [[year, month, day]];

  const parts = text.replace(/(\d)(st|nd|rd|th)\b/, '$1').match(/[^\s\p{P}]+/gu) ?? [];
  if (parts.length !== 3) return [];
  const [first = '', second = '', third = ''] = parts;
  const orders: Reading[] = [
    [first, second, third],
    [third, second, first],
    [third, first, second],
  ];
  return orders
    .map(([y, m, d]): Reading => [y, monthNumber(m), d])
    .filter((reading) => /^(\d{4}|\d\d) \d\d? \d\d?$/.test(reading.join(' ')));
}

function monthNumber(part: string): string {
  const at = part.length < 3 ? -1 : MONTHS.findIndex((month) => month.startsWith(part));
  return at < 0 ? part : String(at + 1);
}

function toDate([year, month, day]: Reading, today: string): string {
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (year.length === 4) return date;
  return `20${date}` <= today ? `20${date}` : `19${date}`;
}

/** Full years lived. Someone born on 29 February gains a year on 1 March, as in Korean law. */
export function ageOn(today: string, birthDate: string): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
