import { startPostgres } from '@wallet/testkit/postgres';

// Nothing is crashed here, so nothing needs to reach the disk.
const POSTGRES_SETTINGS = { fsync: 'off', shared_buffers: '512MB', max_wal_size: '4GB' };

/** An option's value, or the end of the command with a word on what it may be. */
export function wholeNumber(option: string, typed: string, min: number, max: number): number {
  const value = Number(typed.replace(/[,_]/g, ''));
  if (Number.isInteger(value) && value >= min && value <= max) return value;
  console.error(`--${option} must be a whole number from ${min} to ${max}.`);
  process.exit(1);
}

/** Runs a command's work on the PostgreSQL at TEST_DATABASE_URL, or else on one of its own. */
export async function withPostgres(work: (serverUrl: string) => Promise<void>): Promise<void> {
  // Leaving by `exit` takes every child process along.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  if (process.env.TEST_DATABASE_URL) return work(process.env.TEST_DATABASE_URL);
  const postgres = await startPostgres({ settings: POSTGRES_SETTINGS });
  await work(postgres.url).finally(() => postgres.close());
}
