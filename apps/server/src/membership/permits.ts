import { after, DAY_MS } from '@wallet/contract';

import type { Changes } from '../ledger';
import { refuse } from '../platform/refusal';
import { announce } from './announcements';
import { changeMembership, type Membership } from './membership';

/** An unused permit must not wait for ever for whoever next holds the phone. */
const PERMIT_LIFE_MS = 7 * DAY_MS;

export function requireOpenPermit({ permitOpensAt }: Membership, now: Date): void {
  if (!permitOpensAt || now >= after(permitOpensAt, PERMIT_LIFE_MS)) refuse('permit_required');
  if (now < permitOpensAt) refuse('permit_required', { opensAt: permitOpensAt.toISOString() });
}

/** A member who knows the password needs no permit, so it was somebody else who asked for it. */
export function cancelPermit(changes: Changes, membership: Membership): void {
  if (!membership.permitOpensAt) return;
  changeMembership(changes, membership, { permitOpensAt: null });
  announce(changes, membership, 'permit_cancelled');
}
