import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { StartError } from '@wallet/server';
import { createDatabase, join, startWorld, topUp } from '@wallet/testkit';
import { freePort } from '@wallet/testkit/postgres';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

const serverUrl = process.env.TEST_DATABASE_URL;
let database;

beforeAll(async () => {
  if (serverUrl) {
    const { url, drop } = await createDatabase(serverUrl);
    database = { url };
    return drop;
  }
  database = { folder: await fs.mkdtemp(path.join(os.tmpdir(), 'wallet-stand-in-')) };
  return () => fs.rm(database.folder, { recursive: true });
});

async function start(options) {
  const world = await startWorld({ database, ...options });
  onTestFinished(world.close);
  return world;
}

test.runIf(serverUrl)('nodes that start together share one outside world', async () => {
  const [one, two] = await Promise.all([start(), start()]);
  const member = await join(one);
  await topUp(two, member, 10_000);
  expect(await two.sandbox.latestCode(member.phone)).toBe(
    await one.sandbox.latestCode(member.phone)
  );
  expect(await one.sandbox.charges()).toMatchObject([{ amount: 10_000 }]);
  expect(await two.sandbox.tills()).toEqual(await one.sandbox.tills());
  expect((await one.call('listPartners', { as: member })).items).toHaveLength(9);
});

test('a restart keeps PINs, lines, texts, tills and the clock', async () => {
  const before = await start();
  const member = await join(before);
  const movedTo = await before.sandbox.advance(86_400);
  const outside = ({ sandbox }) =>
    Promise.all([sandbox.ask('GET', '/lines'), sandbox.texts(member.phone), sandbox.tills()]);
  const seen = await outside(before);
  await before.close();

  const again = await start();
  expect(await outside(again)).toEqual(seen);
  expect(await again.sandbox.now()).toSatisfy((now) => now >= movedTo);
  await topUp(again, member, 10_000);
  expect((await again.call('listPartners', { as: member })).items).toHaveLength(9);
});

test('a port in use is named, and the failed start holds on to nothing', async () => {
  const other = net.createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  const ports = {
    port: await freePort(),
    officePort: await freePort(),
    sandboxPort: await freePort(),
  };

  for (const [name, setting] of [
    ['sandboxPort', 'SANDBOX_PORT'],
    ['officePort', 'OFFICE_PORT'],
    ['port', 'PORT'],
  ]) {
    const starting = start({ ports: { ...ports, [name]: other.address().port } });
    await expect(starting).rejects.toThrow(StartError);
    await expect(starting).rejects.toThrow(`set ${setting}.`);
  }
  expect(await (await start({ ports })).call('readHealth')).toEqual({ status: 'ok' });
});
