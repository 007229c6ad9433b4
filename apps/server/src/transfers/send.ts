import { MAX_OPEN_REQUESTS, REPEAT_GUARD_MS, type Won } from '@wallet/contract';

import { peerOf, selectOpenCards, type Pair, type SideRow } from '../chat';
import type { Step } from '../ledger';
import { newId } from '../platform/ids';
import { refuse } from '../platform/refusal';
import { openCard, postCard, type Card, type NewCard } from './cards';
import { canReceive, moveAtOnce, moveIntoHold } from './money';

/** Credits the peer at once if they can take it all, and otherwise holds it without saying why. */
export function sendMoney(
  step: Step,
  pair: Pair,
  { amount, text, originId }: Pick<NewCard, 'amount' | 'text' | 'originId'>
): Card {
  const content = { kind: 'money', amount, text, originId, senderTransactionId: newId() } as const;
  const recipient = peerOf(step, pair);
  pair.own.hasSentMoney = true;

  if (!recipient || !canReceive(recipient, amount)) {
    const card = openCard(step, pair, content);
    moveIntoHold(step, card);
    return card;
  }
  const card = postCard(step, pair, {
    moneyStatus: 'claimed',
    settledAt: step.now,
    recipientTransactionId: newId(),
    ...content,
  });
  moveAtOnce(step, card, step.member(card.senderId), recipient);
  return card;
}

/** An app that was killed has forgotten its request id, so only this can catch its second try. */
export function guardRepeat(side: SideRow, amount: Won, now: Date, isConfirmed = false): void {
  const recent = side.recentSends.filter(({ atMs }) => now.getTime() - atMs < REPEAT_GUARD_MS);
  const same = recent.find((sent) => sent.amount === amount);
  if (same && !isConfirmed)
    refuse('possible_repeat', { sentAt: new Date(same.atMs).toISOString() });
  side.recentSends = [...recent.filter((sent) => sent !== same), { amount, atMs: now.getTime() }];
}

/** The requests of splits and draws do not count. */
export async function requireRoomForRequest(step: Step, { own }: Pair): Promise<void> {
  const open = await selectOpenCards(step.db, step.now)
    .where('threadId', '=', own.threadId)
    .where('kind', '=', 'request')
    .where('originId', 'is', null)
    .limit(MAX_OPEN_REQUESTS)
    .execute();
  if (open.length === MAX_OPEN_REQUESTS) {
    refuse('too_many_open_requests', { max: MAX_OPEN_REQUESTS });
  }
}
