import {
  counterKeys,
  countTry,
  forgetOwnTries,
  requireTry,
  viewOf,
  type Counters,
} from '../identity';
import type { Command } from '../ledger';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';
import { hashPassword, verifyPassword } from './hashing';
import { loadMembership, type Membership } from './membership';

interface PasswordTry {
  password: string;
  counters: Counters;
  /** The session that tries, if there is one. */
  callerId?: string;
}

/**
 * Does the slow comparison, and returns the part of a command that counts the try and then gives
 * the owner whose password it is, or refuses. Having no owner takes as long and reads the same.
 */
export async function checkPassword<Owner extends { passwordHash: string }>(
  services: Services,
  owners: Owner[],
  { password, counters, callerId }: PasswordTry
): Promise<Command<Owner>> {
  await requireTry(viewOf(services), counters);
  if (owners.length === 0) await hashPassword(password);
  const verdicts = await Promise.all(
    owners.map(({ passwordHash }) => verifyPassword(passwordHash, password, callerId))
  );
  const owner = owners.find((_, at) => verdicts[at]);

  return {
    keys: counterKeys(counters),
    async decide(step) {
      await requireTry(step, counters);
      if (!owner) {
        const { barredUntil } = await countTry(step, counters);
        refuse('wrong_password', { until: barredUntil?.toISOString() });
      }
      forgetOwnTries(step, counters);
      return owner;
    },
  };
}

/** Only a right password takes the member's key, so wrong ones hold up none of their payments. */
export async function checkMemberPassword(
  services: Services,
  memberIds: string[],
  passwordTry: PasswordTry
): Promise<Command<Membership>> {
  const rows = await Promise.all(
    memberIds.map((memberId) => services.find('memberships', { memberId }))
  );
  const owners = rows.filter((row) => row !== undefined);
  const check = await checkPassword(services, owners, passwordTry);
  return {
    keys: check.keys,
    async decide(step) {
      const { memberId, passwordHash } = await check.decide(step);
      const membership = await loadMembership(step, memberId);
      const isStillTheirs = membership.passwordHash === passwordHash && !membership.member.closedAt;
      return isStillTheirs ? membership : refuse('wrong_password');
    },
  };
}
