import { MAX_WRONG_CODES } from '@wallet/contract';

import { codeExpiresAt, codeResendAt, sendCode } from '../../identity';
import type { Step } from '../../ledger';
import { withdrawText } from '../../outbox';
import type { Keyring } from '../../platform/keyring';
import { refuse } from '../../platform/refusal';
import type { Services } from '../../services';
import type { TicketRow } from '../tables';
import { known, loadTicket, saveTicket, ticketKey } from './ticket';

/** Texts a new code to the line that the ticket is proving. Any code before it is dead. */
export async function issueCode(step: Step, keyring: Keyring, ticket: TicketRow, address: string) {
  const { fingerprint: ownerId, line, guardian, language, code } = ticket;
  const { phone, purpose } = known(guardian ?? line);
  const replaced = code && (await step.find('texts', { id: code.textId }));
  if (replaced) withdrawText(step, replaced);
  ticket.code = await sendCode(step, keyring, { ownerId, phone, purpose, language, address });
}

export const resendCode = ({ runner, keyring }: Services, secret: string, address: string) =>
  runner.run({
    keys: [ticketKey(secret)],
    async decide(step) {
      const ticket = await loadTicket(step, secret);
      const until = codeResendAt(ticket.code ?? refuse('out_of_order', { next: ticket.next }));
      if (step.now < until) refuse('rate_limited', { limit: 'resend', until: until.toISOString() });
      await issueCode(step, keyring, ticket, address);
      return saveTicket(step, ticket);
    },
  });

export const isAwaitedCode = (keyring: Keyring, ticket: TicketRow, typed: string): boolean =>
  keyring.matches(known(ticket.code).digest, ticket.fingerprint, typed);

/** Uses up the awaited code, or counts a wrong one and refuses. */
export function spendCode(step: Step, keyring: Keyring, ticket: TicketRow, typed: string): void {
  if (step.now >= codeExpiresAt(known(ticket.code))) refuse('code_expired');
  if (isAwaitedCode(keyring, ticket, typed)) {
    ticket.code = null;
    ticket.wrongCodes = 0;
    return;
  }
  const wrongCodes = ticket.wrongCodes + 1;
  step.evenIfRefused.update('tickets', { fingerprint: ticket.fingerprint }, { wrongCodes });
  if (wrongCodes === MAX_WRONG_CODES) refuse('join_restart', { cause: 'wrong_codes' });
  refuse('wrong_code', { triesLeft: MAX_WRONG_CODES - wrongCodes });
}
