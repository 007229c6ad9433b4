/**
 * - `line`: the own-name check with the carrier, and the code sent to that line.
 * - `session`: being logged in, and not locked.
 * - `permit`: an operator's leave for one reset, once its wait is over.
 */
export type Proof = 'line' | 'session' | 'password' | 'pin' | 'permit';

/** What a ticket can ask. Each is also the name of the field that answers it. */
export const QUESTIONS = [
  'code',
  'guardian',
  'guardianCode',
  'password',
  'pin',
  'newPassword',
  'newPin',
  'email',
] as const;
export type Question = (typeof QUESTIONS)[number];

/** Acts that start from the own-name check. They need no session and work while locked. */
export const LINE_PURPOSES = [
  'join',
  'reset_password',
  'reset_pin',
  'reset_both',
  'lock',
  'unlock',
  'change_number',
  'change_name',
] as const;
export type LinePurpose = (typeof LINE_PURPOSES)[number];

export const SESSION_PURPOSES = ['change_password', 'change_pin', 'change_email', 'close'] as const;
export type SessionPurpose = (typeof SESSION_PURPOSES)[number];

export type Purpose = LinePurpose | SessionPurpose;

export interface ActNeeds {
  proofs: readonly Proof[];
  /** What the person chooses once all is proved. */
  sets: readonly Question[];
  /** Whether it runs on a new line, named beside `formerPhone`. The wallet then moves to that line. */
  newLine?: 'required' | 'optional';
  /** Whether outgoing money then waits a day, if the SIM or the line is new. */
  pausesOnNewSim?: boolean;
}

const RESET = { newLine: 'optional', pausesOnNewSim: true } as const;

/**
 * What each act needs. Whoever holds a member's phone may have `line` and `session`, so those two
 * alone can do nothing to a wallet but lock it.
 */
export const PROOF_TABLE: Record<Purpose, ActNeeds> = {
  // Under 14, a guardian also proves a line of their own.
  join: { proofs: ['line'], sets: ['newPassword', 'newPin', 'email'] },
  reset_password: { proofs: ['line', 'pin'], sets: ['newPassword'], ...RESET },
  reset_pin: { proofs: ['line', 'password'], sets: ['newPin'], ...RESET },
  reset_both: { proofs: ['line', 'permit'], sets: ['newPassword', 'newPin'], ...RESET },
  lock: { proofs: ['line'], sets: [] },
  unlock: { proofs: ['line', 'password', 'pin'], sets: [] },
  change_number: { proofs: ['line', 'password', 'pin'], sets: [], newLine: 'required' },
  // An operator's record of the new name stands in for the password and the PIN.
  change_name: { proofs: ['line', 'password', 'pin'], sets: [] },
  change_password: { proofs: ['session', 'password'], sets: ['newPassword'] },
  change_pin: { proofs: ['session', 'pin'], sets: ['newPin'] },
  change_email: { proofs: ['session', 'password'], sets: ['email'] },
  close: { proofs: ['session', 'password', 'pin'], sets: [] },
};

/** A session and a permit are there or not. The other proofs are asked for. */
const QUESTION_FOR: Partial<Record<Proof, Question>> = {
  line: 'code',
  password: 'password',
  pin: 'pin',
};

/** What a ticket asks, in order, until the right code shows who is asking. */
export function questionsFor(purpose: Purpose): Question[] {
  const { proofs, sets } = PROOF_TABLE[purpose];
  return [...proofs.flatMap((proof) => QUESTION_FOR[proof] ?? []), ...sets];
}
