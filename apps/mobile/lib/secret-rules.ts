import type { PASSWORD_RULES, PIN_RULES } from '@wallet/contract';

type Rule = (typeof PASSWORD_RULES | typeof PIN_RULES)[number];

export interface TickedRule {
  reason: Rule['reason'];
  met: boolean;
}

export const tickRules = (rules: readonly Rule[], typed: string): TickedRule[] =>
  rules.map(({ reason, isMet }) => ({ reason, met: isMet(typed) }));
