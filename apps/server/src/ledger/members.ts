import { seoulDate, seoulMonth, won, type LockReason } from '@wallet/contract';

import { refuse } from '../platform/refusal';
import type { Changes } from './runner/changes';
import type { Member } from './runner/step';
import type { MemberRow } from './tables';

/** Makes a member with an empty wallet. */
export function openWallet(
  changes: Changes,
  person: Pick<MemberRow, 'id' | 'name' | 'phone' | 'language' | 'pinDigest'>
): Member {
  const { now } = changes;
  const row = {
    ...person,
    lineCheckedAt: now,
    pinFailCount: 0,
    lockReasons: [],
    pausedUntil: null,
    payCodeId: null,
    closedAt: null,
  };
  const wallet = {
    memberId: person.id,
    balance: won(0),
    reserved: won(0),
    outDate: seoulDate(now),
    outTotal: won(0),
    loadMonth: seoulMonth(now),
    loadTotal: won(0),
    updatedAt: now,
  };
  changes.insert('members', row);
  changes.insert('wallets', wallet);
  return { ...row, wallet: { ...wallet } };
}

export function changeMember(
  changes: Changes,
  member: Member,
  values: Partial<Omit<MemberRow, 'id'>>
): void {
  Object.assign(member, values);
  changes.update('members', { id: member.id }, values);
}

/** Every lock voids the pay code, so that lifting it does not bring an old code back to life. */
export function addLock(changes: Changes, member: Member, reason: LockReason): void {
  const lockReasons = [...new Set([...member.lockReasons, reason])];
  changeMember(changes, member, { lockReasons, payCodeId: null });
  changes.tell(member.id, 'me');
}

export function liftLock(changes: Changes, member: Member, reason: LockReason): void {
  const lockReasons = member.lockReasons.filter((held) => held !== reason);
  changeMember(changes, member, { lockReasons });
  changes.tell(member.id, 'me');
}

type Standing = Pick<MemberRow, 'closedAt' | 'lockReasons'>;

export function statusOf({ closedAt, lockReasons }: Standing): 'active' | 'locked' | 'closed' {
  if (closedAt) return 'closed';
  return lockReasons.length > 0 ? 'locked' : 'active';
}

export function requireActive(member: Standing): void {
  if (statusOf(member) !== 'active') refuse('locked');
}

export function requireUnpaused({ pausedUntil }: Member, now: Date): void {
  if (pausedUntil && now < pausedUntil) refuse('paused', { until: pausedUntil.toISOString() });
}
