import { request, type Dispatcher } from 'undici';

/** A request exactly as it goes on the wire, so that any part of it can be wrong. */
export interface RawRequest {
  method: string;
  url: string;
  headers: Record<string, string | undefined>;
  body?: string;
}

export interface RawAnswer {
  status: number;
  /** Of a refusal by the API. */
  code?: string;
  location?: string;
}

export async function exchange({ url, ...sent }: RawRequest, dispatcher?: Dispatcher) {
  const { statusCode: status, headers, body } = await request(url, { ...sent, dispatcher });
  const type = String(headers['content-type']);
  const answer: RawAnswer = { status, location: headers.location?.toString() };
  if (type.includes('problem+json')) answer.code = ((await body.json()) as RawAnswer).code;
  else if (type.includes('event-stream')) body.on('error', () => {}).destroy();
  else await body.text();
  return answer;
}
