import { CONSENT_VERSION, spellingsOf, type Person, type Phone } from '@wallet/contract';

import type { Command } from '../ledger';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';
import { codeCounters, mismatchCounters, MISMATCHES_PER_HOUR } from './limits';
import { recordCheck } from './lines';
import type { CodePurpose } from './tables';
import { counterKeys, countTry, requireTry, viewOf } from './tries';

/** A person and a line that the carrier has matched. Only a code shows that the caller holds it. */
export interface MatchedLine {
  checkId: string;
  purpose: CodePurpose;
  /** In the spelling that matched. */
  name: string;
  birthDate: string;
  phone: Phone;
}

/**
 * Asks the carrier whether a line is in a person's name, and returns the part of a command that
 * records the answer and refuses anything but a match. Nothing here depends on who is a member.
 */
export async function checkOwnName(
  services: Services,
  { name, birthDate, phone, consentVersion = CONSENT_VERSION }: Person,
  { purpose, address }: { purpose: CodePurpose; address: string }
): Promise<Command<MatchedLine>> {
  const attempt = { subject: phone, purpose, address };
  const mismatches = mismatchCounters(attempt);
  const codes = codeCounters(attempt);
  await Promise.all([mismatches, codes].map((counters) => requireTry(viewOf(services), counters)));
  const spellings = spellingsOf(name);
  const match = await services.gateways.carrier.match({ phone, spellings, birthDate });

  return {
    keys: [...counterKeys(mismatches), ...counterKeys(codes)],
    async decide(step) {
      const memberId = (await step.find('members', { phone }))?.id ?? null;
      const asked = { memberId, phone, purpose, consentVersion };
      const checkId = recordCheck(step, { ...asked, question: 'own_name' }, match);
      await requireTry(step, mismatches);

      if (match.outcome === 'matched') {
        return { checkId, purpose, name: match.spelling, birthDate, phone };
      }
      if (match.outcome === 'unavailable') refuse('carrier_unavailable');
      if (match.outcome === 'uncheckable') refuse('line_uncheckable');
      const { count } = await countTry(step, mismatches);
      refuse('identity_mismatch', { triesLeft: MISMATCHES_PER_HOUR.own - count });
    },
  };
}
