import { after, isSameName, PROOF_TABLE, RESET_PAUSE_MS } from '@wallet/contract';

import { takeLine, type MatchedLine } from '../../identity';
import { changeMember, liftLock, openWallet, type Step } from '../../ledger';
import { newToken } from '../../platform/ids';
import { handOverCards } from '../../transfers';
import { noteSecurityChange, textNews } from '../announcements';
import { closeWallet } from '../closing';
import { lockWallet, unlockWallet } from '../locks';
import { changeMembership, loadMembership, type Membership } from '../membership';
import { cancelPermit } from '../permits';
import { holdsLiveSession, startSession } from '../sessions';
import type { TicketRow } from '../tables';
import { known, sessionTokenOf, type TicketCaller } from './ticket';

/** Does what a ticket is for, once every question has its answer. */
export async function carryOut(step: Step, ticket: TicketRow, caller: TicketCaller): Promise<void> {
  const { purpose, line, questions } = ticket;
  const membership = await (purpose === 'join' ? admit(step, ticket) : amend(step, ticket));
  const { member, memberId } = membership;
  if (line) step.update('lineChecks', { id: line.checkId }, { memberId });

  if (purpose === 'close') return closeWallet(step, membership);
  if (purpose === 'lock') lockWallet(step, membership, 'owner', caller.bearer);
  if (purpose === 'unlock') unlockWallet(step, membership, 'owner');
  if (ticket.pausesMoney) {
    ticket.pausedUntil = after(step.now, RESET_PAUSE_MS);
    changeMember(step, member, { pausedUntil: ticket.pausedUntil });
  }

  // Whoever has the password could log in next, so they are spared typing it again.
  if (!questions.includes('password') && !questions.includes('newPassword')) return;
  cancelPermit(step, membership);
  if (ticket.sessionFingerprint || (await holdsLiveSession(step, membership, caller.bearer)))
    return;
  ticket.tokenSalt = newToken();
  startSession(step, membership, sessionTokenOf(caller.secret, ticket.tokenSalt));
}

async function admit(step: Step, ticket: TicketRow): Promise<Membership> {
  const { language, choices, guardian } = ticket;
  const memberId = known(ticket.memberId);
  const { name, birthDate, phone } = known(ticket.line);
  const pinDigest = known(choices.pinDigest);
  const member = openWallet(step, { id: memberId, name, phone, language, pinDigest });
  const row = {
    memberId,
    birthDate,
    email: known(choices.email),
    passwordHash: known(choices.passwordHash),
    sessionFingerprint: null,
    pinNewerThanLock: false,
    permitOpensAt: null,
    recordedName: null,
    createdAt: step.now,
  };
  step.insert('memberships', row);
  takeLine(step, member, phone);
  if (guardian) {
    const { purpose, ...person } = guardian;
    step.insert('guardianConsents', { memberId, ...person, givenAt: step.now });
    step.update('lineChecks', { id: guardian.checkId }, { memberId });
  }
  await handOverCards(step, member);
  return { ...row, member };
}

/** Gives a member the line that they have proved and all that they have chosen. */
async function amend(step: Step, ticket: TicketRow): Promise<Membership> {
  const membership = await loadMembership(step, known(ticket.memberId));
  const { passwordHash, pinDigest, email } = ticket.choices;
  if (ticket.line) await adoptLine(step, membership, ticket.line);
  if (PROOF_TABLE[ticket.purpose].proofs.includes('permit')) {
    changeMembership(step, membership, { permitOpensAt: null });
  }
  if (passwordHash) {
    changeMembership(step, membership, { passwordHash });
    noteSecurityChange(step, membership, 'password_changed');
  }
  if (pinDigest) {
    changeMember(step, membership.member, { pinDigest, pinFailCount: 0 });
    changeMembership(step, membership, { pinNewerThanLock: true });
    liftLock(step, membership.member, 'pin');
    noteSecurityChange(step, membership, 'pin_changed');
  }
  if (email) {
    // First, so that the notice goes to the address that is being replaced.
    noteSecurityChange(step, membership, 'email_changed');
    changeMembership(step, membership, { email });
  }
  return membership;
}

async function adoptLine(step: Step, membership: Membership, { name, phone }: MatchedLine) {
  const { member } = membership;
  const formerPhone = member.phone;
  takeLine(step, member, phone);
  if (!isSameName(name, member.name)) {
    changeMember(step, member, { name });
    changeMembership(step, membership, { recordedName: null });
    noteSecurityChange(step, membership, 'name_changed');
  }
  if (phone !== formerPhone) {
    if (formerPhone) textNews(step, formerPhone, 'number_changed', member.language);
    noteSecurityChange(step, membership, 'number_changed');
    await handOverCards(step, member);
  }
}
