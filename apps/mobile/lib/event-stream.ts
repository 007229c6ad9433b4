import { routes, SECOND_MS, type LiveEvent } from '@wallet/contract';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { catchUp, deliverEvent } from './live-events';
import { pause } from './pause';
import { refresh } from './query-client';
import { API_ROOT } from './settings';

const RECONNECT_MS = { first: SECOND_MS / 2, longest: 15 * SECOND_MS };
/** Longer than two of the server's heartbeats: a stream this quiet has died without closing. */
const SILENCE_LIMIT_MS = 45 * SECOND_MS;

async function readStream(token: string, connection: AbortController, onData: () => void) {
  const startWatchdog = () => setTimeout(() => connection.abort(), SILENCE_LIMIT_MS);
  let watchdog = startWatchdog();
  try {
    const { ok, body } = await fetch(API_ROOT + routes.streamEvents.path, {
      headers: { authorization: `Bearer ${token}`, accept: 'text/event-stream' },
      signal: connection.signal,
    });
    if (!ok || !body) return;
    catchUp();

    const parser = createParser({
      onEvent: ({ data }) => deliverEvent(JSON.parse(data) as LiveEvent),
    });
    const decoder = new TextDecoder();
    const reader = body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(watchdog);
      watchdog = startWatchdog();
      onData();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(watchdog);
    connection.abort();
  }
}

/** Keeps the member's event stream open until the function that it returns is called. */
export function openEventStream(token: string): () => void {
  let wanted = true;
  let connection: AbortController;

  async function stayConnected() {
    let waitMs = RECONNECT_MS.first;
    while (wanted) {
      connection = new AbortController();
      // However the stream ends, the answer is the same: connect again.
      await readStream(token, connection, () => (waitMs = RECONNECT_MS.first)).catch(() => {});
      if (!wanted) return;
      // An ordinary call finds out whether the session has ended or the server is out of reach.
      void refresh('me');
      // The spread keeps every phone from returning at once after a restart.
      await pause(waitMs * (1 + Math.random()));
      waitMs = Math.min(waitMs * 2, RECONNECT_MS.longest);
    }
  }
  void stayConnected();

  return () => {
    wanted = false;
    connection.abort();
  };
}
