export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const SEOUL_AHEAD_MS = 9 * HOUR_MS;

/** Seoul's days, counted from 1 January 1970. */
export const dayOf = (instantMs: number): number =>
  Math.floor((instantMs + SEOUL_AHEAD_MS) / DAY_MS);

export const midnightOf = (day: number): number => day * DAY_MS - SEOUL_AHEAD_MS;

export const nineOClockOf = (day: number): number => midnightOf(day) + 9 * HOUR_MS;

/** `YYYY-MM-DD` */
export const dateOf = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

export const monthOf = (instantMs: number): string => dateOf(dayOf(instantMs)).slice(0, 7);

/** 1 is Monday. */
export const weekdayOf = (day: number): number => new Date(day * DAY_MS).getUTCDay() || 7;

export const dayInMonthOf = (day: number): number => new Date(day * DAY_MS).getUTCDate();
