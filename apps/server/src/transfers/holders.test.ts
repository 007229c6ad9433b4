import { maskPhone } from '@wallet/contract';
import { actByLine, actBySession, atOnce, freshPhone, logIn } from '@wallet/testkit';
import { afterEach, describe, expect, it } from 'vitest';

import { useChat } from '../chat/testing';
import { DAY_SECONDS } from '../testing';

const chat = useChat();
const { world, member, say, send, ask, act, cardOf, threadOf, threadsOf, messagesOf, balanceOf } =
  chat;
afterEach(chat.expectBalancedBooks);

const waitingFor = (as) => chat.listAll('listWaitingMoney', { as });

async function changeNumber(who, phone) {
  const { name, birthDate, password, pin } = who;
  const line = await world.sandbox.addLine({ name, birthDate, phone });
  const { token } = await actByLine(
    world,
    'change_number',
    { ...line, formerPhone: who.phone },
    { password, pin }
  );
  Object.assign(who, { phone, token });
}

describe('a joiner', () => {
  it('starts at 0, sees only the open cards, and claims each', async () => {
    const [minsu, earlier] = await atOnce(2, () => member({ name: '김민수', balance: 10_000 }));
    const phone = freshPhone();
    const hidden = await act(earlier, 'cancel', await send(earlier, { phone }, 1000));
    const money = await send(minsu, { phone }, 5000, { note: '축하해' });
    const request = await ask(minsu, money, 2000);
    const takenBack = await act(minsu, 'cancel', await send(minsu, money, 3000));
    const joiner = await member({ name: '이서연', phone });

    expect(await balanceOf(joiner)).toBe(0);
    expect(await waitingFor(joiner)).toMatchObject([
      { id: money.id, text: '축하해', counterpart: { name: '김민수' } },
    ]);
    expect(await threadsOf(joiner)).toMatchObject([
      { id: money.threadId, unread: 2, lastMessage: { id: request.id } },
    ]);
    expect(await messagesOf(joiner, money)).toMatchObject([{ id: request.id }, { id: money.id }]);
    expect((await cardOf.refused(joiner, takenBack)).code).toBe('not_found');
    expect((await threadOf.refused(joiner, hidden)).code).toBe('not_found');

    await act(joiner, 'claim', money);
    expect(await balanceOf(joiner)).toBe(5000);
    expect(
      (await chat.historyOf(minsu)).find(({ messageId }) => messageId === money.id)
    ).toMatchObject({
      status: 'done',
      counterpartyId: joiner.id,
      counterpartName: '이*연',
    });

    const hello = await say(joiner, earlier, 'hello');
    expect(hello.threadId).toBe(hidden.threadId);
    expect(await messagesOf(joiner, hello)).toHaveLength(1);
  });

  it('gets every transfer that races the joining, in one thread a sender', async () => {
    const senders = await atOnce(3, () => member({ balance: 500_000 }));
    const phone = freshPhone();
    let hasJoined = false;
    const sending = senders.map(async (sender) => {
      const cards = [await send(sender, { phone }, 100)];
      while (cards.at(-1).moneyStatus === 'pending') {
        const to = cards.length % 2 ? cards[0] : { phone };
        const hadJoined = hasJoined;
        cards.push(await send(sender, to, 100, { confirmRepeat: true }));
        if (hadJoined) expect(cards.at(-1).moneyStatus).toBe('claimed');
      }
      return cards;
    });
    const joiner = await member({ phone });
    hasJoined = true;
    const cards = (await Promise.all(sending)).flat();

    await Promise.all((await waitingFor(joiner)).map((card) => act(joiner, 'claim', card)));
    expect(await balanceOf(joiner)).toBe(cards.length * 100);
    expect(new Set(cards.map(({ threadId }) => threadId)).size).toBe(3);
  });
});

describe('a new number', () => {
  it('brings its waiting cards into the pair’s thread, and returns the member’s own', async () => {
    const [minsu, mover] = await atOnce(2, () => member({ balance: 10_000 }));
    const phone = freshPhone();
    const hello = await say(minsu, mover, 'hello');
    const takenBack = await act(minsu, 'cancel', await send(minsu, { phone }, 1000));
    const money = await send(minsu, { phone }, 2000);
    const own = [await send(mover, { phone }, 3000), await send(mover, { phone }, 4000)];
    await changeNumber(mover, phone);

    expect(await threadsOf(minsu)).toMatchObject([{ id: hello.threadId }]);
    const idsSeenBy = async (as) => (await messagesOf(as, hello)).map(({ id }) => id);
    expect(await idsSeenBy(minsu)).toEqual([money.id, takenBack.id, hello.id]);
    expect(await idsSeenBy(mover)).toEqual([money.id, hello.id]);
    for (const card of own) expect((await cardOf(mover, card)).moneyStatus).toBe('cancelled');
    expect((await send.refused(mover, own[0], 100)).code).toBe('to_self');

    await act(mover, 'claim', money);
    expect(await balanceOf(mover)).toBe(12_000);
  });

  it('keeps the member’s threads, without showing the number to those who knew the old one', async () => {
    const [minsu, mover] = await Promise.all([member({ balance: 10_000 }), member()]);
    const [hello, former] = [await say(minsu, mover, 'hello'), { phone: mover.phone }];
    await changeNumber(mover, freshPhone());

    expect((await threadOf(minsu, hello)).counterpart.phoneLabel).toBe(maskPhone(mover.phone));
    expect((await send(minsu, hello, 1000)).moneyStatus).toBe('claimed');
    expect((await send(minsu, former, 1000)).threadId).not.toBe(hello.threadId);
  });
});

describe('a recycled number', () => {
  it('gives its new holder nothing that was sent to the old member', async () => {
    const [minsu, former] = await Promise.all([
      member({ balance: 10_000 }),
      member({ balance: 2_000_000 }),
    ]);
    const { phone } = former;
    const forFormer = await send(minsu, former, 1000);
    await world.sandbox.advance(DAY_SECONDS);
    const holder = await member({ phone, newHolder: true });

    expect(await threadsOf(holder)).toEqual([]);
    expect((await act.refused(holder, 'claim', forFormer)).code).toBe('not_found');
    expect((await threadOf(minsu, forFormer)).counterpart).toMatchObject({
      id: former.id,
      phoneLabel: null,
    });
    expect((await send(minsu, { phone }, 1000)).threadId).not.toBe(forFormer.threadId);
  });

  it('is found out before money is sent to a line unchecked for 30 days', async () => {
    const [minsu, former] = await Promise.all([member({ balance: 10_000 }), member()]);
    await world.sandbox.advance(31 * DAY_SECONDS);
    await world.sandbox.addLine({ phone: former.phone, name: '박지호', newHolder: true });

    const card = await send(await logIn(world, minsu), former, 1000);
    expect(await cardOf(minsu, card)).toMatchObject({
      moneyStatus: 'pending',
      counterpart: { standing: 'non_member' },
    });
  });
});

describe('closing a wallet', () => {
  it('waits for open cards, then stops allowances both ways and closes the threads', async () => {
    const [minsu, leaver] = await Promise.all([member({ balance: 10_000 }), member()]);
    const give = (as, { phone }) =>
      world.call('createAllowance', {
        as,
        body: { to: { phone }, amount: 500_000, schedule: 'monthly', dayValue: 1, pin: as.pin },
      });
    const [, fromLeaver] = [await give(minsu, leaver), await give(leaver, minsu)];
    const card = await ask(minsu, leaver, 1000);
    await expect(actBySession(world, 'close', leaver)).rejects.toMatchObject({
      blockers: ['pending'],
    });

    await act(leaver, 'decline', card);
    await actBySession(world, 'close', leaver);
    expect(await chat.listAll('listAllowances', { as: minsu })).toEqual([]);
    expect((await world.services.find('allowances', { id: fromLeaver.id })).active).toBe(false);
    expect((await threadOf(minsu, card)).counterpart.standing).toBe('closed');
    expect((await send.refused(minsu, card, 1000)).code).toBe('thread_closed');
    expect((await say.refused(minsu, card, 'bye')).code).toBe('thread_closed');
  });
});
