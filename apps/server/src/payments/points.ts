import { routes } from '@wallet/contract';

import { memberKey, openCaseOnce } from '../ledger';
import type { Api } from '../platform/http/api';
import { derivedId } from '../platform/ids';
import { defineJob } from '../platform/jobs/job';
import { refuse, refuseField } from '../platform/refusal';
import type { Services } from '../services';

/** About three days of growing delays. */
const MAX_CREDIT_ATTEMPTS = 84;

interface PointsOwed {
  memberId: string;
  transactionId: string;
  /** The card that was linked at the time of the payment. */
  sealedNumber: string;
  points: number;
}

export const creditPoints = defineJob<PointsOwed>('credit_points');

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

export function handlePointsCredits({ jobs, runner, keyring, gateways }: Services): void {
  /** The receipt promised these points, so they are not dropped unseen. */
  function showOperator({ memberId, transactionId, points }: PointsOwed) {
    const details = { job: creditPoints.kind, transactionId, points };
    const id = derivedId(transactionId, creditPoints.kind);
    return runner.run({
      keys: [memberKey(memberId)],
      decide: (step) => openCaseOnce(step, { id, kind: 'stuck_job', memberId, details }),
    });
  }

  jobs.handle(creditPoints, {
    giveUp: { afterAttempts: MAX_CREDIT_ATTEMPTS, run: showOperator },
    async run(owed) {
      const answer = await gateways.points.credit({
        reference: owed.transactionId,
        cardNumber: await keyring.unseal(owed.sealedNumber),
        points: owed.points,
      });
      if (answer === 'refused') await showOperator(owed);
    },
  });
}
