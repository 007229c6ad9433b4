import type { Allowance } from '@wallet/contract';

/** Covered by the keys of both the giver and the recipient, so that either can end it by closing. */
export type AllowanceRow = Omit<Allowance, 'toName'>;

declare module '../platform/database/tables' {
  interface Tables {
    allowances: AllowanceRow;
  }
}
