import path from 'node:path';

import { openInMemory, openOnDisk, openPostgres, StartError, type Driver } from '@wallet/server';
import envPaths from 'env-paths';

import manifest from '../../../package.json' with { type: 'json' };

export type DatabasePlace = { url: string } | { folder: string };

/** The embedded database's folder is the user's, so that reinstalling the package loses nothing. */
export const placeOf = (given: { DATABASE_URL?: string; DATA_DIR?: string }): DatabasePlace =>
  given.DATABASE_URL
    ? { url: given.DATABASE_URL }
    : { folder: path.resolve(given.DATA_DIR ?? envPaths(manifest.name, { suffix: '' }).data) };

/** In memory when there is no place. */
export async function openDatabase(place: DatabasePlace | undefined): Promise<Driver> {
  if (!place) return openInMemory();
  return 'url' in place ? openPostgres(place.url) : openOnDisk(place.folder);
}

/** Opens a database for one task, whose queries may take as long as they need. */
export async function withDatabase<Result>(
  place: DatabasePlace,
  task: (driver: Driver) => Promise<Result>
): Promise<Result> {
  const driver =
    'url' in place ? openPostgres(place.url, { queryTimeoutMs: 0 }) : await openDatabase(place);
  try {
    await driver.query('select 1').catch(explainOutage);
    return await task(driver);
  } finally {
    await driver.close();
  }
}

/** A mistyped setting must not pass for a wallet with nothing wrong in it. */
export async function requireBooks(driver: Driver): Promise<void> {
  const { rows } = await driver.query(`select where to_regclass('entries') is null`);
  if (rows.length > 0)
    throw new StartError('No wallet is in this database. Check DATABASE_URL or DATA_DIR.');
}

function explainOutage(error: Error): never {
  const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
  throw new StartError(`The database at DATABASE_URL cannot be reached: ${message || code}.`);
}
