import type { Log } from '@wallet/server';
import closeWithGrace from 'close-with-grace';

import manifest from '../../../package.json' with { type: 'json' };
import type { Part } from './parts';

/** Longer than any gateway's time-out, so that jobs under way can finish. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const PARENT_POLL_MS = 100;

export function serveUntilStopped({ close, log }: Part & { log: Log }): void {
  const watch = whenLeftByNpm(() => shutdown.close());
  // Its own logger would print an error's message, which may quote a member's data.
  const options = { delay: SHUTDOWN_TIMEOUT_MS, logger: false as const };
  const shutdown = closeWithGrace(options, async ({ err }) => {
    clearInterval(watch);
    if (err) log.fatal({ err }, 'stopping after a fault');
    await close();
  });
}

/** npm passes a signal to its shell, which dies without passing it on and would leave us running. */
function whenLeftByNpm(stop: () => void): NodeJS.Timeout | undefined {
  if (process.env.npm_package_name !== manifest.name) return undefined;
  const parentId = process.ppid;
  return setInterval(() => process.ppid !== parentId && stop(), PARENT_POLL_MS).unref();
}
