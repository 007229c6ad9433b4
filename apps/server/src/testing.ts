import type { Problem } from '@wallet/contract';
import type { RouteAnswer } from '@wallet/testkit';

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;
export const WEEK_SECONDS = 7 * DAY_SECONDS;

/** How many answers were `ok`, and how many each refusal. */
export function tally(answers: RouteAnswer[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { status, body } of answers) {
    const outcome = status < 400 ? 'ok' : (body as Problem).code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
