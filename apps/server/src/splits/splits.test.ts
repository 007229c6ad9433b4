import { atOnce, freshPhone } from '@wallet/testkit';
import { afterEach, describe, expect, it } from 'vitest';

import { useChat } from '../chat/testing';

const chat = useChat();
const { world, member, act } = chat;
afterEach(chat.expectBalancedBooks);

const splitting = (as, total, people, more) => ({
  as,
  body: {
    total,
    pin: as.pin,
    participants: people.map(({ phone, threadId, amount }) => ({ phone, threadId, amount })),
    ...more,
  },
});
const strangers = (count) => Array.from({ length: count }, () => ({ phone: freshPhone() }));
const cardIn = (split, at) => ({ id: split.shares[at].messageId });

describe('a split', () => {
  it('gives the odd won to the owner, and is settled when all have paid', async () => {
    const [owner, ...friends] = await atOnce(3, () => member({ name: '이서연', balance: 10_000 }));
    const split = await world.call('createSplit', splitting(owner, 10_001, friends));
    const tracker = { as: owner, params: { id: split.id } };

    expect(split.shares).toMatchObject([
      { userId: friends[0].id, amount: 3333, paid: false, counterpart: { name: '이*연' } },
      { userId: friends[1].id, amount: 3333, paid: false },
      { userId: owner.id, amount: 3335, paid: true },
    ]);
    expect(await chat.listAll('listSplits', { as: owner })).toEqual([split]);

    const events = await world.events(owner);
    expect(await act(friends[0], 'pay', cardIn(split, 0))).toMatchObject({
      kind: 'split',
      amount: 3333,
    });
    await events.next('split', split.id);
    expect(await world.call('readSplit', tracker)).toMatchObject({
      status: 'open',
      shares: [{ paid: true }, { paid: false }, { paid: true }],
    });

    await act(friends[1], 'pay', cardIn(split, 1));
    expect((await world.call('readSplit', tracker)).status).toBe('settled');
    expect(await chat.balanceOf(owner)).toBe(16_666);
  });

  it('is seen and cancelled by its owner alone, which ends only the unpaid requests', async () => {
    const [owner, friend] = await Promise.all([member(), member({ balance: 10_000 })]);
    const split = await world.call(
      'createSplit',
      splitting(owner, 20_000, [friend, ...strangers(18)])
    );
    const params = { id: split.id };
    await act(friend, 'pay', cardIn(split, 0));

    for (const route of ['readSplit', 'cancelSplit']) {
      expect((await world.refusal(route, { as: friend, params })).code).toBe('not_found');
    }
    const { status, shares } = await world.call('cancelSplit', { as: owner, params });
    expect(status).toBe('cancelled');
    expect(shares.map(({ moneyStatus }) => moneyStatus)).toEqual([
      'paid',
      ...Array(18).fill('cancelled'),
      'paid',
    ]);
  });

  it('takes custom shares that sum to the total, from a non-member too', async () => {
    const [owner, phone] = [await member(), freshPhone()];
    const custom = (ownerAmount) =>
      splitting(owner, 10_000, [{ phone, amount: 7000 }], { ownerAmount });
    for (const ownerAmount of [2999, 3001, undefined]) {
      expect((await world.refusal('createSplit', custom(ownerAmount))).reason).toBe('shares_sum');
    }

    const split = await world.call('createSplit', custom(3000));
    const joiner = await member({ phone, balance: 10_000 });
    await act(joiner, 'pay', cardIn(split, 0));
    expect(await world.call('readSplit', { as: owner, params: { id: split.id } })).toMatchObject({
      status: 'settled',
      shares: [{ userId: joiner.id, amount: 7000 }, { amount: 3000 }],
    });
  });

  it('leaves the owner a share of 0 when custom shares name none', async () => {
    const people = [{ phone: freshPhone(), amount: 10_000 }];
    const { shares } = await world.call('createSplit', splitting(await member(), 10_000, people));
    expect(shares).toMatchObject([{ amount: 10_000 }, { amount: 0, paid: true }]);
  });

  it('makes all its requests or none', async () => {
    const [owner, friend, other] = await atOnce(3, () => member());
    const { threadId } = await chat.say(owner, other, 'hi');
    const refusalWith = (people, total = 9000) =>
      world.refusal('createSplit', splitting(owner, total, [friend, ...people]));

    expect(await refusalWith([owner])).toMatchObject({ code: 'to_self', field: 'participants[1]' });
    expect(await refusalWith([other, { threadId }])).toMatchObject({
      reason: 'duplicate_person',
      field: 'participants[2]',
    });
    expect((await refusalWith(strangers(19))).reason).toBe('too_many');
    expect((await refusalWith([other], 299)).reason).toBe('share_out_of_range');
    await world.call('blockThread', chat.inThread(other, { threadId }));
    expect((await refusalWith([other])).code).toBe('undeliverable');
    expect(await chat.threadsOf(friend)).toEqual([]);
  });
});
