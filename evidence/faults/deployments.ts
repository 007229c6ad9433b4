import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import type { Own } from '@wallet/cli';
import { startPostgres } from '@wallet/testkit/postgres';
import { startProduct, type Product } from '@wallet/testkit/product';

import { DatabaseProxy } from './database-proxy';
import type { Dice } from '../dice';

/** It breaks something, and resolves once that is mended. */
export interface Fault {
  name: string;
  inject(): Promise<unknown>;
}

export interface Deployment {
  nodes: [Product, ...Product[]];
  faults: Fault[];
}

const REPLICATION = {
  synchronous_standby_names: '*',
  wal_keep_size: '256MB',
  wal_retrieve_retry_interval: '100ms',
};

async function killAndRestart(node: Product): Promise<void> {
  await node.stop('SIGKILL');
  await node.start();
}

/** Two nodes on a PostgreSQL that syncs each commit to its disk and to a standby's. */
export async function deployCluster(own: Own, dice: Dice): Promise<Deployment> {
  let primary = own(await startPostgres({ settings: REPLICATION }));
  const addStandby = async () =>
    own(await startPostgres({ settings: REPLICATION, standbyOf: primary }));
  let standby = await addStandby();
  const proxy = own(new DatabaseProxy(primary.port));
  const DATABASE_URL = Object.assign(new URL(primary.url), { port: await proxy.listen() }).href;
  const addNode = async () => own(await startProduct({ DATABASE_URL }));
  const nodes = await Promise.all([addNode(), addNode()]);

  async function killAfterCommit() {
    await proxy.cutNextCommit('after');
    await Promise.all(nodes.map(killAndRestart));
  }

  async function crashDatabase() {
    await primary.crash();
    await primary.start();
  }

  async function failOver() {
    await primary.close();
    await standby.promote();
    primary = standby;
    proxy.databasePort = primary.port;
    standby = await addStandby();
  }

  return {
    nodes,
    faults: [
      { name: 'node killed', inject: () => killAndRestart(dice.pick(nodes)) },
      { name: 'both nodes killed between a commit and its answer', inject: killAfterCommit },
      { name: 'database crashed', inject: crashDatabase },
      { name: 'failover to the standby', inject: failOver },
      ...(['before', 'during', 'after'] as const).map((moment) => ({
        name: `connection cut ${moment} a commit`,
        inject: () => proxy.cutNextCommit(moment),
      })),
    ],
  };
}

/** What `npm start` runs: one process with its database inside. */
export async function deployEmbedded(own: Own): Promise<Deployment> {
  const DATA_DIR = await fs.mkdtemp(path.join(os.tmpdir(), 'wallet-'));
  own({ close: () => fs.rm(DATA_DIR, { recursive: true }) });
  const node = own(await startProduct({ DATA_DIR }));
  return {
    nodes: [node],
    faults: [{ name: 'embedded server killed', inject: () => killAndRestart(node) }],
  };
}
