import { hash, randomBytes } from 'node:crypto';

import { v5 } from 'uuid';
import { uuidv7 } from 'uuidv7';

/** Ordered by time, so that indexes grow at one end and lists can page by id. */
export const newId = (): string => uuidv7();

/** The same id for the same name within a scope, for work that must happen once. */
export const derivedId = (scopeId: string, name: string): string => v5(name, scopeId);

/** A bearer secret of 256 random bits. Store only its `fingerprint`. */
export const newToken = (): string => randomBytes(32).toString('base64url');

export const fingerprint = (text: string): string => hash('sha256', text, 'base64url');
