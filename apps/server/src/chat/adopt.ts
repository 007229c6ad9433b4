import { cardStatusAt } from '@wallet/contract';

import { memberKey, type Step } from '../ledger';
import { receive, reviseMessage, selectOpenCards, withdrawInvitation } from './messages';
import { advance, newSide, pairOfMembers } from './pairs';
import type { SideRow } from './tables';

/**
 * Turns threads that waited for a number into threads with the member who now holds it. Only their
 * open cards become that member's: the rest may have been meant for an earlier holder.
 */
export async function adoptThreads(step: Step, holderId: string, sides: SideRow[]): Promise<void> {
  const known = await Promise.all(
    sides.map(({ ownerId }) => step.find('threadSides', { ownerId, peerId: holderId }))
  );
  // The number's key covers the other senders, so a number that many have sent to needs few keys.
  step.hold(...known.flatMap((side) => (side ? memberKey(side.ownerId) : [])));
  for (const [at, side] of sides.entries()) {
    await (known[at] ? mergeIntoPair : becomePair)(step, side, holderId);
  }
}

/** The thread keeps its id, so a sender who has it open stays where they are. */
async function becomePair(step: Step, waiting: SideRow, holderId: string): Promise<void> {
  const { threadId, ownerId: senderId } = waiting;
  const pair = {
    own: { ...waiting, peerId: holderId, waitingPhone: null },
    peer: newSide({ threadId, ownerId: holderId, peerId: senderId }),
  };
  const cards = await selectOpenCards(step.db, step.now)
    .where('threadId', '=', threadId)
    .orderBy('seq')
    .execute();

  advance(step, pair);
  for (const card of cards) {
    withdrawInvitation(step, waiting, card);
    receive(pair.peer, card.id);
    reviseMessage(step, pair, card, { recipientId: holderId, textDelivery: null });
  }
}

/** A pair has one thread, so the cards move to the end of the one that these two already have. */
async function mergeIntoPair(step: Step, waiting: SideRow, holderId: string): Promise<void> {
  const { threadId, ownerId } = waiting;
  const pair = await pairOfMembers(step, ownerId, holderId);
  const cards = await step.db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', threadId)
    .orderBy('seq')
    .execute();

  const { own, peer } = pair;
  own.typedPhone = waiting.typedPhone;
  own.hasSentMoney ||= waiting.hasSentMoney;
  own.recentSends = [...own.recentSends, ...waiting.recentSends];
  for (const card of cards) {
    withdrawInvitation(step, waiting, card);
    const isOpen = cardStatusAt(card, step.now) === 'pending';
    own.lastMessageId = newerId(card.id, own.lastMessageId);
    if (peer && isOpen) receive(peer, newerId(card.id, peer.lastMessageId));
    reviseMessage(step, pair, card, {
      threadId: own.threadId,
      seq: own.revision + 1,
      recipientId: isOpen ? holderId : null,
      textDelivery: null,
    });
  }
  step.delete('threadSides', { threadId, ownerId });
  step.tell(ownerId, 'thread', threadId);
}

const newerId = (one: string, other: string | null) => (other && other > one ? other : one);
