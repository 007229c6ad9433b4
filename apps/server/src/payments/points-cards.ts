import { routes } from '@wallet/contract';

import type { Api } from '../platform/http/api';
import { refuse, refuseField } from '../platform/refusal';
import type { Services } from '../services';

export function mountPointsCards(api: Api, { act, find, keyring, gateways }: Services): void {
  api.handle(routes.readPointsCard, async ({ caller: { memberId } }) => ({
    last4: (await find('pointsCards', { memberId }))?.last4 ?? null,
  }));

  api.handle(routes.linkPointsCard, async (call) => {
    const { number } = call.body;
    const answer = await gateways.points.checkCard(number);
    if (answer === 'invalid') refuseField('number', 'number_refused');
    if (answer === 'unavailable') refuse('points_unavailable');

    const last4 = number.slice(-4);
    const sealedNumber = await keyring.seal(number);
    return act(call, {
      decide(step, { id: memberId }) {
        step.delete('pointsCards', { memberId });
        step.insert('pointsCards', { memberId, last4, sealedNumber });
        return { last4 };
      },
    });
  });

  api.handle(routes.unlinkPointsCard, (call) =>
    act(call, { decide: (step, { id: memberId }) => step.delete('pointsCards', { memberId }) })
  );
}
