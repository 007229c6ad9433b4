import { routes } from '@wallet/contract';

import type { Api } from '../platform/http/api';
import type { Platform } from '../platform/platform';
import { refuse } from '../platform/refusal';
import { hasSealedFields, unsealFields } from '../platform/sealed-fields';
import { requireActive } from './members';
import { toWallet } from './wallet';

export function mountLedger(api: Api, { find, clock, keyring }: Platform): void {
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
    const { status, body = null } = outcome ?? refuse('not_found');
    return { status, body: hasSealedFields(body) ? await unsealFields(keyring, body) : body };
  });
}
