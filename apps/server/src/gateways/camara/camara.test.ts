import { generateKeyPairSync } from 'node:crypto';
import path from 'node:path';

import formBody from '@fastify/formbody';
import { findCamaraSpecs } from '@wallet/testkit/programs';
import Fastify from 'fastify';
import { decodeJwt, jwtVerify } from 'jose';
import { OpenAPIBackend } from 'openapi-backend';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createLog } from '../../platform/log';
import { createCamaraGateway } from './gateway';

const PHONE = '+821000001234';
const CLAIM = { phone: PHONE, spellings: ['Jane Doe', 'JANE DOE'], birthDate: '1990-01-05' };
const KEYS = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const error = (statusAndCode) => {
  const [status, code] = statusAndCode.split(' ');
  return [Number(status), { status: Number(status), code, message: `About ${PHONE}` }];
};
const matching = (nameMatch, birthdateMatch) => [200, { nameMatch, birthdateMatch }];
const always = (answer) => ({
  'kyc-match': answer,
  'sim-swap': answer,
  'number-recycling': answer,
});

const GRANT = [200, { access_token: 'granted', token_type: 'Bearer' }];
const HOLDER = {
  'kyc-match': matching('true', 'true'),
  'sim-swap': [200, { swapped: true }],
  'number-recycling': [200, { phoneNumberRecycled: false }],
};
const STRANGER = always(error('404 IDENTIFIER_NOT_FOUND'));
const NOT_APPLICABLE = always(error('422 SERVICE_NOT_APPLICABLE'));
const DOWN = always(error('503 UNAVAILABLE'));
const HANGING = always('hang');

/** What each carrier answers, by API, and what they were all asked. */
let scripts, asked, logged;
beforeEach(() => void ([asked, logged] = [[], []]));

const http = Fastify({ forceCloseConnections: true }).register(formBody);
http.post('/*', ({ url, body }, reply) => {
  const [, carrier, api] = url.split('/');
  asked.push({ carrier, api, body });
  const script = { token: GRANT, ...STRANGER, ...scripts[carrier] }[api];
  const answer = typeof script === 'function' ? script(body) : script;
  if (answer !== 'hang')
    reply
      .code(answer[0])
      .headers(answer[2] ?? {})
      .send(answer[1]);
});
const url = await http.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => http.close());

function gatewayTo(carriers, { timeoutMs = 60_000, privateKey = KEYS.privateKey } = {}) {
  scripts = carriers;
  const settings = Object.keys(carriers).map((name) => ({
    name,
    apiUrl: `${url}/${name}/`,
    tokenUrl: `${url}/${name}/token`,
    clientId: 'wallet',
    keyId: 'first',
    privateKey,
  }));
  return createCamaraGateway(
    settings,
    createLog('warn', { write: (line) => logged.push(line) }),
    timeoutMs
  );
}

const ASK = {
  'kyc-match': (gateway) => gateway.match(CLAIM),
  'sim-swap': (gateway) => gateway.simChangedWithin(PHONE, 72),
  'number-recycling': (gateway) => gateway.recycledSince(PHONE, '2026-01-01'),
};

const EVERY_API = {
  '400 INVALID_ARGUMENT': 'unavailable',
  '401 UNAUTHENTICATED': 'unavailable',
  '403 PERMISSION_DENIED': 'unavailable',
  '422 MISSING_IDENTIFIER': 'unavailable',
  '422 SERVICE_NOT_APPLICABLE': 'uncheckable',
};
const LINE_FACTS = {
  ...EVERY_API,
  '400 OUT_OF_RANGE': 'unavailable',
  '404 IDENTIFIER_NOT_FOUND': 'unknown_number',
  '422 UNNECESSARY_IDENTIFIER': 'unavailable',
};
const OUTCOMES = {
  'kyc-match': {
    ...EVERY_API,
    '400 KNOW_YOUR_CUSTOMER.INVALID_PARAM_COMBINATION': 'unavailable',
    '403 INVALID_TOKEN_CONTEXT': 'unavailable',
    '403 KNOW_YOUR_CUSTOMER.ID_DOCUMENT_MISMATCH': 'uncheckable',
    '403 KNOW_YOUR_CUSTOMER.ID_DOCUMENT_REQUIRED': 'uncheckable',
    '404 IDENTIFIER_NOT_FOUND': 'mismatched',
    '404 NOT_FOUND': 'unavailable',
  },
  'sim-swap': {
    ...LINE_FACTS,
    '404 NOT_FOUND': 'unavailable',
    '429 QUOTA_EXCEEDED': 'unavailable',
    '429 TOO_MANY_REQUESTS': 'unavailable',
  },
  'number-recycling': LINE_FACTS,
};

const specs = findCamaraSpecs();

describe.each(Object.keys(ASK))('%s', (api) => {
  const outcomeOf = async (answer) =>
    (await ASK[api](gatewayTo({ one: { ...HOLDER, [api]: answer } }))).outcome;

  test.each(Object.entries(OUTCOMES[api]))('reads %s as %s', async (code, outcome) => {
    expect(await outcomeOf(error(code))).toBe(outcome);
  });

  test.skipIf(!specs)('has an outcome above for each error that CAMARA documents', async () => {
    const backend = await new OpenAPIBackend({
      definition: path.join(specs, `${api}.yaml`),
      validate: false,
    }).init();
    const documented = Object.entries(backend.getOperations().at(-1).responses)
      .filter(([status]) => status !== '200')
      .flatMap(([status, { content }]) =>
        content['application/json'].schema.allOf[1].properties.code.enum.map(
          (code) => `${status} ${code}`
        )
      );
    expect(Object.keys(OUTCOMES[api]).sort()).toEqual(documented.sort());
  });

  test.each([
    ['an empty answer', [200, {}]],
    [
      'answers of the wrong type',
      [200, { nameMatch: true, birthdateMatch: true, swapped: 'false', phoneNumberRecycled: 0 }],
    ],
    ['half an answer', [200, { nameMatch: 'true' }]],
    ["a proxy's page", [200, '<html>Welcome</html>']],
    ["a proxy's 404", [404, 'Not found']],
    ['a server error', error('500 INTERNAL')],
  ])('takes %s for an outage', async (_, answer) => {
    expect(await outcomeOf(answer)).toBe('unavailable');
  });

  test('follows no redirect', async () => {
    expect(await outcomeOf([307, '', { location: `${url}/elsewhere/${api}` }])).toBe('unavailable');
    expect(asked.map(({ carrier }) => carrier)).not.toContain('elsewhere');
  });
});

describe('among several carriers', () => {
  test.each([
    ['one holds the line', [STRANGER, HOLDER], 'matched', 'two'],
    ['another is down', [DOWN, HOLDER], 'matched', 'two'],
    ['another never answers', [HANGING, HOLDER], 'matched', 'two'],
    ['the one that it was ported from will not say', [NOT_APPLICABLE, HOLDER], 'matched', 'two'],
    ['none knows the number', [STRANGER, STRANGER], 'mismatched', null],
    ['its own will not say', [NOT_APPLICABLE, STRANGER], 'uncheckable', 'one'],
    [
      'its own tells of names but not of SIMs',
      [{ ...HOLDER, 'sim-swap': NOT_APPLICABLE['sim-swap'] }, STRANGER],
      'matched',
      'one',
    ],
    ['one that may hold it is down', [STRANGER, DOWN], 'unavailable', null],
    ['one will not say and one is down', [NOT_APPLICABLE, DOWN], 'unavailable', null],
  ])('when %s', async (_, [one, two], outcome, carrier) => {
    expect(await gatewayTo({ one, two }).match(CLAIM)).toMatchObject({ outcome, carrier });
  });

  test.each(Object.keys(ASK))('a %s that is never answered ends as an outage', async (api) => {
    const gateway = gatewayTo(
      { one: STRANGER, two: { ...HOLDER, [api]: 'hang' } },
      { timeoutMs: 200 }
    );
    expect(await ASK[api](gateway)).toMatchObject({ outcome: 'unavailable' });
  });

  test('only the holder is shown the name and birth date', async () => {
    await gatewayTo({ one: STRANGER, two: HOLDER }).match(CLAIM);
    expect(asked.filter(({ body }) => body.name || body.birthdate)).toMatchObject([
      { carrier: 'two' },
    ]);
  });
});

describe('a match', () => {
  test.each([
    ['true', 'false', 'mismatched', 2],
    ['false', 'true', 'mismatched', 2],
    ['false', 'false', 'mismatched', 2],
    ['true', 'not_available', 'uncheckable', 1],
    ['false', 'not_available', 'uncheckable', 1],
    ['not_available', 'true', 'uncheckable', 1],
    ['not_available', 'false', 'uncheckable', 1],
  ])(
    'of name %s and birth date %s is %s after %i calls',
    async (name, birthDate, outcome, calls) => {
      const gateway = gatewayTo({ one: { ...HOLDER, 'kyc-match': matching(name, birthDate) } });
      expect(await gateway.match(CLAIM)).toEqual({ outcome, carrier: 'one' });
      expect(asked.filter(({ api }) => api === 'kyc-match')).toHaveLength(calls);
    }
  );

  test("that fails logs the carrier's code and nothing personal", async () => {
    await gatewayTo({ one: { ...HOLDER, 'kyc-match': error('403 PERMISSION_DENIED') } }).match(
      CLAIM
    );
    await gatewayTo({ one: always(error(`400 ${PHONE}`)) }).match(CLAIM);
    expect(logged.join()).toContain('403 PERMISSION_DENIED');
    expect(logged.join()).not.toMatch(/Jane|1990-01-05|1000001234/);
  });
});

describe('a token', () => {
  test.each([
    ['ES256', KEYS],
    ['RS256', generateKeyPairSync('rsa', { modulusLength: 2048 })],
  ])(
    'is asked for with a short-lived %s assertion about one line',
    async (alg, { privateKey, publicKey }) => {
      await gatewayTo({ [alg]: HOLDER }, { privateKey }).simChangedWithin(PHONE, 72);
      const { body } = asked.find(({ carrier }) => carrier === alg);
      const { payload, protectedHeader } = await jwtVerify(body.assertion, publicKey);
      expect(body.grant_type).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
      expect(protectedHeader).toMatchObject({ alg, kid: 'first' });
      expect(payload).toMatchObject({
        iss: 'wallet',
        sub: `tel:${PHONE}`,
        aud: `${url}/${alg}/token`,
        scope: 'dpv:FraudPreventionAndDetection sim-swap:check',
        jti: expect.any(String),
      });
      expect(payload.exp - payload.iat).toBeLessThanOrEqual(300);
    }
  );

  test('that is refused means an unknown number only while another is still granted', async () => {
    const REFUSAL = [400, { error: 'invalid_grant' }];
    const token = ({ assertion }) =>
      decodeJwt(assertion).sub === `tel:${PHONE}` ? GRANT : REFUSAL;
    const gateway = gatewayTo({ one: { ...HOLDER, token } });
    const outcomeFor = async (phone) => (await gateway.match({ ...CLAIM, phone })).outcome;
    expect(await outcomeFor('+821000005678')).toBe('unavailable');
    expect(await outcomeFor(PHONE)).toBe('matched');
    expect(await outcomeFor('+821000005678')).toBe('mismatched');
    scripts.one.token = REFUSAL;
    expect(await outcomeFor('+821000005678')).toBe('unavailable');
  });
});
