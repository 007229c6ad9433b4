import type { List } from '@wallet/contract';

export type Query = <Row>(sql: string, parameters?: readonly unknown[]) => Promise<{ rows: Row[] }>;

const PAGE_ITEMS = 100;

// One statement under one lock, so that nodes may start together.
const SCHEMA = /* sql */ `
do $$ begin
  perform pg_advisory_xact_lock(hashtext('sandbox schema'));
  create schema if not exists sandbox;
  create table if not exists sandbox.kept (name text primary key, value json not null);
  create table if not exists sandbox.modes (party text primary key, mode text not null);
  create table if not exists sandbox.lines (
    id bigint generated always as identity primary key,
    phone text not null unique,
    name text not null,
    "birthDate" text not null,
    carrier text not null,
    checkable boolean not null,
    "changedHandsOn" text,
    "simChangedAt" timestamptz
  );
  create table if not exists sandbox.texts (
    id bigint generated always as identity primary key,
    phone text not null,
    text text not null,
    "receivedAt" timestamptz not null,
    unique (phone, id)
  );
  create table if not exists sandbox.mail (
    id bigint generated always as identity primary key,
    "to" text not null,
    subject text not null,
    text text not null,
    "receivedAt" timestamptz not null,
    unique ("to", id)
  );
  create table if not exists sandbox.charges (
    id bigint generated always as identity primary key,
    reference text not null unique,
    amount integer,
    result text,
    silent boolean not null,
    cancelled boolean not null
  );
  create table if not exists sandbox.credits (
    id bigint generated always as identity primary key,
    reference text not null unique,
    "cardNumber" text not null,
    points integer not null
  );
end $$`;

type Listed = 'lines' | 'texts' | 'mail' | 'charges' | 'credits';

/** The outside world's memory: a schema of its own in the wallet's database, shared by its nodes. */
export class SandboxStore {
  static async open(query: Query): Promise<SandboxStore> {
    await query(SCHEMA);
    return new SandboxStore(query);
  }

  private constructor(private readonly query: Query) {}

  async rows<Row>(sql: string, ...parameters: unknown[]): Promise<Row[]> {
    return (
      await this.query<Row>(
        sql,
        parameters.map((value) => value ?? null)
      )
    ).rows;
  }

  /** The value kept under a name. The first one ever offered is the one that stays. */
  async keep<Value>(name: string, offered: Value): Promise<Value> {
    const [kept] = await this.rows<{ value: Value }>(
      `insert into sandbox.kept values ($1, $2::text::json)
       on conflict (name) do update set name = excluded.name returning value`,
      name,
      JSON.stringify(offered)
    );
    return kept?.value ?? offered;
  }

  /** Newest first. The filter's keys are column names, so they must come from a schema. */
  async page<Row>(
    table: Listed,
    { cursor, ...filter }: Record<string, string | undefined>,
    size = PAGE_ITEMS
  ): Promise<List<Row>> {
    const given = Object.entries(filter).filter(([, value]) => value !== undefined);
    const found = await this.rows<Row & { id: number }>(
      `select * from sandbox.${table}
       where id < $1 ${given.map(([column], at) => `and "${column}" = $${at + 2}`).join(' ')}
       order by id desc limit ${size + 1}`,
      cursor ?? Number.MAX_SAFE_INTEGER,
      ...given.map(([, value]) => value)
    );
    const items = found.slice(0, size);
    return { items, next: found.length > items.length ? String(items.at(-1)?.id) : null };
  }
}
