import { expect, test } from 'vitest';

import { Keyring } from './keyring';

const first = { version: '1', secret: Buffer.alloc(32, 1) };
const second = { version: '2', secret: Buffer.alloc(32, 2) };

test('a digest matches only its own secret, owner and key', () => {
  const keyring = new Keyring(first);
  const digest = keyring.digest('owner', '135790');

  expect(keyring.matches(digest, 'owner', '135790')).toBe(true);
  expect(keyring.matches(digest, 'owner', '135791')).toBe(false);
  expect(keyring.matches(digest, 'another', '135790')).toBe(false);
  expect(new Keyring({ ...second, version: '1' }).matches(digest, 'owner', '135790')).toBe(false);
  expect(keyring.digest('owner', '135790')).not.toBe(digest);
});

test('a retired key reads what it wrote, and a missing one is an error', async () => {
  const digest = new Keyring(first).digest('owner', '135790');
  const sealed = await new Keyring(first).seal('인증번호 135790');
  const rotated = new Keyring(second, first);

  expect(rotated.matches(digest, 'owner', '135790')).toBe(true);
  expect(rotated.isCurrent(digest)).toBe(false);
  expect(await rotated.unseal(sealed)).toBe('인증번호 135790');
  expect(() => new Keyring(second).matches(digest, 'owner', '135790')).toThrow('no key');
});
