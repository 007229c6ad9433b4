import type { Problem, Purpose } from '@wallet/contract';

/** A refusal that no correction to one field can mend, and so gets a page with its next step. */
export type StopName =
  | 'mismatch'
  | 'uncheckable'
  | 'carrierDown'
  | 'tooManyTries'
  | 'alreadyMember'
  | 'secondWallet'
  | 'noWallet'
  | 'disputed'
  | 'permitNeeded'
  | 'permitWaiting'
  | 'noOwnerLock'
  | 'supportUnlocks'
  | 'pinLocked'
  | 'cannotClose';

export function stopFor(problem: Problem, purpose: Purpose): StopName | undefined {
  switch (problem.code) {
    case 'identity_mismatch':
      return 'mismatch';
    case 'line_uncheckable':
      return 'uncheckable';
    case 'carrier_unavailable':
      return 'carrierDown';
    case 'rate_limited': {
      const isShortWait = problem.limit === 'passwords' || problem.limit === 'resend';
      return problem.until && !isShortWait ? 'tooManyTries' : undefined;
    }
    case 'already_member':
      return purpose === 'join' ? 'alreadyMember' : 'secondWallet';
    case 'no_wallet':
      return 'noWallet';
    case 'line_disputed':
      return 'disputed';
    case 'permit_required':
      return problem.opensAt ? 'permitWaiting' : 'permitNeeded';
    case 'no_owner_lock':
      return 'noOwnerLock';
    case 'pin_newer_than_lock':
      return 'supportUnlocks';
    case 'wrong_pin':
      return problem.triesLeft === 0 ? 'pinLocked' : undefined;
    case 'pin_spent':
    case 'locked':
      return 'pinLocked';
    case 'cannot_close':
      return 'cannotClose';
    default:
      return undefined;
  }
}
