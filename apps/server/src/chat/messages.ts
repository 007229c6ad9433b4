import { sql } from 'kysely';

import type { Changes, Step } from '../ledger';
import { withdrawText } from '../outbox';
import { newId } from '../platform/ids';
import { advance, requireDeliverable, type Pair } from './pairs';
import type { MessageRow, SideRow } from './tables';

type Placing = 'threadId' | 'seq' | 'revision' | 'senderId' | 'recipientId' | 'createdAt';
export type NewMessage = Pick<MessageRow, 'kind'> & Partial<Omit<MessageRow, Placing>>;

/** Adds a message from the pair's own side, unless the thread takes none from them. */
export function postMessage(step: Step, pair: Pair, content: NewMessage): MessageRow {
  requireDeliverable(step, pair);
  const { own, peer } = pair;
  const id = content.id ?? newId();
  own.lastMessageId = id;
  if (peer) receive(peer, id);

  const seq = advance(step, pair);
  const message: MessageRow = {
    id,
    threadId: own.threadId,
    seq,
    revision: seq,
    senderId: own.ownerId,
    recipientId: own.peerId,
    requestId: content.requestId ?? null,
    kind: content.kind,
    text: content.text || null,
    amount: content.amount ?? null,
    moneyStatus: content.moneyStatus ?? null,
    cancelledBy: null,
    senderTransactionId: content.senderTransactionId ?? null,
    recipientTransactionId: content.recipientTransactionId ?? null,
    invitationId: content.invitationId ?? null,
    textDelivery: content.textDelivery ?? null,
    originId: content.originId ?? null,
    payerId: content.payerId ?? null,
    createdAt: step.now,
    expiresAt: content.expiresAt ?? null,
    remindedAt: null,
    settledAt: content.settledAt ?? null,
  };
  step.insert('messages', message);
  return message;
}

/** Notes a message on its recipient's side. From then on they see the sender's name unmasked. */
export function receive(side: SideRow, lastMessageId: string): void {
  side.lastMessageId = lastMessageId;
  side.unread++;
  side.knowsName = true;
}

/** Changes a message, so that both sides' next catching up brings it. */
export function reviseMessage<Row extends MessageRow>(
  changes: Changes,
  pair: Pair,
  message: Row,
  values: Partial<MessageRow>
): Row {
  const revised = { ...values, revision: advance(changes, pair) };
  changes.update('messages', { id: message.id }, revised);
  return { ...message, ...revised };
}

/** Stops the text that tells a non-member of a card, if the gateway has yet to take it. */
export function withdrawInvitation(step: Step, side: SideRow, card: MessageRow): void {
  const isUnsent = card.textDelivery === 'queued' || card.textDelivery === 'failed';
  if (isUnsent && card.invitationId && side.waitingPhone) {
    withdrawText(step, { id: card.invitationId, phone: side.waitingPhone });
  }
}

/** Cards that are stored as pending, overdue ones included. */
export const selectPendingCards = (db: Step['db']) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where('moneyStatus', '=', sql.lit('pending' as const));

/** Cards that can still be answered: a deadline holds whether or not its job has run. */
export const selectOpenCards = (db: Step['db'], now: Date) =>
  selectPendingCards(db).where('expiresAt', '>', now);
