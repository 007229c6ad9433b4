import { atOnce } from '@wallet/testkit';
import { afterEach, describe, expect, it } from 'vitest';

import { useChat } from '../chat/testing';
import { addLock } from '../ledger';
import { tally, WEEK_SECONDS } from '../testing';

const chat = useChat();
const { world, member, send, ask, act, cardOf, balanceOf } = chat;
afterEach(chat.expectBalancedBooks);

const askerAndPayer = (balance) => Promise.all([member({ balance }), member({ balance: 10_000 })]);

describe('a request', () => {
  it('is paid whole and at once, and never by a separate send', async () => {
    const [asker, payer] = await askerAndPayer();
    const card = await ask(asker, payer, 4000);
    await send(payer, asker, 4000);
    expect((await cardOf(asker, card)).moneyStatus).toBe('pending');

    expect((await act.refused(payer, 'pay', card, {})).field).toBe('pin');
    expect((await act.refused(payer, 'claim', card)).code).toBe('wrong_act');
    expect((await act(payer, 'pay', card)).moneyStatus).toBe('paid');
    expect(await chat.walletOf(payer)).toMatchObject({ balance: 2000, dailyOutTotal: 8000 });
    expect((await chat.historyOf(asker))[0]).toMatchObject({
      type: 'transfer_in',
      messageId: card.id,
      counterpartyId: payer.id,
    });
  });

  it('stays open when it cannot be paid, and says nothing of the asker', async () => {
    const [[full, payer], locked] = await Promise.all([askerAndPayer(1_999_999), member()]);
    const tooMuch = await ask(locked, payer, 10_001);
    expect((await act.refused(payer, 'pay', tooMuch)).code).toBe('insufficient_balance');

    const cards = [await ask(full, payer, 100), await ask(locked, payer, 100)];
    await chat.alter(locked, (step, row) => addLock(step, row, 'pin'));
    for (const card of cards) {
      expect(await act.refused(payer, 'pay', card)).toEqual({
        status: 409,
        code: 'card_unavailable',
      });
    }
    for (const card of [tooMuch, ...cards])
      expect((await cardOf(payer, card)).moneyStatus).toBe('pending');
  });

  it('is declined or withdrawn without the PIN, or expires', async () => {
    const [asker, payer] = await askerAndPayer();
    const [declined, withdrawn, left] = await atOnce(3, () => ask(asker, payer, 1000));
    expect((await act(payer, 'decline', declined, {})).cancelledBy).toBe('recipient');
    expect((await act(asker, 'cancel', withdrawn, {})).cancelledBy).toBe('sender');

    const streams = await Promise.all([asker, payer].map(world.events));
    await world.sandbox.advance(WEEK_SECONDS);
    for (const events of streams) await events.next('thread', left.threadId);
    expect((await act.refused(payer, 'pay', left)).moneyStatus).toBe('expired');
    expect(await balanceOf(payer)).toBe(10_000);
  });

  it('is one of at most three open between two people, splits aside', async () => {
    const [asker, payer] = await askerAndPayer();
    const split = { total: 2000, participants: [{ phone: payer.phone }], pin: asker.pin };
    await world.call('createSplit', { as: asker, body: split });

    const answers = await atOnce(6, () => ask.tried(asker, payer, 1000));
    expect(tally(answers)).toEqual({ ok: 3, too_many_open_requests: 3 });
    expect((await ask.refused(payer, asker, 1000)).max).toBe(3);
    await world.call('createSplit', { as: asker, body: split });

    await act(payer, 'pay', answers.find(({ status }) => status === 200).body);
    await ask(asker, payer, 1000);
  });

  it('has one reminder a day, from its sender', async () => {
    await chat.advanceToNext(1);
    const [asker, payer] = await askerAndPayer();
    const card = await ask(asker, payer, 1000);

    await act(asker, 'remind', card);
    expect((await chat.noticesOf(payer))[0]).toMatchObject({
      kind: 'card_reminder',
      subjectId: card.threadId,
    });
    expect((await act.refused(asker, 'remind', card)).code).toBe('already_reminded');
    expect((await act.refused(payer, 'remind', card)).code).toBe('wrong_act');

    await chat.advanceToNext(0);
    expect((await act(asker, 'remind', card)).expiresAt).toBe(card.expiresAt);
  });
});
