import type { Message, MessageKind, MoneyStatus, Phone, TextDelivery, Won } from '@wallet/contract';

/**
 * One member's side of a thread; there is no row for the thread itself. A side is covered by its
 * owner's key, except that one which waits for a number is covered by the number's.
 */
export interface SideRow {
  threadId: string;
  ownerId: string;
  peerId: string | null;
  /** In place of a peer, the number that no member holds yet. */
  waitingPhone: Phone | null;
  /** The number that the owner last reached them by. No other is shown to the owner in full. */
  typedPhone: Phone | null;
  /** Counts new messages and changes to cards. Both sides keep the same count. */
  revision: number;
  /** Null while the thread holds nothing that the owner may see. */
  lastMessageId: string | null;
  readSeq: number;
  unread: number;
  /** The peer has written to, sent to or asked the owner. */
  knowsName: boolean;
  /** The owner has blocked the peer. */
  blocked: boolean;
  hasSentMoney: boolean;
  /** When the owner last sent each amount, for the repeat guard. */
  recentSends: { amount: Won; atMs: number }[];
  /** The Seoul date that `invitationCount` is for. */
  invitedOn: string | null;
  invitationCount: number;
}

export interface MessageRow {
  id: string;
  threadId: string;
  /** The thread's revision when it was posted. */
  seq: number;
  /** The thread's revision when it last changed. */
  revision: number;
  senderId: string;
  /** Null if it went to a non-member, until it is handed over. Nobody else but the sender sees it. */
  recipientId: string | null;
  /** The request id that a text was sent under. */
  requestId: string | null;
  kind: MessageKind;
  text: string | null;
  amount: Won | null;
  moneyStatus: MoneyStatus | null;
  cancelledBy: Message['cancelledBy'];
  senderTransactionId: string | null;
  recipientTransactionId: string | null;
  /** The latest text message that told a non-member of this card. */
  invitationId: string | null;
  textDelivery: TextDelivery | null;
  /** The allowance, split or draw that made it. */
  originId: string | null;
  /** The member whom a draw picked. */
  payerId: string | null;
  createdAt: Date;
  expiresAt: Date | null;
  remindedAt: Date | null;
  settledAt: Date | null;
}

/** The numbers that a member first looked up or reached on one Seoul date. */
interface NewNumbersRow {
  memberId: string;
  date: string;
  phones: Phone[];
}

declare module '../platform/database/tables' {
  interface Tables {
    threadSides: SideRow;
    messages: MessageRow;
    newNumbers: NewNumbersRow;
  }
}
