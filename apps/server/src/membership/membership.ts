import type { Changes, Member, Step } from '../ledger';
import { refuse } from '../platform/refusal';
import type { MembershipRow } from './tables';

/** All that is known of a member, under their key. `changeMembership` keeps it in step. */
export interface Membership extends Readonly<MembershipRow> {
  readonly member: Member;
}

export async function loadMembership(step: Step, memberId: string): Promise<Membership> {
  const member = step.member(memberId);
  const row = (await step.find('memberships', { memberId })) ?? refuse('not_found');
  return { ...row, member };
}

export function changeMembership(
  changes: Changes,
  membership: Membership,
  values: Partial<Omit<MembershipRow, 'memberId'>>
): void {
  Object.assign(membership, values);
  changes.update('memberships', { memberId: membership.memberId }, values);
}
