import { randomInt } from 'node:crypto';
import type { ServerResponse } from 'node:http';

import { routes, type LiveEvent } from '@wallet/contract';

import type { Platform } from '../platform';
import { refuse } from '../refusal';
import type { Api, Credentials } from './api';

const HEARTBEAT_MS = 20_000;
/** Streams take turns, since a heartbeat for all at once would hold up everyone's events. */
const HEARTBEAT_SHIFTS = 100;
export const MAX_STREAMS_PER_MEMBER = 8;
export const MAX_STREAMS_PER_NODE = 20_000;
/** A reader this far behind is dropped. It refetches when it reconnects. */
const MAX_UNREAD_BYTES = 64 * 1024;

interface Stream {
  response: ServerResponse;
  credentials: Credentials;
  shift: number;
}

function send({ response }: Stream, event: LiveEvent): void {
  if (response.writableLength > MAX_UNREAD_BYTES) response.destroy();
  else if (!response.writableEnded) response.write(`data: ${JSON.stringify(event)}\n\n`);
}

/** Serves each member's live events for as long as their session lasts. */
export function serveEventStreams(api: Api, { live, clock }: Platform): void {
  const streams = new Set<Stream>();
  const tellTime = (stream: Stream) =>
    send(stream, { topic: 'clock', now: clock.now().toISOString() });
  const closeAll = () => streams.forEach(({ response }) => response.end());
  const closeIfSessionEnded = ({ credentials, response }: Stream) =>
    void api.identify('session', credentials).catch(() => response.end());

  api.handleRaw(routes.streamEvents, ({ caller: { memberId }, credentials }, reply) => {
    if (streams.size >= MAX_STREAMS_PER_NODE) refuse('overloaded');
    if (live.countSubscribers(memberId) >= MAX_STREAMS_PER_MEMBER) refuse('rate_limited');

    const response = reply.hijack().raw;
    if (response.destroyed) return;
    const stream = { response, credentials, shift: randomInt(HEARTBEAT_SHIFTS) };
    const unsubscribe = live.subscribe(memberId, (event) => {
      send(stream, event);
      if (event.topic === 'me') closeIfSessionEnded(stream);
    });
    streams.add(stream);
    response.once('close', () => {
      unsubscribe();
      streams.delete(stream);
    });
    response.writeHead(200, {
      'content-type': 'text/event-stream',
      'cache-control': 'no-store',
      'x-accel-buffering': 'no',
    });
    tellTime(stream);
  });

  let beats = 0;
  const heartbeat = setInterval(() => {
    beats++;
    for (const stream of streams) {
      if (stream.shift !== beats % HEARTBEAT_SHIFTS) continue;
      tellTime(stream);
      closeIfSessionEnded(stream);
    }
  }, HEARTBEAT_MS / HEARTBEAT_SHIFTS).unref();
  clock.onJump?.(() => streams.forEach(tellTime));
  live.onGap(closeAll);
  api.http.addHook('preClose', (done) => {
    clearInterval(heartbeat);
    closeAll();
    done();
  });
}
