import type { Problem, RefusalCode } from '@wallet/contract';

/** The server's coded "no". The message is the code alone, so it is safe in a crash report. */
export class Refusal extends Error {
  override name = 'Refusal';

  constructor(readonly problem: Problem) {
    super(problem.code);
  }

  get code(): RefusalCode {
    return this.problem.code;
  }
}

/** No answer came, so the request may or may not have been carried out. */
export class NoReply extends Error {
  override name = 'NoReply';
}

export const isProblem = (body: unknown): body is Problem =>
  typeof body === 'object' && body !== null && 'code' in body && 'status' in body;

/** Whether an error is a refusal and, if codes are given, one of them. */
export const isRefusal = (error: unknown, ...codes: RefusalCode[]): error is Refusal =>
  error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
