import type { Changes } from '../ledger';
import { defineJob } from '../platform/jobs/job';

const mailReceipt = defineJob<{ transactionId: string }>('mail_receipt');

/** The job reads the address and writes the words, so a payment pays for one small row. */
export function queueReceipt(changes: Changes, transactionId: string): void {
  changes.schedule(mailReceipt, { transactionId });
}
