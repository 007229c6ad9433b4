import { formatWon, groupDigits, seoulDate } from '@wallet/contract';
import { secondsToHours } from 'date-fns/secondsToHours';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { subHours } from 'date-fns/subHours';

import type { DateStyle } from '@/locales/dates';

import { currentLanguage, i18n } from './i18n';
import { serverNow } from './server-clock';

/** `15,000원` or `₩15,000` */
export const wonText = (amount: number): string => formatWon(amount, currentLanguage());

/** An instant or a `YYYY-MM-DD` date, as it reads in Seoul. */
export const dateText = (instant: string | Date, style: DateStyle): string =>
  i18n.services.formatter?.format(instant, style, currentLanguage()) ?? '';

/** Today, Yesterday or the date, with its year unless that is this one. */
export function dayHeading(instant: string): string {
  const now = serverNow();
  const [date, today] = [seoulDate(new Date(instant)), seoulDate(now)];
  if (date === today) return i18n.t('common.today');
  if (date === seoulDate(subHours(now, 24))) return i18n.t('common.yesterday');
  return dateText(instant, date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'date');
}

/** `2:59` */
export const timerText = (seconds: number): string =>
  `${secondsToMinutes(seconds)}:${String(seconds % 60).padStart(2, '0')}`;

/** A length of time in its largest unit, to the nearest day: `7 days`, `3 hours`, `40 seconds`. */
export function durationText(seconds: number): string {
  const [minutes, hours] = [secondsToMinutes(seconds), secondsToHours(seconds)];
  if (hours >= 24) return i18n.t('common.days', { count: Math.round(hours / 24) });
  if (hours > 0) return i18n.t('common.hours', { count: hours });
  if (minutes > 0) return i18n.t('common.minutes', { count: minutes });
  return i18n.t('common.seconds', { count: seconds });
}

const KOREAN_UNITS = [
  [1e12, '조'],
  [1e8, '억'],
  [1e4, '만'],
  [1, ''],
] as const;

/** An amount as Koreans say it, in steps of ten thousand: `12만 5,000원`. */
export function inManUnits(amount: number): string {
  const parts = KOREAN_UNITS.flatMap(([size, unit]) => {
    const count = Math.floor(amount / size) % 1e4;
    return count > 0 ? [groupDigits(count) + unit] : [];
  });
  return `${parts.join(' ') || 0}원`;
}

/** A long code as it is read aloud: `1234 5678 9012`. */
export const inFours = (code: string): string => code.replace(/.{4}(?=.)/g, '$& ');
