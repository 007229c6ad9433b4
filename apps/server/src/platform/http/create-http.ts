import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import type { Platform } from '../platform';
import { answerError } from './problems';

export const MAX_BODY_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;

/** An HTTP server with the limits and the log that the API and the back office share. */
export function createHttp({ log }: Pick<Platform, 'log' | 'settings'>): FastifyInstance {
  const http = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    childLoggerFactory: (logger) => logger,
    // Fastify's own lines hold addresses and whole URLs.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
  });
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
    done();
  });
  return http;
}
