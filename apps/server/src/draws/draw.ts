import crypto from 'node:crypto';

import type { CardDetail, Draw, Won } from '@wallet/contract';

import { counterpartIn, postMessage, type Pair } from '../chat';
import type { Step } from '../ledger';
import { newId } from '../platform/ids';
import { openCard } from '../transfers';
import type { DrawRow } from './tables';

type ResultCard = Pick<CardDetail, 'id' | 'threadId' | 'counterpart'>;

/** Nothing after the pick may refuse, or a refusal would be a way to draw again. */
export function runDraw(step: Step, ownerId: string, pairs: Pair[], amount: Won): Draw {
  // The place past the last pair is the owner's.
  const place = crypto.randomInt(pairs.length + 1);
  const picked = pairs[place];
  const id = newId();

  const result = {
    kind: 'draw',
    amount,
    originId: id,
    payerId: picked ? picked.own.peerId : ownerId,
  } as const;
  const cards = pairs.map((pair) => ({
    ...postMessage(step, pair, result),
    counterpart: counterpartIn(step, pair),
  }));
  if (picked) openCard(step, picked, { kind: 'request', amount, originId: id });

  const cardIds = cards.map((card) => card.id);
  const pickedCardId = cardIds[place] ?? null;
  const draw = { ownerId, id, amount, cardIds, pickedCardId, createdAt: step.now };
  step.insert('draws', draw);
  return toDraw(draw, cards);
}

const participantIdOf = (card: ResultCard) => card.counterpart.id ?? card.id;

export function toDraw(draw: DrawRow, cards: ResultCard[]): Draw {
  const { id, ownerId, amount, pickedCardId, createdAt } = draw;
  const picked = cards.find((card) => card.id === pickedCardId);
  const participants = [
    ...cards.map((card) => ({
      id: participantIdOf(card),
      counterpart: card.counterpart,
      threadId: card.threadId,
    })),
    { id: ownerId, counterpart: null, threadId: null },
  ];
  return {
    id,
    ownerId,
    participants,
    participantIds: participants.map((participant) => participant.id),
    winnerId: picked ? participantIdOf(picked) : ownerId,
    amount,
    createdAt: createdAt.toISOString(),
  };
}
