import fs from 'node:fs/promises';
import path from 'node:path';

import { SandboxStore } from '@wallet/sandbox';
import type { Driver } from '@wallet/server';
import { SCRIPTS } from '@wallet/server/migrations/index';
import { runMigrations } from '@wallet/server/platform/database/migrate';

import manifest from '../../package.json' with { type: 'json' };

export const DUMPS = path.join(import.meta.dirname, 'releases');
export const DUMP_OF_THIS_RELEASE = `${manifest.version}.jsonl`;

/** A dump's first line. Each of the others is a table's name and one of its rows. */
interface Heading {
  /** By the wallet's clock. */
  storedAt: string;
  /** The migrations as they were, so that an edit to a released one does not go unnoticed. */
  scripts: Record<string, string>;
  /** The sandbox's own key and operator, which guard nothing but this play money. */
  sandbox: { name: string; value: unknown }[];
}

/** In the order of their making, in which no table refers to a later one. */
export async function listTables(driver: Driver): Promise<string[]> {
  const { rows } = await driver.query<{ name: string }>(
    `select relname as name from pg_class
     where relnamespace = 'public'::regnamespace and relkind = 'r'
       and relname <> 'clock' and relname not like 'kysely%'
     order by oid`
  );
  return rows.map(({ name }) => name);
}

/** Nothing may be writing meanwhile. */
export async function writeDump(driver: Driver, storedAt: Date): Promise<string> {
  const kept = await driver.query<Heading['sandbox'][number]>('select * from sandbox.kept');
  const lines: unknown[] = [{ storedAt, scripts: SCRIPTS, sandbox: kept.rows }];
  for (const table of await listTables(driver)) {
    const { rows } = await driver.query<{ row: object }>(
      `select to_json(stored) as row from ${table} stored`
    );
    lines.push(...rows.map(({ row }) => [table, row]));
  }
  const file = path.join(DUMPS, DUMP_OF_THIS_RELEASE);
  await fs.writeFile(
    file,
    lines.map((line) => `${JSON.stringify(line)}\n`)
  );
  return file;
}

/** Makes an empty database what a release left it, with that release's schema. */
export async function restoreDump(driver: Driver, name: string) {
  const [first = '', ...rest] = (await fs.readFile(path.join(DUMPS, name), 'utf8'))
    .trim()
    .split('\n');
  const { storedAt, scripts, sandbox } = JSON.parse(first) as Heading;
  const tables: Record<string, object[]> = {};
  for (const line of rest) {
    const [table, row] = JSON.parse(line) as [string, object];
    (tables[table] ??= []).push(row);
  }

  await runMigrations(driver, scripts);
  for (const [table, rows] of Object.entries(tables)) {
    await driver.query(
      `insert into ${table} overriding system value
       select * from json_populate_recordset(null::${table}, $1::text::json)`,
      [JSON.stringify(rows)]
    );
  }
  await driver.query(
    `select setval(pg_get_serial_sequence('entries', 'id'), max(id)) from entries`
  );
  const aheadMs = Math.max(0, Date.parse(storedAt) - Date.now());
  await driver.query('update clock set offset_ms = $1', [aheadMs]);

  const store = await SandboxStore.open((sql, parameters) => driver.query(sql, parameters));
  for (const { name, value } of sandbox) await store.keep(name, value);
  return { tables, operator: sandbox.find(({ name }) => name === 'operator')?.value };
}
