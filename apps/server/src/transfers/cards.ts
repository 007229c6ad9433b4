import { after, CARD_LIFETIME_MS, type MoneyStatus, type Won } from '@wallet/contract';

import {
  pairOfMembers,
  pairOfThread,
  peerKeys,
  postMessage,
  reviseMessage,
  withdrawInvitation,
  type MessageRow,
  type NewMessage,
  type Pair,
} from '../chat';
import { memberKey, type Key, type Step } from '../ledger';
import type { Find } from '../platform/database/finder';
import { newId } from '../platform/ids';
import { defineJob } from '../platform/jobs/job';
import { invite } from './invitations';

/** A message that moves or asks for money. */
export type Card = MessageRow & { amount: Won };
export type NewCard = NewMessage & { amount: Won };

/** A card under its keys. The pair's own side is the sender's, whoever acts. */
export interface LockedCard {
  card: Card;
  pair: Pair;
}

export const expireCard = defineJob<{ cardId: string }>('expire_card');

export const isCard = (message?: MessageRow): message is Card => Boolean(message?.moneyStatus);

export async function findCard(find: Find, id: string): Promise<Card | undefined> {
  const message = await find('messages', { id });
  return isCard(message) ? message : undefined;
}

export async function keysOfCard(find: Find, card: Card): Promise<Key[]> {
  const { threadId, senderId: ownerId, recipientId } = card;
  if (recipientId) return [memberKey(ownerId), memberKey(recipientId)];
  return [memberKey(ownerId), ...peerKeys(await find('threadSides', { threadId, ownerId }))];
}

/** The card must have been read in this step. */
export async function lockCard(step: Step, card: Card): Promise<LockedCard> {
  const pair = card.recipientId
    ? await pairOfMembers(step, card.senderId, card.recipientId)
    : await pairOfThread(step, card.senderId, card.threadId);
  return { card, pair };
}

export const postCard = (step: Step, pair: Pair, content: NewCard): Card =>
  Object.assign(postMessage(step, pair, content), { amount: content.amount });

/** Posts a card that waits for an answer until its deadline. A non-member is told by text. */
export function openCard(step: Step, pair: Pair, content: NewCard): Card {
  const card = { ...content, id: newId(), expiresAt: after(step.now, CARD_LIFETIME_MS) };
  const invitation = invite(step, pair.own, card);
  step.schedule(expireCard, { cardId: card.id }, card.expiresAt);
  return postCard(step, pair, { ...card, ...invitation, moneyStatus: 'pending' });
}

export type Ending = { moneyStatus: Exclude<MoneyStatus, 'pending'> } & Partial<
  Pick<Card, 'cancelledBy' | 'senderTransactionId' | 'recipientTransactionId'>
>;

/** The only way out of pending. The database refuses a second one. */
export function closeCard(step: Step, { card, pair }: LockedCard, ending: Ending): Card {
  const closed = reviseMessage(step, pair, card, {
    moneyStatus: ending.moneyStatus,
    cancelledBy: ending.cancelledBy ?? null,
    senderTransactionId: ending.senderTransactionId ?? card.senderTransactionId,
    recipientTransactionId: ending.recipientTransactionId ?? null,
    settledAt: step.now,
  });
  withdrawInvitation(step, pair.own, card);
  if (card.kind === 'split' && card.originId) step.tell(card.senderId, 'split', card.originId);
  return closed;
}
