import { newCase, type CaseRow } from '../platform/cases';
import type { Step } from './runner/step';

/**
 * Opens a case for an operator, even if the command goes on to refuse. Derive `id` from what the
 * case is about, so that a repeat adds none.
 */
export async function openCaseOnce(
  step: Step,
  { id, ...facts }: Pick<CaseRow, 'id' | 'kind' | 'memberId' | 'details'>
): Promise<void> {
  if (await step.find('cases', { id })) return;
  step.evenIfRefused.insert('cases', { ...newCase(facts, step.now), id });
}
