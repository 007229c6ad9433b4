import { after, PERMIT_WAIT_MS, type LockReason } from '@wallet/contract';

import { changeMember, numberKey, type Member, type Step } from '../ledger';
import { refuse } from '../platform/refusal';
import { noteSecurityChange } from './announcements';
import { closeWallet } from './closing';
import { lockWallet, unlockWallet } from './locks';
import { changeMembership, loadMembership, type Membership } from './membership';
import { endSession } from './sessions';

/** Each runs inside the back office's command, so that its audit row shares the commit. */
const operatorAct =
  <Details extends unknown[]>(
    act: (step: Step, membership: Membership, ...details: Details) => void | Promise<void>
  ) =>
  async (step: Step, member: Member, ...details: Details): Promise<void> => {
    if (member.closedAt) refuse('not_found');
    await act(step, await loadMembership(step, member.id), ...details);
  };

export const lockAsOperator = operatorAct((step, membership) =>
  lockWallet(step, membership, 'operator')
);

export const liftAsOperator = operatorAct((step, membership, reason: LockReason) =>
  unlockWallet(step, membership, reason)
);

/** The wait gives the real member time to hear of the permit and cancel it by logging in. */
export const permitReset = operatorAct((step, membership) => {
  changeMembership(step, membership, { permitOpensAt: after(step.now, PERMIT_WAIT_MS) });
  endSession(step, membership, 'permit');
  noteSecurityChange(step, membership, 'reset_permitted');
});

/** The name changes only when the member passes the own-name check under it. */
export const recordNameChange = operatorAct((step, membership, recordedName: string) => {
  changeMembership(step, membership, { recordedName });
  noteSecurityChange(step, membership, 'name_recorded');
});

/**
 * Settles a disputed line as if the carrier had called it recycled. It admits nobody: the new
 * holder must still pass the own-name check, and the member goes on with a new number.
 */
export const releaseNumber = operatorAct((step, membership) => {
  const { member } = membership;
  if (!member.phone) return;
  step.hold(numberKey(member.phone));
  // First, so that no text goes to a number that is now somebody else's.
  changeMember(step, member, { phone: null });
  noteSecurityChange(step, membership, 'number_released');
});

/** Record the payout first, in the same command. */
export const closeAsOperator = operatorAct(closeWallet);
