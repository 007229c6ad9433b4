import { onlineManager } from '@tanstack/react-query';
import {
  REQUEST_ID_HEADER,
  SECOND_MS,
  SERVER_TIME_HEADER,
  type BodyOf,
  type ParamsOf,
  type Problem,
  type QueryOf,
  type ReplyOf,
  type Route,
} from '@wallet/contract';
import { create } from 'axios';

import { refresh } from './query-client';
import { isProblem, NoReply, Refusal } from './refusal';
import { noteServerTime } from './server-clock';
import { endSession, useSession } from './session';
import { API_ROOT } from './settings';

const REPLY_TIMEOUT_MS = 15 * SECOND_MS;

const http = create({ baseURL: API_ROOT, timeout: REPLY_TIMEOUT_MS, validateStatus: null });

/** `{ [Name]: Value }`, which may be left out when the route needs nothing in it. */
export type CallPart<Name extends string, Value> = undefined extends Value
  ? { [Key in Name]?: undefined }
  : object extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

type CallInput<R extends Route> = CallPart<'params', ParamsOf<R>> &
  CallPart<'query', QueryOf<R>> &
  CallPart<'body', BodyOf<R>> &
  (R extends { requestId: 'required' } ? { requestId: string } : { requestId?: string });

export interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  requestId?: string;
}

function heedRefusal(problem: Problem): Refusal {
  if (problem.code === 'unauthorized' && useSession.getState().token) endSession(problem);
  if (problem.code === 'locked' || problem.triesLeft === 0) void refresh('me');
  return new Refusal(problem);
}

/** `call` without its types, for code that is generic over routes. */
export async function send(route: Route, parts: RequestParts = {}): Promise<unknown> {
  const { token } = useSession.getState();
  const reply = await http
    .request<unknown>({
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(parts.params?.[name] ?? '')
      ),
      params: parts.query,
      data: parts.body,
      headers: {
        authorization: token && `Bearer ${token}`,
        [REQUEST_ID_HEADER]: parts.requestId,
      },
    })
    // An axios error holds the request, PIN and token included, so it goes no further.
    .catch(() => undefined);

  // A reply to somebody who has since logged out must not reach the next member's screens.
  if (token && token !== useSession.getState().token) throw new NoReply();

  // A proxy's error page or a Wi-Fi portal answers too, but without the server's time.
  const serverTime: unknown = reply?.headers[SERVER_TIME_HEADER];
  onlineManager.setOnline(typeof serverTime === 'string');
  if (!reply || typeof serverTime !== 'string') throw new NoReply();
  noteServerTime(serverTime);

  if (reply.status < 400) return route.reply ? reply.data : undefined;
  throw isProblem(reply.data) ? heedRefusal(reply.data) : new NoReply();
}

/** Calls a route of the contract. It throws only `Refusal` or `NoReply`, and never retries. */
export const call = send as <R extends Route>(
  route: R,
  ...input: object extends CallInput<R> ? [CallInput<R>?] : [CallInput<R>]
) => Promise<ReplyOf<R>>;
