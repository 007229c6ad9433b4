import type { PartnerSettings } from './settings';

const PARTNER_TIMEOUT_MS = 8000;

/** An outside party's answer that we cannot use. The log shows its `code`. */
export class GatewayFault extends Error {
  constructor(readonly code: string) {
    super(code);
  }
}

export interface Reply {
  status: number;
  /** Empty unless the reply was a JSON object. */
  body: Record<string, unknown>;
}

export const underRoot = (root: string, path: string): string => root.replace(/\/+$/, '') + path;

/** Posts a form or JSON. A redirect is a fault, as it could lead personal data off TLS. */
export async function post(
  url: string,
  content: URLSearchParams | object,
  { headers, signal }: { headers?: Record<string, string>; signal: AbortSignal }
): Promise<Reply> {
  const isForm = content instanceof URLSearchParams;
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      accept: 'application/json',
      ...(!isForm && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isForm ? content : JSON.stringify(content),
    redirect: 'error',
    signal,
  });
  const parsed: unknown = await response.json().catch(() => undefined);
  return { status: response.status, body: typeof parsed === 'object' ? { ...parsed } : {} };
}

/** Resolves with a partner's answer, or with nothing when it says no for good. */
export async function postToPartner(
  { url, apiKey }: PartnerSettings,
  path: string,
  content: object
): Promise<Reply['body'] | undefined> {
  const { status, body } = await post(underRoot(url, path), content, {
    headers: { authorization: `Bearer ${apiKey}` },
    signal: AbortSignal.timeout(PARTNER_TIMEOUT_MS),
  });
  if (status === 422) return undefined;
  if (status >= 300) throw new GatewayFault(`http_${status}`);
  return body;
}
