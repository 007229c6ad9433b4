import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import {
  API_PREFIX,
  REFUSAL_STATUS,
  REQUEST_ID_HEADER,
  routes,
  type BodyOf,
  type ParamsOf,
  type Phone,
  type Problem,
  type QueryOf,
  type ReplyOf,
  type Route,
  type RouteName,
  type Won,
} from '@wallet/contract';

/** A member, a till, or a bare bearer token. */
export type Caller = { token: string } | { key: string } | string;

/** A value as a client sends it, before the server has parsed and branded it. */
type Plain<Value> = Value extends Phone
  ? string
  : Value extends Won
    ? number
    : { [Field in keyof Value]: Plain<Value[Field]> };

type RouteOf<Name extends RouteName> = (typeof routes)[Name];

export interface RouteRequest<Name extends RouteName = RouteName> {
  /** Nobody when left out. */
  as?: Caller;
  params?: Plain<ParamsOf<RouteOf<Name>>>;
  query?: Plain<QueryOf<RouteOf<Name>>>;
  body?: Plain<BodyOf<RouteOf<Name>>>;
  /** A new one is made for a route that takes one. Null sends none. */
  requestId?: string | null;
  headers?: Record<string, string>;
}

export interface RouteAnswer {
  status: number;
  body: unknown;
  headers: Headers;
}

export function bearerOf(caller: Caller): { authorization: string } {
  if (typeof caller === 'string') return { authorization: `Bearer ${caller}` };
  return bearerOf('token' in caller ? caller.token : caller.key);
}

/** A call as it goes over the wire. */
export function toHttp<Name extends RouteName>(name: Name, request: RouteRequest<Name> = {}) {
  const route: Route = routes[name];
  const { as, body, requestId = route.requestId && randomUUID() } = request;
  return {
    method: route.method,
    path: API_PREFIX + pathOf(route, request),
    headers: {
      ...(as && bearerOf(as)),
      ...(requestId && { [REQUEST_ID_HEADER]: requestId }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...request.headers,
    },
    body: JSON.stringify(body),
  };
}

/** Calls the contract's routes by name, and holds every answer to the contract. */
export function createRouteClient(url: string) {
  /** Resolves with the answer, whatever it is. */
  async function send<Name extends RouteName>(
    name: Name,
    request: RouteRequest<Name> = {}
  ): Promise<RouteAnswer> {
    const { path, ...init } = toHttp(name, request);
    const response = await fetch(url + path, init);
    const { status, headers } = response;
    if (response.ok && name === 'streamEvents') {
      await response.body?.cancel();
      return { status, headers, body: undefined };
    }
    const text = await response.text();
    const answer = { status, headers, body: text ? (JSON.parse(text) as unknown) : undefined };
    if (response.ok) checkReply(name, answer.body);
    else assert.equal(status, REFUSAL_STATUS[(answer.body as Problem).code], `${name}: ${text}`);
    return answer;
  }

  /** Resolves with the reply. A refusal rejects, with its `code` and facts on the error. */
  async function call<Name extends RouteName>(name: Name, request?: RouteRequest<Name>) {
    const { status, body } = await send(name, request);
    if (status < 400) return body as ReplyOf<RouteOf<Name>>;
    throw Object.assign(new Error(`${name} was refused: ${JSON.stringify(body)}`), body);
  }

  /** Resolves with the refusal. A success rejects. */
  async function refusal<Name extends RouteName>(name: Name, request?: RouteRequest<Name>) {
    const { status, body } = await send(name, request);
    if (status < 400) throw new Error(`${name} was not refused: ${JSON.stringify(body)}`);
    return body as Problem;
  }

  return { send, call, refusal };
}

export type RouteClient = ReturnType<typeof createRouteClient>;

function pathOf({ path }: Route, request: { params?: unknown; query?: unknown }): string {
  const { params = {}, query = {} } = request as Record<string, Record<string, string | undefined>>;
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query))
    if (value !== undefined) search.set(name, value);
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? '')
  );
  return search.size > 0 ? `${filled}?${search.toString()}` : filled;
}

/** The schema drops fields that it does not declare, so a reply that leaks one no longer equals it. */
export function checkReply(name: RouteName, body: unknown): void {
  const { reply }: Route = routes[name];
  if (!reply) return assert.equal(body, undefined, `${name} declares no reply`);
  try {
    reply.validateSync(body, { strict: true });
  } catch (error) {
    const { path, message } = error as Error & { path?: string };
    assert.fail(`${name} broke its schema at "${path}" (${message}): ${JSON.stringify(body)}`);
  }
  assert.deepEqual(body, JSON.parse(JSON.stringify(reply.cast(body))));
}
