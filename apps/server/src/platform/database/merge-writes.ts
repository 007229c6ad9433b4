import type { BulkSql } from './bulk-sql';
import type { Table } from './tables';

export interface Write {
  verb: 'insert' | 'update' | 'delete';
  table: Table;
  where?: object;
  values?: object;
}

export interface Statement {
  sql: string;
  rows: Map<unknown, object>;
}

/**
 * Merges independent lists of writes into few statements. Each list keeps its own order, so a
 * parent row is still written before its child, and a row deleted before it is made again.
 */
export function mergeWrites(bulkSql: BulkSql, lists: Write[][]): Statement[] {
  const statements: Statement[] = [];
  for (const writes of lists) {
    let position = 0;
    for (const write of writes) {
      const { verb, table, where, values } = write;
      const sql = bulkSql.for({
        verb,
        table,
        where: Object.keys(where ?? {}),
        set: definedKeys(values ?? {}),
      });
      while (position < statements.length && statements[position]?.sql !== sql) position++;
      const { rows } = (statements[position] ??= { sql, rows: new Map<unknown, object>() });
      // One statement changes a row only once, so the later of two changes takes its place.
      if (where) rows.set(Object.values(where).join('\0'), { ...where, ...values });
      else rows.set(write, values ?? {});
    }
  }
  return statements;
}

const definedKeys = (values: object) =>
  Object.keys(values).filter((key) => values[key as keyof object] !== undefined);
