import { mixed, type InferType } from 'yup';

import {
  choiceField,
  idField,
  instantField,
  integerField,
  shape,
  stringField,
  wonField,
} from '../fields';
import { defineRoutes } from '../route';

export const walletSchema = shape({
  userId: idField().required(),
  balance: wonField().required(),
  /** Pending top-ups and the member's own held transfers. They count toward the maximum balance. */
  reserved: wonField().required(),
  dailyOutTotal: wonField().required(),
  monthlyLoadTotal: wonField().required(),
  updatedAt: instantField().required(),
});
export type Wallet = InferType<typeof walletSchema>;

export const TRANSACTION_TYPES = [
  'topup',
  'payment',
  'transfer_out',
  'transfer_in',
  'refund',
  'coupon',
] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_STATUSES = ['pending', 'done', 'failed', 'reversed'] as const;
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

export const transactionSchema = shape({
  id: idField().required(),
  userId: idField().required(),
  type: choiceField(TRANSACTION_TYPES).required(),
  amount: wonField().required(),
  discount: wonField().required(),
  pointsEarned: integerField().required(),
  counterpartyId: idField().nullable().defined(),
  merchantId: idField().nullable().defined(),
  /** The chat card that moved this money. */
  messageId: idField().nullable().defined(),
  /** On a refund, the transaction that it undoes. */
  refundOfId: idField().nullable().defined(),
  /** What the merchant, product or funding source was called at the time. */
  label: stringField().nullable().defined(),
  status: choiceField(TRANSACTION_STATUSES).required(),
  createdAt: instantField().required(),
});
export type Transaction = InferType<typeof transactionSchema>;

/** Each reason is lifted by itself, and the member is locked while any remains. */
export const LOCK_REASONS = ['pin', 'owner', 'operator'] as const;
export type LockReason = (typeof LOCK_REASONS)[number];

export const walletRefusals = {
  wrong_pin: 403,
  /** The PIN has had its five tries. An operator has lifted the lock, but it must still be reset. */
  pin_spent: 403,
  locked: 403,
  paused: 403,
  insufficient_balance: 409,
  max_balance: 409,
  daily_limit: 409,
  request_id_reused: 422,
} as const;

export const walletRoutes = defineRoutes({
  readWallet: {
    method: 'GET',
    path: '/wallet',
    summary: 'The balance and the totals that count toward limits',
    access: 'member',
    reply: walletSchema,
  },
  readOutcome: {
    method: 'GET',
    path: '/outcomes/:requestId',
    summary: 'The first answer to a request id. `not_found` does not prove that the request failed',
    access: 'session',
    params: shape({ requestId: idField().required() }),
    reply: shape({ status: integerField().required(), body: mixed().nullable() }),
  },
});
