import { hash } from '@node-rs/argon2';
import { expect, it } from 'vitest';

import { MAX_WAITING_HASHES, verifyPassword } from './hashing';

it('turns strangers away once their queue is full, and still serves a session', async () => {
  const cheapHash = await hash('password1', { memoryCost: 8, timeCost: 1 });
  const verify = (callerId) => verifyPassword(cheapHash, 'password1', callerId);
  const flood = Array.from({ length: MAX_WAITING_HASHES.strangers }, () => verify());
  const [oneMore, fromSession] = await Promise.allSettled([verify(), verify('a session')]);

  expect(oneMore.reason.problem.code).toBe('overloaded');
  expect(fromSession.value).toBe(true);
  await Promise.all(flood);
  expect(await verify()).toBe(true);
});
