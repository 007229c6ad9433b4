import { routes } from '@wallet/contract';

import { passwordCounters, sessionPasswordCounters } from '../identity';
import { memberKey, type Command, type Step } from '../ledger';
import type { Api, Call } from '../platform/http/api';
import { fingerprint, newToken } from '../platform/ids';
import type { Services } from '../services';
import { lockWallet } from './locks';
import { loadMembership, type Membership } from './membership';
import { checkMemberPassword } from './passwords';
import { cancelPermit } from './permits';
import { endSession, holdsSession, startSession } from './sessions';

/** The acts that need only the password, and so no ticket: logging in and locking. */
export function mountLogin(api: Api, services: Services): void {
  const { find, runner } = services;

  async function checkByNumber(
    { body: { phone, password }, address }: Pick<Call<typeof routes.logIn>, 'body' | 'address'>,
    purpose: string
  ) {
    const member = await find('members', { phone });
    const counters = passwordCounters({ subject: phone, purpose, address });
    return checkMemberPassword(services, member ? [member.id] : [], { password, counters });
  }

  const onceRight = (check: Command<Membership>, act: (step: Step, owner: Membership) => void) =>
    runner.run({ keys: check.keys, decide: async (step) => act(step, await check.decide(step)) });

  api.handle(routes.logIn, async (call) => {
    const token = newToken();
    await onceRight(await checkByNumber(call, 'login'), (step, owner) => {
      startSession(step, owner, token);
      cancelPermit(step, owner);
    });
    return { token };
  });

  api.handle(routes.logOut, ({ caller: { memberId }, credentials: { bearer } }) =>
    runner.run({
      keys: [memberKey(memberId)],
      async decide(step) {
        const membership = await loadMembership(step, memberId);
        if (holdsSession(membership, bearer)) endSession(step, membership, 'logout');
      },
    })
  );

  api.handle(routes.lockByPassword, async (call) =>
    onceRight(await checkByNumber(call, 'lock'), (step, owner) => lockWallet(step, owner, 'owner'))
  );

  api.handle(routes.lock, async ({ caller, credentials: { bearer = '' }, body: { password } }) => {
    const callerId = fingerprint(bearer);
    const passwordTry = { password, callerId, counters: sessionPasswordCounters(callerId, 'lock') };
    const check = await checkMemberPassword(services, [caller.memberId], passwordTry);
    await onceRight(check, (step, owner) => lockWallet(step, owner, 'owner', bearer));
  });
}
