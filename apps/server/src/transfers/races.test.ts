import { atOnce, freshPhone, startWorld } from '@wallet/testkit';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';

import { useChat } from '../chat/testing';

const chat = useChat();
const { world, member, send, ask, act, cardOf, balanceOf } = chat;
afterEach(chat.expectBalancedBooks);

// On PostgreSQL the two racers call different nodes, so that only the database's locks order them.
const nodes = [world, world];
beforeAll(async () => {
  if (!world.database) return undefined;
  nodes[1] = await startWorld({ database: world.database });
  return nodes[1].close;
});

const AMOUNT = 1000;
const ROUNDS = 4;
const ENDINGS = {
  claim: { moneyStatus: 'claimed' },
  pay: { moneyStatus: 'paid' },
  cancel: { moneyStatus: 'cancelled', cancelledBy: 'sender' },
  decline: { moneyStatus: 'cancelled', cancelledBy: 'recipient' },
  expire: { moneyStatus: 'expired' },
};

const pairsOf = (acts) => acts.flatMap((one, at) => acts.slice(at).map((other) => [one, other]));

/** Runs a card's expiry now, as a node would whose clock has reached the deadline first. */
async function expire(node, card) {
  const { runner, jobs } = node.services;
  await runner.run({
    keys: [],
    decide: (step) => step.schedule({ kind: 'expire_card' }, { cardId: card.id }),
  });
  await jobs.drain();
}

/** Returns the act that won, having checked that every loser was told the card's state. */
async function race(acts, card, sender, recipient) {
  const answers = await Promise.all(
    acts.map((name, at) => {
      if (name === 'expire') return expire(nodes[at], card);
      const as = name === 'cancel' ? sender : recipient;
      return nodes[at].send(`${name}Card`, { as, params: { id: card.id }, body: { pin: as.pin } });
    })
  );
  const winners = acts.filter((_, at) => answers[at]?.status === 200);
  expect(winners.length).toBeLessThan(2);
  const [winner = 'expire'] = winners;
  expect(acts).toContain(winner);

  expect(await cardOf(sender, card)).toMatchObject(ENDINGS[winner]);
  for (const loser of answers.filter((answer) => answer && answer.status !== 200)) {
    expect(loser.body).toMatchObject({ code: 'card_closed', card: ENDINGS[winner] });
  }
  return winner;
}

/** Races in both orders. Returns how much was claimed or paid, and what each side gained. */
async function raceRounds(acts, nextCard, sender, recipient) {
  const balances = () => Promise.all([sender, recipient].map(balanceOf));
  const before = await balances();
  let moved = 0;
  for (let round = 0; round < ROUNDS; round++) {
    const winner = await race(
      round % 2 ? acts : acts.toReversed(),
      await nextCard(),
      sender,
      recipient
    );
    if (winner === 'claim' || winner === 'pay') moved += AMOUNT;
  }
  return { moved, gains: (await balances()).map((balance, at) => balance - before[at]) };
}

describe('racing acts have exactly one winner', () => {
  const HOLD_RACES = pairsOf(['claim', 'cancel', 'decline', 'expire']);
  const REQUEST_RACES = pairsOf(['pay', 'cancel', 'decline', 'expire']);
  let sender, recipient, holds;
  beforeAll(async () => {
    const phone = freshPhone();
    sender = await member({ balance: 100_000 });
    holds = await atOnce(HOLD_RACES.length * ROUNDS, () =>
      send(sender, { phone }, AMOUNT, { confirmRepeat: true })
    );
    recipient = await member({ phone, balance: 100_000 });
  });

  it.each(HOLD_RACES)('on a hold: %s and %s', async (...acts) => {
    const { moved, gains } = await raceRounds(acts, () => holds.pop(), sender, recipient);
    expect(gains).toEqual([ROUNDS * AMOUNT - moved, moved]);
  });

  it.each(REQUEST_RACES)('on a request: %s and %s', async (...acts) => {
    const request = () => ask(sender, recipient, AMOUNT);
    const { moved, gains } = await raceRounds(acts, request, sender, recipient);
    expect(gains).toEqual([moved, 0 - moved]);
  });

  it('and the database itself refuses a second', async () => {
    const asker = await member();
    const card = await act(asker, 'cancel', await ask(asker, { phone: freshPhone() }, AMOUNT));
    const again = world.services.db.updateTable('messages').set({ moneyStatus: 'paid' });
    await expect(again.where('id', '=', card.id).execute()).rejects.toThrow('only once');
  });
});
