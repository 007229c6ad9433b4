import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createLog } from '@wallet/server';
import { createRouteClient, createSandboxClient, startWorld, type World } from '@wallet/testkit';

export const WEB_ROOT = fileURLToPath(new URL('../../apps/mobile/dist', import.meta.url));

type Outside =
  'url' | 'officeUrl' | 'sandboxUrl' | 'call' | 'send' | 'refusal' | 'sandbox' | 'settle' | 'close';

/** The product under test. Its insides, such as `services`, are there only if it runs in-process. */
export type Product = Pick<World, Outside> & Partial<World> & { readLog?: () => string };

/** Keeps all that the server can say, and shows its errors. */
async function startTalkativeWorld(): Promise<Product> {
  let said = '';
  const log = createLog('trace', {
    write(line) {
      said += line;
      if (JSON.parse(line).level >= log.levels.values.error) process.stderr.write(line);
    },
  });
  return { ...(await startWorld({ log, settings: { webRoot: WEB_ROOT } })), readLog: () => said };
}

/** The product that is running at WALLET_URL, or else a new stand-in with the built web app. */
export async function reachProduct(): Promise<Product> {
  const {
    WALLET_URL: url,
    WALLET_OFFICE_URL: officeUrl,
    WALLET_SANDBOX_URL: sandboxUrl,
    WALLET_LOG_FILE: logFile,
  } = process.env;
  if (!url) return startTalkativeWorld();
  if (!officeUrl || !sandboxUrl) {
    throw new Error('WALLET_URL needs WALLET_OFFICE_URL and WALLET_SANDBOX_URL beside it');
  }

  const sandbox = createSandboxClient(sandboxUrl);
  return {
    ...createRouteClient(url),
    url,
    officeUrl,
    sandboxUrl,
    sandbox,
    settle: () => sandbox.advance(0),
    readLog: logFile ? () => readFileSync(logFile, 'utf8') : undefined,
    close: async () => {},
  };
}
