import type { Won } from '@wallet/contract';

export interface DrawRow {
  ownerId: string;
  id: string;
  amount: Won;
  /** Each other participant's result card. */
  cardIds: string[];
  /** The payer's result card, or null if the owner pays. */
  pickedCardId: string | null;
  createdAt: Date;
}

declare module '../platform/database/tables' {
  interface Tables {
    draws: DrawRow;
  }
}
