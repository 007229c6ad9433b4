import { randomUUID } from 'node:crypto';

import { startStandIn, type StandIn, type StandInOptions } from '@wallet/cli';
import { createLog } from '@wallet/server';
import pg from 'pg';

import { createRouteClient, type RouteClient, type Caller } from './route-client';
import { readEvents, type EventReader } from './event-reader';
import { createSandboxClient, type SandboxClient } from './sandbox-client';

export type WorldOptions = Partial<StandInOptions>;

/** A running stand-in, and the clients that drive it from outside. */
export interface World extends StandIn, RouteClient {
  sandbox: SandboxClient;
  /** Absent in memory. On PostgreSQL, `startWorld({ database })` adds a second node. */
  database: StandInOptions['database'];
  events: (member: Caller) => Promise<EventReader>;
  /** Resolves once the jobs that are due have run and their texts' receipts are in. */
  settle: () => Promise<unknown>;
}

/** Starts on free ports, in memory, or in a database of its own where TEST_DATABASE_URL is set. */
export async function startWorld(options: WorldOptions = {}): Promise<World> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  const own = !options.database && serverUrl ? await createDatabase(serverUrl) : undefined;
  const database = own ? { url: own.url } : options.database;
  const standIn = await startStandIn({
    log: createLog('error', process.stderr),
    ports: { port: 0, officePort: 0, sandboxPort: 0 },
    ...options,
    database,
  }).catch(async (error: unknown) => {
    await own?.drop();
    throw error;
  });

  const sandbox = createSandboxClient(standIn.sandboxUrl);
  return {
    ...standIn,
    ...createRouteClient(standIn.url),
    sandbox,
    database,
    events: (member) => readEvents(standIn.url, member),
    settle: () => sandbox.advance(0),
    async close() {
      await standIn.close();
      await own?.drop();
    },
  };
}

/** An empty database on a PostgreSQL server. */
export async function createDatabase(serverUrl: string) {
  async function run(sql: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(sql).finally(() => client.end());
  }

  const name = `wallet_test_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name} template template0`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => run(`drop database if exists ${name} with (force)`),
  };
}
