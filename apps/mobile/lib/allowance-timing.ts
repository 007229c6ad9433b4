import {
  dayAfter,
  isCalendarDate,
  nextAllowanceDate,
  seoulDate,
  type Allowance,
  type AllowanceSchedule,
} from '@wallet/contract';

import { currentLanguage, i18n } from './i18n';

/** A `date` for a one-off and a `dayValue` for the others, as the API takes them. */
export interface Timing {
  schedule: AllowanceSchedule;
  dayValue?: number;
  date?: string;
}

export const timingOf = ({ schedule, dayValue, nextRun }: Allowance): Timing =>
  schedule === 'once' ? { schedule, date: nextRun } : { schedule, dayValue: dayValue ?? undefined };

/** A schedule whose first run is tomorrow. */
export function startingTomorrow(schedule: AllowanceSchedule, now: Date): Timing {
  const date = dayAfter(seoulDate(now));
  if (schedule === 'once') return { schedule, date };
  const day = new Date(date);
  return { schedule, dayValue: schedule === 'weekly' ? day.getUTCDay() || 7 : day.getUTCDate() };
}

/** Null if there is none to come. An edit that leaves the timing alone keeps a retry that is due. */
export function comingRun(timing: Timing, now: Date, edited?: Allowance): string | null {
  if (edited && JSON.stringify(timingOf(edited)) === JSON.stringify(timing)) return edited.nextRun;
  if (timing.date !== undefined && !isCalendarDate(timing.date)) return null;
  return nextAllowanceDate(timing, now);
}

/** 1 is Monday, as the first of January 2024 was. */
export const weekdayName = (dayValue: number, weekday: 'short' | 'long'): string =>
  new Intl.DateTimeFormat(currentLanguage(), { weekday, timeZone: 'UTC' }).format(
    Date.UTC(2024, 0, dayValue)
  );

/** `Every Monday` */
export const timingText = ({ schedule, dayValue = 1 }: Timing): string =>
  i18n.t(`allowance.timings.${schedule}`, {
    day: dayValue,
    weekday: weekdayName(dayValue, 'long'),
  });
