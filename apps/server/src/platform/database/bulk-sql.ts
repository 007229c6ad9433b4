import type { Queryable } from './driver';

/** What a statement does to many rows of one table, by the camelCase names that code uses. */
export interface BulkShape {
  verb: 'select' | 'insert' | 'update' | 'delete';
  table: string;
  /** The columns that pick a row. */
  where: string[];
  /** The columns to write. */
  set: string[];
}

interface Column {
  table: string;
  name: string;
  type: string;
}

const camelCase = (name: string) => name.replace(/_(.)/g, (_, next: string) => next.toUpperCase());

/** Writes statements that take all their rows as one JSON array, so the text suits any count. */
export class BulkSql {
  readonly #tables = new Map<string, Map<string, Column>>();
  readonly #written = new Map<string, string>();

  static async describe(database: Queryable): Promise<BulkSql> {
    const { rows } = await database.query<Column>(`
      select relname as "table", attname as name, format_type(atttypid, atttypmod) as type
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = current_schema()::regnamespace and relkind = 'r'
        and attnum > 0 and not attisdropped
      order by attnum`);
    return new BulkSql(rows);
  }

  private constructor(columns: Column[]) {
    for (const column of columns) {
      const table = camelCase(column.table);
      const known = this.#tables.get(table) ?? new Map<string, Column>();
      this.#tables.set(table, known.set(camelCase(column.name), column));
    }
  }

  for(shape: BulkShape): string {
    const name = `${shape.verb} ${shape.table} ${shape.where.join()} ${shape.set.join()}`;
    let sql = this.#written.get(name);
    if (!sql) this.#written.set(name, (sql = this.#write(shape)));
    return sql;
  }

  #write({ verb, table, where, set }: BulkShape): string {
    const columns = this.#tables.get(table) ?? new Map<string, Column>();
    const column = (field = '') => {
      const found = columns.get(field);
      if (!found) throw new Error(`There is no column ${table}.${field}`);
      return found;
    };
    const list = (fields: string[], write: (field: string, column: Column) => string, by = ', ') =>
      fields.map((field) => write(field, column(field))).join(by);

    const given = [...where, ...set];
    const target = `"${column(given[0]).table}"`;
    const rows = `rows from (json_to_recordset($1::text::json) as (${list(given, (field, { type }) => `"${field}" ${type}`)}))`;
    const match = list(where, (field, { name }) => `stored."${name}" = given."${field}"`, ' and ');

    switch (verb) {
      case 'select':
        return `
          select given.ordinality::int as "#", found.* from ${rows} with ordinality given, lateral (
            select ${list([...columns.keys()], (field, { name }) => `stored."${name}" as "${field}"`)}
            from ${target} stored where ${match} limit 1
          ) found`;
      case 'insert':
        return `
          insert into ${target} (${list(set, (_, { name }) => `"${name}"`)})
          select * from ${rows} given`;
      case 'update':
        return `
          update ${target} stored set ${list(set, (field, { name }) => `"${name}" = given."${field}"`)}
          from ${rows} given where ${match}`;
      case 'delete':
        return `delete from ${target} stored using ${rows} given where ${match}`;
    }
  }
}
