import { randomUUID } from 'node:crypto';

import { useWorld } from '@wallet/testkit';
import { addCrowd } from '@wallet/testkit/crowd';
import { beforeAll, expect, test, vi } from 'vitest';

import { DatabaseUnavailable } from '../../platform/database/driver';
import { refuse } from '../../platform/refusal';
import { transfer } from '../movements';
import { memberKey } from './keys';
import { Runner } from './runner';

const world = useWorld();
let unused;
beforeAll(async () => {
  unused = await addCrowd(world.services, { size: 80, balance: 10_000 });
});

const takePairs = (length) => Array.from({ length }, () => unused.splice(0, 2));
const balancesOf = (members) =>
  Promise.all(
    members.map(async ({ id }) => (await world.services.find('wallets', { memberId: id })).balance)
  );

const sending = ([from, to], andThen = () => 'sent') => ({
  keys: [memberKey(from.id), memberKey(to.id)],
  decide(step) {
    transfer(step, step.member(from.id), step.member(to.id), {
      amount: 1000,
      causeId: randomUUID(),
    });
    return andThen(step);
  },
});

/** A runner whose every commit calls back once the database has made it. */
function runnerWatchedBy(afterCommit) {
  const { driver } = world.services;
  async function connect() {
    const connection = await driver.connect();
    async function query(sql, parameters) {
      const answer = await connection.query(sql, parameters);
      if (sql === 'commit') afterCommit();
      return answer;
    }
    return { ...connection, query };
  }
  return new Runner({ ...world.services, driver: { ...driver, connect } });
}

test('commands that share no key share a commit, and are answered after it', async () => {
  let commits = 0;
  const runner = runnerWatchedBy(() => commits++);

  const seen = await Promise.all(
    takePairs(20).map((pair) => runner.run(sending(pair)).then(() => commits))
  );

  expect(seen).toEqual(Array(20).fill(1));
});

test('a refusal, a bug and a write that the database rejects each undo only their own command', async () => {
  const pairs = takePairs(4);
  const endings = [
    () => refuse('not_found'),
    () => JSON.parse('a bug'),
    (step) => step.update('wallets', { memberId: pairs[2][0].id }, { balance: -1 }),
    undefined,
  ];

  const results = await Promise.allSettled(
    pairs.map((pair, at) => world.services.runner.run(sending(pair, endings[at])))
  );

  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'rejected',
    'rejected',
    'fulfilled',
  ]);
  expect(await balancesOf(pairs.flat())).toEqual([...Array(6).fill(10_000), 9000, 11_000]);
});

test('a lone command that fails once, as the loser of a deadlock does, is run again', async () => {
  const [pair] = takePairs(1);
  const ending = vi.fn().mockRejectedValueOnce(new Error('deadlock')).mockResolvedValue('sent');

  await expect(world.services.runner.run(sending(pair, ending))).resolves.toBe('sent');
  expect(await balancesOf(pair)).toEqual([9000, 11_000]);
});

test('a command that finds it needs more keys starts again, and acts once', async () => {
  const [pair] = takePairs(1);

  await Promise.all([1, 2, 3].map(() => world.services.runner.run({ ...sending(pair), keys: [] })));

  expect(await balancesOf(pair)).toEqual([7000, 13_000]);
});

test('when a commit is made but not confirmed, no command of its batch happens twice', async () => {
  let commits = 0;
  const runner = runnerWatchedBy(() => {
    if (commits++ === 0) throw new DatabaseUnavailable();
  });
  const [withId, withoutId] = takePairs(2);
  const once = { ownerId: withId[0].id, requestId: randomUUID(), content: 'a transfer' };

  const results = await Promise.allSettled([
    runner.run({ ...sending(withId), once }),
    runner.run(sending(withoutId)),
  ]);

  expect(results).toEqual([
    { status: 'fulfilled', value: 'sent' },
    { status: 'rejected', reason: expect.any(DatabaseUnavailable) },
  ]);
  expect(await balancesOf([...withId, ...withoutId])).toEqual([9000, 11_000, 9000, 11_000]);
});

test.each(['update entries set change = 0', 'delete from entries', 'truncate entries'])(
  'the database refuses to %s',
  (sql) => expect(world.services.driver.query(sql)).rejects.toThrow('append-only')
);
