import { ADULT_AGE, ageOn, seoulDate, type Question, type TicketAnswer } from '@wallet/contract';

import { checkOwnName, passwordCounters, sessionPasswordCounters, viewOf } from '../../identity';
import { checkPin } from '../../ledger';
import { refuseField } from '../../platform/refusal';
import type { Services } from '../../services';
import { hashPassword } from '../hashing';
import { checkMemberPassword } from '../passwords';
import type { TicketRow } from '../tables';
import { proveLine } from './prove-line';
import { known, type Taking } from './ticket';
import { issueCode, spendCode } from './ticket-codes';
import { walletsOnFormerNumber } from './whose-wallet';

export type Answers = { [Q in Question]-?: NonNullable<TicketAnswer[Q]> };

type Prepare<Answer> = (
  services: Services,
  seen: Readonly<TicketRow>,
  answer: Answer,
  address: string
) => Taking | Promise<Taking>;

const choose = (choice: TicketRow['choices']): Taking => ({
  take(_, ticket) {
    Object.assign(ticket.choices, choice);
  },
});

/** For each question, the slow work that its answer needs: asking the carrier, or hashing. */
export const PREPARE: { [Q in Question]: Prepare<Answers[Q]> } = {
  code: proveLine,

  async guardian(services, seen, guardian, address) {
    if (guardian.phone === seen.line?.phone) refuseField('guardian.phone', 'guardian_same_line');
    if (ageOn(seoulDate(services.clock.now()), guardian.birthDate) < ADULT_AGE) {
      refuseField('guardian.birthDate', 'guardian_not_adult');
    }
    const check = await checkOwnName(services, guardian, { purpose: 'guardian', address });
    return {
      keys: check.keys,
      async take(step, ticket) {
        ticket.guardian = await check.decide(step);
        await issueCode(step, services.keyring, ticket, address);
      },
    };
  },

  guardianCode: ({ keyring }, _, code) => ({
    take: (step, ticket) => spendCode(step, keyring, ticket, code),
  }),

  async password(services, seen, password, address) {
    const { purpose, line, formerPhone, sessionFingerprint } = seen;
    const wallets = formerPhone
      ? await walletsOnFormerNumber(viewOf(services), formerPhone, known(line))
      : [{ id: known(seen.memberId) }];
    const counters = sessionFingerprint
      ? sessionPasswordCounters(sessionFingerprint, purpose)
      : passwordCounters({ subject: formerPhone ?? known(line).phone, purpose, address });
    const check = await checkMemberPassword(
      services,
      wallets.map(({ id }) => id),
      { password, counters, callerId: sessionFingerprint ?? undefined }
    );
    return {
      keys: check.keys,
      async take(step, ticket) {
        ticket.memberId = (await check.decide(step)).memberId;
      },
    };
  },

  pin: ({ keyring }, _, pin) => ({
    take: (step, { memberId }) => checkPin(step, keyring, step.member(known(memberId)), pin),
  }),

  newPassword: async (_, _seen, password) => choose({ passwordHash: await hashPassword(password) }),

  newPin: ({ keyring }, { memberId }, pin) =>
    choose({ pinDigest: keyring.digest(known(memberId), pin) }),

  email: (_, _seen, email) => choose({ email }),
};
