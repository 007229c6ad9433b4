import { routes } from '@wallet/contract';

import { call } from '@/lib/api';
import { endSession } from '@/lib/session';

export const readMe = () => call(routes.readMe);

export const readSupport = () => call(routes.readSupport);

/** Tells the server if it can be reached, and forgets the session at once either way. */
export function logOut(): void {
  call(routes.logOut).catch(() => {});
  endSession();
}
