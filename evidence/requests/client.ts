import type { Problem, RouteName } from '@wallet/contract';
import { toHttp, type RouteRequest } from '@wallet/testkit/route-client';
import { Pool } from 'undici';

export interface Answer {
  status: number;
  body: unknown;
}

export const outcomeOf = ({ status, body }: Answer): string =>
  status < 300 ? 'done' : (body as Problem).code;

/** Far lighter than the testkit's client, which also holds each reply to its schema. */
export function openClient(url: string) {
  const pool = new Pool(url);

  async function send<Name extends RouteName>(name: Name, request: RouteRequest<Name>) {
    const response = await pool.request(toHttp(name, { requestId: null, ...request }));
    const text = await response.body.text();
    return { status: response.statusCode, body: JSON.parse(text || '{}') as unknown };
  }

  return { send, close: () => pool.destroy() };
}
