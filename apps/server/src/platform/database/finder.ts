import DataLoader from 'dataloader';

import { cellsOf, type BulkSql, type BulkStatement } from './bulk-sql';
import type { Queryable } from './driver';
import type { Row, Table } from './tables';

/** Columns to compare for equality. SQL's null equals nothing, so it is ruled out. */
export type Where<T extends Table> = { [Column in keyof Row<T>]?: NonNullable<Row<T>[Column]> };

/** Reads one row by indexed columns. Look-ups of one shape made together share one query. */
export interface Find {
  <T extends Table>(table: T, where: Where<T>): Promise<Row<T> | undefined>;
  <T extends Table, Field extends keyof Row<T> & string>(
    table: T,
    where: Where<T>,
    only: Field[]
  ): Promise<Pick<Row<T>, Field> | undefined>;
}

type FoundRow = Record<string, unknown>;

/** `gather` says when to stop collecting look-ups; by default, once the current task is done. */
export function createFinder(
  database: Queryable,
  bulkSql: BulkSql,
  gather?: (send: () => void) => void
): Find {
  const loaders = new Map<BulkStatement, DataLoader<unknown[], FoundRow | undefined>>();

  function createLoader(statement: BulkStatement) {
    async function findAll(sought: readonly unknown[][]) {
      const { rows } = await database.query<{ found: (FoundRow | null)[] }>(statement.sql, [
        JSON.stringify(sought),
      ]);
      return (rows[0]?.found ?? []).map((row) => (row ? withDates(row, statement) : undefined));
    }
    const loader = new DataLoader(findAll, { cache: false, batchScheduleFn: gather });
    loaders.set(statement, loader);
    return loader;
  }

  function find(table: Table, where: object, only?: string[]) {
    const act = { verb: 'select', table, where, only } as const;
    const statement = bulkSql.statementFor(act);
    const loader = loaders.get(statement) ?? createLoader(statement);
    return loader.load(cellsOf(statement, act));
  }
  return find as Find;
}

function withDates(row: FoundRow, { instants }: BulkStatement): FoundRow {
  for (const field of instants) row[field] &&= new Date(row[field] as string);
  return row;
}
