import type { Problem } from '@wallet/contract';

import { fingerprint } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import type { OutcomeRow } from '../tables';
import type { Changes } from './changes';
import { KeysMissing, type Key } from './keys';
import type { Step } from './step';

/** Makes a command happen once. A repeat gets the first answer, which must therefore be JSON. */
export interface RequestIdentity {
  ownerId: string;
  requestId: string;
  /** What was asked. The same id with other content is refused. */
  content: unknown;
}

export interface Command<Result> {
  /** The keys that the command expects to need. A miss costs only a second attempt. */
  keys: readonly Key[];
  /** Its repeats must share one of the keys, as a member's own acts do. */
  once?: RequestIdentity;
  /** Reads, decides, and records changes or throws a `Refusal`. It may be run more than once. */
  decide(step: Step): Result | Promise<Result>;
}

export type Verdict = { result: unknown } | { refusal: Refusal } | { missingKeys: Key[] };

export interface Decision {
  verdict: Verdict;
  changes?: Changes;
}

const DONE_STATUS = 200;

const fingerprintOf = ({ content }: RequestIdentity) =>
  fingerprint(JSON.stringify(content ?? null, inKeyOrder));

const inKeyOrder = (_: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** Decides one command under its keys, or repeats the answer that its request id already has. */
export async function decideOnce(
  command: Command<unknown>,
  step: Step,
  earlier: OutcomeRow | undefined
): Promise<Decision> {
  const { once } = command;
  if (once && earlier) return { verdict: replay(earlier, once) };

  function remember(changes: Changes, status: number, body: unknown) {
    if (!once) return;
    const { ownerId, requestId } = once;
    changes.insert('outcomes', {
      ownerId,
      requestId,
      contentFingerprint: fingerprintOf(once),
      status,
      body,
    });
  }

  try {
    const result = await command.decide(step);
    remember(step, DONE_STATUS, result ?? null);
    step.beginWith(step.evenIfRefused);
    return { verdict: { result }, changes: step };
  } catch (error) {
    if (error instanceof KeysMissing) return { verdict: { missingKeys: error.keys } };
    if (!(error instanceof Refusal)) throw error;
    // An outage is no answer, so the same id may be tried again.
    if (error.problem.status < 500)
      remember(step.evenIfRefused, error.problem.status, error.problem);
    return { verdict: { refusal: error }, changes: step.evenIfRefused };
  }
}

function replay({ contentFingerprint, status, body }: OutcomeRow, once: RequestIdentity): Verdict {
  if (contentFingerprint !== fingerprintOf(once))
    return { refusal: new Refusal('request_id_reused') };
  if (status === DONE_STATUS) return { result: body };
  const problem = body as Problem;
  return { refusal: new Refusal(problem.code, problem) };
}
