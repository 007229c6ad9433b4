import { ageOn, OWN_CONSENT_AGE, PROOF_TABLE, seoulDate } from '@wallet/contract';

import type { LineFact } from '../../gateways';
import { checkRecycling, checkSimChange, codeExpiresAt } from '../../identity';
import type { Step } from '../../ledger';
import { refuse } from '../../platform/refusal';
import type { Services } from '../../services';
import { loadMembership } from '../membership';
import type { TicketRow } from '../tables';
import { known, type Taking } from './ticket';
import { isAwaitedCode, spendCode } from './ticket-codes';
import { identifyMember, isRecordedName } from './whose-wallet';

/**
 * Takes the code that completes the own-name check. Only members' numbers raise the question of
 * recycling, so it waits for the right code: asked earlier, its delay or outage would mark them.
 */
export async function proveLine(
  services: Services,
  seen: TicketRow,
  code: string
): Promise<Taking> {
  const { keyring, clock } = services;
  const isRight =
    clock.now() < codeExpiresAt(known(seen.code)) && isAwaitedCode(keyring, seen, code);
  const [recycling, simChange] = isRight ? await askCarrier(services, seen) : [];

  return {
    keys: recycling?.keys,
    async take(step, ticket) {
      spendCode(step, keyring, ticket, code);
      const recycled = (await recycling?.decide(step)) ?? 'unavailable';
      const simChanged = await simChange?.decide(step);
      if (recycled === 'unavailable' || simChanged === 'unavailable') refuse('carrier_unavailable');
      if (!isDefinite(recycled)) refuse('line_uncheckable');

      ticket.memberId = await identifyMember(step, ticket);
      // A carrier that cannot rule out a new SIM is taken to have seen one.
      ticket.pausesMoney =
        simChanged !== undefined && (simChanged !== 'no' || isNewLine(step, ticket));
      await fitQuestions(step, ticket);
    },
  };
}

function askCarrier(services: Services, ticket: TicketRow) {
  const { phone, purpose } = known(ticket.line);
  const { pausesOnNewSim } = PROOF_TABLE[ticket.purpose];
  return Promise.all([
    checkRecycling(services, phone, purpose),
    pausesOnNewSim ? checkSimChange(services, phone, purpose) : undefined,
  ]);
}

const isDefinite = (outcome: LineFact['outcome']) => outcome === 'yes' || outcome === 'no';

const isNewLine = (step: Step, { memberId, line }: TicketRow) =>
  step.member(known(memberId)).phone !== known(line).phone;

/** The two cases in which the person, once known, changes what is asked. */
async function fitQuestions(step: Step, ticket: TicketRow): Promise<void> {
  const line = known(ticket.line);
  if (ticket.purpose === 'join' && ageOn(seoulDate(step.now), line.birthDate) < OWN_CONSENT_AGE) {
    ticket.questions = ticket.questions.toSpliced(1, 0, 'guardian', 'guardianCode');
  }
  if (ticket.purpose === 'change_name') {
    const { recordedName } = await loadMembership(step, known(ticket.memberId));
    if (isRecordedName(line, recordedName)) ticket.questions = ['code'];
  }
}
