import type { Phone } from '@wallet/contract';

/** Names something that one command at a time may read and change, such as `ticket:…`. */
export type Key = `${string}:${string}`;

const MEMBER_PREFIX = 'member:';

/** Covers a member's row, their wallet and all else that is theirs alone. */
export const memberKey = (memberId: string): Key => `${MEMBER_PREFIX}${memberId}`;

/** Covers who holds a number, and what waits for it while nobody does. */
export const numberKey = (phone: Phone): Key => `number:${phone}`;

export const isMemberKey = (key: Key): boolean => key.startsWith(MEMBER_PREFIX);
export const memberIdOf = (key: Key): string => key.slice(MEMBER_PREFIX.length);

/** Stops a command that needs more keys than it named. The runner starts it again with them. */
export class KeysMissing extends Error {
  constructor(readonly keys: Key[]) {
    super('The command needs more keys');
  }
}
