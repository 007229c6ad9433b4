import DataLoader from 'dataloader';

import type { BulkSql } from './bulk-sql';
import type { Queryable } from './driver';
import type { Row, Table } from './tables';

/** Columns to compare for equality. SQL's null equals nothing, so it is ruled out. */
export type Where<T extends Table> = { [Column in keyof Row<T>]?: NonNullable<Row<T>[Column]> };

/** Reads one row by indexed columns. Look-ups of one shape made together share one query. */
export type Find = <T extends Table>(table: T, where: Where<T>) => Promise<Row<T> | undefined>;

/** `gather` says when to stop collecting look-ups; by default, once the current task is done. */
export function createFinder(
  database: Queryable,
  bulkSql: BulkSql,
  gather?: (send: () => void) => void
): Find {
  const loaders = new Map<string, DataLoader<object, object | undefined>>();

  function createLoader(sql: string) {
    async function findAll(wheres: readonly object[]) {
      const { rows } = await database.query<{ '#': number }>(sql, [JSON.stringify(wheres)]);
      const found = new Array<object | undefined>(wheres.length).fill(undefined);
      for (const { '#': position, ...row } of rows) found[position - 1] = row;
      return found;
    }
    const loader = new DataLoader(findAll, { cache: false, batchScheduleFn: gather });
    loaders.set(sql, loader);
    return loader;
  }

  return <T extends Table>(table: T, where: Where<T>) => {
    const sql = bulkSql.for({ verb: 'select', table, where: Object.keys(where), set: [] });
    const loader = loaders.get(sql) ?? createLoader(sql);
    return loader.load(where) as Promise<Row<T> | undefined>;
  };
}
