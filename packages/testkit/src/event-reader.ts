import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import readline from 'node:readline';

import { API_PREFIX, liveEventSchema, routes, type LiveEvent } from '@wallet/contract';

import { bearerOf, type Caller } from './route-client';
import { eventually } from './poll';

export interface EventReader {
  /** Every event so far, oldest first. */
  seen: LiveEvent[];
  /** Waits for an event of this topic, and this id if given, that no earlier call has taken. */
  next(topic: LiveEvent['topic'], id?: string): Promise<LiveEvent>;
  /** Resolves when the stream is over. */
  ended: Promise<void>;
  close(): void;
}

/** Resolves once the stream is open, so whatever happens afterwards is heard. */
export async function readEvents(url: string, member: Caller): Promise<EventReader> {
  const request = http.get(url + API_PREFIX + routes.streamEvents.path, {
    headers: bearerOf(member),
    agent: false,
  });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  if (response.statusCode !== 200) {
    response.resume();
    throw new Error(`The event stream was refused with ${response.statusCode}`);
  }

  const seen: LiveEvent[] = [];
  const taken = new Set<LiveEvent>();
  // A stream that is cut has simply ended.
  request.on('error', () => {});
  readline
    .createInterface(response)
    .on('error', () => {})
    .on('line', (line) => {
      const data = /^data: (.*)/.exec(line)?.[1];
      if (data) seen.push(liveEventSchema.validateSync(JSON.parse(data), { strict: true }));
    });

  return {
    seen,
    next: (topic, id) =>
      eventually(`a ${topic} event`, () => {
        const event = seen.find(
          (each) => each.topic === topic && (!id || each.id === id) && !taken.has(each)
        );
        if (event) taken.add(event);
        return event;
      }),
    ended: new Promise((resolve) => response.once('close', resolve)),
    close: () => void request.destroy(),
  };
}
