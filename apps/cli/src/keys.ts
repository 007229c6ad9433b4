import { randomBytes } from 'node:crypto';

import {
  countSecretsByKey,
  findKeyFaults,
  holdsRealMoney,
  Keyring,
  resealSecrets,
  StartError,
  type Driver,
  type VersionedKey,
} from '@wallet/server';
import { object } from 'yup';

import {
  readEnvironment,
  refuseAny,
  requiredText,
  splitList,
  succeeds,
  type Environment,
} from './environment';

const SECRET_BYTES = 32;
const VERSION_BYTES = 3;
const KEY_PATTERN = /^([\w-]{1,16}):([\w+/-]{43,}={0,2})$/;

export const walletKeys = () =>
  requiredText().test(
    'keys',
    'must be different keys from the new-key command, separated by commas',
    (text) => !text || succeeds(() => parseKeys(text))
  );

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

/** Moves what it can to the first key, and resolves with how many secrets each key still guards. */
export async function rekey(driver: Driver, environment: Environment) {
  const given = readEnvironment(object({ WALLET_KEYS: walletKeys() }), environment);
  const keys = parseKeys(given.WALLET_KEYS);
  if (!(await holdsRealMoney(driver)))
    throw new StartError('Production has not used this database.');
  refuseAny('WALLET_KEYS', await findKeyFaults(driver, keys));

  await resealSecrets(driver, new Keyring(...keys));
  const counts = await countSecretsByKey(driver);
  return keys.map(({ version }) => ({ version, secrets: counts.get(version) ?? 0 }));
}
