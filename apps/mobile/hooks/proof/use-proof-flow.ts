import type { Person, Purpose, TicketAnswer, TicketProgress } from '@wallet/contract';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { currentLanguage } from '@/lib/i18n';
import { forgetAllButIdentity } from '@/lib/proof-drafts';
import {
  isLinePurpose,
  progressOf,
  restarted,
  started,
  steppedBack,
  type Applicant,
  type ProofState,
} from '@/lib/proof-steps';
import { stopFor } from '@/lib/proof-stops';
import { isRefusal } from '@/lib/refusal';
import * as tickets from '@/services/tickets.service';

import { useProofEnding } from './use-proof-ending';
import { useStepBack } from './use-step-back';

type Advance = Required<Pick<ProofState, 'ticket'>> & Pick<ProofState, 'applicant' | 'guardian'>;

/**
 * Carries any act from its first question to its last, asking whatever the server says is next.
 * A refusal about the answer itself, such as a wrong code, is thrown for the step to show.
 */
export function useProofFlow(purpose: Purpose) {
  const [state, setState] = useState(() => started(purpose));
  const { ticket, applicant, guardian } = state;

  const earlier = steppedBack(state);
  const back = useStepBack(earlier && (() => setState(earlier)));
  useProofEnding(ticket);
  useEffect(() => forgetAllButIdentity, []);

  async function advance(request: () => Promise<Advance>): Promise<void> {
    try {
      const reached = await request();
      setState({ purpose, applicant, guardian, ...reached, step: reached.ticket.next });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const { problem } = error;
      if (problem.code === 'join_restart') return setState(restarted(purpose, problem));
      const name = stopFor(problem, purpose);
      if (!name) throw error;
      setState({ ...state, stop: { name, problem, retry: () => advance(request) } });
    }
  }

  async function onTicket(request: (secret: string) => Promise<TicketProgress>) {
    if (!ticket) throw new Error('A question was shown before its ticket was opened');
    const progress = await request(ticket.ticket).catch((error: unknown) => {
      // The server took an earlier try whose reply was lost, and has moved on.
      if (isRefusal(error, 'out_of_order')) return tickets.readTicket(ticket.ticket);
      throw error;
    });
    return { ticket: { ...progress, ticket: ticket.ticket } };
  }

  const send = (answer: TicketAnswer) => onTicket((secret) => tickets.answerTicket(secret, answer));

  /** Goes on from a revisited step whose answer stands. */
  const resume = () => setState({ ...state, step: ticket?.next ?? state.step });

  async function begin() {
    if (isLinePurpose(purpose)) return setState(restarted(purpose));
    await advance(async () => ({ ticket: await tickets.openSessionTicket(purpose) }));
  }

  async function identify(person: Applicant) {
    if (!isLinePurpose(purpose) || shallow(person, applicant)) return resume();
    const body = { ...person, purpose, language: currentLanguage() };
    await advance(async () => ({
      ticket: await tickets.openTicket(body),
      applicant: person,
      guardian: undefined,
    }));
  }

  async function nameGuardian(person: Person) {
    if (shallow(person, guardian)) return resume();
    await advance(async () => ({ ...(await send({ guardian: person })), guardian: person }));
  }

  return {
    ...state,
    progress: progressOf(state),
    back,
    resume,
    begin,
    identify,
    nameGuardian,
    answer: (answer: TicketAnswer) => advance(() => send(answer)),
    resendCode: () => advance(() => onTicket(tickets.resendCode)),
  };
}

export type ProofFlow = ReturnType<typeof useProofFlow>;
