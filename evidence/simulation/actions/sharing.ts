import assert from 'node:assert/strict';

import type { Action, Circle } from '../circle';
import { Allowance, type Timing } from '../model/allowance';
import { dateOf, dayOf } from '../model/calendar';
import { Card } from '../model/card';
import type { Person } from '../model/person';
import { keepCard, pickTransferAmount } from './cards';

const MOST_OTHERS = 3;

const addressed = (people: Person[]) => people.map(({ phone }) => ({ phone }));

export const splitBill: Action = async (circle) => {
  const [owner, ...others] = circle.pickParty(MOST_OTHERS);
  const share = pickTransferAmount(circle, others[0], owner);
  const leftOver = circle.dice.between(0, others.length);
  const total = share * (others.length + 1) + leftOver;
  const body = { total, participants: addressed(others), pin: circle.typePin() };
  const split = await circle.act('createSplit', owner, { body }, owner.barsOnReaching(...others));
  if (!split) return;

  assert.equal(split.shares.at(-1)?.amount, share + leftOver, 'The owner takes what is left over');
  const cards = others.map((other, at) => {
    const asked = split.shares[at];
    assert(asked?.messageId, 'Each participant is asked');
    const card = new Card('split', owner, other, share, circle.nowMs);
    return keepCard(circle, card, { ...asked, id: asked.messageId });
  });
  circle.splits.push({ id: split.id, owner, cards });
};

export const cancelSplit: Action = async (circle) => {
  const split = circle.pickItem(circle.splits, ({ cards }) => cards.some(({ isOpen }) => isOpen));
  if (!split) return false;
  if (!(await circle.act('cancelSplit', split.owner, { params: { id: split.id } }))) return;
  for (const card of split.cards) if (card.isOpen) card.end('cancelled', circle.nowMs);
};

/** No seed decides who is picked, so the request is withdrawn before anything can depend on it. */
export const drawPayer: Action = async (circle) => {
  const [as, ...others] = circle.pickParty(MOST_OTHERS);
  const amount = pickTransferAmount(circle, others[0], as);
  const body = { amount, participants: addressed(others), pin: circle.typePin() };
  const draw = await circle.act('createDraw', as, { body }, as.barsOnReaching(...others));
  const threadId = draw?.participants.find(({ id }) => id === draw.winnerId)?.threadId;
  if (!threadId) return;

  const { send } = circle.stage;
  const open = await send('listOpenCards', { as, params: { id: threadId } });
  const [request] = (open.body as { items: { id: string; amount: number }[] }).items;
  assert.equal(request?.amount, amount, 'The payer is asked for the amount');
  assert.equal((await send('cancelCard', { as, params: { id: request.id } })).status, 200);
};

function pickTiming({ dice, nowMs }: Circle): Timing {
  return dice.pick<Timing>([
    { schedule: 'once', date: dateOf(dayOf(nowMs) + dice.between(1, 3)) },
    { schedule: 'weekly', dayValue: dice.between(1, 7) },
    { schedule: 'monthly', dayValue: dice.pick([1, 15, 29, 30, 31]) },
  ]);
}

export const giveAllowance: Action = async (circle) => {
  if (circle.allowance?.isActive) return false;
  const [from, to] = circle.pickParty(1, circle.members);
  const [amount, timing] = [pickTransferAmount(circle, from, to), pickTiming(circle)];
  const body = { to: { phone: to.phone }, amount, ...timing, pin: circle.typePin() };
  const reply = await circle.act('createAllowance', from, { body }, from.barsOnReaching(to));
  if (reply) circle.allowance = new Allowance(reply.id, from, to, amount, timing, circle.nowMs);
};

export const stopAllowance: Action = async (circle) => {
  if (!circle.allowance?.isActive) return false;
  const { id, from } = circle.allowance;
  if (await circle.act('cancelAllowance', from, { params: { id } })) circle.allowance = undefined;
};
