import { CARD_NUMBER, join, openTill, payAtTill, saleOf, useWorld } from '@wallet/testkit';
import { beforeEach, expect, test, vi } from 'vitest';

import { atTheTill, showCode } from './testing';

const world = useWorld();
beforeEach(() => world.sandbox.resetModes());

const link = (member, number = CARD_NUMBER) =>
  world.call('linkPointsCard', { as: member, body: { number } });

async function withCard(terms = {}) {
  const visit = await atTheTill(world, { pointsEligible: true, ...terms });
  await link(visit.member);
  return visit;
}

test('a card is linked as printed, kept sealed, replaced and unlinked', async () => {
  const member = await join(world);
  const linked = () => world.call('readPointsCard', { as: member });
  await expect(link(member, '4242424242424241')).rejects.toMatchObject({
    reason: 'number_refused',
  });
  await link(member, '4111-1111-1111-1111');
  await link(member, '4242 4242 4242 4242');
  expect(await linked()).toEqual({ last4: '4242' });
  const stored = await world.services.find('pointsCards', { memberId: member.id });
  expect(JSON.stringify(stored)).not.toContain(CARD_NUMBER);

  await world.call('unlinkPointsCard', { as: member });
  expect(await linked()).toEqual({ last4: null });
});

test('points follow what was charged, at merchants that give them', async () => {
  const { member, till } = await withCard({ discountRate: 25 });
  const { pointsEarned, transactionId } = await payAtTill(world, member, till, 10_000);
  expect(pointsEarned).toBe(7);
  await world.settle();
  const credits = await world.sandbox.credits(transactionId);
  expect(credits).toMatchObject([{ cardNumber: CARD_NUMBER, points: 7 }]);
  expect((await payAtTill(world, member, await openTill(world), 2000)).pointsEarned).toBe(0);
});

test('without a card nothing is earned, and the receipt suggests one', async () => {
  const { member, scan } = await atTheTill(world, { pointsEligible: true });
  const token = await showCode(world, member);
  await scan(token, saleOf(10_000));
  const { receipt } = await world.call('readPayToken', { as: member, params: { id: token.id } });
  expect(receipt).toMatchObject({ pointsEarned: 0, suggestPointsCard: true });
});

test("the partner's outage blocks no payment, and the points arrive after it", async () => {
  const { member, till } = await withCard();
  await world.sandbox.setModes({ points: 'down' });
  const { pointsEarned, transactionId } = await payAtTill(world, member, till, 10_000);
  expect(pointsEarned).toBe(10);
  await expect(link(member)).rejects.toMatchObject({ code: 'points_unavailable' });
  await world.call('unlinkPointsCard', { as: member });
  await world.sandbox.advance(10);
  expect(await world.sandbox.credits(transactionId)).toEqual([]);

  await world.sandbox.resetModes();
  await world.sandbox.advance(120);
  expect(await world.sandbox.credits(transactionId)).toMatchObject([{ points: 10 }]);
});

test('points that the partner refuses become a case', async () => {
  const { member, till } = await withCard();
  vi.spyOn(world.services.gateways.points, 'credit').mockResolvedValue('refused');
  const { transactionId } = await payAtTill(world, member, till, 3000);
  await world.settle();
  const opened = await world.services.db.selectFrom('cases').selectAll().execute();
  expect(opened).toMatchObject([{ memberId: member.id, details: { transactionId, points: 3 } }]);
});
