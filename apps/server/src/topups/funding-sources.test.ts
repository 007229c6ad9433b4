import { MAX_FUNDING_SOURCES } from '@wallet/contract';
import { balanceOf, CARD_NUMBER, join, startTopup, useWorld } from '@wallet/testkit';
import { beforeEach, expect, test } from 'vitest';

const world = useWorld();
beforeEach(() => world.sandbox.resetModes());

const link = (member, number, kind = 'card') =>
  world.call('linkFundingSource', { as: member, body: { kind, label: 'Mine', number } });
const sourcesOf = async (member) => (await world.call('listFundingSources', { as: member })).items;

test('a number is read as it is printed, and only its last four digits are kept', async () => {
  const member = await join(world);
  await link(member, ' 4242 4242-4242\u200b４２４２ ');
  await link(member, '110-123-456789', 'bank');
  expect((await sourcesOf(member)).map(({ last4 }) => last4)).toEqual(['6789', '4242']);

  const stored = await world.services.db.selectFrom('fundingSources').selectAll().execute();
  expect(JSON.stringify(stored)).not.toMatch(/4242424242424242|110123456789/);
});

test('a bad number is refused with its reason, and an outage is told apart', async () => {
  const member = await join(world);
  for (const [number, reason] of [
    [' ', 'required'],
    ['4242 4242', 'number_length'],
    ['4242 **** **** 4242', 'number_digits'],
    ['4242 4242 4242 4241', 'number_refused'],
  ]) {
    await expect(link(member, number)).rejects.toMatchObject({ field: 'number', reason });
  }
  await world.sandbox.setModes({ provider: 'down' });
  await expect(link(member, CARD_NUMBER)).rejects.toMatchObject({ code: 'provider_unavailable' });
  expect(await sourcesOf(member)).toEqual([]);
});

test('the limit on sources holds when they are linked at once', async () => {
  const member = await join(world);
  const answers = await Promise.allSettled(
    Array.from({ length: MAX_FUNDING_SOURCES + 1 }, (_, n) =>
      link(member, `1101234567${n}`, 'bank')
    )
  );
  expect(answers.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['too_many_sources']);
});

test('only its owner unlinks a source, and its pending top-up still settles', async () => {
  const [member, other] = [await join(world), await join(world)];
  await world.sandbox.setModes({ provider: 'silent' });
  const topup = await startTopup(world, member, 10_000);
  const [{ id }] = await sourcesOf(member);
  const unlink = (as) => world.call('unlinkFundingSource', { as, params: { id } });

  await expect(unlink(other)).rejects.toMatchObject({ code: 'not_found' });
  await unlink(member);
  expect(await sourcesOf(member)).toEqual([]);
  await world.settle();
  await world.sandbox.sendCallback(topup.id);
  expect(await balanceOf(world, member)).toBe(10_000);
});
