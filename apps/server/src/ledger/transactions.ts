import { won, type Transaction } from '@wallet/contract';

import { newId } from '../platform/ids';
import type { Changes } from './runner/changes';
import type { TransactionRow } from './tables';

type NewTransaction = Pick<TransactionRow, 'memberId' | 'type' | 'amount'> &
  Partial<TransactionRow>;

/** Adds a line to a member's History. It is done, unless its status says otherwise. */
export function recordTransaction(changes: Changes, facts: NewTransaction): TransactionRow {
  const row: TransactionRow = {
    id: facts.id ?? newId(),
    memberId: facts.memberId,
    type: facts.type,
    status: facts.status ?? 'done',
    amount: facts.amount,
    discount: facts.discount ?? won(0),
    pointsEarned: facts.pointsEarned ?? 0,
    counterpartyId: facts.counterpartyId ?? null,
    merchantId: facts.merchantId ?? null,
    messageId: facts.messageId ?? null,
    refundOfId: facts.refundOfId ?? null,
    label: facts.label ?? null,
    createdAt: changes.now,
  };
  changes.insert('transactions', row);
  changes.tell(row.memberId, 'wallet');
  return row;
}

export function settleTransaction(
  changes: Changes,
  { id, memberId }: Pick<TransactionRow, 'id' | 'memberId'>,
  outcome: Pick<TransactionRow, 'status'> & Partial<Pick<TransactionRow, 'counterpartyId'>>
): void {
  changes.update('transactions', { id }, outcome);
  changes.tell(memberId, 'wallet');
}

export const toTransaction = ({ memberId, createdAt, ...rest }: TransactionRow): Transaction => ({
  ...rest,
  userId: memberId,
  createdAt: createdAt.toISOString(),
});
