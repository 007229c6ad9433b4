import { hash, randomBytes, randomInt } from 'node:crypto';

import { v4 } from 'uuid';
import { V7Generator } from 'uuidv7';

// Node keeps a pool behind `randomInt`. The library's own source calls into OpenSSL every few ids.
const ids = new V7Generator({ nextUint32: () => randomInt(2 ** 32) });

/** Ordered by time, so that indexes grow at one end and lists can page by id. */
export const newId = (): string => ids.generate().toString();

/** The same id for the same name within a scope, for work that must happen once. */
export const derivedId = (scopeId: string, name: string): string =>
  v4({ random: hash('sha256', `${scopeId}:${name}`, 'buffer') });

/** A bearer secret of 256 random bits. Store only its `fingerprint`. */
export const newToken = (): string => randomBytes(32).toString('base64url');

export const fingerprint = (text: string): string => hash('sha256', text, 'base64url');
