import type { LockReason } from '@wallet/contract';

import { addLock, liftLock, type Changes } from '../ledger';
import { noteSecurityChange } from './announcements';
import { changeMembership, type Membership } from './membership';
import { endSession, holdsSession } from './sessions';

/** Locks a wallet, and ends its session unless that is the caller's. */
export function lockWallet(
  changes: Changes,
  membership: Membership,
  reason: 'owner' | 'operator',
  callerToken?: string
): void {
  if (!holdsSession(membership, callerToken)) endSession(changes, membership, 'lock');
  // Locking again must not make a PIN that was set during the lock older than the lock.
  if (membership.member.lockReasons.includes(reason)) return;
  addLock(changes, membership.member, reason);
  if (reason === 'owner') changeMembership(changes, membership, { pinNewerThanLock: false });
  noteSecurityChange(changes, membership, `${reason}_locked`);
}

export function unlockWallet(changes: Changes, membership: Membership, reason: LockReason): void {
  const { member } = membership;
  if (!member.lockReasons.includes(reason)) return;
  liftLock(changes, member, reason);
  noteSecurityChange(changes, membership, 'lock_lifted');
}
