import { startPostgres } from '@wallet/testkit/postgres';

/** Vitest's set-up for the `postgres` project. Its workers inherit the variable. */
export default async function provideTestDatabase() {
  if (process.env.TEST_DATABASE_URL) return;
  const postgres = await startPostgres({ settings: { fsync: 'off', max_connections: 500 } });
  process.env.TEST_DATABASE_URL = postgres.url;
  return () => postgres.close();
}
