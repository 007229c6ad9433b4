import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import type { Platform } from '../platform';
import { CONNECTION_LIMITS, limitNesting, limitRate, MAX_BODY_BYTES } from './limits';
import { answerError } from './problems';
import { addSecurityHeaders } from './security-headers';

const DRAIN_POLL_MS = 50;
const DRAIN_TIMEOUT_MS = 5000;

/** An HTTP server with the limits, headers and log that the API and the back office share. */
export function createHttp({ log, settings }: Pick<Platform, 'log' | 'settings'>): FastifyInstance {
  const http: FastifyInstance = Fastify({
    https: settings.tls ?? null,
    trustProxy: settings.trustedProxies,
    loggerInstance: log as FastifyBaseLogger,
    childLoggerFactory: (logger) => logger,
    // Fastify's own lines hold addresses and whole URLs.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: answerError,
  });
  Object.assign(http.server, CONNECTION_LIMITS);
  http.addHook('onRequest', addSecurityHeaders);
  http.addHook('onRequest', limitRate(settings.rateLimits));
  http.addHook('preValidation', limitNesting);
  if (log.isLevelEnabled('info')) logRequests(http);
  drainOnClose(http);
  return http;
}

function logRequests(http: FastifyInstance): void {
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const ms = Math.round(elapsedTime);
    http.log.info({ method, route: routeOptions.url, status: statusCode, ms });
    done();
  });
}

/** Node closes idle connections only once, so one that was busy then would keep the server open. */
function drainOnClose(http: FastifyInstance): void {
  const { server } = http;
  http.addHook('preClose', (done) => {
    const poll = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_MS).unref();
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    server.once('close', () => [poll, deadline].forEach(clearTimeout));
    done();
  });
}
