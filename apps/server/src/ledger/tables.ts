import type {
  Language,
  LockReason,
  Phone,
  TransactionStatus,
  TransactionType,
  Won,
} from '@wallet/contract';
import type { Generated } from 'kysely';

/** What every money command must know of a member. Membership keeps the rest. */
export interface MemberRow {
  id: string;
  name: string;
  /** Null once the number has changed hands or the wallet is closed. */
  phone: Phone | null;
  /** When the carrier was last asked whether the number is still theirs. */
  lineCheckedAt: Date;
  language: Language;
  pinDigest: string;
  pinFailCount: number;
  lockReasons: LockReason[];
  /** Outgoing money waits until then. */
  pausedUntil: Date | null;
  /** The one pay code that is live. Null voids it. */
  payCodeId: string | null;
  closedAt: Date | null;
}

export interface WalletRow {
  memberId: string;
  balance: Won;
  /** Room kept for pending top-ups and for refunds of the member's own holds. */
  reserved: Won;
  /** The Seoul date that `outTotal` is for. */
  outDate: string;
  outTotal: Won;
  /** The Seoul month that `loadTotal` is for. */
  loadMonth: string;
  loadTotal: Won;
  updatedAt: Date;
}

export type MovementKind =
  | 'load'
  | 'load_reversal'
  | 'transfer'
  | 'hold'
  | 'claim'
  | 'refund'
  | 'payment'
  | 'coupon'
  | 'payout';

/** One side of a movement. The two sides of each sum to zero. */
export interface EntryRow {
  id: Generated<number>;
  kind: MovementKind;
  /** The chat card, or else the transaction, that the money moved for. */
  causeId: string;
  account: string;
  /** Negative when money leaves the account. */
  change: number;
  /** Only wallets have a stored balance. */
  balanceAfter: Won | null;
  createdAt: Date;
}

/** A line of a member's History. */
export interface TransactionRow {
  id: string;
  memberId: string;
  type: TransactionType;
  status: TransactionStatus;
  amount: Won;
  discount: Won;
  pointsEarned: number;
  counterpartyId: string | null;
  merchantId: string | null;
  messageId: string | null;
  refundOfId: string | null;
  label: string | null;
  createdAt: Date;
}

/** The first answer to a request id. */
export interface OutcomeRow {
  ownerId: string;
  requestId: string;
  contentFingerprint: string;
  status: number;
  body: unknown;
}

declare module '../platform/database/tables' {
  interface Tables {
    members: MemberRow;
    wallets: WalletRow;
    entries: EntryRow;
    transactions: TransactionRow;
    outcomes: OutcomeRow;
  }
}
