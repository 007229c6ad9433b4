import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

import { LOOPBACK } from './context';

/** Listens on a free loopback port until the sandbox closes. Resolves with `host:port`. */
export async function listenUntil(closing: AbortSignal, server: Server): Promise<string> {
  server.on('connection', (socket) => {
    const hangUp = () => socket.destroy();
    closing.addEventListener('abort', hangUp);
    socket.setNoDelay().once('close', () => closing.removeEventListener('abort', hangUp));
  });
  await once(server.listen({ host: LOOPBACK, port: 0, signal: closing }), 'listening');
  return `${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}
