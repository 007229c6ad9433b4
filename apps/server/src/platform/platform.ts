import { MovableClock, realClock, type Clock } from './clock';
import { BulkSql } from './database/bulk-sql';
import type { Driver } from './database/driver';
import { createFinder, type Find } from './database/finder';
import { createQueryBuilder } from './database/query-builder';
import type { Db } from './database/tables';
import { Sweeper } from './jobs/sweeper';
import { JobWorker } from './jobs/worker';
import type { Keyring } from './keyring';
import { LiveEvents } from './live-events';
import type { Log } from './log';
import type { Settings } from './settings';
import { enableTimeTravel, type AdvanceClock } from './time-travel';

export interface PlatformOptions {
  driver: Driver;
  keyring: Keyring;
  log: Log;
  settings: Settings;
  /** In place of real time, for a simulation that must replay exactly. */
  clock?: Clock;
}

export interface Platform extends PlatformOptions {
  db: Db;
  find: Find;
  bulkSql: BulkSql;
  clock: Clock;
  /** Present when the settings ask for a movable clock. */
  advanceClock?: AdvanceClock;
  jobs: JobWorker;
  sweeper: Sweeper;
  live: LiveEvents;
}

/** Builds what every feature stands on, over a database that is already migrated. */
export async function createPlatform(options: PlatformOptions): Promise<Platform> {
  const { driver, log, settings } = options;
  const db = createQueryBuilder(() => driver.connect());
  const bulkSql = await BulkSql.describe(driver);
  const movableClock = settings.movableClock ? new MovableClock(db) : undefined;
  const clock = options.clock ?? movableClock ?? realClock;
  const platform = {
    ...options,
    db,
    bulkSql,
    clock,
    // Each request arrives in a task of its own, so look-ups gather for a turn of the event loop.
    find: createFinder(driver, bulkSql, (send) => setImmediate(send)),
    jobs: new JobWorker(db, clock, log),
    sweeper: new Sweeper(clock, log),
    live: new LiveEvents(driver.peers, log),
  };
  await platform.live.listen();
  return {
    ...platform,
    advanceClock: movableClock && (await enableTimeTravel(movableClock, platform)),
  };
}
