import { memberKey, openCaseOnce } from '../ledger';
import { derivedId } from '../platform/ids';
import { defineJob } from '../platform/jobs/job';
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
