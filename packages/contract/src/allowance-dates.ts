import { after, dayAfter, HOUR_MS, seoulDate, startOfSeoulDate } from './time';

export const ALLOWANCE_SCHEDULES = ['once', 'weekly', 'monthly'] as const;
export type AllowanceSchedule = (typeof ALLOWANCE_SCHEDULES)[number];

/** In Seoul. */
export const ALLOWANCE_HOUR = 9;

export interface AllowanceTiming {
  schedule: AllowanceSchedule;
  /** Weekly: 1 is Monday and 7 is Sunday. Monthly: the day of the month. */
  dayValue?: number | null;
  /** The date of a one-off. */
  date?: string;
}

export const allowanceRunsAt = (date: string): Date =>
  after(startOfSeoulDate(date), ALLOWANCE_HOUR * HOUR_MS);

const LONGEST_MONTH_DAYS = 31;

function fallsOn({ schedule, dayValue }: AllowanceTiming, date: string): boolean {
  const day = new Date(date);
  if (schedule === 'weekly') return (day.getUTCDay() || 7) === dayValue;
  // A month's last day stands in for the days that the month lacks.
  const endsMonth = dayAfter(date).endsWith('-01');
  return endsMonth ? day.getUTCDate() <= Number(dayValue) : day.getUTCDate() === dayValue;
}

/** The date of the first run that is still to come, or null if there is none. */
export function nextAllowanceDate(timing: AllowanceTiming, now: Date): string | null {
  const today = seoulDate(now);
  let date = now < allowanceRunsAt(today) ? today : dayAfter(today);
  if (timing.schedule === 'once') return timing.date && timing.date >= date ? timing.date : null;

  for (let days = 0; days < LONGEST_MONTH_DAYS; days++, date = dayAfter(date)) {
    if (fallsOn(timing, date)) return date;
  }
  return null;
}
