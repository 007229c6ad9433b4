import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { API_PREFIX, routes } from '@wallet/contract';

import { bundle } from '../../../scripts/bundle';
import { freePort } from './postgres';
import { createRouteClient } from './route-client';
import { createSandboxClient } from './sandbox-client';

const ROOT = path.join(import.meta.dirname, '../../..');
const COMMAND = path.join(ROOT, 'dist/under-test/cli.js');
const HEALTH_POLL_MS = 100;

type Environment = Record<string, string>;

let bundled: Promise<void> | undefined;

/** Other test processes may be starting the same file, so it is replaced in one step. */
async function bundleCommand(): Promise<void> {
  const draft = `${COMMAND}.${process.pid}`;
  await bundle(path.join(ROOT, 'apps/cli/src/main.ts'), draft);
  await fs.rename(draft, COMMAND);
}

async function launch(args: string[], environment: Environment) {
  await (bundled ??= bundleCommand());
  const child = spawn(process.execPath, [COMMAND, ...args], { env: environment });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const ended = once(child, 'close').then(() => {
    process.off('exit', kill);
    return { status: child.exitCode, output };
  });
  return { child, ended };
}

/** Runs the package's command in a process of its own, with no settings but these. */
export const runCommand = async (args: string[], environment: Environment = {}) =>
  (await launch(args, environment)).ended;

/** The wallet and its sandbox as a process that can be killed, and started again on its ports. */
export async function startProduct(settings: Environment) {
  const environment = {
    PORT: String(await freePort()),
    OFFICE_PORT: String(await freePort()),
    SANDBOX_PORT: String(await freePort()),
    ...settings,
  };
  const url = `http://127.0.0.1:${environment.PORT}`;
  let running: Awaited<ReturnType<typeof launch>>;

  async function start() {
    running = await launch([], environment);
    while (!(await isHealthy(url))) {
      const ended = await Promise.race([running.ended, sleep(HEALTH_POLL_MS)]);
      if (ended) throw new Error(`The server did not start: ${ended.output}`);
    }
  }

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    running.child.kill(signal);
    return running.ended;
  }

  await start();
  const sandbox = createSandboxClient(`http://127.0.0.1:${environment.SANDBOX_PORT}`);
  const settle = () => sandbox.advance(0);
  const close = async () => void (await stop('SIGKILL'));
  return { ...createRouteClient(url), sandbox, settle, url, environment, start, stop, close };
}

export type Product = Awaited<ReturnType<typeof startProduct>>;

const isHealthy = (url: string) =>
  fetch(url + API_PREFIX + routes.readHealth.path).then(
    ({ ok }) => ok,
    () => false
  );
