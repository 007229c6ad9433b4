import { ctx as screens } from 'expo-router/_ctx';

import { useSession } from '@/lib/session';

/** Fetches the other screens once one shows, so that they open at once, and offline too. */
export function preloadScreens(): void {
  const signedIn = Boolean(useSession.getState().token);
  const paths = screens.keys().filter((path) => signedIn || !path.includes('(member)'));
  void Promise.allSettled([...paths.map((path) => screens(path)), signedIn && import('./motion')]);
}
