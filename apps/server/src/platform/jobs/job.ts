import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    jobs: {
      id: string;
      kind: string;
      payload: unknown;
      dueAt: Date;
      attempts: Generated<number>;
      leasedUntil: Date | null;
    };
  }
}

/** Work to do after a commit. It may run more than once, so its handler must act only once. */
export interface Job<Payload> {
  kind: string;
  /** Never set. It ties the scheduler's payload type to the handler's. */
  payloadType?: (payload: Payload) => Payload;
}

/** The payload is stored as JSON. */
export const defineJob = <Payload extends object>(kind: string): Job<Payload> => ({ kind });

export interface JobHandling<Payload> {
  run(payload: Payload): Promise<unknown>;
  /** How many may run at once on a node. */
  concurrency?: number;
  /** Without this a job is retried until it succeeds, and shown to an operator meanwhile. */
  giveUp?: { afterAttempts: number; run?(payload: Payload): Promise<unknown> };
}
