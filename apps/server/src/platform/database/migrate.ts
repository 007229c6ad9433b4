import { Migrator, sql, type Migration } from 'kysely';

import type { Driver } from './driver';
import { createQueryBuilder } from './query-builder';

const asMigration = (script: string): Migration => ({
  async up(db) {
    const statements = script.split(/;$/m).filter((statement) => statement.trim());
    for (const statement of statements) await sql.raw(statement).execute(db);
  },
});

/**
 * Runs the scripts that have not run yet, in name order, in one transaction and under a lock, so
 * nodes may start together. A semicolon at the end of a line ends a statement.
 */
export async function runMigrations(
  driver: Driver,
  scripts: Record<string, string>
): Promise<string[]> {
  const migrations = Object.entries(scripts).map(
    ([name, script]) => [name, asMigration(script)] as const
  );
  const { error, results = [] } = await new Migrator({
    db: createQueryBuilder(() => driver.connect()).withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(migrations)) },
  }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated', { cause: error });
  return results.map(({ migrationName }) => migrationName);
}
