import type { Action, Circle } from '../circle';
import { MINUTE_MS } from '../model/calendar';
import { Card } from '../model/card';
import type { Person } from '../model/person';
import { expectFields } from '../referee';

export const REPEAT_GUARD_MS = 2 * MINUTE_MS;
const MAX_OPEN_REQUESTS = 3;
const TRANSFER = { min: 100, max: 1_000_000 };

export function pickTransferAmount(circle: Circle, payer: Person, payee: Person): number {
  const edges = [payer.balance, payer.leftToday(circle.nowMs), payee.room];
  return circle.pickAmount(TRANSFER.min, TRANSFER.max, edges);
}

/** Gives the model's card the id of the wallet's, once the two agree. */
export function keepCard(
  circle: Circle,
  card: Card,
  reply: { id: string; moneyStatus: string | null; amount: number | null }
): Card {
  expectFields('A new card', reply, { moneyStatus: card.status, amount: card.amount });
  circle.cards.push(Object.assign(card, { id: reply.id }));
  return card;
}

/** Those that the sender made by hand, which leaves out an allowance's. */
const cardsBetween = ({ cards }: Circle, kind: Card['kind'], from: Person, to: Person) =>
  cards.filter((card) => card.from === from && card.to === to && card.kind === kind && card.id);

async function send(circle: Circle, from: Person, to: Person, amount: number): Promise<void> {
  const { nowMs } = circle;
  const confirmRepeat = circle.oneIn(2);
  const isRepeat = cardsBetween(circle, 'money', from, to).some(
    (card) => card.amount === amount && nowMs < card.atMs + REPEAT_GUARD_MS
  );
  const body = { to: { phone: to.phone }, amount, confirmRepeat, pin: circle.typePin() };
  const bars = {
    ...from.barsOnSpending(amount, nowMs),
    ...from.barsOnReaching(to),
    possible_repeat: isRepeat && !confirmRepeat,
  };
  const reply = await circle.act('sendMoney', from, { body }, bars);
  if (reply) keepCard(circle, new Card('money', from, to, amount, nowMs), reply);
}

export const sendMoney: Action = (circle) => {
  const [from, to] = circle.pickParty(1);
  return send(circle, from, to, pickTransferAmount(circle, from, to));
};

/** Two members pass all that they may to and fro, as chance alone seldom fills a day to the won. */
export const sendToAndFro: Action = async (circle) => {
  let [from, to] = circle.pickParty(1, circle.members);
  for (let sends = circle.dice.between(3, 5); sends > 0; sends--) {
    const most = Math.min(from.balance, from.leftToday(circle.nowMs), TRANSFER.max);
    await send(circle, from, to, Math.max(most, TRANSFER.min));
    [from, to] = [to, from];
  }
};

export const requestMoney: Action = async (circle) => {
  const [from, to] = circle.pickParty(1);
  const amount = pickTransferAmount(circle, to, from);
  const open = [
    ...cardsBetween(circle, 'request', from, to),
    ...cardsBetween(circle, 'request', to, from),
  ].filter(({ isOpen }) => isOpen);
  const body = { to: { phone: to.phone }, amount, pin: circle.typePin() };
  const bars = {
    ...from.barsOnReaching(to),
    too_many_open_requests: open.length >= MAX_OPEN_REQUESTS,
  };
  const reply = await circle.act('requestMoney', from, { body }, bars);
  if (reply) keepCard(circle, new Card('request', from, to, amount, circle.nowMs), reply);
};

function pickCardOf(circle: Circle, side: 'from' | 'to') {
  const isKnownTo = (card: Card) => card.id !== undefined && card[side].standing !== 'stranger';
  const card = circle.pickItem(circle.cards, (each) => each.isOpen && isKnownTo(each));
  if (!card?.id || !isKnownTo(card)) return undefined;
  const isHidden = side === 'to' && card.isHiddenFromRecipient;
  const bars = isHidden ? { not_found: true } : { card_closed: !card.isOpen };
  return { card, params: { id: card.id }, bars };
}

export const acceptCard: Action = async (circle) => {
  const picked = pickCardOf(circle, 'to');
  if (!picked) return false;
  const { card, params } = picked;
  const bars = card.isOpen ? card.barsOnAccepting(circle.nowMs) : picked.bars;
  const route = card.kind === 'money' ? 'claimCard' : 'payCard';
  const reply = await circle.act(route, card.to, { params, body: { pin: circle.typePin() } }, bars);
  if (!reply) return;
  card.accept(circle.nowMs);
  expectFields('An accepted card', reply, { moneyStatus: card.status });
};

const turnDown =
  (route: 'cancelCard' | 'declineCard', side: 'from' | 'to'): Action =>
  async (circle) => {
    const picked = pickCardOf(circle, side);
    if (!picked) return false;
    const { card, params, bars } = picked;
    const body = { pin: card.kind === 'money' ? circle.typePin() : undefined };
    const reply = await circle.act(route, card[side], { params, body }, bars);
    if (!reply) return;
    card.end('cancelled', circle.nowMs);
    expectFields('A card that was turned down', reply, { moneyStatus: card.status });
  };

export const cancelCard = turnDown('cancelCard', 'from');
export const declineCard = turnDown('declineCard', 'to');
