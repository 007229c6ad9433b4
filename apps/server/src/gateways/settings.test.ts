import { generateKeyPairSync } from 'node:crypto';

import { expect, test } from 'vitest';

import { StartError } from '../platform/start-error';
import { readGatewaySettings } from './settings';

const pem = (...kind) =>
  generateKeyPairSync(...kind).privateKey.export({ type: 'pkcs8', format: 'pem' });

const ENV = {
  CARRIERS: ' one, ',
  CARRIER_ONE_API_URL: 'https://carrier.example/camara',
  CARRIER_ONE_TOKEN_URL: 'https://carrier.example/token',
  CARRIER_ONE_CLIENT_ID: 'wallet',
  CARRIER_ONE_PRIVATE_KEY: pem('ec', { namedCurve: 'P-256' }).replaceAll('\n', '\\n'),
  SMPP_URL: 'smpps://wallet:p%40ss@texts.example',
  SMPP_SENDER: '1500-0000',
  SMTP_URL: 'smtp://[::1]',
  MAIL_FROM: 'Ssamji <no-reply@wallet.example>',
  PROVIDER_URL: 'https://provider.example',
  PROVIDER_API_KEY: 'key',
  PROVIDER_CALLBACK_SECRETS: `whsec_${'A'.repeat(32)},whsec_${'B'.repeat(32)}`,
  POINTS_URL: 'http://localhost:8080',
  POINTS_API_KEY: 'key\n',
};

test('settings are read as people write them', () => {
  expect(readGatewaySettings(ENV)).toMatchObject({
    carriers: [{ name: 'one', clientId: 'wallet' }],
    texts: { host: 'texts.example', port: 3550, tls: true, password: 'p@ss', sender: '15000000' },
    mail: { host: '::1', port: 587, tls: false, user: '' },
    provider: { callbackSecrets: { length: 2 } },
    points: { apiKey: 'key' },
  });
});

test.each([
  ['CARRIERS', ','],
  ['CARRIER_ONE_API_URL', 'http://carrier.example'],
  ['CARRIER_ONE_TOKEN_URL', 'http://127.0.0.1.carrier.example'],
  ['CARRIER_ONE_PRIVATE_KEY', 'hunter2'],
  ['CARRIER_ONE_PRIVATE_KEY', pem('rsa', { modulusLength: 1024 })],
  ['SMPP_URL', 'smpp://wallet:hunter2@texts.example'],
  ['SMPP_URL', 'smpps://texts.example'],
  ['SMPP_SENDER', 'Ssamji'],
  ['SMTP_URL', 'mail.example:587'],
  ['PROVIDER_URL', 'https://wallet:hunter2@provider.example'],
  ['PROVIDER_CALLBACK_SECRETS', 'whsec_hunter2'],
  ['POINTS_API_KEY', ' '],
])('a wrong %s is named, and its value is not', (name, value) => {
  const read = () => readGatewaySettings({ ...ENV, [name]: value });
  expect(read).toThrow(StartError);
  expect(read).toThrow(new RegExp(`^${name} must be (?!.*hunter2).*$`));
});

test('every fault is told at once', () => {
  expect(() => readGatewaySettings({ CARRIERS: 'one' })).toThrow(
    new RegExp(Object.keys(ENV).slice(1).join(' .*\n'))
  );
});
