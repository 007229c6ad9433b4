import { API_PREFIX, routes, SECOND_MS, type Route } from '@wallet/contract';
import type { onRequestHookHandler, preValidationHookHandler } from 'fastify';

import { Refusal } from '../refusal';
import type { RateLimits } from '../settings';

export const MAX_BODY_BYTES = 32 * 1024;
export const MAX_BODY_DEPTH = 16;

const REQUEST_TIMEOUT_MS = 15_000;
export const CONNECTION_LIMITS = {
  maxConnections: 30_000,
  // Node gives a request the longer of these two, and by itself looks only every 30 seconds.
  headersTimeout: REQUEST_TIMEOUT_MS,
  requestTimeout: REQUEST_TIMEOUT_MS,
  connectionsCheckingInterval: SECOND_MS,
};

/** Loose enough for a load test from one machine. Production sets its own. */
const DEFAULT_RATES: RateLimits = { perAddress: 100_000, perSession: 5000 };

const TILL_URLS = new Set<string | undefined>(
  Object.values<Route>(routes)
    .filter(({ access }) => access === 'till')
    .map(({ path }) => API_PREFIX + path)
);

/** Enough of a token's end to tell it from others, however the header before it is spelt. */
const TOKEN_TAIL_LENGTH = 12;

/**
 * Counts each second's requests before any body is read. One key serves all of a chain's tills,
 * so only their addresses are limited.
 */
export function limitRate({
  perAddress = DEFAULT_RATES.perAddress,
  perSession = DEFAULT_RATES.perSession,
}: Partial<RateLimits> = {}): onRequestHookHandler {
  const byAddress = countPerSecond();
  const byToken = countPerSecond();
  const refusal = new Refusal('rate_limited');

  return (request, reply, done) => {
    const token = request.headers.authorization?.slice(-TOKEN_TAIL_LENGTH);
    const isOver =
      byAddress(request.ip) > perAddress ||
      (token && byToken(token) > perSession && !TILL_URLS.has(request.routeOptions.url));
    if (!isOver) return done();
    reply.header('retry-after', 1);
    done(refusal);
  };
}

function countPerSecond(): (key: string) => number {
  const counts = new Map<string, number>();
  let endsAtMs = 0;
  return (key) => {
    const nowMs = performance.now();
    if (nowMs >= endsAtMs) {
      counts.clear();
      endsAtMs = nowMs + SECOND_MS;
    }
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count;
  };
}

/** Checks the JSON as text, because whatever walks a parsed body could run out of stack. */
export const limitNesting: preValidationHookHandler = ({ body }, _reply, done) => {
  const isTooDeep = typeof body === 'string' && nestsTooDeep(body);
  done(isTooDeep ? new Refusal('too_large', { maxDepth: MAX_BODY_DEPTH }) : undefined);
};

function nestsTooDeep(json: string): boolean {
  let depth = 0;
  let isInString = false;
  for (let at = 0; at < json.length && depth <= MAX_BODY_DEPTH; at++) {
    const character = json[at];
    if (character === '\\') at++;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === '[' || character === '{') depth++;
    else if (character === ']' || character === '}') depth--;
  }
  return depth > MAX_BODY_DEPTH;
}
