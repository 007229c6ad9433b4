import type { Won } from '@wallet/contract';

import { transactionIdOf } from '../chat';
import {
  claimHold,
  hasRoomFor,
  hold,
  recordTransaction,
  refundHold,
  settleTransaction,
  statusOf,
  transfer,
  type Member,
  type Step,
  type Sum,
} from '../ledger';
import type { Card } from './cards';

// What each change to a card does to the ledger and to both people's History.

export const canReceive = (member: Member, amount: Won): boolean =>
  statusOf(member) === 'active' && hasRoomFor(member, amount);

const sumOf = ({ id, amount }: Card): Sum => ({ amount, causeId: id });

/** A party's line in History, under the id that the card keeps for it. */
function lineOf(card: Card, memberId: string) {
  const id = transactionIdOf(card, memberId);
  if (!id) throw new Error('A card that moves money names its lines in History');
  const counterpartyId = memberId === card.senderId ? card.recipientId : card.senderId;
  return { id, memberId, counterpartyId, amount: card.amount, messageId: card.id };
}

export function moveAtOnce(step: Step, card: Card, from: Member, to: Member): void {
  transfer(step, from, to, sumOf(card));
  recordTransaction(step, { type: 'transfer_out', ...lineOf(card, from.id) });
  recordTransaction(step, { type: 'transfer_in', ...lineOf(card, to.id) });
}

export function moveIntoHold(step: Step, card: Card): void {
  hold(step, step.member(card.senderId), sumOf(card));
  const line = lineOf(card, card.senderId);
  recordTransaction(step, { type: 'transfer_out', status: 'pending', ...line });
}

export function moveHoldToRecipient(step: Step, card: Card, recipient: Member): void {
  claimHold(step, step.member(card.senderId), recipient, sumOf(card));
  const held = lineOf(card, card.senderId);
  settleTransaction(step, held, { status: 'done', counterpartyId: recipient.id });
  recordTransaction(step, { type: 'transfer_in', ...lineOf(card, recipient.id) });
}

export function moveHoldBack(step: Step, card: Card): void {
  refundHold(step, step.member(card.senderId), sumOf(card), card.createdAt);
  const { id, ...line } = lineOf(card, card.senderId);
  settleTransaction(step, { id, memberId: card.senderId }, { status: 'reversed' });
  recordTransaction(step, { type: 'refund', refundOfId: id, ...line });
}
