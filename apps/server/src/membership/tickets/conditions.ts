import { PROOF_TABLE } from '@wallet/contract';

import { requireActive, requirePinTries, type Step } from '../../ledger';
import { refuse } from '../../platform/refusal';
import { requireClosable } from '../closing';
import { loadMembership, type Membership } from '../membership';
import { requireOpenPermit } from '../permits';
import type { TicketRow } from '../tables';
import { known } from './ticket';
import { requireLine } from './whose-wallet';

/** A ticket that a session opened is worth no more than that session. */
export async function requireOpeningSession(step: Step, ticket: TicketRow): Promise<void> {
  if (!ticket.sessionFingerprint) return;
  const { sessionFingerprint, member } = await loadMembership(step, known(ticket.memberId));
  if (sessionFingerprint !== ticket.sessionFingerprint)
    refuse('join_restart', { cause: 'expired' });
  requireActive(member);
}

/**
 * Refuses an act that could not be carried out. It runs after every answer, so that nobody is
 * asked for more in vain, and what held at the first question still holds at the last.
 */
export async function requirePossible(step: Step, ticket: TicketRow): Promise<void> {
  const { purpose, line, next } = ticket;
  if (line) await requireLine(step, ticket, line);
  if (purpose === 'join') return;

  const membership = await loadMembership(step, known(ticket.memberId));
  const { member } = membership;
  if (next === 'pin') requirePinTries(member);
  if (PROOF_TABLE[purpose].proofs.includes('permit')) requireOpenPermit(membership, step.now);
  if (purpose === 'unlock') requireOwnerMayUnlock(membership);
  if (purpose === 'close') await requireClosable(step, member);
}

/** A lost phone may fill in the password, so a PIN set during the lock may be its finder's. */
function requireOwnerMayUnlock({ member: { lockReasons }, pinNewerThanLock }: Membership): void {
  if (!lockReasons.includes('owner')) refuse('no_owner_lock', { lockReasons });
  if (pinNewerThanLock) refuse('pin_newer_than_lock');
}
