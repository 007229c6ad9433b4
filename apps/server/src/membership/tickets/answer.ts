import type { Question } from '@wallet/contract';

import { viewOf } from '../../identity';
import { memberKey, numberKey, type Key } from '../../ledger';
import { refuse } from '../../platform/refusal';
import type { Services } from '../../services';
import type { TicketRow } from '../tables';
import { carryOut } from './carry-out';
import { requireOpeningSession, requirePossible } from './conditions';
import { PREPARE, type Answers } from './questions';
import { loadTicket, saveTicket, ticketKey, type TicketCaller } from './ticket';

/**
 * Takes one answer, and with the last one carries out the act. The slow work comes first, on the
 * ticket as it is seen; all that is decided is decided again on the ticket under its keys.
 */
export async function answerTicket<Q extends Question>(
  services: Services,
  caller: TicketCaller,
  question: Q,
  answer: Answers[Q]
): Promise<TicketRow> {
  const seen = await loadTicket(viewOf(services), caller.secret);
  if (repeatsLastAnswer(seen, question)) return seen;
  requireAsked(seen, question);
  const { keys = [], take } = await PREPARE[question](services, seen, answer, caller.address);

  return services.runner.run({
    keys: [ticketKey(caller.secret), ...subjectKeys(seen), ...keys],
    async decide(step) {
      const ticket = await loadTicket(step, caller.secret);
      if (repeatsLastAnswer(ticket, question)) return ticket;
      requireAsked(ticket, question);
      step.hold(...subjectKeys(ticket));
      await requireOpeningSession(step, ticket);

      await take(step, ticket);
      const { questions } = ticket;
      if (question === ticket.next)
        ticket.next = questions[questions.indexOf(question) + 1] ?? 'done';
      await requirePossible(step, ticket);
      if (ticket.next === 'done') await carryOut(step, ticket, caller);
      return saveTicket(step, ticket);
    },
  });
}

const subjectKeys = ({ memberId, line }: TicketRow): Key[] => [
  ...(memberId ? [memberKey(memberId)] : []),
  ...(line ? [numberKey(line.phone)] : []),
];

const repeatsLastAnswer = ({ next, questions }: TicketRow, question: Question) =>
  next === 'done' && question === questions.at(-1);

/** A choice may be made again until the end. A proof is given once, and in its turn. */
function requireAsked({ next, questions }: TicketRow, question: Question): void {
  if (question === next) return;
  if (next === 'done' || !questions.includes(question)) refuse('out_of_order', { next });

  if (questions.indexOf(question) < questions.indexOf(next)) {
    if (question === 'newPassword' || question === 'newPin') return;
    if (question === 'guardian' && next === 'guardianCode') return;
  } else if (next === 'guardian' || next === 'guardianCode') {
    refuse('guardian_required', { next });
  }
  refuse('out_of_order', { next });
}
