import crypto from 'node:crypto';

import { atOnce, freshPhone } from '@wallet/testkit';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { useChat } from '../chat/testing';

const { world, member, messagesOf } = useChat();

const drawing = (as, people, requestId) => ({
  as,
  requestId,
  body: { amount: 30_000, pin: as.pin, participants: people.map(({ phone }) => ({ phone })) },
});
const three = () => Promise.all(['김민수', '이서연', '박지호'].map((name) => member({ name })));
const pick = (place) => vi.spyOn(crypto, 'randomInt').mockReturnValue(place);

describe('a draw', () => {
  it('posts its result to everyone and asks only the payer', async () => {
    const [owner, payer, onlooker] = await three();
    pick(0);
    const draw = await world.call('createDraw', drawing(owner, [payer, onlooker]));

    expect(draw).toMatchObject({
      participantIds: [payer.id, onlooker.id, owner.id],
      winnerId: payer.id,
    });
    expect(await messagesOf(payer, draw.participants[0])).toMatchObject([
      { kind: 'request', amount: 30_000, moneyStatus: 'pending', originId: draw.id },
      { kind: 'draw', moneyStatus: null, payer: { isViewer: true, name: '이서연' } },
    ]);
    expect(await messagesOf(onlooker, draw.participants[1])).toMatchObject([
      { kind: 'draw', payer: { isViewer: false, name: '이*연' } },
    ]);
  });

  it('asks nobody when it picks the owner', async () => {
    const [owner, friend] = await three();
    pick(1);
    const draw = await world.call('createDraw', drawing(owner, [friend]));

    expect(draw.winnerId).toBe(owner.id);
    expect(await messagesOf(friend, draw.participants[0])).toMatchObject([
      { kind: 'draw', payer: { name: '김민수' } },
    ]);
  });

  it('may pick a non-member, who finds the request on joining', async () => {
    const [owner, phone] = [await member(), freshPhone()];
    const picking = pick(0);
    const draw = await world.call('createDraw', drawing(owner, [{ phone }]));
    picking.mockRestore();

    expect(draw.winnerId).toBe(draw.participantIds[0]);
    expect(await messagesOf(await member({ phone }), draw.participants[0])).toMatchObject([
      { kind: 'request', moneyStatus: 'pending' },
    ]);
  });

  it('is stored for its owner and cannot be rolled again', async () => {
    const [owner, ...friends] = await three();
    const requestId = crypto.randomUUID();
    const [draw, ...repeats] = await atOnce(10, () =>
      world.call('createDraw', drawing(owner, friends, requestId))
    );
    const params = { id: draw.id };

    expect(repeats).toEqual(Array(9).fill(draw));
    expect(await world.call('readDraw', { as: owner, params })).toEqual(draw);
    expect((await world.refusal('readDraw', { as: friends[0], params })).code).toBe('not_found');
  });

  it('is among 2 to 10 people', async () => {
    const owner = await member();
    const ten = Array.from({ length: 10 }, () => ({ phone: freshPhone() }));
    expect((await world.refusal('createDraw', drawing(owner, []))).reason).toBe('too_few');
    expect((await world.refusal('createDraw', drawing(owner, ten))).reason).toBe('too_many');
  });

  it('gives everyone equal odds, the owner included', async () => {
    const DRAWS = 300;
    const CHI_SQUARED_AT_99_PERCENT = 9.21;
    const [owner, ...friends] = await three();
    const rolls = fc.sample(fc.noBias(fc.nat()), { seed: 36, numRuns: DRAWS });
    vi.spyOn(crypto, 'randomInt').mockImplementation((bound) => rolls.pop() % bound);
    const draws = await atOnce(DRAWS, () => world.call('createDraw', drawing(owner, friends)));

    const fairShare = DRAWS / 3;
    const chiSquared = [owner, ...friends]
      .map(({ id }) => draws.filter(({ winnerId }) => winnerId === id).length)
      .reduce((sum, wins) => sum + (wins - fairShare) ** 2 / fairShare, 0);
    expect(rolls).toEqual([]);
    expect(chiSquared).toBeLessThan(CHI_SQUARED_AT_99_PERCENT);
  });
});
