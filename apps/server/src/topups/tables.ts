import type { FundingKind } from '@wallet/contract';

export interface FundingSourceRow {
  memberId: string;
  id: string;
  kind: FundingKind;
  label: string;
  last4: string;
  providerRef: string;
  addedAt: Date;
}

declare module '../platform/database/tables' {
  interface Tables {
    fundingSources: FundingSourceRow;
    /** The top-ups that the provider says it has charged, whether or not they were credited. */
    approvedCharges: { transactionId: string; reportedAt: Date };
  }
}
