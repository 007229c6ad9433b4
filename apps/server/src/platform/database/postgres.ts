import { randomUUID } from 'node:crypto';
import type { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

import {
  DatabaseUnavailable,
  SESSION_SETTINGS,
  TYPE_PARSERS,
  type Connection,
  type Driver,
  type PeerListener,
} from './driver';

const POOL_CONNECTIONS = 12;
/** Enough that a batch is always ready to decide while others are written. More makes each smaller. */
const PARALLEL_TRANSACTIONS = 4;
const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 20_000;
const RELISTEN_DELAY_MS = 500;
const MAX_PREPARED_STATEMENTS = 1000;
const PEER_CHANNEL = 'wallet_peers';
// A node that dies unseen must not keep the locks of its last transaction.
const TIMEOUT_SETTINGS = ['lock_timeout=5s', 'idle_in_transaction_session_timeout=30s'];
/** SQLSTATEs for a lost connection, spent resources, a shutdown, a lock time-out and a standby. */
const OUTAGE_CODES = /^(08|53|57|55P03|25006|25P03)/;

export interface PostgresOptions {
  /** 0 lets a query take as long as it needs, as migrations and the audit may. */
  queryTimeoutMs?: number;
}

export function openPostgres(
  url: string,
  { queryTimeoutMs = QUERY_TIMEOUT_MS }: PostgresOptions = {}
): Driver {
  const types = new pg.TypeOverrides();
  for (const [typeId, parse] of Object.entries(TYPE_PARSERS))
    types.setTypeParser(Number(typeId), parse);
  const config: pg.ClientConfig = {
    connectionString: url,
    options: [...SESSION_SETTINGS, ...TIMEOUT_SETTINGS].map((setting) => `-c ${setting}`).join(' '),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    pipeline: true,
    types,
  };
  const closing = new AbortController();
  const pool = new pg.Pool({ ...config, max: POOL_CONNECTIONS, idleTimeoutMillis: 0 });
  // A broken connection fails its queries and leaves the pool. Unheard, it would end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  async function connect(): Promise<Connection> {
    const client = await pool.connect().catch(throwUnavailable);
    return {
      query<Row>(text: string, values: readonly unknown[] = []) {
        sendWithOthersOfThisTask(client.connection.stream);
        return client
          .query<Row & pg.QueryResultRow>({ name: statementName(text), text, values: [...values] })
          .then(({ rows, rowCount }) => ({ rows, affectedRows: rowCount ?? 0 }), rethrow);
      },
      release: (options) => client.release(options?.discard),
    };
  }

  async function query<Row>(sql: string, parameters?: readonly unknown[]) {
    const connection = await connect();
    return connection.query<Row>(sql, parameters).finally(() => connection.release());
  }

  const nodeId = randomUUID();
  return {
    parallelTransactions: PARALLEL_TRANSACTIONS,
    connect,
    query,
    peers: {
      async send(messages) {
        await query('select pg_notify($1, $2 || message) from unnest($3::text[]) message', [
          PEER_CHANNEL,
          nodeId,
          messages,
        ]);
      },
      listen: (listener) => keepListening(config, nodeId, listener, closing.signal),
    },
    async close() {
      closing.abort();
      await pool.end();
    },
  };
}

/** Resolves after the first attempt, and listens again whenever the connection ends. */
async function keepListening(
  config: pg.ClientConfig,
  nodeId: string,
  listener: PeerListener,
  closing: AbortSignal
): Promise<void> {
  const client = new pg.Client(config);
  const end = () => void client.end();
  closing.addEventListener('abort', end);
  client.on('error', end);
  client.on('notification', ({ payload = '' }) => {
    if (!payload.startsWith(nodeId)) listener.onMessage(payload.slice(nodeId.length));
  });
  client.once('end', () => {
    closing.removeEventListener('abort', end);
    if (closing.aborted) return;
    listener.onGap();
    sleep(RELISTEN_DELAY_MS, undefined, { signal: closing })
      .then(() => keepListening(config, nodeId, listener, closing))
      .catch(ignore);
  });
  try {
    await client.connect();
    await client.query(`listen ${PEER_CHANNEL}`);
    listener.onGap();
  } catch {
    end();
  }
}

/** Queries made together then cost one system call, and wake the database once. */
function sendWithOthersOfThisTask(socket: Writable): void {
  if (socket.writableCorked) return;
  socket.cork();
  process.nextTick(() => socket.uncork());
}

const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once per connection. */
function statementName(sql: string): string | undefined {
  if (!statementNames.has(sql) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(sql, `s${statementNames.size}`);
  }
  return statementNames.get(sql);
}

function rethrow(error: unknown): never {
  const isOurFault = error instanceof pg.DatabaseError && !OUTAGE_CODES.test(error.code ?? '');
  if (isOurFault) throw error;
  throwUnavailable(error);
}

function throwUnavailable(cause: unknown): never {
  throw new DatabaseUnavailable('The database is unavailable', { cause });
}

function ignore(): void {}
