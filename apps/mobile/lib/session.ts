import type { Problem } from '@wallet/contract';
import { create } from 'zustand';

import { reportCrash } from './crash-reports';
import { tokenStore } from './token-store';

interface Session {
  /** Undefined until the stored token has been read. */
  token?: string | null;
  /** Why the server ended the last session. Absent when the member logged out. */
  endedBy?: Problem;
}

export const useSession = create<Session>(() => ({}));

export const useSignedIn = (): boolean => useSession(({ token }) => Boolean(token));

const reportKeystore = (error: unknown) => reportCrash('keystore', error);

export async function restoreSession(): Promise<void> {
  const token = await tokenStore.read().catch(reportKeystore);
  useSession.setState({ token: token ?? null });
}

/** Signs in. The route guards then leave the signed-out screens by themselves. */
export function beginSession(token: string): void {
  useSession.setState({ token, endedBy: undefined });
  tokenStore.write(token).catch(reportKeystore);
}

/** Forgets the session on this device. It needs no network. */
export function endSession(endedBy?: Problem): void {
  useSession.setState({ token: null, endedBy });
  tokenStore.erase().catch(reportKeystore);
}

/** Whatever keeps a member's data outside React, such as drafts, drops it here. */
export const onSessionEnd = (forget: () => void) =>
  useSession.subscribe((now, before) => {
    if (before.token && now.token !== before.token) forget();
  });
