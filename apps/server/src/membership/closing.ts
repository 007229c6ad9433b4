import { CLOSE_BLOCKERS, type CloseBlocker } from '@wallet/contract';

import { stopAllowances } from '../allowances';
import { hasUnusedCoupon } from '../coupons';
import { changeMember, numberKey, type Member, type Step } from '../ledger';
import { refuse } from '../platform/refusal';
import { hasOpenCards } from '../transfers';
import { noteSecurityChange } from './announcements';
import type { Membership } from './membership';
import { endSession } from './sessions';

export async function requireClosable(step: Step, { id, wallet }: Member): Promise<void> {
  const remains: Record<CloseBlocker, boolean> = {
    balance: wallet.balance > 0,
    pending: wallet.reserved > 0 || (await hasOpenCards(step, id)),
    coupon: await hasUnusedCoupon(step, id),
  };
  const blockers = CLOSE_BLOCKERS.filter((blocker) => remains[blocker]);
  if (blockers.length > 0) refuse('cannot_close', { blockers });
}

/** The records stay. The number is set free, so that the person may join again. */
export async function closeWallet(step: Step, membership: Membership): Promise<void> {
  const { member } = membership;
  if (member.phone) step.hold(numberKey(member.phone));
  await requireClosable(step, member);
  await stopAllowances(step, member.id);
  noteSecurityChange(step, membership, 'closed');
  endSession(step, membership, 'closing');
  changeMember(step, member, { closedAt: step.now, phone: null });
}
