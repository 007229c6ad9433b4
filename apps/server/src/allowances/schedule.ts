import {
  after,
  allowanceRunsAt,
  dayAfter,
  nextAllowanceDate,
  seoulDate,
  type AllowanceTiming,
} from '@wallet/contract';
import { sql } from 'kysely';

import type { Changes, Step } from '../ledger';
import { defineJob } from '../platform/jobs/job';
import { refuseField } from '../platform/refusal';
import type { AllowanceRow } from './tables';

type Progress = Pick<AllowanceRow, 'nextRun' | 'retrying' | 'active'>;
type Plan = Progress & Pick<AllowanceRow, 'schedule' | 'dayValue'>;

export const runAllowance = defineJob<{ allowanceId: string }>('run_allowance');

/** An edit that leaves the timing as it was keeps the run, or the retry, that is coming. */
export function plan(timing: AllowanceTiming, now: Date, earlier?: Plan): Plan {
  const { schedule } = timing;
  const dayValue = schedule === 'once' ? null : (timing.dayValue ?? null);
  const keepsDay =
    schedule === 'once' ? timing.date === earlier?.nextRun : dayValue === earlier?.dayValue;
  if (earlier?.schedule === schedule && keepsDay) return earlier;

  const nextRun = nextAllowanceDate(timing, now) ?? refuseField('date', 'date_passed');
  return { schedule, dayValue, nextRun, retrying: false, active: true };
}

/** Goes on from tomorrow, so that runs missed in an outage are not paid one after another. */
export function moveOn(allowance: AllowanceRow, now: Date): Progress {
  const nextRun = nextAllowanceDate(allowance, allowanceRunsAt(seoulDate(now)));
  return { nextRun: nextRun ?? allowance.nextRun, retrying: false, active: nextRun !== null };
}

export function afterFailure(allowance: AllowanceRow, now: Date): Progress {
  // After an outage a regular run may have come due since, and that one is owed its own retry.
  const regular = nextAllowanceDate(allowance, after(allowanceRunsAt(allowance.nextRun), -1));
  const wasRetry = allowance.retrying && !(regular && allowanceRunsAt(regular) <= now);
  if (wasRetry) return moveOn(allowance, now);
  return { nextRun: dayAfter(seoulDate(now)), retrying: true, active: true };
}

function scheduleRun(changes: Changes, { id, nextRun }: AllowanceRow): void {
  changes.schedule(runAllowance, { allowanceId: id }, allowanceRunsAt(nextRun));
}

export function addAllowance(changes: Changes, allowance: AllowanceRow): AllowanceRow {
  changes.insert('allowances', allowance);
  changes.tell(allowance.fromId, 'allowances');
  scheduleRun(changes, allowance);
  return allowance;
}

/** A job for the former date stays, and finds nothing due. */
export function changeAllowance(
  changes: Changes,
  earlier: AllowanceRow,
  values: Partial<AllowanceRow>
): AllowanceRow {
  const allowance = { ...earlier, ...values };
  const { id, fromId, toId, ...terms } = allowance;
  changes.update('allowances', { id }, terms);
  changes.tell(fromId, 'allowances');
  if (allowance.nextRun !== earlier.nextRun) scheduleRun(changes, allowance);
  return allowance;
}

export const selectActive = (db: Step['db'], party: 'fromId' | 'toId', memberId: string) =>
  db
    .selectFrom('allowances')
    .selectAll()
    .where(party, '=', memberId)
    .where('active', '=', sql.lit(true));

/** Ends all that a member gives or gets, for when they close their wallet. */
export async function stopAllowances(step: Step, memberId: string): Promise<void> {
  const given = selectActive(step.db, 'fromId', memberId);
  const allowances = await given.unionAll(selectActive(step.db, 'toId', memberId)).execute();
  for (const allowance of allowances) changeAllowance(step, allowance, { active: false });
}
