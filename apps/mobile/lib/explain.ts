import type { Problem, RefusalFacts } from '@wallet/contract';

import { reportCrash } from './crash-reports';
import { i18n } from './i18n';
import { isRefusal, NoReply } from './refusal';

function wordsFor(key: string, facts: RefusalFacts, fallback: string): string {
  const variant = String(facts.endedBy ?? facts.codeKind ?? (facts.until ? 'until' : ''));
  const words = i18n.t([`${key}_${variant}`, key], { replace: facts, defaultValue: fallback });
  // A newer server may send a code without the fact that this version's text expects.
  return words.includes('{{') ? fallback : words;
}

/** Why a field's value was refused. `facts` are the schema's figures, such as `min`. */
export const explainReason = (reason: string, facts: RefusalFacts = {}): string =>
  wordsFor(`reasons.${reason}`, facts, i18n.t('reasons.invalid'));

export const explainProblem = (problem: Problem): string =>
  problem.code === 'invalid_input' && problem.reason
    ? explainReason(problem.reason, problem)
    : wordsFor(`refusals.${problem.code}`, problem, i18n.t('common.notPossible'));

/** Any error in words for the member. One that no call should throw is also reported as a crash. */
export function explain(error: unknown): string {
  if (isRefusal(error)) return explainProblem(error.problem);
  if (error instanceof NoReply) return i18n.t('common.noReply');
  reportCrash('unexpected', error);
  return i18n.t('refusals.internal_error');
}
