import type { Changes } from '../ledger';
import { defineJob } from '../platform/jobs/job';
import type { Services } from '../services';
import { isReceipted, writeReceipt } from './receipt-words';

/** About five hours of growing delays. */
const MAX_RECEIPT_ATTEMPTS = 16;
/** Receipts have a lane of their own, so that a rush of payments delays no security notice. */
const RECEIPTS_AT_ONCE = 8;

const mailReceipt = defineJob<{ transactionId: string }>('mail_receipt');

/** The job reads the address and writes the words, so a payment pays for one small row. */
export function queueReceipt(changes: Changes, transactionId: string): void {
  changes.schedule(mailReceipt, { transactionId });
}

export function handleReceipts({ jobs, find, gateways, settings }: Services): void {
  jobs.handle(mailReceipt, {
    concurrency: RECEIPTS_AT_ONCE,
    giveUp: { afterAttempts: MAX_RECEIPT_ATTEMPTS },
    async run({ transactionId }) {
      const line = await find('transactions', { id: transactionId });
      if (!line || !isReceipted(line)) return;
      const [member, membership] = await Promise.all([
        find('members', { id: line.memberId }),
        find('memberships', { memberId: line.memberId }),
      ]);
      if (!member || !membership) return;
      const receipt = writeReceipt(line, member.language, settings.supportPhone);
      await gateways.mail.send({ to: membership.email, ...receipt });
    },
  });
}
