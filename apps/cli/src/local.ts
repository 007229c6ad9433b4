import { createLog, holdsRealMoney, StartError } from '@wallet/server';
import { object, string } from 'yup';

import { placeOf, withDatabase } from './database';
import {
  databaseUrl,
  logLevel,
  port,
  readEnvironment,
  requestsPerSecond,
  type Environment,
} from './environment';
import { startStandIn } from './stand-in';

const schema = object({
  PORT: port().default(4000),
  OFFICE_PORT: port().default(4001),
  SANDBOX_PORT: port().default(4002),
  MONITORING_PORT: port(),
  DATABASE_URL: databaseUrl(),
  DATA_DIR: string(),
  ADDRESS_RATE_LIMIT: requestsPerSecond(),
  SESSION_RATE_LIMIT: requestsPerSecond(),
  LOG_LEVEL: logLevel('warn'),
});

export interface LocalOptions {
  /** Keeps nothing, unless DATABASE_URL is set. */
  inMemory?: boolean;
  webRoot?: string;
}

/** The wallet and its sandbox on loopback, as the environment asks. */
export async function startLocal(environment: Environment, { inMemory, webRoot }: LocalOptions) {
  const given = readEnvironment(schema, environment);
  if (given.DATABASE_URL && (await withDatabase({ url: given.DATABASE_URL }, holdsRealMoney))) {
    throw new StartError(
      'The database at DATABASE_URL is used in production, and the sandbox would put play money in it.'
    );
  }

  const database = inMemory && !given.DATABASE_URL ? undefined : placeOf(given);
  const log = createLog(given.LOG_LEVEL);
  const standIn = await startStandIn({
    database,
    log,
    ports: { port: given.PORT, officePort: given.OFFICE_PORT, sandboxPort: given.SANDBOX_PORT },
    settings: {
      webRoot,
      monitoringPort: given.MONITORING_PORT,
      rateLimits: { perAddress: given.ADDRESS_RATE_LIMIT, perSession: given.SESSION_RATE_LIMIT },
    },
  });
  return { ...standIn, database, log };
}

export type Local = Awaited<ReturnType<typeof startLocal>>;
