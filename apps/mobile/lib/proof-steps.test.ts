import { questionsFor, type Problem, type Purpose, type Question } from '@wallet/contract';

import {
  progressOf,
  purposeAfterForgetting,
  started,
  steppedBack,
  type ProofState,
  type Step,
} from './proof-steps';
import { stopFor } from './proof-stops';

const CHILD_JOINS: Question[] = [
  'code',
  'guardian',
  'guardianCode',
  'newPassword',
  'newPin',
  'email',
];

const asking = (
  purpose: Purpose,
  next: Question,
  questions = questionsFor(purpose)
): ProofState => ({
  purpose,
  step: next,
  ticket: { ticket: 'secret', purpose, questions, next, expiresAt: '2030-01-01T00:00:00Z' },
});

function stopped(state: ProofState, code: Problem['code']): ProofState {
  const problem = { status: 409, code };
  const name = stopFor(problem, state.purpose);
  return { ...state, stop: name && { name, problem, retry: async () => {} } };
}

function wayBack(state: ProofState): Step[] {
  const earlier = steppedBack(state);
  return earlier ? [earlier.step, ...wayBack(earlier)] : [];
}

test('an adult joins in five steps, and a child in seven', () => {
  expect(progressOf(started('join'))).toEqual({ place: 1, total: 5 });
  expect(progressOf(asking('join', 'guardian', CHILD_JOINS))).toEqual({ place: 3, total: 7 });
});

test('going back revisits choices and passes over proofs', () => {
  expect(wayBack(asking('join', 'email', CHILD_JOINS))).toEqual([
    'newPin',
    'newPassword',
    'identity',
  ]);
  expect(wayBack(asking('join', 'guardianCode', CHILD_JOINS))).toEqual(['guardian', 'identity']);
  expect(wayBack(asking('unlock', 'pin'))).toEqual(['identity']);
  expect(wayBack(asking('change_pin', 'newPin'))).toEqual([]);
});

test('a silent carrier leaves the code to be tried again, but a final answer ends the ticket', () => {
  const atCode = asking('change_number', 'code');
  expect(steppedBack(stopped(atCode, 'carrier_unavailable'))).toEqual(atCode);
  expect(stopped(atCode, 'already_member').stop?.name).toBe('secondWallet');
  expect(steppedBack(stopped(atCode, 'already_member'))).toEqual(started('change_number'));
});

test('a refusal that the same field can mend does not stop the flow', () => {
  const until = '2030-01-01T00:00:00Z';
  const mendable: Problem[] = [
    { status: 403, code: 'wrong_code', triesLeft: 1 },
    { status: 403, code: 'wrong_pin', triesLeft: 1 },
    { status: 429, code: 'rate_limited', limit: 'passwords', until },
    { status: 429, code: 'rate_limited', limit: 'resend', until },
  ];
  expect(mendable.filter((problem) => stopFor(problem, 'unlock'))).toEqual([]);
});

test.each(['password', 'pin'] as const)(
  'forgetting the %s leads to an act without it',
  (secret) => {
    const asksForIt = secret === 'pin' ? 'reset_password' : 'reset_pin';
    expect(questionsFor(purposeAfterForgetting(secret, 'unlock'))).not.toContain(secret);
    expect(purposeAfterForgetting(secret, asksForIt)).toBe('reset_both');
  }
);
