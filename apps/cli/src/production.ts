import {
  createLog,
  createServer,
  findKeyFaults,
  Keyring,
  migrate,
  openGateways,
  openPostgres,
  type Driver,
} from '@wallet/server';

import { withDatabase } from './database';
import { refuseAny, type Environment } from './environment';
import { startTogether } from './parts';
import { readProductionSettings } from './production-settings';

const DATABASE_FAULTS = `
  select 'has been used with the sandbox, so its money is play money' as fault
  where to_regnamespace('sandbox') is not null
  union all
  select 'has ' || name || ' off, so a crash could lose acknowledged money' from pg_settings
  where name in ('fsync', 'synchronous_commit') and setting = 'off'`;

/** One node on the issuer's own database and gateways, once nothing about them is unsafe. */
export async function startProduction(environment: Environment, webRoot?: string) {
  const { settings, databaseUrl, keys, logLevel, gateways } = readProductionSettings(environment);
  await withDatabase({ url: databaseUrl }, async (driver) => {
    refuseAny('The database at DATABASE_URL', await findDatabaseFaults(driver));
    await migrate(driver);
    refuseAny('WALLET_KEYS', await findKeyFaults(driver, keys));
  });

  const log = createLog(logLevel);
  return startTogether(async (own) => {
    const server = await createServer({
      driver: own(openPostgres(databaseUrl)),
      gateways: own(openGateways(gateways, log)),
      keyring: new Keyring(...keys),
      settings: { ...settings, webRoot },
      log,
    });
    return { ...(await own(server).listen()), log };
  });
}

async function findDatabaseFaults(driver: Driver): Promise<string[]> {
  const { rows } = await driver.query<{ fault: string }>(DATABASE_FAULTS);
  return rows.map(({ fault }) => fault);
}
