import {
  CamelCasePlugin,
  CompiledQuery,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type DatabaseConnection,
} from 'kysely';

import type { Connection } from './driver';
import type { Db } from './tables';

class BuilderConnection implements DatabaseConnection {
  constructor(readonly inner: Connection) {}

  async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
    const { rows, affectedRows } = await this.inner.query<Row>(sql, parameters);
    return { rows, numAffectedRows: BigInt(affectedRows) };
  }

  streamQuery(): never {
    throw new Error('Page through rows instead of streaming them');
  }
}

async function run(connection: DatabaseConnection, sql: string): Promise<void> {
  await connection.executeQuery(CompiledQuery.raw(sql));
}

/** Kysely over either driver. Code names tables and columns in camelCase, SQL in snake_case. */
export const createQueryBuilder = (connect: () => Promise<Connection>): Db =>
  new Kysely({
    plugins: PLUGINS,
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createDriver: () => ({
        init: () => Promise.resolve(),
        destroy: () => Promise.resolve(),
        acquireConnection: async () => new BuilderConnection(await connect()),
        releaseConnection: (connection: BuilderConnection) =>
          Promise.resolve(connection.inner.release()),
        beginTransaction: (
          connection,
          { isolationLevel = 'read committed', accessMode = 'read write' }
        ) => run(connection, `begin isolation level ${isolationLevel} ${accessMode}`),
        commitTransaction: (connection) => run(connection, 'commit'),
        rollbackTransaction: (connection) => run(connection, 'rollback'),
      }),
    },
  });

const PLUGINS = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
