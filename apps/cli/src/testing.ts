import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { newKey } from './keys';

export function temporaryFolder(): string {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'wallet-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  return folder;
}

/** The least that a production node needs, beside its database and gateways. */
export const nodeEnvironment = () => ({
  WALLET_KEYS: newKey(),
  TRUSTED_PROXIES: '127.0.0.1',
  SUPPORT_PHONE: '1500-0000',
});

/** A self-signed certificate for this machine. */
export function makeCertificate() {
  const folder = temporaryFolder();
  const [certFile, keyFile] = [path.join(folder, 'cert.pem'), path.join(folder, 'key.pem')];
  const request =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost ' +
    '-addext subjectAltName=DNS:localhost,IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', certFile, '-keyout', keyFile], {
    stdio: 'pipe',
  });
  const read = (file: string) => fs.readFileSync(file, 'utf8');
  return { certFile, keyFile, cert: read(certFile), key: read(keyFile) };
}
