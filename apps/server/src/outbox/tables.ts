import type { Phone } from '@wallet/contract';

import type { TextReceipt } from '../gateways';
import type { Job } from '../platform/jobs/job';

/** `sent` is with the gateway. One that `failed` in an outage may yet be sent when it ends. */
export type TextState = 'queued' | 'sent' | 'delivered' | 'failed';

/** The job that runs when a text's state changes, so that a feature can tell whoever waits. */
export interface TextFollowUp {
  job: Job<{ subjectId: string }>;
  subjectId: string;
}

/** How far a text has got. Its words are only in its job, and go with it. */
export interface TextRow {
  id: string;
  phone: Phone;
  state: TextState;
  /** The gateway's ids of the parts that still await a receipt. */
  partIds: string[];
  deadline: Date | null;
  onChange: TextFollowUp | null;
  createdAt: Date;
}

/** A receipt that overtook the record of its text's sending. */
interface EarlyReceiptRow extends TextReceipt {
  id: string;
  createdAt: Date;
}

declare module '../platform/database/tables' {
  interface Tables {
    texts: TextRow;
    textReceipts: EarlyReceiptRow;
  }
}
