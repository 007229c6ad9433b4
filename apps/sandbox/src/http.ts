import { shape, stringField, tidyProse } from '@wallet/contract';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { ValidationError, type ObjectShape } from 'yup';

const MAX_BODY_BYTES = 32 * 1024;
const OWN_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'self'; img-src 'self' data:; frame-ancestors 'none'; base-uri 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
};

export class Rejection extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly facts: { field?: string; reason?: string } = {}
  ) {
    super(code);
  }
}

export function reject(status: number, code: string): never {
  throw new Rejection(status, code);
}

export function toRejection(error: unknown): Rejection {
  if (error instanceof Rejection) return error;
  if (ValidationError.isError(error))
    return new Rejection(400, 'invalid_input', { field: error.path, reason: error.message });
  // Fastify marks the requests that it could not read with a status.
  const isUnreadable = error instanceof Error && 'statusCode' in error;
  return isUnreadable ? new Rejection(400, 'invalid_input') : new Rejection(500, 'internal_error');
}

/**
 * The sandbox has no login, so it serves only programs on this machine and its own page. A page
 * elsewhere gives itself away by its origin, or by a host name that it has pointed at loopback.
 */
function isFromAnotherSite({ hostname, host, headers: { origin } }: FastifyRequest): boolean {
  return !OWN_HOSTS.includes(hostname) || (origin !== undefined && origin !== `http://${host}`);
}

export function createHttp(onError: (error: unknown) => void): FastifyInstance {
  return Fastify({ bodyLimit: MAX_BODY_BYTES, forceCloseConnections: true })
    .addHook('onRequest', (request, reply, done) => {
      void reply.headers(HEADERS);
      done(isFromAnotherSite(request) ? new Rejection(403, 'other_site') : undefined);
    })
    .setNotFoundHandler(() => reject(404, 'not_found'))
    .setErrorHandler((error, _, reply) => {
      const { status, code, facts } = toRejection(error);
      if (status === 500) onError(error);
      void reply
        .code(status)
        .type('application/problem+json')
        .send({ status, code, ...facts });
    });
}

/** The query of a list: these filters and a cursor. One left empty asks for no filter. */
export function listQuery(filters: ObjectShape = {}) {
  const schema = shape({ ...filters, cursor: stringField().matches(/^\d{1,15}$/) });
  return ({ query }: FastifyRequest): Record<string, string | undefined> => {
    const typed = Object.entries(query as object).map(([name, value]) => [
      name,
      tidyProse(String(value)),
    ]);
    return schema.validateSync(Object.fromEntries(typed.filter(([, value]) => value)));
  };
}
