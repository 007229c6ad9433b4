import { decodeProtectedHeader } from 'jose';
import { NIL } from 'uuid';

import type { Answer, Queryable } from './platform/database/driver';
import { Keyring, type VersionedKey } from './platform/keyring';

const CHECKED_TEXT = 'key check';
const RESEAL_PAGE_ROWS = 500;

/** How many PINs and points cards each version of the key guards. It reads every member. */
export async function countSecretsByKey(database: Queryable): Promise<Map<string, number>> {
  const pins = await database.query<{ version: string; count: number }>(`
    select split_part(pin_digest, '.', 1) as version, count(*)
    from members where closed_at is null group by version`);
  const cards = await database.query<{ sample: string; count: number }>(`
    select min(sealed_number) as sample, count(*)
    from points_cards group by split_part(sealed_number, '.', 1)`);

  const counts = new Map(pins.rows.map(({ version, count }) => [version, count]));
  for (const { sample, count } of cards.rows) {
    const { kid: version = '' } = decodeProtectedHeader(sample);
    counts.set(version, (counts.get(version) ?? 0) + count);
  }
  return counts;
}

/** Moves points cards to the current key. A PIN cannot be read, so it moves when next entered. */
export async function resealSecrets(database: Queryable, keyring: Keyring): Promise<void> {
  let lastId: string | undefined = NIL;
  while (lastId) {
    const { rows }: Answer<{ id: string; sealed: string }> = await database.query(
      `select member_id as id, sealed_number as sealed from points_cards
       where member_id > $1 order by member_id limit ${RESEAL_PAGE_ROWS}`,
      [lastId]
    );
    for (const { id, sealed } of rows) {
      // A card that was linked in the meantime is left as it is.
      await database.query(
        'update points_cards set sealed_number = $3 where member_id = $1 and sealed_number = $2',
        [id, sealed, await keyring.seal(await keyring.unseal(sealed))]
      );
    }
    lastId = rows.at(-1)?.id;
  }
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
      const count = (await countSecretsByKey(database)).get(version);
      if (count)
        faults.push(`lacks key ${version}, which still guards ${count} of the members' secrets`);
      else await database.query('delete from key_checks where version = $1', [version]);
    } else if (!keyring.matches(digest, version, CHECKED_TEXT)) {
      faults.push(`has another key ${version} than this database was written with`);
    }
  }
  return faults;
}
