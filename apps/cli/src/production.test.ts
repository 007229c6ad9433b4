import { once } from 'node:events';
import https from 'node:https';

import { API_PREFIX } from '@wallet/contract';
import {
  CARD_NUMBER,
  createDatabase,
  createRouteClient,
  createSandboxClient,
  join,
} from '@wallet/testkit';
import { startPostgres } from '@wallet/testkit/postgres';
import { findProgram } from '@wallet/testkit/programs';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { withDatabase } from './database';
import { newKey, rekey } from './keys';
import { startLocal } from './local';
import { startProduction } from './production';
import { makeCertificate, nodeEnvironment } from './testing';

const ANY_PORTS = { PORT: '0', OFFICE_PORT: '0', MONITORING_PORT: '0', LOG_LEVEL: 'silent' };

describe.skipIf(!findProgram('postgres'))('a production node', () => {
  let postgres, outside, environment;

  const newDatabaseUrl = async () => (await createDatabase(postgres.url)).url;
  const startSandboxOn = (DATABASE_URL) =>
    startLocal({ ...ANY_PORTS, SANDBOX_PORT: '0', DATABASE_URL }, {});

  beforeAll(async () => {
    postgres = await startPostgres();
    // Another server's sandbox plays the issuer's gateways.
    outside = await startSandboxOn(await newDatabaseUrl());
    return () => outside.close().finally(() => postgres.close());
  });

  beforeEach(async () => {
    environment = {
      ...outside.gatewayEnvironment,
      ...nodeEnvironment(),
      ...ANY_PORTS,
      DATABASE_URL: await newDatabaseUrl(),
    };
  });

  async function start(changes = {}) {
    const node = await startProduction({ ...environment, ...changes });
    onTestFinished(node.close);
    const sandbox = createSandboxClient(outside.sandboxUrl);
    return { ...node, ...createRouteClient(node.url), sandbox };
  }

  const statusOf = async (url) => (await fetch(url)).status;
  const onDatabase = (task) => withDatabase({ url: environment.DATABASE_URL }, task);

  test('starts together with others on an empty database, and shares their members', async () => {
    const nodes = await Promise.all([start(), start(), start(), start()]);
    const member = await join(nodes[0]);
    for (const node of nodes) {
      expect(await node.call('readWallet', { as: member })).toMatchObject({ balance: 0 });
    }
  });

  test('never shares a database with the sandbox, whichever came first', async () => {
    await expect(start({ DATABASE_URL: outside.database.url })).rejects.toThrow('play money');
    await start();
    await expect(startSandboxOn(environment.DATABASE_URL)).rejects.toThrow('used in production');
  });

  test('refuses a database that answers before a commit is on disk', async () => {
    const name = new URL(environment.DATABASE_URL).pathname.slice(1);
    await onDatabase((driver) =>
      driver.query(`alter database ${name} set synchronous_commit = off`)
    );
    await expect(start()).rejects.toThrow('synchronous_commit off');
  });

  test('moves to a new key without any member noticing', async () => {
    const [oldKey, nextKey] = [environment.WALLET_KEYS, newKey()];
    const before = await start();
    const member = await join(before);
    await before.call('linkPointsCard', { as: member, body: { number: CARD_NUMBER } });
    await before.close();
    const usePin = (node) => node.call('issuePayToken', { as: member, body: { pin: member.pin } });

    await expect(start({ WALLET_KEYS: nextKey })).rejects.toThrow(/lacks key .* guards 2/);

    const both = { WALLET_KEYS: `${nextKey},${oldKey}` };
    const countAfterRekey = async () =>
      (await onDatabase((driver) => rekey(driver, both))).map(({ secrets }) => secrets);
    const during = await start(both);
    expect(await countAfterRekey()).toEqual([1, 1]);
    await usePin(during);
    expect(await countAfterRekey()).toEqual([2, 0]);
    await during.close();

    await expect(usePin(await start({ WALLET_KEYS: nextKey }))).resolves.toHaveProperty('code');
  });

  test('refuses a mistyped key instead of reading every PIN as wrong', async () => {
    await start();
    const mistyped = environment.WALLET_KEYS.replace(/:.*/, `:${'A'.repeat(43)}`);
    await expect(start({ WALLET_KEYS: mistyped })).rejects.toThrow('WALLET_KEYS has another key');
  });

  test('gives metrics by route pattern, on a port of their own', async () => {
    const node = await start();
    await node.refusal('readThread', { params: { id: 'private' } });

    const metrics = await (await fetch(`${node.monitoringUrl}/metrics`)).text();
    expect(metrics).toContain(
      `_count{method="GET",route="${API_PREFIX}/threads/:id",status="401"} 1`
    );
    expect(metrics).toContain('wallet_job_lag_seconds 0');
    expect(metrics).not.toContain('private');
    expect(await statusOf(`${node.url}/metrics`)).toBe(404);
  });

  test('is alive but not ready once its database is gone', async () => {
    const { url: DATABASE_URL, drop } = await createDatabase(postgres.url);
    const { url, monitoringUrl } = await start({ DATABASE_URL });
    const probes = ['livez', 'metrics', 'readyz'].map((name) => `${monitoringUrl}/${name}`);
    const statuses = () => Promise.all([...probes, `${url}${API_PREFIX}/health`].map(statusOf));
    expect(await statuses()).toEqual([200, 200, 200, 200]);

    await drop();
    expect(await statuses()).toEqual([200, 200, 503, 503]);
    await expect(start({ DATABASE_URL })).rejects.toThrow('DATABASE_URL cannot be reached');
  });

  describe.skipIf(!findProgram('openssl'))('over TLS', () => {
    test('serves the API and the back office, and nothing in the clear', async () => {
      const { certFile, keyFile, cert } = makeCertificate();
      const tls = { TRUSTED_PROXIES: '', TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile };
      const { url, officeUrl } = await start(tls);

      for (const address of [`${url}${API_PREFIX}/health`, officeUrl]) {
        const [response] = await once(https.get(address, { ca: cert }), 'response');
        expect(response.resume().headers).toHaveProperty('strict-transport-security');
        await expect(fetch(address.replace('https', 'http'))).rejects.toThrow();
      }
    });

    test('reaches only a database whose certificate it can verify', async () => {
      const { certFile, cert, key } = makeCertificate();
      const files = { 'server.crt': cert, 'server.key': key };
      const secure = await startPostgres({ settings: { ssl: 'on' }, files });
      onTestFinished(() => secure.close());
      const DATABASE_URL = `${secure.url}?sslmode=verify-full`;

      await expect(start({ DATABASE_URL })).rejects.toThrow('certificate');
      const node = await start({ DATABASE_URL: `${DATABASE_URL}&sslrootcert=${certFile}` });
      expect(await node.call('readHealth')).toEqual({ status: 'ok' });
    });
  });
});
