import {
  dayAfter,
  MAX_NEW_NUMBERS_A_DAY,
  seoulDate,
  startOfSeoulDate,
  type Phone,
} from '@wallet/contract';

import type { Step } from '../ledger';
import { refuse } from '../platform/refusal';

export function refuseUntilTomorrow(now: Date, max: number): never {
  refuse('rate_limited', { max, until: startOfSeoulDate(dayAfter(seoulDate(now))).toISOString() });
}

/** Keeps anyone from walking through the phone book to learn who is a member. */
export async function countNewNumbers(step: Step, memberId: string, tried: Phone[]): Promise<void> {
  const date = seoulDate(step.now);
  const stored = await step.find('newNumbers', { memberId });
  const phones = [...new Set([...(stored?.date === date ? stored.phones : []), ...tried])];
  if (phones.length > MAX_NEW_NUMBERS_A_DAY) refuseUntilTomorrow(step.now, MAX_NEW_NUMBERS_A_DAY);

  // A refusal can also give away who has a number, so it counts too.
  if (stored) step.evenIfRefused.update('newNumbers', { memberId }, { date, phones });
  else step.evenIfRefused.insert('newNumbers', { memberId, date, phones });
}
