import { randomUUID } from 'node:crypto';

import type { Phone } from '@wallet/contract';
import { SignJWT } from 'jose';

import { GatewayFault, post, underRoot, type Reply } from '../post';
import type { CarrierSettings } from '../settings';
import type { Operation } from './operations';

const JWT_BEARER = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const PURPOSE = 'dpv:FraudPreventionAndDetection';
const ASSERTION_LIFE = '120s';
const REFUSED_GRANT = 'token 400 invalid_grant';

type LineOutcome = 'unknown_number' | 'uncheckable';

/** The errors that are about the line. Any other, a bare 404 included, is about us or the carrier. */
const LINE_ERRORS: Record<string, LineOutcome> = {
  '404 IDENTIFIER_NOT_FOUND': 'unknown_number',
  '422 SERVICE_NOT_APPLICABLE': 'uncheckable',
  '403 KNOW_YOUR_CUSTOMER.ID_DOCUMENT_REQUIRED': 'uncheckable',
  '403 KNOW_YOUR_CUSTOMER.ID_DOCUMENT_MISMATCH': 'uncheckable',
};

/** One carrier's CAMARA endpoints. */
export class CamaraClient {
  readonly name: string;
  #lastGrant?: { scope: string; phone: Phone };

  constructor(private readonly settings: CarrierSettings) {
    this.name = settings.name;
  }

  /** Gets a token for one operation on one line, and returns the way to call it with that token. */
  async authorize<Question extends object, Answer>(
    { path, scope, answer }: Operation<Question, Answer>,
    phone: Phone,
    signal: AbortSignal
  ): Promise<(question: Question) => Promise<Answer>> {
    const authorization = `Bearer ${await this.#fetchToken(scope, phone, signal)}`;
    return async (question) => {
      const reply = await post(underRoot(this.settings.apiUrl, path), question, {
        headers: { authorization, 'x-correlator': randomUUID() },
        signal,
      });
      if (reply.status !== 200) throw new GatewayFault(errorCode(reply, 'code'));
      return answer.validateSync(reply.body);
    };
  }

  /** What a failed call says about the line. Rejects when it says only that something is broken. */
  async readFailure(failure: unknown, signal: AbortSignal): Promise<LineOutcome> {
    const code = failure instanceof GatewayFault ? failure.code : '';
    const outcome = LINE_ERRORS[code];
    if (outcome) return outcome;
    if (code !== REFUSED_GRANT || !this.#lastGrant) throw failure;
    // That error covers both a number that the carrier does not know and an assertion that it does
    // not trust. It is the first only if what the carrier last granted is granted still.
    await this.#fetchToken(this.#lastGrant.scope, this.#lastGrant.phone, signal);
    return 'unknown_number';
  }

  async #fetchToken(scope: string, phone: Phone, signal: AbortSignal): Promise<string> {
    const assertion = await this.#signAssertion(scope, phone);
    const form = new URLSearchParams({ grant_type: JWT_BEARER, assertion });
    const reply = await post(this.settings.tokenUrl, form, { signal });
    const token = reply.body.access_token;
    if (reply.status !== 200 || typeof token !== 'string')
      throw new GatewayFault(`token ${errorCode(reply, 'error')}`);
    this.#lastGrant = { scope, phone };
    return token;
  }

  #signAssertion(scope: string, phone: Phone): Promise<string> {
    const { clientId, tokenUrl, privateKey, keyId } = this.settings;
    const alg = privateKey.asymmetricKeyType === 'rsa' ? 'RS256' : 'ES256';
    return new SignJWT({ scope: `${PURPOSE} ${scope}` })
      .setProtectedHeader({ alg, typ: 'JWT', kid: keyId })
      .setIssuer(clientId)
      .setSubject(`tel:${phone}`)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime(ASSERTION_LIFE)
      .setJti(randomUUID())
      .sign(privateKey);
  }
}

/** It goes to the log, so anything but a plain code is left out. */
function errorCode({ status, body }: Reply, field: string): string {
  const code = body[field];
  return typeof code === 'string' && /^[a-z_.]{1,64}$/i.test(code)
    ? `${status} ${code}`
    : `${status}`;
}
