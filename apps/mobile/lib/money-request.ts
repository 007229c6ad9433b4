import { routes, type Route } from '@wallet/contract';
import { randomUUID } from 'expo-crypto';

import { call, send, type RequestParts } from './api';
import { isProblem, isRefusal, Refusal } from './refusal';
import { onSessionEnd } from './session';

/** What the member is asked to confirm. The PIN is no part of it. */
export interface MoneyRequest extends Pick<RequestParts, 'params' | 'body'> {
  route: Route;
}

export type Verdict =
  | { kind: 'done'; reply: unknown }
  | { kind: 'refused'; refusal: Refusal }
  /** The money may or may not have moved. `refusal` is what turned the latest try away. */
  | { kind: 'unknown'; refusal?: Refusal };

/**
 * The ids of requests that were sent and have had no definite answer, by content. They outlive the
 * sheet, so closing it and asking for the same thing again cannot move the money twice.
 */
const unanswered = new Map<string, string>();
onSessionEnd(() => unanswered.clear());

const contentOf = ({ route, params, body }: MoneyRequest) =>
  JSON.stringify([route.method, route.path, params, body]);

export const isUnanswered = (request: MoneyRequest): boolean => unanswered.has(contentOf(request));

/** Frees the content for a new id. Call it only once the member is being told the answer. */
export const markAnswered = (request: MoneyRequest): void =>
  void unanswered.delete(contentOf(request));

/** Asks what became of a request. It only reads, and "not found" proves nothing. */
export async function lookUpVerdict(request: MoneyRequest): Promise<Verdict> {
  const requestId = unanswered.get(contentOf(request));
  const outcome =
    requestId && (await call(routes.readOutcome, { params: { requestId } }).catch(() => undefined));
  if (!outcome) return { kind: 'unknown' };
  if (outcome.status < 400) return { kind: 'done', reply: outcome.body };
  return isProblem(outcome.body)
    ? { kind: 'refused', refusal: new Refusal(outcome.body) }
    : { kind: 'unknown' };
}

/** Sends a request once, under the id of its unanswered earlier try if there was one. */
export async function submitMoney(request: MoneyRequest, pin: string): Promise<Verdict> {
  const { route, params, body } = request;
  const earlierId = unanswered.get(contentOf(request));
  const requestId = earlierId ?? randomUUID();
  unanswered.set(contentOf(request), requestId);
  try {
    return {
      kind: 'done',
      reply: await send(route, { params, body: { ...body, pin }, requestId }),
    };
  } catch (error) {
    if (!isRefusal(error)) return { kind: 'unknown' };
    const settlesIt = error.problem.status < 500 && error.code !== 'request_id_reused';
    if (settlesIt && !earlierId) return { kind: 'refused', refusal: error };
    // Turning a repeat away, as a rate limit does, says nothing about the first try.
    const recorded = await lookUpVerdict(request);
    return recorded.kind === 'unknown' ? { kind: 'unknown', refusal: error } : recorded;
  }
}
