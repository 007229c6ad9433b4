import { allowanceRunsAt, type RefusalCode } from '@wallet/contract';

import { pairOfMembers } from '../chat';
import { memberKey, type Changes, type Step } from '../ledger';
import { notify } from '../notices';
import { Refusal } from '../platform/refusal';
import type { Services } from '../services';
import { refundOverdueHolds, sendMoney } from '../transfers';
import { afterFailure, changeAllowance, moveOn } from './schedule';
import type { AllowanceRow } from './tables';

const isDue = (allowance: AllowanceRow | undefined, now: Date): allowance is AllowanceRow =>
  allowance?.active === true && allowanceRunsAt(allowance.nextRun) <= now;

/** An outage is no failed run: the job is tried again. */
const isFailedRun = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.problem.status < 500;

/** Each run moves `nextRun` on in its own commit, so a job that is run twice pays once. */
export async function payIfDue(services: Services, id: string): Promise<void> {
  const { find, clock, runner } = services;
  const seen = await find('allowances', { id });
  if (!isDue(seen, clock.now())) return;
  await refundOverdueHolds(services, seen.fromId);
  try {
    await runner.run({
      keys: [memberKey(seen.fromId), memberKey(seen.toId)],
      decide: (step) => pay(step, id),
    });
  } catch (error) {
    if (!isFailedRun(error)) throw error;
  }
}

async function pay(step: Step, id: string): Promise<void> {
  const allowance = await step.find('allowances', { id });
  if (!isDue(allowance, step.now)) return;
  const pair = await pairOfMembers(step, allowance.fromId, allowance.toId);
  try {
    sendMoney(step, pair, { amount: allowance.amount, originId: id });
  } catch (error) {
    // The refusal goes on to the runner, which drops whatever the transfer had recorded.
    if (isFailedRun(error)) recordFailure(step.evenIfRefused, allowance, error.problem.code);
    throw error;
  }
  changeAllowance(step, allowance, moveOn(allowance, step.now));
}

function recordFailure(changes: Changes, allowance: AllowanceRow, cause: RefusalCode): void {
  const { id: subjectId, fromId, amount } = allowance;
  const { retrying } = changeAllowance(changes, allowance, afterFailure(allowance, changes.now));
  const kind = retrying ? 'allowance_failed' : 'allowance_skipped';
  notify(changes, fromId, { kind, amount, subjectId, cause });
}
