import {
  after,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  nextSeoulMidnight,
  SECOND_MS,
  type TryLimit,
} from '@wallet/contract';
import ipaddr from 'ipaddr.js';

import { fingerprint } from '../platform/ids';
import type { Counter, Counters } from './tries';

export const MISMATCHES_PER_HOUR = { own: 5, ceiling: 50 };
export const CODES_PER_DAY = { own: 10, ceiling: 100 };
/** Many phones share one address, so this is loose, and counts only what failed. */
const FAILURES_PER_ADDRESS_HOUR = 1200;

const WRONG_PASSWORDS_BEFORE_DELAY = 5;
const FIRST_PASSWORD_DELAY_MS = 30 * SECOND_MS;
const MAX_PASSWORD_DELAY_MS = 15 * MINUTE_MS;
/** Within the longest delay, so that the ceiling makes nobody wait longer than that. */
const WRONG_PASSWORDS_CEILING = 50;

export interface Attempt {
  /** Whose identity or password is tried, usually a number. */
  subject: string;
  purpose: string;
  address: string;
}

const bucketOf = (...parts: string[]) => fingerprint(JSON.stringify(parts));

/** An IPv6 subscriber has a whole /64 to pick addresses from. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

const ownParts = ({ subject, purpose, address }: Attempt) => [subject, purpose, networkOf(address)];

type WindowEnd = (firstTryAt: Date) => Date;
const inAnHour: WindowEnd = (now) => after(now, HOUR_MS);

const quota = (limit: TryLimit, parts: string[], max: number, windowEnd: WindowEnd): Counter => ({
  limit,
  bucket: bucketOf(limit, ...parts),
  judge: (count, now, lapsesAt = windowEnd(now)) => ({
    lapsesAt,
    barredUntil: count >= max ? lapsesAt : null,
  }),
});

const addressQuota = ({ address }: Attempt) =>
  quota('address', [networkOf(address)], FAILURES_PER_ADDRESS_HOUR, inAnHour);

export const mismatchCounters = (attempt: Attempt): Counters => ({
  own: quota('mismatches', ownParts(attempt), MISMATCHES_PER_HOUR.own, inAnHour),
  ceiling: quota('mismatches', [attempt.subject], MISMATCHES_PER_HOUR.ceiling, inAnHour),
  address: addressQuota(attempt),
});

export const codeCounters = (attempt: Attempt): Counters => ({
  own: quota('codes', ownParts(attempt), CODES_PER_DAY.own, nextSeoulMidnight),
  ceiling: quota('codes', [attempt.subject], CODES_PER_DAY.ceiling, nextSeoulMidnight),
});

/** Wrong passwords make the next try wait longer and longer, and never lock anything. */
const passwordDelay = (...parts: string[]): Counter => ({
  limit: 'passwords',
  bucket: bucketOf('password delay', ...parts),
  judge(count, now) {
    const doublings = count - WRONG_PASSWORDS_BEFORE_DELAY;
    const delayMs = Math.min(FIRST_PASSWORD_DELAY_MS * 2 ** doublings, MAX_PASSWORD_DELAY_MS);
    return {
      lapsesAt: after(now, DAY_MS),
      barredUntil: doublings < 0 ? null : after(now, delayMs),
    };
  },
});

export const passwordCounters = (attempt: Attempt): Counters => ({
  own: passwordDelay(...ownParts(attempt)),
  ceiling: quota('passwords', [attempt.subject], WRONG_PASSWORDS_CEILING, (now) =>
    after(now, MAX_PASSWORD_DELAY_MS)
  ),
  address: addressQuota(attempt),
});

/** A session's tries are its own, so that nothing a stranger does can stop it from locking. */
export const sessionPasswordCounters = (sessionFingerprint: string, purpose: string): Counters => ({
  own: passwordDelay(sessionFingerprint, purpose),
});
