import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';
import { freePort } from '@wallet/testkit/postgres';

/** Has Playwright run WALLET_COMMAND, if set, on free ports, and points the workers at it. */
export async function commandUnderTest(): Promise<PlaywrightTestConfig['webServer']> {
  const command = process.env.WALLET_COMMAND;
  // Each worker reads the configuration again, and inherits the addresses set below.
  if (!command || process.env.WALLET_URL) return undefined;

  const folder = mkdtempSync(path.join(tmpdir(), 'wallet-e2e-'));
  const env = {
    PORT: String(await freePort()),
    OFFICE_PORT: String(await freePort()),
    SANDBOX_PORT: String(await freePort()),
    DATA_DIR: path.join(folder, 'data'),
    LOG_LEVEL: 'debug',
  };
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  process.env.WALLET_URL = `http://127.0.0.1:${env.PORT}`;
  process.env.WALLET_OFFICE_URL = `http://127.0.0.1:${env.OFFICE_PORT}`;
  process.env.WALLET_SANDBOX_URL = `http://127.0.0.1:${env.SANDBOX_PORT}`;
  process.env.WALLET_LOG_FILE = path.join(folder, 'log');
  return {
    command: `${command} > "${process.env.WALLET_LOG_FILE}"`,
    env,
    cwd: process.cwd(),
    url: `${process.env.WALLET_URL}/api/v1/health`,
  };
}
