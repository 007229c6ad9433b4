import { after, DAY_MS, seoulDate, type Phone } from '@wallet/contract';

import type { LineFact, NameMatch } from '../gateways';
import {
  changeMember,
  memberKey,
  numberKey,
  type Command,
  type Member,
  type Step,
} from '../ledger';
import { newId } from '../platform/ids';
import { defineJob } from '../platform/jobs/job';
import type { Services } from '../services';
import type { LineCheckRow } from './tables';

const LINE_CHECK_LIFE_MS = 30 * DAY_MS;
const RECENT_SIM_CHANGE_HOURS = 72;

/** Membership tells the member. */
export const announceNumberLoss = defineJob<{ memberId: string }>('announce_number_loss');

type Asked = Pick<LineCheckRow, 'memberId' | 'phone' | 'purpose' | 'question'> &
  Partial<Pick<LineCheckRow, 'consentVersion'>>;

/** Keeps the carrier's answer, even if the command goes on to refuse. Returns the record's id. */
export function recordCheck(step: Step, asked: Asked, answer: NameMatch | LineFact): string {
  const id = newId();
  step.evenIfRefused.insert('lineChecks', {
    id,
    consentVersion: null,
    ...asked,
    carrier: answer.carrier,
    result: answer.outcome,
    checkedAt: step.now,
  });
  return id;
}

/** Notes that a member has just proved a line, which is theirs from now on. */
export function takeLine(step: Step, member: Member, phone: Phone): void {
  step.hold(numberKey(phone), numberKey(member.phone ?? phone));
  changeMember(step, member, { phone, lineCheckedAt: step.now });
  step.delete('verifiedLines', { memberId: member.id });
  step.insert('verifiedLines', { memberId: member.id, phone, verifiedOn: seoulDate(step.now) });
}

/**
 * Asks whether a number has changed hands since the member who holds it last proved it. The
 * command takes the number from that member if so, and gives the carrier's answer.
 */
export async function checkRecycling(
  { find, gateways }: Services,
  phone: Phone,
  purpose: LineCheckRow['purpose']
): Promise<Command<LineFact['outcome']>> {
  const holder = await find('members', { phone });
  const line = holder && (await find('verifiedLines', { memberId: holder.id }));
  if (!line) return { keys: [numberKey(phone)], decide: () => 'no' };

  const { memberId, verifiedOn } = line;
  const recycled = await gateways.carrier.recycledSince(phone, verifiedOn);
  return {
    keys: [numberKey(phone), memberKey(memberId)],
    async decide(step) {
      recordCheck(step, { memberId, phone, purpose, question: 'recycled' }, recycled);
      const member = step.member(memberId);
      const present = await step.find('verifiedLines', { memberId });
      // The member has proved a line since the carrier was asked, so its answer is out of date.
      if (member.phone !== phone || present?.verifiedOn !== verifiedOn) return 'no';

      const kept = step.evenIfRefused;
      if (recycled.outcome === 'no') changeMember(kept, member, { lineCheckedAt: step.now });
      if (recycled.outcome === 'yes') {
        changeMember(kept, member, { phone: null });
        kept.tell(memberId, 'me');
        kept.schedule(announceNumberLoss, { memberId });
      }
      return recycled.outcome;
    },
  };
}

/** Asks whether a line's SIM is new. The command records and gives the carrier's answer. */
export async function checkSimChange(
  { gateways }: Services,
  phone: Phone,
  purpose: LineCheckRow['purpose']
): Promise<Command<LineFact['outcome']>> {
  const changed = await gateways.carrier.simChangedWithin(phone, RECENT_SIM_CHANGE_HOURS);
  return {
    keys: [],
    async decide(step) {
      const memberId = (await holderOf(step, phone))?.id ?? null;
      recordCheck(step, { memberId, phone, purpose, question: 'sim_changed' }, changed);
      return changed.outcome;
    },
  };
}

/** The member who holds a number, as this command has left them so far. */
export async function holderOf(step: Step, phone: Phone): Promise<Member | undefined> {
  step.hold(numberKey(phone));
  const stored = await step.find('members', { phone });
  const member = stored && step.member(stored.id);
  return member?.phone === phone ? member : undefined;
}

/**
 * The member whom a number reaches, after asking the carrier again if its last word is old. If
 * the carrier cannot say, the masked name is the sender's guard. Call it outside any command.
 */
export async function reachMember(services: Services, phone: Phone) {
  const { find, clock, runner } = services;
  const findHolder = () => find('members', { phone }, ['id', 'lineCheckedAt']);
  const member = await findHolder();
  if (!member || clock.now() <= after(member.lineCheckedAt, LINE_CHECK_LIFE_MS)) return member;
  await runner.run(await checkRecycling(services, phone, 'reach'));
  return findHolder();
}
