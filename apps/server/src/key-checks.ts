import type { Queryable } from './platform/database/driver';
import { Keyring, type VersionedKey } from './platform/keyring';

const CHECKED_TEXT = 'key check';

/** How many open wallets have their PIN under each version of the key. It reads every member. */
export async function countPinsByKey(database: Queryable): Promise<Map<string, number>> {
  const { rows } = await database.query<{ version: string; pins: number }>(`
    select split_part(pin_digest, '.', 1) as version, count(*) as pins
    from members where closed_at is null group by version order by version`);
  return new Map(rows.map(({ version, pins }) => [version, pins]));
}

/** Only production records its keys. */
export async function holdsRealMoney(database: Queryable): Promise<boolean> {
  const hasRow = async (sql: string) => (await database.query(sql)).rows.length > 0;
  const isMigrated = await hasRow(`select where to_regclass('key_checks') is not null`);
  return isMigrated && hasRow('select from key_checks');
}

/**
 * Under a mistyped key every PIN would read as wrong, and every member would be locked out. So the
 * database keeps a digest under each key that has written to it, and these keys are held to them.
 */
export async function findKeyFaults(
  database: Queryable,
  keys: [current: VersionedKey, ...retired: VersionedKey[]]
): Promise<string[]> {
  const keyring = new Keyring(...keys);
  const [current] = keys;
  await database.query('insert into key_checks values ($1, $2) on conflict do nothing', [
    current.version,
    keyring.digest(current.version, CHECKED_TEXT),
  ]);
  const { rows } = await database.query<{ version: string; digest: string }>('table key_checks');

  const faults = [];
  for (const { version, digest } of rows) {
    if (!keys.some((key) => key.version === version)) {
      const pins = (await countPinsByKey(database)).get(version);
      if (pins) faults.push(`lacks key ${version}, which still guards PINs (${pins})`);
      else await database.query('delete from key_checks where version = $1', [version]);
    } else if (!keyring.matches(digest, version, CHECKED_TEXT)) {
      faults.push(`has another key ${version} than this database was written with`);
    }
  }
  return faults;
}
