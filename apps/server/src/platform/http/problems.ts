import type { Problem } from '@wallet/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { DatabaseUnavailable } from '../database/driver';
import { Refusal } from '../refusal';

/** What a caller is told about an error. Nothing of a bug's own words gets out. */
export function problemOf(error: unknown): Problem {
  if (error instanceof Refusal) return error.problem;
  if (error instanceof DatabaseUnavailable) return new Refusal('unavailable').problem;

  // Fastify marks the requests that it could not read with a status.
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return new Refusal('too_large').problem;
  return new Refusal(status < 500 ? 'invalid_input' : 'internal_error').problem;
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const problem = problemOf(error);
  if (problem.status >= 500 && !(error instanceof Refusal)) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  }
  void reply.code(problem.status).type('application/problem+json').send(problem);
}
