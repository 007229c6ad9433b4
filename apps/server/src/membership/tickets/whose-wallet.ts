import { isSameName, maskName, maskPhone, seoulDate, type Phone } from '@wallet/contract';

import { holderOf, type MatchedLine, type View } from '../../identity';
import { openCaseOnce, type Member, type Step } from '../../ledger';
import { derivedId, newId } from '../../platform/ids';
import { refuse } from '../../platform/refusal';
import { loadMembership } from '../membership';
import type { MembershipRow, TicketRow } from '../tables';
import { known } from './ticket';

type Identity = Pick<MembershipRow, 'birthDate' | 'recordedName'> & { name: string };

export const isRecordedName = (line: MatchedLine, recordedName: string | null): boolean =>
  recordedName !== null && isSameName(line.name, recordedName);

const isSamePerson = (line: MatchedLine, { name, birthDate, recordedName }: Identity) =>
  line.birthDate === birthDate &&
  (isSameName(line.name, name) || isRecordedName(line, recordedName));

/**
 * The open wallets that a person may have had on a number. There are two only if it was recycled
 * to a namesake born on the same day; the password, or else a permit, then tells them apart.
 */
export async function walletsOnFormerNumber({ db }: View, formerPhone: Phone, line: MatchedLine) {
  const wallets = await db
    .selectFrom('verifiedLines')
    .innerJoin('members', 'members.id', 'verifiedLines.memberId')
    .innerJoin('memberships', 'memberships.memberId', 'members.id')
    .select(['id', 'name', 'birthDate', 'recordedName', 'permitOpensAt'])
    .where('verifiedLines.phone', '=', formerPhone)
    .where('closedAt', 'is', null)
    .orderBy('verifiedOn')
    .execute();
  return wallets.filter((wallet) => isSamePerson(line, wallet));
}

/** The id of the member that a ticket is about. It may be told only after the right code. */
export async function identifyMember(step: Step, ticket: TicketRow): Promise<string> {
  const { purpose, formerPhone } = ticket;
  const line = known(ticket.line);
  if (purpose === 'join') return newId();

  if (formerPhone) {
    const wallets = await walletsOnFormerNumber(step, formerPhone, line);
    const permitted = wallets.find(
      ({ permitOpensAt }) => purpose === 'reset_both' && permitOpensAt
    );
    return (permitted ?? wallets[0] ?? refuse('no_wallet')).id;
  }

  const holder = (await holderOf(step, line.phone)) ?? refuse('no_wallet');
  const name = purpose === 'change_name' ? line.name : holder.name;
  const isTheirs = isSamePerson(line, { ...(await loadMembership(step, holder.id)), name });
  return isTheirs ? holder.id : dispute(step, holder, line);
}

/** One wallet per line: refuses unless the ticket's line is its member's, or free to become so. */
export async function requireLine(step: Step, ticket: TicketRow, line: MatchedLine): Promise<void> {
  const holder = await holderOf(step, line.phone);
  if (holder?.id === ticket.memberId) return;
  if (holder) {
    const identity = { ...(await loadMembership(step, holder.id)), name: holder.name };
    return isSamePerson(line, identity) ? refuse('already_member') : dispute(step, holder, line);
  }
  if (ticket.purpose !== 'join' && !ticket.formerPhone) refuse('no_wallet');
}

/** The carrier vouches for someone else on a member's line, yet says that it was not recycled. */
async function dispute(step: Step, holder: Member, line: MatchedLine): Promise<never> {
  const id = derivedId(holder.id, `line dispute on ${seoulDate(step.now)}`);
  const details = { number: maskPhone(line.phone), verifiedName: maskName(line.name) };
  await openCaseOnce(step, { id, kind: 'line_dispute', memberId: holder.id, details });
  refuse('line_disputed');
}
