import type { LinePurpose, Purpose } from '@wallet/contract';

import type { IconName } from '@/components/shared/Icon';
import type { StopName } from '@/lib/proof-stops';
import type { Tone } from '@/theme/tones';

/** A next step: something to do here, or another act to turn to. */
export type Remedy =
  'edit' | 'retry' | 'back' | 'logIn' | 'support' | Exclude<LinePurpose, 'lock' | 'unlock'>;

interface StopLook {
  icon: IconName;
  tone: Tone;
  /** The likeliest comes first. */
  remedies: Remedy[];
}

export const STOPS: Record<StopName, StopLook> = {
  mismatch: { icon: 'id-card-outline', tone: 'caution', remedies: ['edit'] },
  uncheckable: { icon: 'help-outline', tone: 'caution', remedies: ['edit', 'support'] },
  carrierDown: { icon: 'cellular-outline', tone: 'caution', remedies: ['retry'] },
  tooManyTries: { icon: 'time-outline', tone: 'caution', remedies: ['back', 'support'] },
  alreadyMember: { icon: 'wallet-outline', tone: 'brand', remedies: ['logIn', 'reset_password'] },
  secondWallet: { icon: 'wallet-outline', tone: 'caution', remedies: ['logIn', 'support'] },
  noWallet: { icon: 'search-outline', tone: 'brand', remedies: ['change_number', 'edit', 'join'] },
  disputed: { icon: 'people-outline', tone: 'caution', remedies: ['change_name', 'support'] },
  permitNeeded: { icon: 'headset-outline', tone: 'brand', remedies: ['support'] },
  permitWaiting: { icon: 'hourglass-outline', tone: 'brand', remedies: ['back', 'logIn'] },
  noOwnerLock: { icon: 'lock-open-outline', tone: 'brand', remedies: ['logIn', 'support'] },
  supportUnlocks: { icon: 'headset-outline', tone: 'brand', remedies: ['support'] },
  pinLocked: { icon: 'lock-closed', tone: 'danger', remedies: ['reset_pin', 'reset_both'] },
  cannotClose: { icon: 'wallet-outline', tone: 'caution', remedies: ['back', 'support'] },
};

const FOR_GUESTS: Remedy[] = ['logIn', 'join'];

/** The next steps that are open to this person. */
export const remediesFor = (stop: StopName, purpose: Purpose, signedIn: boolean): Remedy[] =>
  STOPS[stop].remedies.filter(
    (remedy) => remedy !== purpose && !(signedIn && FOR_GUESTS.includes(remedy))
  );
