import assert from 'node:assert/strict';
import { parseArgs } from 'node:util';

import { startTogether, type Own } from '@wallet/cli';
import { startWorld, type World } from '@wallet/testkit';
import { addCrowd } from '@wallet/testkit/crowd';
import { freePort } from '@wallet/testkit/postgres';
import { startProduct } from '@wallet/testkit/product';
import { createDatabase } from '@wallet/testkit/world';

import { wholeNumber, withPostgres } from '../command';
import { sendBarrage } from './barrage';
import { FLOOD_TRIALS, MEMBERS_NEEDED, SESSION_RATE_LIMIT } from './floods';
import { OVERSIZE_TRIALS } from './oversize';

const MAX_REQUESTS = 1_000_000;
const HEAP_CAP_MIB = 256;
/** Buffers live outside the heap, so the whole process is measured too. */
const RESIDENT_CAP_MIB = 512;

const { values } = parseArgs({
  options: {
    requests: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
  },
});
const atLeast = wholeNumber('requests', values.requests, 1, MAX_REQUESTS);

function fail(finding: string): string {
  process.exitCode = 1;
  return `FAILED: ${finding}`;
}

async function sendBadRequests(world: World): Promise<void> {
  console.log('Sending bad requests to every route');
  const { routes, findings, ...kinds } = await sendBarrage(world, { seed: values.seed, atLeast });
  for (const [kind, { sent, distinct, byStatus }] of Object.entries(kinds)) {
    console.log(`  ${sent} ${kind} (${distinct} distinct), by status: ${JSON.stringify(byStatus)}`);
  }
  console.log(findings.map(fail).join('\n') || `  ${routes} routes: no 5xx, and no money moved`);
}

async function pressOnLimits({ services }: World, databaseUrl: string, own: Own): Promise<void> {
  const [first, ...others] = await addCrowd(services, { size: MEMBERS_NEEDED, balance: 1_000_000 });
  assert(first);
  const monitoringPort = await freePort();
  const { url } = own(
    await startProduct({
      DATABASE_URL: databaseUrl,
      MONITORING_PORT: String(monitoringPort),
      SESSION_RATE_LIMIT: String(SESSION_RATE_LIMIT),
      NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MIB}`,
    })
  );

  console.log(`Pressing on the limits of a node whose heap is capped at ${HEAP_CAP_MIB} MiB`);
  for (const [name, trial] of Object.entries({ ...OVERSIZE_TRIALS, ...FLOOD_TRIALS })) {
    const seen = await trial({ url, driver: services.driver, members: [first, ...others] }).catch(
      (error: Error) => fail(error.message)
    );
    const residentMib = await readResidentMib(monitoringPort);
    console.log(`${name}, leaving ${residentMib} MiB resident\n  ${seen}`);
    if (!(residentMib <= RESIDENT_CAP_MIB)) console.log(fail('The node took too much memory'));
  }
}

async function readResidentMib(monitoringPort: number): Promise<number> {
  const metrics = await (await fetch(`http://127.0.0.1:${monitoringPort}/metrics`)).text();
  return Math.round(Number(/^process_resident_memory_bytes (\d+)/m.exec(metrics)?.[1]) / 2 ** 20);
}

await withPostgres(async (serverUrl) => {
  const { close } = await startTogether(async (own) => {
    const { url, drop } = await createDatabase(serverUrl);
    own({ close: drop });
    const world = own(await startWorld({ database: { url } }));
    await sendBadRequests(world);
    await pressOnLimits(world, url, own);
    return {};
  });
  await close();
});
