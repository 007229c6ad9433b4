import {
  after,
  MAX_WRONG_CODES,
  questionsFor,
  TICKET_LIFE_MS,
  type TicketProgress,
} from '@wallet/contract';

import { codeExpiresAt, codeResendAt, deliveryOf, type View } from '../../identity';
import type { Changes, Key, Step } from '../../ledger';
import { fingerprint } from '../../platform/ids';
import { refuse } from '../../platform/refusal';
import type { TicketRow } from '../tables';

export interface TicketCaller {
  /** The ticket as its holder knows it. Only its fingerprint is stored. */
  secret: string;
  address: string;
  bearer: string | undefined;
}

/** The part of a command that puts one answer on the ticket, or refuses it. */
export interface Taking {
  keys?: readonly Key[];
  take: (step: Step, ticket: TicketRow) => void | Promise<void>;
}

export const ticketKey = (secret: string): Key => `ticket:${fingerprint(secret)}`;

/** What an earlier answer has put on the ticket. The order of questions ensures that it is there. */
export function known<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Error('A ticket has skipped a question');
  return value;
}

export function newTicket(
  secret: string,
  now: Date,
  facts: Pick<TicketRow, 'purpose' | 'language'> & Partial<TicketRow>
): TicketRow {
  const questions = questionsFor(facts.purpose);
  return {
    fingerprint: fingerprint(secret),
    memberId: null,
    sessionFingerprint: null,
    line: null,
    formerPhone: null,
    guardian: null,
    code: null,
    wrongCodes: 0,
    questions,
    next: known(questions[0]),
    choices: {},
    pausesMoney: false,
    tokenSalt: null,
    pausedUntil: null,
    expiresAt: after(now, TICKET_LIFE_MS),
    ...facts,
  };
}

export async function loadTicket({ find, now }: View, secret: string): Promise<TicketRow> {
  const ticket = await find('tickets', { fingerprint: fingerprint(secret) });
  if (!ticket || now >= ticket.expiresAt) refuse('join_restart', { cause: 'expired' });
  if (ticket.wrongCodes >= MAX_WRONG_CODES) refuse('join_restart', { cause: 'wrong_codes' });
  return ticket;
}

/** Writes the row anew, as the ticket's own act may have just deleted all of the member's. */
export function saveTicket(changes: Changes, ticket: TicketRow): TicketRow {
  changes.delete('tickets', { fingerprint: ticket.fingerprint });
  changes.insert('tickets', ticket);
  return ticket;
}

/** It takes the caller's secret and the stored salt, so neither of them alone gives a session. */
export const sessionTokenOf = (secret: string, tokenSalt: string): string =>
  fingerprint(`${tokenSalt}.${secret}`);

export async function progressOf(
  view: View,
  secret: string,
  ticket: TicketRow
): Promise<TicketProgress> {
  const { purpose, questions, next, code, tokenSalt, pausedUntil, expiresAt } = ticket;
  const deadline = code && codeExpiresAt(code) < expiresAt ? codeExpiresAt(code) : expiresAt;
  return {
    purpose,
    questions,
    next,
    expiresAt: deadline.toISOString(),
    code: code
      ? {
          resendAt: codeResendAt(code).toISOString(),
          triesLeft: MAX_WRONG_CODES - ticket.wrongCodes,
          delivery: await deliveryOf(view, code),
        }
      : undefined,
    token: tokenSalt ? sessionTokenOf(secret, tokenSalt) : undefined,
    pausedUntil: pausedUntil?.toISOString(),
  };
}
