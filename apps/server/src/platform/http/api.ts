import type { IncomingHttpHeaders } from 'node:http';

import {
  API_PREFIX,
  REQUEST_ID_HEADER,
  SERVER_TIME_HEADER,
  UUID_PATTERN,
  type Access,
  type BodyOf,
  type ParamsOf,
  type QueryOf,
  type ReplyOf,
  type Route,
} from '@wallet/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Clock } from '../clock';
import { refuse, refuseField } from '../refusal';
import { answerError } from './problems';
import { validate } from './validate';

/** Who is calling, for each kind of access. */
export interface Callers {
  anyone: undefined;
  session: { memberId: string };
  member: { memberId: string };
  till: { merchantId: string };
  provider: undefined;
}

export interface Credentials {
  bearer: string | undefined;
  headers: IncomingHttpHeaders;
  /** The body as it was sent, for checking a signature. */
  rawBody: string;
  /** Whether this may repeat an earlier request, whose first answer is owed even after a lock. */
  mayBeRepeat: boolean;
}

/** Names the caller, or refuses. */
export type Guard<A extends Access> = (
  credentials: Credentials
) => Promise<Callers[A]> | Callers[A];

export interface Call<R extends Route> {
  route: R;
  caller: Callers[R['access']];
  credentials: Credentials;
  /** The client's network address. */
  address: string;
  requestId: string | undefined;
  params: ParamsOf<R>;
  query: QueryOf<R>;
  body: BodyOf<R>;
}

/** Serves the contract's routes: it names the caller, checks the input, and then calls a feature. */
export class Api {
  readonly #guards: { [A in Access]?: Guard<A> } = { anyone: () => undefined };

  constructor(
    readonly http: FastifyInstance,
    clock: Clock
  ) {
    http.setErrorHandler(answerError);
    // Bodies are parsed only once the caller is known.
    http.removeAllContentTypeParsers();
    http.addContentTypeParser('application/json', { parseAs: 'string' }, (_, text, done) =>
      done(null, text)
    );
    http.addHook('onSend', (request, reply, payload, done) => {
      if (request.url.startsWith(API_PREFIX)) {
        reply
          .header(SERVER_TIME_HEADER, clock.now().toISOString())
          .header('cache-control', 'no-store');
      }
      done(null, payload);
    });
  }

  guard<A extends Access>(access: A, guard: Guard<A>): void {
    Object.assign(this.#guards, { [access]: guard });
  }

  async identify<A extends Access>(access: A, credentials: Credentials): Promise<Callers[A]> {
    const guard = this.#guards[access] ?? refuse('unauthorized');
    return guard(credentials);
  }

  handle<R extends Route>(
    route: R,
    handler: (call: Call<R>) => Promise<ReplyOf<R>> | ReplyOf<R>
  ): void {
    this.handleRaw(route, async (call, reply) => {
      const answer = await handler(call);
      void (route.reply ? reply.send(answer) : reply.code(204).send());
    });
  }

  /** For a route that writes its own reply. */
  handleRaw<R extends Route>(
    route: R,
    handler: (call: Call<R>, reply: FastifyReply) => Promise<void> | void
  ): void {
    this.http.route({
      method: route.method,
      url: API_PREFIX + route.path,
      exposeHeadRoute: false,
      handler: (request, reply) => {
        this.#read(route, request)
          .then((call) => handler(call, reply))
          .catch((error: unknown) => answerError(error, request, reply));
      },
    });
  }

  async #read<R extends Route>(route: R, request: FastifyRequest): Promise<Call<R>> {
    const { headers } = request;
    const sentId = route.requestId && headers[REQUEST_ID_HEADER];
    const credentials = {
      bearer: /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1],
      headers,
      rawBody: typeof request.body === 'string' ? request.body : '',
      mayBeRepeat: Boolean(sentId),
    };
    return {
      route,
      credentials,
      address: request.ip,
      caller: await this.identify<R['access']>(route.access, credentials),
      requestId: sentId || route.requestId === 'required' ? parseRequestId(sentId) : undefined,
      params: (route.params && validate(route.params, request.params)) as ParamsOf<R>,
      query: (route.query && validate(route.query, filled(request.query))) as QueryOf<R>,
      body: (route.body && validate(route.body, parseJson(credentials.rawBody))) as BodyOf<R>,
    };
  }
}

function parseRequestId(header: string | string[] | undefined): string {
  if (!header) refuseField(REQUEST_ID_HEADER, 'required');
  const id = String(header)
    .replace(/^"(.*)"$/, '$1')
    .toLowerCase();
  return UUID_PATTERN.test(id) ? id : refuseField(REQUEST_ID_HEADER, 'invalid');
}

/** `?type=&month=` asks for no filter. */
const filled = (query: unknown) =>
  Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ''));

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text || '{}');
  } catch {
    refuseField('', 'invalid');
  }
}
