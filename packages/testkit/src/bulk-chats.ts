import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { memberKey, openWallet, pairOfMembers, postMessage } from '@wallet/server';

import { freshPhone } from './sandbox-client';
import type { World } from './world';

// These go through the server's own posting and skip only HTTP, so the rows are real ones.

type Inside = Pick<World, 'services'>;

const TEXTS_A_COMMAND = 1000;
const THREADS_A_COMMAND = 100;

/** The numbers from 1 to `count`, in order, a few at a time. */
function* inBatches(count: number, size: number) {
  for (let done = 0; done < count; done += size) {
    yield Array.from({ length: Math.min(size, count - done) }, (_, at) => done + at + 1);
  }
}

/** A command's writes keep their order, so only grouped by table do they become a few statements. */
const groupWrites = ({ writes }: { writes: { table: string }[] }) =>
  writes.sort((one, other) => one.table.localeCompare(other.table));

/** Adds `Text 1` to `Text <count>` to a pair's thread, `one` writing the odd ones. Gives its id. */
export async function seedTexts(
  { services }: Inside,
  one: { id: string },
  other: { id: string },
  count: number
): Promise<string> {
  let threadId = '';
  for (const numbers of inBatches(count, TEXTS_A_COMMAND)) {
    threadId = await services.runner.run({
      keys: [memberKey(one.id), memberKey(other.id)],
      async decide(step) {
        const { own, peer } = await pairOfMembers(step, one.id, other.id);
        assert(peer);
        for (const number of numbers) {
          const pair = number % 2 === 1 ? { own, peer } : { own: peer, peer: own };
          postMessage(step, pair, { kind: 'text', text: `Text ${number}` });
        }
        groupWrites(step);
        return own.threadId;
      },
    });
  }
  return threadId;
}

/**
 * Gives a member threads with `Friend 1` to `Friend <count>`, the last being the latest, and
 * resolves with the friends in that order. Each has written once, and none can log in.
 */
export async function seedThreads({ services }: Inside, member: { id: string }, count: number) {
  const seeded = [];
  for (const numbers of inBatches(count, THREADS_A_COMMAND)) {
    const friends = numbers.map((number) => ({ id: randomUUID(), name: `Friend ${number}` }));
    const keys = [member, ...friends].map(({ id }) => memberKey(id));
    await services.runner.run({
      keys,
      decide(step) {
        for (const friend of friends) {
          openWallet(step, { ...friend, phone: freshPhone(), language: 'en', pinDigest: '' });
        }
      },
    });
    await services.runner.run({
      keys,
      async decide(step) {
        const pairs = await Promise.all(
          friends.map(({ id }) => pairOfMembers(step, id, member.id))
        );
        for (const pair of pairs) postMessage(step, pair, { kind: 'text', text: 'Hello' });
        groupWrites(step);
      },
    });
    seeded.push(...friends);
  }
  return seeded;
}
