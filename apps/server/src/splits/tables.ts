import type { Won } from '@wallet/contract';

/** Who has paid is not stored here: the cards say, so the two cannot disagree. */
export interface SplitRow {
  ownerId: string;
  id: string;
  total: Won;
  ownerAmount: Won;
  note: string | null;
  cardIds: string[];
  createdAt: Date;
}

declare module '../platform/database/tables' {
  interface Tables {
    splits: SplitRow;
  }
}
