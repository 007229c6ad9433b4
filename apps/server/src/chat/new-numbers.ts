import { MAX_NEW_NUMBERS_A_DAY, nextSeoulMidnight, seoulDate, type Phone } from '@wallet/contract';

import type { Step } from '../ledger';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';

export function refuseUntilTomorrow(now: Date, max: number): never {
  refuse('rate_limited', { max, until: nextSeoulMidnight(now).toISOString() });
}

/** Keeps anyone from walking through the phone book to learn who is a member. */
export async function countNewNumbers(step: Step, memberId: string, tried: Phone[]): Promise<void> {
  if (tried.length === 0) return;
  const date = seoulDate(step.now);
  const stored = await step.find('newNumbers', { memberId });
  const earlier = stored?.date === date ? stored.phones : [];
  const phones = [...new Set([...earlier, ...tried])];
  if (phones.length > MAX_NEW_NUMBERS_A_DAY) refuseUntilTomorrow(step.now, MAX_NEW_NUMBERS_A_DAY);

  // A refusal can also give away who has a number, so it counts too.
  const kept = step.evenIfRefused;
  if (earlier.length > 0) return kept.update('newNumbers', { memberId }, { phones });
  // Another day's row is replaced, as an update would miss it if it has just been swept.
  kept.delete('newNumbers', { memberId });
  kept.insert('newNumbers', { memberId, date, phones });
}

/** They are other people's numbers, so they are kept only for the day that they count toward. */
export function sweepNewNumbers({ db, sweeper }: Services): void {
  sweeper.add((now) => db.deleteFrom('newNumbers').where('date', '<', seoulDate(now)).execute());
}
