import fs from 'node:fs';
import { createSecureContext } from 'node:tls';

import proxyAddr from '@fastify/proxy-addr';
import { readGatewaySettings, StartError, type Settings } from '@wallet/server';
import { object, string } from 'yup';

import {
  logLevel,
  port,
  readEnvironment,
  refuseToStart,
  requestsPerSecond,
  requiredText,
  secureDatabaseUrl,
  splitList,
  succeeds,
  type Environment,
} from './environment';
import { parseKeys, walletKeys } from './keys';

/** Many phones share a carrier's address, and a chain's tills share the chain's. */
const REQUESTS_PER_ADDRESS = 20_000;
const REQUESTS_PER_SESSION = 100;

const readTls = (certFile: string, keyFile = '') => ({
  cert: fs.readFileSync(certFile, 'utf8'),
  key: fs.readFileSync(keyFile, 'utf8'),
});

const schemaFor = ({ TLS_KEY_FILE, TRUSTED_PROXIES }: Environment) =>
  object({
    DATABASE_URL: secureDatabaseUrl().required('is missing'),
    WALLET_KEYS: walletKeys(),
    TLS_CERT_FILE: string()
      .test(
        'encrypted',
        'and TLS_KEY_FILE must be set, or else TRUSTED_PROXIES must name the proxy that ends TLS',
        (file) => Boolean(file ?? (TRUSTED_PROXIES && !TLS_KEY_FILE))
      )
      .test(
        'pair',
        'and TLS_KEY_FILE must be readable PEM files of a certificate and its key',
        (file) => !file || succeeds(() => createSecureContext(readTls(file, TLS_KEY_FILE)))
      ),
    TLS_KEY_FILE: string(),
    TRUSTED_PROXIES: string().test(
      'addresses',
      'must be addresses or ranges such as 10.0.0.0/24, separated by commas',
      (text) => !text || succeeds(() => proxyAddr.compile(splitList(text)))
    ),
    SUPPORT_PHONE: requiredText().matches(/^\+?\d[\d -]{2,19}$/, 'must be a phone number'),
    SANDBOX_PORT: string().length(0, 'must not be set, because production has no sandbox'),
    HOST: string().default('127.0.0.1'),
    PRIVATE_HOST: string(),
    PORT: port().default(4000),
    OFFICE_PORT: port().default(4001),
    MONITORING_PORT: port().default(4003),
    ADDRESS_RATE_LIMIT: requestsPerSecond().default(REQUESTS_PER_ADDRESS),
    SESSION_RATE_LIMIT: requestsPerSecond().default(REQUESTS_PER_SESSION),
    LOG_LEVEL: logLevel('info'),
  });

function readNodeSettings(environment: Environment) {
  const given = readEnvironment(schemaFor(environment), environment);
  const settings: Settings = {
    host: given.HOST,
    privateHost: given.PRIVATE_HOST,
    port: given.PORT,
    officePort: given.OFFICE_PORT,
    monitoringPort: given.MONITORING_PORT,
    tls: given.TLS_CERT_FILE ? readTls(given.TLS_CERT_FILE, given.TLS_KEY_FILE) : undefined,
    trustedProxies: given.TRUSTED_PROXIES ? splitList(given.TRUSTED_PROXIES) : undefined,
    rateLimits: { perAddress: given.ADDRESS_RATE_LIMIT, perSession: given.SESSION_RATE_LIMIT },
    supportPhone: given.SUPPORT_PHONE,
    movableClock: false,
  };
  return {
    settings,
    databaseUrl: given.DATABASE_URL,
    keys: parseKeys(given.WALLET_KEYS),
    logLevel: given.LOG_LEVEL,
  };
}

/** Throws one `StartError` that names every setting at fault, the gateways' included. */
export function readProductionSettings(environment: Environment) {
  const faults: string[] = [];
  function attempt<Read>(read: (environment: Environment) => Read): Read | undefined {
    try {
      return read(environment);
    } catch (error) {
      if (!(error instanceof StartError)) throw error;
      faults.push(error.message);
    }
  }

  const node = attempt(readNodeSettings);
  const gateways = attempt(readGatewaySettings);
  return node && gateways ? { ...node, gateways } : refuseToStart(faults);
}
