import assert from 'node:assert/strict';
import net from 'node:net';
import { Readable } from 'node:stream';

import { API_PREFIX, routes, SECOND_MS } from '@wallet/contract';
import { atOnce } from '@wallet/testkit';

import { requireQuick, summarise, timed, type Trial } from './trial';

const SENDERS = 100;
const CHUNK_BYTES = 64 * 1024;
const CHUNKS_OFFERED = 1024;
const REQUEST_TIME_LIMIT_MS = 15 * SECOND_MS;

/** Writes a login by hand, and resolves with the status. A sender who is cut off may never read it. */
function writeLogin(url: string, headers: string, body: string[] = []): Promise<string> {
  const { hostname, port, host } = new URL(url);
  const head =
    `POST ${API_PREFIX}${routes.logIn.path} HTTP/1.1\r\nhost: ${host}\r\n` +
    `content-type: application/json\r\n${headers}\r\n\r\n`;
  const socket = net.connect(Number(port), hostname);
  Readable.from([head, ...body]).pipe(socket, { end: false });
  return new Promise<string>((resolve) => {
    socket.once('data', (answer) => resolve(answer.toString().split(' ')[1] ?? ''));
    socket.on('error', () => {}).once('close', () => resolve('cut off'));
  }).finally(() => socket.destroy());
}

function refusedAs(outcomes: string[], headers: string, body?: string[], graceMs = 0): Trial {
  return async ({ url }) => {
    const results = await atOnce(SENDERS, () => timed(writeLogin(url, headers, body)));
    assert(
      results.every(({ outcome }) => outcomes.includes(outcome)),
      summarise(results)
    );
    requireQuick(results, graceMs);
    return summarise(results);
  };
}

const chunk = `${CHUNK_BYTES.toString(16)}\r\n${' '.repeat(CHUNK_BYTES)}\r\n`;
const nested = '['.repeat(16_000) + ']'.repeat(16_000);

export const OVERSIZE_TRIALS: Record<string, Trial> = {
  'Bodies announced as 1 GiB': refusedAs(['413'], `content-length: ${2 ** 30}`),
  'Bodies of 64 MiB, unannounced': refusedAs(
    ['413', 'cut off'],
    'transfer-encoding: chunked',
    new Array<string>(CHUNKS_OFFERED).fill(chunk)
  ),
  'Bodies nested 16,000 deep': refusedAs(['413'], `content-length: ${nested.length}`, [nested]),
  'Headers of 17 KiB': refusedAs(['431'], `cookie: ${'x'.repeat(17 * 1024)}`),
  'Bodies that never come': refusedAs(['408'], 'content-length: 9', [], REQUEST_TIME_LIMIT_MS),
};
