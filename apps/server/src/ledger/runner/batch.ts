import { DatabaseUnavailable, type Connection } from '../../platform/database/driver';
import { createFinder, type Find } from '../../platform/database/finder';
import { mergeWrites } from '../../platform/database/merge-writes';
import { createQueryBuilder } from '../../platform/database/query-builder';
import type { Platform } from '../../platform/platform';
import { decideOnce, type Command, type Decision } from './command';
import { isMemberKey, memberIdOf, type Key } from './keys';
import { Step, type Member, type Reads } from './step';

export interface KeyedCommand {
  command: Command<unknown>;
  keys: ReadonlySet<Key>;
}

/** The connection was lost while committing, so the batch may or may not have happened. */
export class CommitUnconfirmed extends DatabaseUnavailable {}

// Every node takes its locks in this one order, so batches cannot deadlock on them.
const LOCK_KEYS = `
  select count(pg_advisory_xact_lock(lock_id)) from (
    select hashtextextended(key, 0) as lock_id
    from json_array_elements_text($1::text::json) key order by lock_id
  ) ordered`;

/** Runs commands that share no key in one database transaction, and resolves after its commit. */
export async function commitBatch<Item extends KeyedCommand>(
  platform: Pick<Platform, 'driver' | 'bulkSql' | 'clock'>,
  batch: Item[]
): Promise<[Item, Decision][]> {
  const connection = await platform.driver.connect();
  let discard = false;
  try {
    const decided = await lockAndDecide(platform, connection, batch);
    const writes = decided.map(([, { changes }]) => changes?.writes ?? []);
    await allFinished(
      mergeWrites(platform.bulkSql, writes).map(async ({ statement, rows }) =>
        connection.query(statement.sql, [JSON.stringify(rows)])
      )
    );
    await connection.query('commit').catch((cause: unknown) => {
      throw new CommitUnconfirmed('A commit was not confirmed', { cause });
    });
    return decided;
  } catch (error) {
    await connection.query('rollback').catch(() => (discard = true));
    throw error;
  } finally {
    connection.release({ discard });
  }
}

async function lockAndDecide<Item extends KeyedCommand>(
  { bulkSql, clock }: Pick<Platform, 'bulkSql' | 'clock'>,
  connection: Connection,
  batch: Item[]
): Promise<[Item, Decision][]> {
  const keys = batch.flatMap((item) => [...item.keys]);
  const find = createFinder(connection, bulkSql);
  // Sent together to save round trips. The reads run after the locks, and so see all earlier commits.
  const [, , members, outcomes] = await allFinished([
    connection.query('begin isolation level read committed'),
    connection.query(LOCK_KEYS, [JSON.stringify(keys)]),
    loadMembers(find, keys),
    allFinished(
      batch.map(
        async ({ command: { once } }) =>
          once && find('outcomes', { ownerId: once.ownerId, requestId: once.requestId })
      )
    ),
  ]);
  const db = createQueryBuilder(() => Promise.resolve({ ...connection, release() {} }));
  const reads = { now: clock.now(), find, db, members };
  return allFinished(
    batch.map(async (item, at): Promise<[Item, Decision]> => [
      item,
      await decideOnce(item.command, new Step(reads, item.keys), outcomes[at]),
    ])
  );
}

async function loadMembers(find: Find, keys: Key[]): Promise<Reads['members']> {
  const memberKeys = keys.filter(isMemberKey);
  const [rows, wallets] = await Promise.all([
    Promise.all(memberKeys.map((key) => find('members', { id: memberIdOf(key) }))),
    Promise.all(memberKeys.map((key) => find('wallets', { memberId: memberIdOf(key) }))),
  ]);
  const members = new Map<string, { key: Key; member: Member }>();
  memberKeys.forEach((key, at) => {
    const [row, wallet] = [rows[at], wallets[at]];
    if (row && wallet) members.set(row.id, { key, member: Object.assign(row, { wallet }) });
  });
  return members;
}

/** Like `Promise.all`, but fails only once nothing is left that could still use the connection. */
function allFinished<const Work extends readonly unknown[]>(work: Work) {
  return Promise.all(work).catch(async (error: unknown) => {
    await Promise.allSettled(work);
    throw error;
  });
}
