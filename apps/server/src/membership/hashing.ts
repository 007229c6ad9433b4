import { availableParallelism } from 'node:os';

import { hash, verify } from '@node-rs/argon2';
import { Semaphore } from 'async-mutex';

import { refuse } from '../platform/refusal';

/** argon2id with 19 MiB and two passes. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
/** At most half of the cores and half of Node's four pool threads, so that payments go on. */
const HASHES_AT_ONCE = availableParallelism() >= 4 ? 2 : 1;
export const MAX_WAITING_HASHES = { strangers: 512, knownCaller: 64 };

// Shared by every server in the process, as they share its cores.
const turns = new Semaphore(HASHES_AT_ONCE);
const waiting = new Map<string | undefined, number>();

/** A known caller has places of their own in the queue, which strangers cannot fill. */
async function inTurn<Result>(callerId: string | undefined, work: () => Promise<Result>) {
  const ahead = waiting.get(callerId) ?? 0;
  if (ahead >= MAX_WAITING_HASHES[callerId ? 'knownCaller' : 'strangers']) refuse('overloaded');
  waiting.set(callerId, ahead + 1);
  try {
    return await turns.runExclusive(work);
  } finally {
    const left = (waiting.get(callerId) ?? 1) - 1;
    if (left === 0) waiting.delete(callerId);
    else waiting.set(callerId, left);
  }
}

/** Slow on purpose, so call it outside any command. */
export const hashPassword = (password: string): Promise<string> =>
  inTurn(undefined, () => hash(password, COST));

export const verifyPassword = (
  passwordHash: string,
  password: string,
  callerId?: string
): Promise<boolean> => inTurn(callerId, () => verify(passwordHash, password));
