import { LOCK_REASONS, maskName, maskPhone, nameField, type LockReason } from '@wallet/contract';

import type { MemberRow } from '../../ledger';
import {
  liftAsOperator,
  lockAsOperator,
  permitReset,
  recordNameChange,
  releaseNumber,
} from '../../membership';
import type { Find } from '../../platform/database/finder';
import { refuse } from '../../platform/refusal';
import { defineAct, type Act } from './act';

export const LOCK_NAMES: Record<LockReason, string> = {
  pin: 'PIN lock',
  owner: "owner's lock",
  operator: "operator's lock",
};

export async function aboutMember(find: Find, id: string) {
  const row = (await find('members', { id })) ?? refuse('not_found');
  const name = `${maskName(row.name)} · ${row.phone ? maskPhone(row.phone) : 'no number'}`;
  return { row, name, path: `/members/${id}`, memberId: id };
}

export const isOpen = ({ closedAt }: MemberRow): boolean => !closedAt;

const liftOf = (reason: LockReason): Act<MemberRow> => ({
  name: `lift_${reason}_lock`,
  title: `Lift the ${LOCK_NAMES[reason]}`,
  explanation:
    'Be sure that the caller is the member: a thief has their phone, and may know their name and birth date. Any other lock stays, and a PIN that has had its five tries must still be reset.',
  subject: aboutMember,
  appliesTo: (member) => isOpen(member) && member.lockReasons.includes(reason),
  decide: (step, { id }) => liftAsOperator(step, step.member(id), reason),
});

export const MEMBER_ACTS: Act<MemberRow>[] = [
  {
    name: 'lock',
    title: 'Lock the wallet',
    explanation: 'This ends the session and stops every money action until an operator lifts it.',
    subject: aboutMember,
    appliesTo: (member) => isOpen(member) && !member.lockReasons.includes('operator'),
    decide: (step, { id }) => lockAsOperator(step, step.member(id)),
  },
  ...LOCK_REASONS.map(liftOf),
  {
    name: 'permit_reset',
    title: 'Permit a reset',
    explanation:
      'For a member who has forgotten both password and PIN. It ends the session and opens in 72 hours, unless they log in with the password first.',
    subject: aboutMember,
    appliesTo: isOpen,
    decide: (step, { id }) => permitReset(step, step.member(id)),
  },
  defineAct({
    name: 'record_name_change',
    title: 'Record a name change',
    explanation:
      'The name changes once the member passes the own-name check under it, on the same line.',
    subject: aboutMember,
    appliesTo: isOpen,
    fields: { name: { label: 'New legal name', schema: nameField().required() } },
    async decide(step, { id }, { name }) {
      await recordNameChange(step, step.member(id), name);
      return maskName(name);
    },
  }),
  {
    name: 'release_number',
    title: 'Release the number',
    explanation:
      'For a line that has changed hands although its carrier does not say so. The member keeps their money and goes on with a new number. The new holder must still pass the own-name check.',
    subject: aboutMember,
    appliesTo: ({ phone }) => phone !== null,
    decide: (step, { id }) => releaseNumber(step, step.member(id)),
  },
];
