import { generateKeyPairSync } from 'node:crypto';

import { SECOND_MS, shape, stringField } from '@wallet/contract';
import { jwtVerify } from 'jose';

import { newSecret } from '../context';
import { reject } from '../http';

const JWT_BEARER = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const PURPOSE = 'dpv:FraudPreventionAndDetection';
/** The most that an assertion may last, and what a token does. */
const LIFE_SECONDS = 300;

const formSchema = shape({
  grant_type: stringField().optional(),
  assertion: stringField().required(),
});

interface Grant {
  phone: string;
  scopes: string[];
}

/** One carrier's authorization server, with the wallet as its only client. */
export class TokenIssuer {
  readonly clientId = 'wallet';
  readonly #keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  readonly #grants = new Map<string, Grant>();
  readonly #usedAssertionIds = new Set<string>();

  get clientKeyPem(): string {
    return this.#keys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  }

  async issue(form: unknown, tokenUrl: string) {
    const { grant_type: grantType, assertion } = formSchema.validateSync(form);
    if (grantType !== JWT_BEARER) reject(400, 'unsupported_grant_type');
    const { assertionId, ...grant } = await this.#verify(assertion, tokenUrl);
    if (this.#usedAssertionIds.has(assertionId)) reject(400, 'invalid_grant');

    const token = newSecret();
    this.#grants.set(token, grant);
    this.#usedAssertionIds.add(assertionId);
    setTimeout(() => {
      this.#grants.delete(token);
      this.#usedAssertionIds.delete(assertionId);
    }, LIFE_SECONDS * SECOND_MS).unref();
    return { access_token: token, token_type: 'Bearer', expires_in: LIFE_SECONDS };
  }

  /** The number that a request's token is for. */
  subjectOf(authorization: string | undefined, scope: string): string {
    const grant = this.#grants.get(authorization?.replace(/^Bearer /, '') ?? '');
    if (!grant) reject(401, 'UNAUTHENTICATED');
    return grant.scopes.includes(scope) ? grant.phone : reject(403, 'PERMISSION_DENIED');
  }

  async #verify(assertion: string, audience: string): Promise<Grant & { assertionId: string }> {
    const { payload } = await jwtVerify<{ scope?: string }>(assertion, this.#keys.publicKey, {
      issuer: this.clientId,
      audience,
    }).catch(() => reject(400, 'invalid_grant'));
    const { sub = '', iat = 0, exp = Infinity, jti, scope = '' } = payload;
    const phone = /^tel:(\+\d+)$/.exec(sub)?.[1];
    if (!phone || !jti || exp - iat > LIFE_SECONDS) reject(400, 'invalid_grant');

    const scopes = scope.split(' ');
    const purposes = scopes.filter((each) => each.startsWith('dpv:'));
    if (purposes.join() !== PURPOSE) reject(400, 'invalid_scope');
    return { phone, scopes, assertionId: jti };
  }
}
