import type { Queryable } from './driver';

export type Verb = 'select' | 'insert' | 'update' | 'delete';

/** One row's part in a statement, by the camelCase names that code uses. */
export interface RowAct {
  verb: Verb;
  table: string;
  /** The columns that pick the row. */
  where?: object;
  /** The columns to write. */
  values?: object;
  /** The columns to read, if not all. */
  only?: readonly string[];
}

export interface Column {
  field: string;
  name: string;
  type: string;
}

interface StoredTable {
  name: string;
  columns: Column[];
  statements: BulkStatement[];
}

/** Does one thing to any number of rows, which it takes as a single JSON parameter. */
export interface BulkStatement {
  verb: Verb;
  where: Column[];
  /** The columns that it writes, or the only ones that it reads. */
  named: Column[];
  sql: string;
  /** The table's fields that JSON carries as text, and code knows as dates. */
  instants: string[];
}

const camelCase = (name: string) => name.replace(/_(.)/g, (_, next: string) => next.toUpperCase());

/** Knows the tables, and writes one statement for each shape of row that code reads or writes. */
export class BulkSql {
  private constructor(private readonly tables: Map<string, StoredTable>) {}

  static async describe(database: Queryable): Promise<BulkSql> {
    const { rows } = await database.query<{ name: string; types: Record<string, string> }>(`
      select relname as name,
        json_object_agg(attname, format_type(atttypid, atttypmod) order by attnum) as types
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = current_schema()::regnamespace and relkind = 'r'
        and attnum > 0 and not attisdropped
      group by relname`);
    const tables = rows.map(({ name, types }): [string, StoredTable] => {
      const columns = Object.entries(types).map(([name, type]) => ({
        field: camelCase(name),
        name,
        type,
      }));
      return [camelCase(name), { name, columns, statements: [] }];
    });
    return new BulkSql(new Map(tables));
  }

  statementFor({ verb, table, where = {}, values = {}, only }: RowAct): BulkStatement {
    const stored = this.tables.get(table);
    if (!stored) throw new Error(`There is no table ${table}`);
    const whereFields = Object.keys(where);
    const otherFields = only ?? definedKeys(values);
    const known = stored.statements.find(
      (statement) =>
        statement.verb === verb &&
        namesFields(statement.where, whereFields) &&
        namesFields(statement.named, otherFields)
    );
    return known ?? addStatement(stored, verb, whereFields, otherFields);
  }
}

function definedKeys(values: object): string[] {
  const keys = [];
  for (const key in values) if (values[key as keyof object] !== undefined) keys.push(key);
  return keys;
}

const namesFields = (columns: Column[], fields: readonly string[]) =>
  columns.length === fields.length && columns.every(({ field }, at) => field === fields[at]);

function addStatement(
  table: StoredTable,
  verb: Verb,
  whereFields: string[],
  otherFields: readonly string[]
) {
  function columnOf(field: string): Column {
    const column = table.columns.find((stored) => stored.field === field);
    if (!column) throw new Error(`${table.name} has no column for ${field}`);
    return column;
  }
  const [where, named] = [whereFields.map(columnOf), otherFields.map(columnOf)];
  const instants = table.columns
    .filter(({ type }) => type.startsWith('timestamp'))
    .map(({ field }) => field);
  const statement = { verb, where, named, instants, sql: writeSql(table, verb, where, named) };
  table.statements.push(statement);
  return statement;
}

function writeSql(table: StoredTable, verb: Verb, where: Column[], named: Column[]): string {
  const rows = 'jsonb_array_elements($1::text::jsonb) with ordinality given (cells, place)';
  const cell = ({ type }: Column, at: number) => `(given.cells ->> ${at})::${type}`;
  const match = where
    .map((column, at) => `stored."${column.name}" = ${asSought(cell(column, at), verb, at)}`)
    .join(' and ');
  const target = `"${table.name}" as stored`;

  switch (verb) {
    case 'select': {
      const wanted = named.length > 0 ? named : table.columns;
      const fields = wanted.map(({ name, field }) => `stored."${name}" as "${field}"`);
      const one = `select ${fields.join()} from ${target} where ${match} limit 1`;
      const each = `select (select row_to_json(found) from (${one}) found) from ${rows} order by given.place`;
      return `select array_to_json(array(${each})) as found`;
    }
    case 'insert': {
      const names = named.map(({ name }) => `"${name}"`);
      return `insert into ${target} (${names.join()}) select ${named.map(cell).join()} from ${rows}`;
    }
    case 'update': {
      const changes = named.map(
        (column, at) => `"${column.name}" = ${cell(column, where.length + at)}`
      );
      return `update ${target} set ${changes.join()} from ${rows} where ${match}`;
    }
    case 'delete':
      return `delete from ${target} using ${rows} where ${match}`;
  }
}

/**
 * To the planner, every way through a table that was empty when last analysed costs the same. A
 * subquery keeps a look-up on the index that matches most columns, and `any` keeps a write from
 * walking the whole table to meet its rows.
 */
function asSought(cell: string, verb: Verb, at: number): string {
  if (verb === 'select') return `(select ${cell})`;
  return at === 0 ? `any(array[${cell}])` : cell;
}

/** A row as its statement takes it: the cells that pick it, then those to write. */
export function cellsOf({ where, named }: BulkStatement, act: Pick<RowAct, 'where' | 'values'>) {
  const cells = [];
  for (const column of where) cells.push(cellOf(column, act.where));
  if (act.values) for (const column of named) cells.push(cellOf(column, act.values));
  return cells;
}

// A batch writes its one `now` into nearly every row, and spelling a date out is slow.
const spelledDates = new WeakMap<Date, string>();

function cellOf({ field, type }: Column, row: object = {}): unknown {
  const value: unknown = row[field as keyof object] ?? null;
  if (type === 'json' && value !== null) return JSON.stringify(value);
  if (!(value instanceof Date)) return value;
  if (!spelledDates.has(value)) spelledDates.set(value, value.toISOString());
  return spelledDates.get(value);
}
