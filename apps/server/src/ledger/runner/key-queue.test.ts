import { expect, test } from 'vitest';

import { KeyQueue, MAX_COMMANDS_PER_KEY, MAX_WAITING_COMMANDS } from './key-queue';

const item = (...keys) => ({ keys: new Set(keys) });

function queueOf(items) {
  const queue = new KeyQueue();
  for (const waiting of items) queue.add(waiting, 'last');
  return queue;
}

test('a batch shares no key, and nobody overtakes on a key', () => {
  const [ab, bc, cd, ef] = [item('a', 'b'), item('b', 'c'), item('c', 'd'), item('e', 'f')];
  const queue = queueOf([ab, bc, cd, ef]);

  expect(queue.takeBatch()).toEqual([ab, ef]);
  expect(queue.takeBatch()).toEqual([]);
  queue.release([ab, ef]);
  expect(queue.takeBatch()).toEqual([bc]);
  queue.release([bc]);
  expect(queue.takeBatch()).toEqual([cd]);
});

test('a flood on one key leaves room for the others', () => {
  const queue = queueOf(Array.from({ length: MAX_COMMANDS_PER_KEY }, () => item('a')));
  expect(queue.hasRoomFor(item('a'))).toBe(false);
  expect(queue.hasRoomFor(item('b'))).toBe(true);
  queue.release(queue.takeBatch());
  expect(queue.hasRoomFor(item('a'))).toBe(true);
});

test('a full queue has room for nobody', () => {
  const queue = queueOf(Array.from({ length: MAX_WAITING_COMMANDS }, (_, key) => item(key)));
  expect(queue.hasRoomFor(item('new'))).toBe(false);
});
