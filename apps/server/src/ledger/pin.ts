import { MAX_WRONG_PINS } from '@wallet/contract';

import { defineJob } from '../platform/jobs/job';
import type { Keyring } from '../platform/keyring';
import { refuse } from '../platform/refusal';
import { addLock, changeMember } from './members';
import type { Member, Step } from './runner/step';

/** Membership tells the member. */
export const announcePinLock = defineJob<{ memberId: string }>('announce_pin_lock');

/** Nothing gives a PIN its tries back, or a thief could talk support into five more guesses. */
export function requirePinTries({ pinFailCount, lockReasons }: Member): void {
  if (pinFailCount >= MAX_WRONG_PINS) refuse(lockReasons.includes('pin') ? 'locked' : 'pin_spent');
}

/** The only check of a PIN, so that one count covers every screen, session and recovery. */
export function checkPin(step: Step, keyring: Keyring, member: Member, pin: string): void {
  const kept = step.evenIfRefused;
  requirePinTries(member);

  if (keyring.matches(member.pinDigest, member.id, pin)) {
    if (member.pinFailCount > 0) changeMember(kept, member, { pinFailCount: 0 });
    // Only now is the PIN at hand to move it off a retired key.
    if (!keyring.isCurrent(member.pinDigest)) {
      changeMember(kept, member, { pinDigest: keyring.digest(member.id, pin) });
    }
    return;
  }

  changeMember(kept, member, { pinFailCount: member.pinFailCount + 1 });
  const triesLeft = MAX_WRONG_PINS - member.pinFailCount;
  if (triesLeft === 0) {
    addLock(kept, member, 'pin');
    kept.schedule(announcePinLock, { memberId: member.id });
  }
  refuse('wrong_pin', { triesLeft });
}
