import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { API_PREFIX, routes } from '@wallet/contract';

import { freePort } from './postgres';
import { createRouteClient } from './route-client';
import { createSandboxClient } from './sandbox-client';

const MAIN = fileURLToPath(new URL('../../../apps/cli/src/main.ts', import.meta.url));
const HEALTH_POLL_MS = 100;

type Environment = Record<string, string>;

/** Runs the package's command in a process of its own, with no settings but these. */
export function runCommand(args: string[], environment: Environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], { env: environment });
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
  return Object.assign(ended, { child });
}

/** The wallet and its sandbox as a process that can be killed, and started again on its ports. */
export async function startProduct(settings: Environment) {
  const environment = {
    PORT: String(await freePort()),
    OFFICE_PORT: String(await freePort()),
    SANDBOX_PORT: String(await freePort()),
    ...settings,
  };
  const url = `http://127.0.0.1:${environment.PORT}`;
  let running: ReturnType<typeof runCommand>;

  async function start() {
    running = runCommand([], environment);
    while (!(await isHealthy(url))) {
      const ended = await Promise.race([running, sleep(HEALTH_POLL_MS)]);
      if (ended) throw new Error(`The server did not start: ${ended.output}`);
    }
  }

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    running.child.kill(signal);
    return running;
  }

  await start();
  const sandbox = createSandboxClient(`http://127.0.0.1:${environment.SANDBOX_PORT}`);
  return { ...createRouteClient(url), sandbox, url, environment, start, stop };
}

export type Product = Awaited<ReturnType<typeof startProduct>>;

const isHealthy = (url: string) =>
  fetch(url + API_PREFIX + routes.readHealth.path).then(
    ({ ok }) => ok,
    () => false
  );
