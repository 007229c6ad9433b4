import type { Kysely, Selectable } from 'kysely';

/** Each feature adds its own tables to this interface, beside the code that uses them. */
export interface Tables {
  clock: { offsetMs: number };
}

export type Table = keyof Tables;
export type Row<T extends Table> = Selectable<Tables[T]>;
export type Db = Kysely<Tables>;
