import { randomBytes } from 'node:crypto';

import type { VersionedKey } from '@wallet/server';

import { splitList } from './environment';

const SECRET_BYTES = 32;
const VERSION_BYTES = 3;
const KEY_PATTERN = /^([\w-]{1,16}):([\w+/-]{43,}={0,2})$/;

export const KEYS_FORM = 'different keys from the new-key command, separated by commas';

/** The version is random too, so that two keys never pass for one. */
export const newKey = (): string =>
  `${randomBytes(VERSION_BYTES).toString('hex')}:${randomBytes(SECRET_BYTES).toString('base64url')}`;

export function parseKeys(text: string): [current: VersionedKey, ...retired: VersionedKey[]] {
  const keys = splitList(text).map((item) => {
    const [, version, secret] = KEY_PATTERN.exec(item) ?? [];
    if (!version || !secret) throw new Error('A key is malformed');
    return { version, secret: Buffer.from(secret, 'base64url') };
  });
  const [current, ...retired] = keys;
  const versions = new Set(keys.map(({ version }) => version));
  if (!current || versions.size < keys.length) throw new Error('A version is repeated');
  return [current, ...retired];
}
