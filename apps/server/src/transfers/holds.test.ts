import { seoulDate, seoulTime } from '@wallet/contract';
import { atOnce, freshPhone } from '@wallet/testkit';
import { afterEach, describe, expect, it } from 'vitest';

import { useChat } from '../chat/testing';
import { addLock, liftLock } from '../ledger';
import { DAY_SECONDS, WEEK_SECONDS } from '../testing';

const chat = useChat();
const { world, member, send, ask, act, cardOf, balanceOf, walletOf, historyOf } = chat;
afterEach(chat.expectBalancedBooks);

const lock = (who, reason) => chat.alter(who, (step, row) => addLock(step, row, reason));
const unlock = (who, reason) => chat.alter(who, (step, row) => liftLock(step, row, reason));

describe('money for a non-member', () => {
  it('is held for 168 hours and then refunded', async () => {
    const minsu = await member({ balance: 10_000 });
    const card = await send(minsu, { phone: freshPhone() }, 5000);
    expect(new Date(card.expiresAt) - new Date(card.createdAt)).toBe(WEEK_SECONDS * 1000);

    await world.sandbox.advance(WEEK_SECONDS - 600);
    expect(await walletOf(minsu)).toMatchObject({ balance: 5000, reserved: 5000 });
    const [held] = await historyOf(minsu);
    expect(held).toMatchObject({ type: 'transfer_out', status: 'pending', messageId: card.id });

    await world.sandbox.advance(600);
    expect(await cardOf(minsu, card)).toMatchObject({
      moneyStatus: 'expired',
      settledAt: card.expiresAt,
    });
    expect(await walletOf(minsu)).toMatchObject({ balance: 10_000, reserved: 0 });
    expect(await historyOf(minsu)).toMatchObject([
      { type: 'refund', amount: 5000, refundOfId: held.id, messageId: card.id },
      { id: held.id, status: 'reversed' },
      { type: 'topup' },
    ]);
    expect((await chat.noticesOf(minsu))[0]).toMatchObject({
      kind: 'hold_refunded',
      subjectId: card.threadId,
    });
  });

  it('is announced by a text with no note, three times a day at most', async () => {
    await chat.advanceToNext(1);
    const minsu = await member({ name: '김민수', language: 'ko', balance: 50_000 });
    const line = await world.sandbox.addLine();
    const first = await send(minsu, line, 15_000, { note: 'http://example.test' });
    await ask(minsu, line, 2000);
    await act(minsu, 'remind', first);
    const fourth = await send(minsu, line, 4000);

    expect(fourth).toMatchObject({ moneyStatus: 'pending', textDelivery: 'skipped' });
    expect((await act.refused(minsu, 'remind', fourth)).code).toBe('rate_limited');
    await expect.poll(async () => (await cardOf(minsu, first)).textDelivery).toBe('delivered');
    await expect.poll(() => world.sandbox.texts(line.phone)).toHaveLength(3);
    const deadline = new Date(first.expiresAt);
    expect(await world.sandbox.texts(line.phone)).toContain(
      `[쌈지] 김*수님이 15,000원을 보냈어요. ${seoulDate(deadline)} ${seoulTime(deadline)}까지 ` +
        '쌈지 앱을 설치하고 이 번호로 가입하면 받을 수 있어요.'
    );

    await world.sandbox.advance(DAY_SECONDS);
    expect((await act(minsu, 'remind', fourth)).textDelivery).toBe('queued');
  });

  it('stays held when its text fails, and catching up shows the failure', async ({
    onTestFinished,
  }) => {
    const minsu = await member({ balance: 10_000 });
    await world.sandbox.setModes({ texts: 'down' });
    onTestFinished(world.sandbox.resetModes);
    const card = await send(minsu, await world.sandbox.addLine(), 5000);
    await world.sandbox.advance(60);

    const query = { since: String(card.revision) };
    const { items } = await world.call('listThreadChanges', chat.inThread(minsu, card, { query }));
    expect(items).toMatchObject([{ id: card.id, moneyStatus: 'pending', textDelivery: 'failed' }]);
  });

  it('sends no late text once it is cancelled, or once they have joined', async () => {
    const minsu = await member({ balance: 10_000 });
    const [stranger, joiner] = await atOnce(2, () => world.sandbox.addLine());
    await world.sandbox.setModes({ texts: 'down' });
    const card = await send(minsu, stranger, 1000);
    await send(minsu, joiner, 1000);
    await world.sandbox.advance(600);
    await world.sandbox.resetModes();

    await act(minsu, 'cancel', card);
    await member(joiner);
    await world.sandbox.advance(3600);
    expect(await world.sandbox.texts(stranger.phone)).toEqual([]);
    expect(await world.sandbox.texts(joiner.phone)).toEqual([expect.stringContaining('인증번호')]);
  });
});

describe('money for a member who cannot take it', () => {
  it('is held whole, and reads the same whether they are full or locked', async () => {
    const [minsu, full, locked] = await Promise.all([
      member({ balance: 10_000 }),
      member({ balance: 1_999_000 }),
      member(),
    ]);
    await lock(locked, 'owner');
    const cards = [await send(minsu, full, 1001), await send(minsu, locked, 1001)];

    const [toFull, toLocked] = cards.map(({ id, threadId, createdAt, expiresAt, ...rest }) => rest);
    expect(toFull).toEqual(toLocked);
    expect(toFull).toMatchObject({ moneyStatus: 'pending', textDelivery: null });
    expect((await send(minsu, full, 1000)).moneyStatus).toBe('claimed');
  });

  it('is claimed once there is room, which their own holds do not make', async () => {
    const [minsu, full] = await Promise.all([
      member({ balance: 10_000 }),
      member({ balance: 2_000_000 }),
    ]);
    const card = await send(minsu, full, 5000);
    await send(full, { phone: freshPhone() }, 5000);
    expect(await act.refused(full, 'claim', card)).toMatchObject({
      code: 'max_balance',
      reserved: 5000,
    });

    await send(full, minsu, 5000);
    const events = await world.events(minsu);
    expect((await act(full, 'claim', card)).moneyStatus).toBe('claimed');
    await events.next('thread', card.threadId);
    expect((await historyOf(minsu)).find(({ messageId }) => messageId === card.id).status).toBe(
      'done'
    );
  });
});

describe('a hold', () => {
  async function heldCard() {
    const [minsu, phone] = [await member({ balance: 10_000 }), freshPhone()];
    const card = await send(minsu, { phone }, 5000);
    return { minsu, card, seoyeon: await member({ phone }) };
  }

  it.each([
    ['cancel', 'sender'],
    ['decline', 'recipient'],
  ])('goes back on %s, which takes the PIN', async (name, cancelledBy) => {
    const { minsu, seoyeon, card } = await heldCard();
    const [actor, other] = cancelledBy === 'sender' ? [minsu, seoyeon] : [seoyeon, minsu];

    expect((await act.refused(other, name, card)).code).toBe('wrong_act');
    expect(await act.refused(actor, name, card, {})).toMatchObject({
      field: 'pin',
      reason: 'required',
    });
    expect((await act.refused(actor, name, card, { pin: '000001' })).code).toBe('wrong_pin');
    expect(await act(actor, name, card)).toMatchObject({ moneyStatus: 'cancelled', cancelledBy });
    expect(await balanceOf(minsu)).toBe(10_000);
  });

  it('is neither claimed by its sender nor paid', async () => {
    const { minsu, seoyeon, card } = await heldCard();
    expect((await act.refused(minsu, 'claim', card)).code).toBe('wrong_act');
    expect((await act.refused(seoyeon, 'pay', card)).code).toBe('wrong_act');
  });

  it('waits while its sender is locked, unless only by wrong PINs', async () => {
    const { minsu, seoyeon, card } = await heldCard();
    await lock(minsu, 'pin');
    for (const reason of ['owner', 'operator']) {
      await lock(minsu, reason);
      expect(await act.refused(seoyeon, 'claim', card)).toEqual({
        status: 409,
        code: 'card_unavailable',
      });
      await unlock(minsu, reason);
    }
    await act(seoyeon, 'claim', card);
    expect(await balanceOf(seoyeon)).toBe(5000);
  });

  it('is refunded to a locked sender', async () => {
    const { minsu } = await heldCard();
    await lock(minsu, 'operator');
    await world.sandbox.advance(WEEK_SECONDS);
    await unlock(minsu, 'operator');
    expect(await balanceOf(minsu)).toBe(10_000);
  });

  it('is expired from its deadline on, although the job is late', async () => {
    const { minsu, seoyeon, card } = await heldCard();
    await chat.delayJobs('expire_card', 1);
    await world.sandbox.advance(WEEK_SECONDS);

    expect(await balanceOf(minsu)).toBe(5000);
    expect(await act.refused(seoyeon, 'claim', card)).toMatchObject({
      code: 'card_closed',
      moneyStatus: 'expired',
    });
    expect(await chat.threadOf(seoyeon, card)).toMatchObject({
      waiting: null,
      lastMessage: { moneyStatus: 'expired' },
    });
    expect(await chat.listAll('listWaitingMoney', { as: seoyeon })).toEqual([]);

    await world.sandbox.advance(DAY_SECONDS);
    expect(await balanceOf(minsu)).toBe(10_000);
  });
});
