import type { AnyObjectSchema, AnySchema, InferType } from 'yup';

/**
 * Who may call a route. `member` needs a session and is refused while the member is locked;
 * `session` is for the few routes that a locked member keeps.
 */
export type Access = 'anyone' | 'session' | 'member' | 'till' | 'provider';

/** One route of the API. The server, the app's client and the OpenAPI document all read these. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** Whether it takes an `Idempotency-Key` header, so that a repeat gets the first answer. */
  requestId?: 'required' | 'optional';
  params?: AnyObjectSchema;
  query?: AnyObjectSchema;
  body?: AnyObjectSchema;
  /** A route without one answers 204. */
  reply?: AnySchema;
}

export const API_PREFIX = '/api/v1';
export const REQUEST_ID_HEADER = 'idempotency-key';
/** On every reply, in ISO 8601, so that countdowns need not trust the phone's clock. */
export const SERVER_TIME_HEADER = 'server-time';

export const defineRoutes = <const Routes extends Record<string, Route>>(routes: Routes): Routes =>
  routes;

type PartOf<R, Part extends keyof Route, Absent> =
  R extends Record<Part, infer Declared extends AnySchema> ? InferType<Declared> : Absent;

export type ParamsOf<R extends Route> = PartOf<R, 'params', undefined>;
export type QueryOf<R extends Route> = PartOf<R, 'query', undefined>;
export type BodyOf<R extends Route> = PartOf<R, 'body', undefined>;
export type ReplyOf<R extends Route> = PartOf<R, 'reply', void>;
