import {
  REFUSAL_STATUS,
  type FieldReason,
  type Problem,
  type RefusalCode,
  type RefusalFacts,
} from '@wallet/contract';

/** An expected "no" that the caller is told. Every other error is a bug or an outage. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: RefusalCode, facts: RefusalFacts = {}) {
    super(code);
    this.problem = { status: REFUSAL_STATUS[code], code, ...facts };
  }
}

export function refuse(code: RefusalCode, facts?: RefusalFacts): never {
  throw new Refusal(code, facts);
}

export function refuseField(field: string, reason: FieldReason, facts?: RefusalFacts): never {
  refuse('invalid_input', { field, reason, ...facts });
}
