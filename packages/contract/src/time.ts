export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Korea keeps no summer time, so a fixed offset is exact and needs no time zone data on a phone.
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

export const after = (instant: Date, durationMs: number): Date =>
  new Date(instant.getTime() + durationMs);

/** The date in Seoul at an instant, as `YYYY-MM-DD`. */
export const seoulDate = (instant: Date): string =>
  after(instant, SEOUL_OFFSET_MS).toISOString().slice(0, 10);

/** The month in Seoul at an instant, as `YYYY-MM`. */
export const seoulMonth = (instant: Date): string => seoulDate(instant).slice(0, 7);

/** The time of day in Seoul at an instant, as `HH:mm`. */
export const seoulTime = (instant: Date): string =>
  after(instant, SEOUL_OFFSET_MS).toISOString().slice(11, 16);

/** `YYYY-MM-DD HH:mm` in Seoul. */
export const seoulDateTime = (instant: Date): string =>
  `${seoulDate(instant)} ${seoulTime(instant)}`;

/** The instant at which a `YYYY-MM-DD` date begins in Seoul. */
export const startOfSeoulDate = (date: string): Date => new Date(`${date}T00:00:00+09:00`);

export const dayAfter = (date: string): string => seoulDate(after(startOfSeoulDate(date), DAY_MS));

/** When the day's limits start afresh. */
export const nextSeoulMidnight = (instant: Date): Date =>
  startOfSeoulDate(dayAfter(seoulDate(instant)));

/** Whether text is a `YYYY-MM-DD` date that the calendar has. */
export function isCalendarDate(text: string): boolean {
  if (!/^[12]\d{3}-\d{2}-\d{2}$/.test(text)) return false;
  const start = startOfSeoulDate(text);
  return !Number.isNaN(start.getTime()) && seoulDate(start) === text;
}
