import {
  after,
  formatWon,
  HOUR_MS,
  type BodyOf,
  type routes,
  type Transaction,
} from '@wallet/contract';

import {
  load,
  recordTransaction,
  releaseRoom,
  reserveRoom,
  reverseLoad,
  settleTransaction,
  toTransaction,
  type Member,
  type Step,
  type TransactionRow,
} from '../ledger';
import { notify, queueReceipt } from '../notices';
import { newCase } from '../platform/cases';
import { defineJob } from '../platform/jobs/job';
import { refuse, refuseField } from '../platform/refusal';

const CALLBACK_WAIT_MS = 24 * HOUR_MS;

// A top-up's reference with the provider is the id of its transaction.
export const requestCharge = defineJob<{ reference: string; providerRef: string }>(
  'request_charge'
);
export const cancelCharge = defineJob<{ reference: string }>('cancel_charge');
export const expireTopup = defineJob<{ reference: string }>('expire_topup');

/** A top-up under its member's key. */
export interface Topup extends TransactionRow {
  member: Member;
}

export async function holdTopup(step: Step, id: string): Promise<Topup> {
  const row = await step.find('transactions', { id });
  if (row?.type !== 'topup') refuse('not_found');
  return { ...row, member: step.member(row.memberId) };
}

export const awaitsCallback = ({ status, createdAt }: TransactionRow, now: Date): boolean =>
  status === 'pending' && now < after(createdAt, CALLBACK_WAIT_MS);

/** A top-up reads as reversed from the instant of its deadline, whether or not the job has run. */
export function transactionStatusAt(now: Date, line: TransactionRow): TransactionRow['status'] {
  const isOverdue =
    line.type === 'topup' && line.status === 'pending' && !awaitsCallback(line, now);
  return isOverdue ? 'reversed' : line.status;
}

/** The provider is called only after the commit, so no charge is ever made without its record. */
export async function startTopup(
  step: Step,
  member: Member,
  { amount, sourceId }: BodyOf<typeof routes.topUp>
): Promise<Transaction> {
  const memberId = member.id;
  const source = await step.find('fundingSources', { memberId, id: sourceId });
  if (!source) refuse('not_found');
  reserveRoom(step, member, amount);

  const row = recordTransaction(step, {
    memberId,
    type: 'topup',
    status: 'pending',
    amount,
    label: `${source.label} ${source.last4}`,
  });
  step.schedule(requestCharge, { reference: row.id, providerRef: source.providerRef });
  step.schedule(expireTopup, { reference: row.id }, after(step.now, CALLBACK_WAIT_MS));
  return toTransaction(row);
}

export async function takeCallback(
  step: Step,
  topup: Topup,
  { amount, result }: BodyOf<typeof routes.reportCharge>
): Promise<void> {
  if (amount !== topup.amount) refuseField('amount', 'invalid');
  if (!awaitsCallback(topup, step.now)) abandon(step, topup, 'reversed');

  if (result === 'approved') await takeApproval(step, topup);
  else abandon(step, topup, 'failed');
}

async function takeApproval(step: Step, topup: Topup): Promise<void> {
  const { id: transactionId, memberId, amount, status } = topup;
  if (await step.find('approvedCharges', { transactionId })) return;
  step.insert('approvedCharges', { transactionId, reportedAt: step.now });

  if (status === 'pending') {
    load(step, topup.member, { amount, causeId: transactionId });
    conclude(step, topup, 'done');
    queueReceipt(step, transactionId);
  } else {
    // The member has been charged for a top-up that they were told did not happen.
    step.schedule(cancelCharge, { reference: transactionId });
    const details = { transactionId, amount: formatWon(amount, 'en'), status };
    step.insert('cases', newCase({ kind: 'late_topup', memberId, details }, step.now));
  }
}

/** Ends a top-up without credit, unless it has already ended. */
export function abandon(step: Step, topup: Topup, status: 'failed' | 'reversed'): void {
  if (topup.status !== 'pending') return;
  releaseRoom(step, topup.member, topup.amount);
  conclude(step, topup, status);
  // Silence does not prove that nothing was charged.
  if (status === 'reversed') step.schedule(cancelCharge, { reference: topup.id });
}

export const isReversible = ({ type, status }: TransactionRow): boolean =>
  type === 'topup' && (status === 'pending' || status === 'done');

/** An operator's reversal. A finished top-up is refused unless the balance covers it. */
export function reverseTopup(step: Step, topup: Topup): void {
  if (topup.status !== 'done') return abandon(step, topup, 'reversed');
  reverseLoad(step, topup.member, { amount: topup.amount, causeId: topup.id });
  conclude(step, topup, 'reversed');
  step.schedule(cancelCharge, { reference: topup.id });
}

function conclude(step: Step, topup: Topup, status: 'done' | 'failed' | 'reversed'): void {
  topup.status = status;
  settleTransaction(step, topup, { status });
  const { id: subjectId, memberId, amount } = topup;
  notify(step, memberId, { kind: `topup_${status}`, amount, subjectId });
}
