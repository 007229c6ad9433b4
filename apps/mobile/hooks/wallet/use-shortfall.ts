import { router } from 'expo-router';
import { create } from 'zustand';

import { onSessionEnd } from '@/lib/session';

/** What the member was short of when they left for Top up. An amount never goes in a route. */
export const useShortfall = create<number>(() => 0);
onSessionEnd(() => useShortfall.setState(0));

/** Opens Top up, filled in to cover `shortBy`. It comes back to the calling screen when done. */
export function openTopUp(shortBy = 0): void {
  useShortfall.setState(shortBy);
  router.push('/topup');
}
