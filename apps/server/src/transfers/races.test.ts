import { freshPhone, startWorld } from '@wallet/testkit';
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

describe('racing acts have exactly one winner', () => {
  it.each(pairsOf(['claim', 'cancel', 'decline', 'expire']))(
    'on a hold: %s and %s',
    async (one, other) => {
      const [sender, phone] = [await member({ balance: 10_000 }), freshPhone()];
      const cards = [];
      while (cards.length < ROUNDS)
        cards.push(await send(sender, { phone }, AMOUNT, { confirmRepeat: true }));
      const recipient = await member({ phone });

      let moved = 0;
      for (const [round, card] of cards.entries()) {
        const winner = await race(round % 2 ? [one, other] : [other, one], card, sender, recipient);
        if (winner === 'claim') moved += AMOUNT;
      }
      expect([await balanceOf(sender), await balanceOf(recipient)]).toEqual([
        10_000 - moved,
        moved,
      ]);
    }
  );

  it.each(pairsOf(['pay', 'cancel', 'decline', 'expire']))(
    'on a request: %s and %s',
    async (one, other) => {
      const [asker, payer] = await Promise.all([member(), member({ balance: 10_000 })]);

      let moved = 0;
      for (let round = 0; round < ROUNDS; round++) {
        const card = await ask(asker, payer, AMOUNT);
        const winner = await race(round % 2 ? [one, other] : [other, one], card, asker, payer);
        if (winner === 'pay') moved += AMOUNT;
      }
      expect([await balanceOf(payer), await balanceOf(asker)]).toEqual([10_000 - moved, moved]);
    }
  );

  it('and the database itself refuses a second', async () => {
    const asker = await member();
    const card = await act(asker, 'cancel', await ask(asker, { phone: freshPhone() }, AMOUNT));
    const again = world.services.db.updateTable('messages').set({ moneyStatus: 'paid' });
    await expect(again.where('id', '=', card.id).execute()).rejects.toThrow('only once');
  });
});
