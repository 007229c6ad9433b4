import { won, type Phone } from '@wallet/contract';
import type { Services } from '@wallet/server';
import { takeLine } from '@wallet/server/identity/lines';
import {
  load,
  memberKey,
  numberKey,
  openWallet,
  recordTransaction,
  reserveRoom,
} from '@wallet/server/ledger/index';
import { hashPassword } from '@wallet/server/membership/hashing';
import { startSession } from '@wallet/server/membership/sessions';
import { newId, newToken } from '@wallet/server/platform/ids';

import type { TestMember } from './members';

const ADMITTED_AT_ONCE = 1000;

export interface CrowdOptions {
  size: number;
  balance: number;
  /** The last eight digits of the first member's number. The others count up from it. */
  firstNumber?: number;
}

/**
 * Members with sessions and money, in numbers that joining one by one would take too long to reach.
 * They share one password hash, and the sandbox's carrier does not know their lines.
 */
export async function addCrowd(
  { runner, keyring }: Services,
  { size, balance, firstNumber = 90_000_000 }: CrowdOptions
): Promise<TestMember[]> {
  const secrets = { password: 'ssamji2468', pin: '281937', birthDate: '1990-01-05' };
  const passwordHash = await hashPassword(secrets.password);

  async function admit(number: number): Promise<TestMember> {
    const [id, token] = [newId(), newToken()];
    const phone = `+8210${number}` as Phone;
    const [name, email] = [`MEMBER ${number}`, `member${number}@example.com`];
    await runner.run({
      keys: [memberKey(id), numberKey(phone)],
      decide(step) {
        const pinDigest = keyring.digest(id, secrets.pin);
        const member = openWallet(step, { id, name, phone, language: 'ko', pinDigest });
        const row = {
          memberId: id,
          birthDate: secrets.birthDate,
          email,
          passwordHash,
          sessionFingerprint: null,
          pinNewerThanLock: false,
          permitOpensAt: null,
          recordedName: null,
          createdAt: step.now,
        };
        step.insert('memberships', row);
        takeLine(step, member, phone);
        startSession(step, { ...row, member }, token);

        if (balance === 0) return;
        const amount = won(balance);
        const topup = recordTransaction(step, { memberId: id, type: 'topup', amount });
        step.insert('approvedCharges', { transactionId: topup.id, reportedAt: step.now });
        reserveRoom(step, member, amount);
        load(step, member, { amount, causeId: topup.id });
      },
    });
    return { ...secrets, id, token, phone, name, email };
  }

  const crowd: TestMember[] = [];
  while (crowd.length < size) {
    const length = Math.min(ADMITTED_AT_ONCE, size - crowd.length);
    const next = firstNumber + crowd.length;
    crowd.push(...(await Promise.all(Array.from({ length }, (_, at) => admit(next + at)))));
  }
  return crowd;
}
