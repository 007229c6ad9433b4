import type { TryLimit } from '@wallet/contract';

import type { Key, Step } from '../ledger';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';
import type { TriesRow } from './tables';

/** One count of tries. It is kept in the database, so it holds across nodes and restarts. */
export interface Counter {
  bucket: string;
  limit: TryLimit;
  /** What follows from the count having reached `count`. A count that is new has no `lapsesAt`. */
  judge(count: number, now: Date, lapsesAt?: Date): Pick<TriesRow, 'barredUntil' | 'lapsesAt'>;
}

/** The counts that one try adds to. */
export interface Counters {
  /** Per number, purpose and address, so that a stranger uses up only their own tries. */
  own: Counter;
  /** Per number, and higher than one address can reach by trying every purpose. */
  ceiling?: Counter;
  address?: Counter;
}

/** A command's view of the database, or the same view from outside any command. */
export type View = Pick<Step, 'find' | 'db' | 'now'>;

export const viewOf = ({ find, db, clock }: Services): View => ({ find, db, now: clock.now() });

const keyOf = ({ bucket }: Counter): Key => `tries:${bucket}`;
const sharedOf = ({ ceiling, address }: Counters) => [ceiling ?? [], address ?? []].flat();

/** The address's key is left out, or all who share an address would take turns. */
export const counterKeys = ({ own, ceiling }: Counters): Key[] =>
  [own, ceiling ?? []].flat().map(keyOf);

/**
 * Refuses while any counter bars a try. Ask before slow work, to refuse cheaply, and again under
 * the counters' keys before telling the result, so that tries sent at once learn nothing extra.
 */
export async function requireTry({ find, now }: View, counters: Counters): Promise<void> {
  const bars = await Promise.all(
    [counters.own, ...sharedOf(counters)].map(async ({ bucket, limit }) => ({
      limit,
      until: (await find('tries', { bucket }))?.barredUntil ?? now,
    }))
  );
  const [longest] = bars.sort((one, other) => other.until.getTime() - one.until.getTime());
  if (longest && longest.until > now) {
    refuse('rate_limited', { limit: longest.limit, until: longest.until.toISOString() });
  }
}

/** Counts a try, even if the command goes on to refuse. Resolves with the caller's own count. */
export async function countTry(step: Step, counters: Counters): Promise<TriesRow> {
  const shared = sharedOf(counters);
  step.hold(keyOf(counters.own), ...shared.map(keyOf));
  const [own] = await Promise.all([
    addOne(step, counters.own),
    ...shared.map((counter) => addOne(step, counter)),
  ]);
  return own;
}

async function addOne(step: Step, counter: Counter): Promise<TriesRow> {
  const { bucket } = counter;
  const stored = await step.find('tries', { bucket });
  const live = stored && stored.lapsesAt > step.now ? stored : undefined;
  const count = (live?.count ?? 0) + 1;
  const row = { bucket, count, ...counter.judge(count, step.now, live?.lapsesAt) };
  // An update would miss a row that the sweeper has taken since it was read.
  step.evenIfRefused.delete('tries', { bucket });
  step.evenIfRefused.insert('tries', row);
  return row;
}

export function forgetOwnTries(step: Step, { own }: Counters): void {
  step.evenIfRefused.delete('tries', { bucket: own.bucket });
}

export function sweepTries({ db, sweeper }: Services): void {
  sweeper.add((now) => db.deleteFrom('tries').where('lapsesAt', '<=', now).execute());
}
