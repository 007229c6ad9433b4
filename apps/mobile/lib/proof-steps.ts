import {
  PROOF_TABLE,
  questionsFor,
  type LinePurpose,
  type OpenedTicket,
  type Person,
  type Phone,
  type Problem,
  type Purpose,
  type Question,
} from '@wallet/contract';

import type { StopName } from './proof-stops';

/** What the flow can show: the ways to open a ticket, the server's questions, and the end. */
export type Step = 'briefing' | 'identity' | 'opening' | Question | 'done';

export type Applicant = Person & { formerPhone?: Phone };

export interface Stop {
  name: StopName;
  problem: Problem;
  /** Makes the refused call again. */
  retry: () => Promise<void>;
}

export interface ProofState {
  purpose: Purpose;
  step: Step;
  ticket?: OpenedTicket;
  /** The people whom the carrier has matched for this ticket. */
  applicant?: Applicant;
  guardian?: Person;
  stop?: Stop;
  /** Why the server ended the ticket before this one. */
  restartedBy?: Problem;
}

export const isLinePurpose = (purpose: Purpose): purpose is LinePurpose =>
  PROOF_TABLE[purpose].proofs.includes('line');

/** These two acts are explained before anything is asked. */
export const isBriefed = (purpose: Purpose) => purpose === 'reset_both' || purpose === 'close';

function stepThatOpens(purpose: Purpose): Step {
  if (isLinePurpose(purpose)) return 'identity';
  return isBriefed(purpose) ? 'briefing' : 'opening';
}

export const started = (purpose: Purpose): ProofState => ({
  purpose,
  step: isBriefed(purpose) ? 'briefing' : stepThatOpens(purpose),
});

export const restarted = (purpose: Purpose, restartedBy?: Problem): ProofState => ({
  purpose,
  step: stepThatOpens(purpose),
  restartedBy,
});

function countedSteps({ purpose, ticket }: ProofState): Step[] {
  const questions = ticket?.questions ?? questionsFor(purpose);
  return isLinePurpose(purpose) ? ['identity', ...questions] : questions;
}

/** "Step 2 of 5", on the steps that ask something. */
export function progressOf(state: ProofState) {
  const steps = countedSteps(state);
  const place = steps.indexOf(state.step) + 1;
  return place > 0 ? { place, total: steps.length } : undefined;
}

/** A choice may be made again, but a proof is given once, so going back passes over it. */
const mayRevisit = (step: Step, { ticket }: ProofState) =>
  step === 'guardian'
    ? ticket?.next === 'guardianCode'
    : step === 'identity' || step === 'newPassword' || step === 'newPin';

/** These end by themselves, and leave the ticket as good as it was. */
const PASSING_STOPS: StopName[] = ['carrierDown', 'tooManyTries'];

/** Where Back leads within the flow, or nothing when it leaves the flow. */
export function steppedBack(state: ProofState): ProofState | undefined {
  const { purpose, step, stop } = state;
  if (stop) {
    const canGoOn = step === 'identity' || step === 'guardian' || PASSING_STOPS.includes(stop.name);
    if (canGoOn) return { ...state, stop: undefined };
    return isLinePurpose(purpose) ? restarted(purpose) : undefined;
  }
  const steps = countedSteps(state);
  const earlier = steps
    .slice(0, Math.max(0, steps.indexOf(step)))
    .findLast((passed) => mayRevisit(passed, state));
  return earlier && { ...state, step: earlier };
}

/** Each reset needs the other secret, so whoever forgets that one too needs support's permit. */
export function purposeAfterForgetting(secret: 'password' | 'pin', purpose: Purpose): LinePurpose {
  const isReset = purpose === 'reset_password' || purpose === 'reset_pin';
  return isReset ? 'reset_both' : `reset_${secret}`;
}
