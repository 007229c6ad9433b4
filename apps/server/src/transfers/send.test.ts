import { randomUUID } from 'node:crypto';

import { atOnce, freshPhone, topUp } from '@wallet/testkit';
import { afterEach, describe, expect, it } from 'vitest';

import { useChat } from '../chat/testing';
import { changeMember } from '../ledger';
import { tally } from '../testing';

const chat = useChat();
const { world, member, send, act, balanceOf, walletOf, historyOf } = chat;
afterEach(chat.expectBalancedBooks);

const senderAndRecipient = (balance = 50_000) => Promise.all([member({ balance }), member()]);

describe('a transfer to an active member', () => {
  it('is credited at once, and shows to both in the thread, History and events', async () => {
    const [minsu, seoyeon] = await senderAndRecipient();
    const streams = await Promise.all([minsu, seoyeon].map(world.events));
    const card = await send(minsu, seoyeon, 15_000, { note: '점심값' });

    expect(card).toMatchObject({
      kind: 'money',
      moneyStatus: 'claimed',
      text: '점심값',
      mine: true,
    });
    expect(await walletOf(minsu)).toMatchObject({ balance: 35_000, dailyOutTotal: 15_000 });
    expect(await balanceOf(seoyeon)).toBe(15_000);
    for (const events of streams)
      await Promise.all([events.next('thread', card.threadId), events.next('wallet')]);

    for (const [viewer, other, type] of [
      [minsu, seoyeon, 'transfer_out'],
      [seoyeon, minsu, 'transfer_in'],
    ]) {
      const receipt = await chat.cardOf(viewer, card);
      expect((await historyOf(viewer))[0]).toMatchObject({
        id: receipt.transactionId,
        type,
        status: 'done',
        amount: 15_000,
        messageId: card.id,
        counterpartyId: other.id,
      });
    }
  });

  it('is final', async () => {
    const [minsu, seoyeon] = await senderAndRecipient();
    const card = await send(minsu, seoyeon, 1000);
    expect(await act.refused(minsu, 'cancel', card)).toMatchObject({
      code: 'card_closed',
      moneyStatus: 'claimed',
      card,
    });
  });

  it('is refused whole, leaving no card', async () => {
    const [minsu, seoyeon] = await senderAndRecipient();
    for (const amount of [99, 1_000_001, 100.5, '1000', -100]) {
      expect(await send.refused(minsu, seoyeon, amount)).toMatchObject({
        code: 'invalid_input',
        field: 'amount',
      });
    }
    expect((await send.refused(minsu, seoyeon, 100, { note: '가'.repeat(101) })).reason).toBe(
      'too_long'
    );
    expect((await send.refused(minsu, minsu, 100)).code).toBe('to_self');
    expect(await send.refused(minsu, seoyeon, 50_001)).toMatchObject({
      code: 'insufficient_balance',
      shortBy: 1,
    });

    await chat.alter(minsu, (step, row) =>
      changeMember(step, row, { pausedUntil: new Date('2999-01-01') })
    );
    expect((await send.refused(minsu, seoyeon, 100)).code).toBe('paused');
    expect(await chat.threadsOf(seoyeon)).toEqual([]);
    expect(await balanceOf(minsu)).toBe(50_000);
  });
});

describe('the repeat guard', () => {
  it('asks before the same amount goes to the same person within 2 minutes', async () => {
    const [minsu, seoyeon] = await senderAndRecipient();
    const first = await send(minsu, seoyeon, 1000);
    await send(minsu, seoyeon, 2000);
    await send(minsu, { phone: freshPhone() }, 1000);
    await send(seoyeon, minsu, 1000);

    expect(await send.refused(minsu, first, 1000)).toMatchObject({
      code: 'possible_repeat',
      sentAt: first.createdAt,
    });
    await send(minsu, seoyeon, 1000, { confirmRepeat: true });
    await world.sandbox.advance(120);
    await send(minsu, seoyeon, 1000);
    expect(await balanceOf(seoyeon)).toBe(4000);
  });

  it('does not count a transfer that was refused', async () => {
    const [minsu, seoyeon] = await senderAndRecipient(10_000);
    await send.refused(minsu, seoyeon, 20_000);
    await topUp(world, minsu, 10_000);
    expect((await send(minsu, seoyeon, 20_000)).moneyStatus).toBe('claimed');
  });
});

describe('the daily limit', () => {
  it('counts holds, and a refund frees only the day of its debit', async () => {
    await chat.advanceToNext(1);
    const [minsu, seoyeon] = await senderAndRecipient(2_000_000);
    const stranger = { phone: freshPhone() };
    await send(minsu, seoyeon, 1_000_000);
    const [today, overnight] = [
      await send(minsu, stranger, 400_000),
      await send(minsu, stranger, 600_000),
    ];
    await send(seoyeon, minsu, 1000);
    expect(await send.refused(minsu, seoyeon, 100)).toMatchObject({
      code: 'daily_limit',
      remaining: 0,
    });

    await act(minsu, 'cancel', today);
    expect((await walletOf(minsu)).dailyOutTotal).toBe(1_600_000);

    await chat.advanceToNext(0);
    await send(minsu, seoyeon, 100);
    await act(minsu, 'cancel', overnight);
    expect((await walletOf(minsu)).dailyOutTotal).toBe(100);
  });
});

describe('transfers sent at once', () => {
  it('never spend more than the balance', async () => {
    const [minsu, ...friends] = await atOnce(4, (at) => member({ balance: at === 0 && 10_000 }));
    const answers = await atOnce(30, (at) =>
      send.tried(minsu, friends[at % 3], 1000, { confirmRepeat: true })
    );
    expect(tally(answers)).toEqual({ ok: 10, insufficient_balance: 20 });
    expect(await balanceOf(minsu)).toBe(0);
  });

  it('move money once under one request id', async () => {
    const [minsu, seoyeon] = await senderAndRecipient();
    const requestId = randomUUID();
    const cards = await atOnce(20, () => send(minsu, seoyeon, 1000, { requestId }));

    expect(cards).toEqual(Array(20).fill(cards[0]));
    expect(await balanceOf(seoyeon)).toBe(1000);
    expect(await world.call('readOutcome', { as: minsu, params: { requestId } })).toEqual({
      status: 200,
      body: cards[0],
    });
    expect((await send.refused(minsu, seoyeon, 2000, { requestId })).code).toBe(
      'request_id_reused'
    );
  });

  it('keep a refusal as the answer to its request id', async () => {
    const [minsu, seoyeon] = await senderAndRecipient(0);
    const requestId = randomUUID();
    const first = await send.refused(minsu, seoyeon, 1000, { requestId });
    await topUp(world, minsu, 10_000);
    expect(await send.refused(minsu, seoyeon, 1000, { requestId })).toEqual(first);
  });

  it('get five tries among fifty wrong PINs', async () => {
    const [minsu, seoyeon] = await senderAndRecipient();
    const answers = await atOnce(50, () => send.tried(minsu, seoyeon, 1000, { pin: '000001' }));

    expect(tally(answers)).toEqual({ wrong_pin: 5, locked: 45 });
    expect(answers.flatMap(({ body }) => body.triesLeft ?? []).sort()).toEqual([0, 1, 2, 3, 4]);
    expect((await send.refused(minsu, seoyeon, 1000)).code).toBe('locked');
    expect((await world.refusal('listThreads', { as: minsu })).code).toBe('locked');
  });
});
