import { generateKeyPairSync } from 'node:crypto';

import { expect, test } from 'vitest';

import { newKey } from './keys';
import { readProductionSettings } from './production-settings';
import { nodeEnvironment } from './testing';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const SOUND = {
  ...nodeEnvironment(),
  DATABASE_URL: 'postgres://wallet@db.example/wallet?sslmode=verify-full',
  CARRIERS: 'one',
  CARRIER_ONE_API_URL: 'https://carrier.example',
  CARRIER_ONE_TOKEN_URL: 'https://carrier.example/token',
  CARRIER_ONE_CLIENT_ID: 'wallet',
  CARRIER_ONE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  SMPP_URL: 'smpps://wallet:password@texts.example',
  SMPP_SENDER: '15000000',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'wallet@wallet.example',
  PROVIDER_URL: 'https://provider.example',
  PROVIDER_API_KEY: 'key',
  PROVIDER_CALLBACK_SECRETS: `whsec_${'a'.repeat(32)}`,
  POINTS_URL: 'https://points.example',
  POINTS_API_KEY: 'key',
};

function faultsOf(environment) {
  try {
    readProductionSettings(environment);
    return [];
  } catch (error) {
    return error.message.split('\n');
  }
}
const namesIn = (faults) => faults.map((fault) => fault.split(' ')[0]);

test('sound settings give a node on loopback with a real clock and tight limits', () => {
  expect(readProductionSettings({ ...SOUND, PORT: '' }).settings).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    movableClock: false,
    trustedProxies: ['127.0.0.1'],
    rateLimits: { perSession: 100 },
  });
});

test('every missing setting is named at once', () => {
  expect(namesIn(faultsOf({}))).toEqual(
    expect.arrayContaining(['DATABASE_URL', 'WALLET_KEYS', 'TLS_CERT_FILE', 'PROVIDER_API_KEY'])
  );
});

const key = newKey();

test.each([
  ['DATABASE_URL', 'a remote one without TLS', 'postgres://u:hidden@db.example/w'],
  ['DATABASE_URL', 'TLS unverified', 'postgres://u:hidden@db.example/w?sslmode=no-verify'],
  ['DATABASE_URL', 'a remote host as a parameter', 'postgres://localhost/hidden?host=db.example'],
  ['DATABASE_URL', 'no URL', 'hidden'],
  ['WALLET_KEYS', 'a short key', '1:hidden'],
  ['WALLET_KEYS', 'a repeated version', `${key},${key}`],
  ['TRUSTED_PROXIES', 'no address', 'hidden'],
  ['TRUSTED_PROXIES', 'every address', '0.0.0.0/0'],
  ['TLS_CERT_FILE', 'a missing file', 'hidden.pem'],
  ['SANDBOX_PORT', 'anything', '4002'],
  ['PORT', 'a word', 'hidden'],
  ['PORT', 'too high a number', '65536'],
  ['LOG_LEVEL', 'an unknown level', 'hidden'],
])('%s refuses %s, without repeating it', (name, _, value) => {
  const faults = faultsOf({ ...SOUND, [name]: value });
  expect(namesIn(faults)).toEqual([name]);
  expect(faults[0]).not.toContain('hidden');
});

test.each([
  'postgres://wallet@127.0.0.1/wallet',
  'postgresql://wallet@[::1]:5433/wallet',
  'postgres:///wallet?host=/run/postgresql',
])('%s needs no TLS', (DATABASE_URL) => {
  expect(faultsOf({ ...SOUND, DATABASE_URL })).toEqual([]);
});

test('neither TLS nor a declared proxy is refused', () => {
  expect(faultsOf({ ...SOUND, TRUSTED_PROXIES: '' })).toEqual([
    expect.stringMatching(/TLS_CERT_FILE.*TRUSTED_PROXIES/),
  ]);
});
