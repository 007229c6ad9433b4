import { routes } from '@wallet/contract';

import type { Api } from '../platform/http/api';
import type { Platform } from '../platform/platform';
import { refuse } from '../platform/refusal';
import { requireActive } from './members';
import { toWallet } from './wallet';

export function mountLedger(api: Api, { find, clock }: Platform): void {
  api.guard('member', async (credentials) => {
    const caller = await api.identify('session', credentials);
    // With a request id, `act` checks the lock itself, after looking for a first answer.
    if (!credentials.mayBeRepeat) {
      requireActive((await find('members', { id: caller.memberId })) ?? refuse('unauthorized'));
    }
    return caller;
  });

  api.handle(routes.readWallet, async ({ caller: { memberId } }) =>
    toWallet((await find('wallets', { memberId })) ?? refuse('not_found'), clock.now())
  );

  api.handle(routes.readOutcome, async ({ caller, params: { requestId } }) => {
    const outcome = await find('outcomes', { ownerId: caller.memberId, requestId });
    return outcome ? { status: outcome.status, body: outcome.body ?? null } : refuse('not_found');
  });
}
