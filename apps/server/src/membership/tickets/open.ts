import { PROOF_TABLE, seoulDate, type BodyOf, type routes } from '@wallet/contract';

import { checkOwnName } from '../../identity';
import type { Call } from '../../platform/http/api';
import { fingerprint } from '../../platform/ids';
import { refuseField } from '../../platform/refusal';
import type { Services } from '../../services';
import type { TicketRow } from '../tables';
import { requirePossible } from './conditions';
import { newTicket, saveTicket } from './ticket';
import { issueCode } from './ticket-codes';

const DEFAULT_LANGUAGE = 'ko';

export async function openLineTicket(
  services: Services,
  secret: string,
  { purpose, formerPhone, language, ...person }: BodyOf<typeof routes.openTicket>,
  address: string
): Promise<TicketRow> {
  const { runner, keyring, clock } = services;
  const { newLine } = PROOF_TABLE[purpose];
  if (formerPhone && !newLine) refuseField('formerPhone', 'invalid');
  if (!formerPhone && newLine === 'required') refuseField('formerPhone', 'required');
  if (person.birthDate > seoulDate(clock.now())) refuseField('birthDate', 'birth_date_future');

  const check = await checkOwnName(services, person, { purpose, address });
  return runner.run({
    keys: check.keys,
    async decide(step) {
      const line = await check.decide(step);
      // Anyone can name a former number, so its member's language would give them away.
      const { phone } = line;
      const member = purpose === 'join' ? undefined : await step.find('members', { phone });
      const ticket = newTicket(secret, step.now, {
        purpose,
        line,
        formerPhone: formerPhone ?? null,
        language: language ?? member?.language ?? DEFAULT_LANGUAGE,
      });
      await issueCode(step, keyring, ticket, address);
      return saveTicket(step, ticket);
    },
  });
}

export const openSessionTicket = (
  { act }: Services,
  secret: string,
  call: Call<typeof routes.openSessionTicket>
): Promise<TicketRow> =>
  act(call, {
    async decide(step, { id, language }) {
      const ticket = newTicket(secret, step.now, {
        purpose: call.body.purpose,
        language,
        memberId: id,
        sessionFingerprint: fingerprint(call.credentials.bearer ?? ''),
      });
      await requirePossible(step, ticket);
      return saveTicket(step, ticket);
    },
  });
