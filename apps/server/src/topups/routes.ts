import { routes } from '@wallet/contract';

import { memberKey, type Step } from '../ledger';
import type { Api } from '../platform/http/api';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';
import { mountFundingSources } from './funding-sources';
import {
  abandon,
  awaitsCallback,
  cancelCharge,
  expireTopup,
  holdTopup,
  requestCharge,
  startTopup,
  takeCallback,
  type Topup,
} from './topups';

/** More than a day of growing delays, by which time the top-up has been reversed. */
const MAX_CHARGE_ATTEMPTS = 40;

export function mountTopups(api: Api, services: Services): void {
  const { act, runner, find, clock, jobs } = services;
  const { provider } = services.gateways;
  mountFundingSources(api, services);

  async function settle(id: string, decide: (step: Step, topup: Topup) => void | Promise<void>) {
    const { memberId } = (await find('transactions', { id })) ?? refuse('not_found');
    await runner.run({
      keys: [memberKey(memberId)],
      decide: async (step) => decide(step, await holdTopup(step, id)),
    });
  }

  api.handle(routes.topUp, (call) =>
    act(call, { decide: (step, member) => startTopup(step, member, call.body) })
  );

  api.guard('provider', (callback) =>
    provider.isSigned(callback) ? undefined : refuse('unauthorized')
  );

  api.handle(routes.reportCharge, ({ body }) =>
    settle(body.reference, (step, topup) => takeCallback(step, topup, body))
  );

  jobs.handle(requestCharge, {
    giveUp: { afterAttempts: MAX_CHARGE_ATTEMPTS },
    async run({ reference, providerRef }) {
      const topup = await find('transactions', { id: reference });
      if (!topup || !awaitsCallback(topup, clock.now())) return;
      await provider.charge({ reference, providerRef, amount: topup.amount });
    },
  });

  jobs.handle(cancelCharge, { run: ({ reference }) => provider.cancel(reference) });

  jobs.handle(expireTopup, {
    run: ({ reference }) => settle(reference, (step, topup) => abandon(step, topup, 'reversed')),
  });
}
