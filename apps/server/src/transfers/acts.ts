import { actNeedsPin, cardActs, MAX_INVITATIONS_A_DAY, type Message } from '@wallet/contract';

import {
  isPartyTo,
  requireDeliverable,
  refuseUntilTomorrow,
  reviseMessage,
  toMessage,
} from '../chat';
import type { Member, MemberCall, Step } from '../ledger';
import { notify } from '../notices';
import { newId } from '../platform/ids';
import { refuse, refuseField } from '../platform/refusal';
import type { Services } from '../services';
import {
  closeCard,
  findCard,
  keysOfCard,
  lockCard,
  type Card,
  type Ending,
  type LockedCard,
} from './cards';
import { invite } from './invitations';
import { canReceive, moveAtOnce, moveHoldBack, moveHoldToRecipient } from './money';

const ACTS = { claim, pay, cancel, decline, remind };
type Act = keyof typeof ACTS;

export async function actOnCard(
  services: Services,
  call: MemberCall & { params: { id: string } },
  act: Act
): Promise<Message> {
  const isCallers = (card?: Card): card is Card => !!card && isPartyTo(card, call.caller.memberId);
  const seen = await findCard(services.find, call.params.id);
  return services.act(call, {
    keys: isCallers(seen) ? await keysOfCard(services.find, seen) : [],
    async decide(step, member) {
      const card = await findCard(step.find, call.params.id);
      if (!isCallers(card)) refuse('not_found');
      const locked = await lockCard(step, card);
      requireOffered(toMessage(card, member.id, step.now), act, step.now);
      if (actNeedsPin(card, act) && call.body?.pin === undefined) refuseField('pin', 'required');
      return toMessage(ACTS[act](step, locked, member), member.id, step.now);
    },
  });
}

function requireOffered(card: Message, act: Act, now: Date): void {
  if (cardActs(card, now).includes(act)) return;
  const { moneyStatus } = card;
  if (moneyStatus !== 'pending') refuse('card_closed', { moneyStatus, card });
  refuse(act === 'remind' && card.mine ? 'already_reminded' : 'wrong_act');
}

function claim(step: Step, locked: LockedCard, recipient: Member): Card {
  // An owner's or operator's lock may mean that a thief sent this money. A PIN lock does not.
  const { lockReasons } = step.member(locked.card.senderId);
  if (lockReasons.some((reason) => reason !== 'pin')) refuse('card_unavailable');

  const card = closeCard(step, locked, { moneyStatus: 'claimed', recipientTransactionId: newId() });
  moveHoldToRecipient(step, card, recipient);
  return card;
}

function pay(step: Step, locked: LockedCard, payer: Member): Card {
  const { own: askerSide, peer: payerSide } = locked.pair;
  const asker = step.member(askerSide.ownerId);
  if (askerSide.blocked || !canReceive(asker, locked.card.amount)) refuse('card_unavailable');

  if (payerSide) payerSide.hasSentMoney = true;
  const card = closeCard(step, locked, {
    moneyStatus: 'paid',
    senderTransactionId: newId(),
    recipientTransactionId: newId(),
  });
  moveAtOnce(step, card, payer, asker);
  return card;
}

export function cancel(step: Step, locked: LockedCard): Card {
  return endUnanswered(step, locked, { moneyStatus: 'cancelled', cancelledBy: 'sender' });
}

function decline(step: Step, locked: LockedCard): Card {
  return endUnanswered(step, locked, { moneyStatus: 'cancelled', cancelledBy: 'recipient' });
}

export function expire(step: Step, locked: LockedCard): Card {
  return endUnanswered(step, locked, { moneyStatus: 'expired' });
}

function endUnanswered(step: Step, locked: LockedCard, ending: Ending): Card {
  const card = closeCard(step, locked, ending);
  if (card.kind !== 'money') return card;

  moveHoldBack(step, card);
  const { senderId, amount, threadId: subjectId } = card;
  if (card.cancelledBy !== 'sender') {
    notify(step, senderId, { kind: 'hold_refunded', amount, subjectId });
  }
  return card;
}

function remind(step: Step, { card, pair }: LockedCard): Card {
  requireDeliverable(step, pair);
  const { recipientId, amount, threadId: subjectId } = card;
  if (recipientId) notify(step, recipientId, { kind: 'card_reminder', amount, subjectId });
  const invitation = invite(step, pair.own, card);
  if (invitation?.textDelivery === 'skipped') refuseUntilTomorrow(step.now, MAX_INVITATIONS_A_DAY);
  return reviseMessage(step, pair, card, { remindedAt: step.now, ...invitation });
}
