import { EventEmitter } from 'node:events';

import type { LiveEvent } from '@wallet/contract';

import type { Driver } from './database/driver';
import type { Log } from './log';

/** The audience of an event for the nodes themselves. Any other audience is a member's id. */
export const ALL_NODES = 'nodes';

export type Announcement = [audience: string, topic: LiveEvent['topic'], id?: string];

// NOTIFY carries under 8,000 bytes, and an announcement is under 100.
const ANNOUNCEMENTS_PER_MESSAGE = 75;

/** Carries word of committed changes to the streams of this node and of its peers. */
export class LiveEvents {
  readonly #audiences = new EventEmitter<Record<string, [LiveEvent]>>().setMaxListeners(0);
  readonly #gapListeners = new Set<() => void>();
  #forPeers: Announcement[] = [];
  #sending = false;

  constructor(
    private readonly peers: Driver['peers'],
    private readonly log: Log
  ) {}

  async listen(): Promise<void> {
    await this.peers?.listen({
      onMessage: (message) => this.#deliver(JSON.parse(message) as Announcement[]),
      onGap: () => this.#gapListeners.forEach((listener) => listener()),
    });
  }

  /** Returns the way to stop listening. */
  subscribe(audience: string, listener: (event: LiveEvent) => void): () => void {
    this.#audiences.on(audience, listener);
    return () => this.#audiences.off(audience, listener);
  }

  countSubscribers(audience: string): number {
    return this.#audiences.listenerCount(audience);
  }

  /** Calls back whenever events from other nodes may have been missed. */
  onGap(listener: () => void): void {
    this.#gapListeners.add(listener);
  }

  publish(announcements: Announcement[]): void {
    this.#deliver(announcements);
    if (!this.peers) return;
    this.#forPeers.push(...announcements);
    if (!this.#sending) void this.#sendToPeers(this.peers);
  }

  #deliver(announcements: Announcement[]): void {
    for (const [audience, topic, id] of announcements)
      this.#audiences.emit(audience, { topic, id });
  }

  // NOTIFY makes commits queue for one global lock, so it stays out of the money transaction.
  async #sendToPeers(peers: NonNullable<Driver['peers']>): Promise<void> {
    this.#sending = true;
    while (this.#forPeers.length > 0) {
      const messages = [];
      while (this.#forPeers.length > 0) {
        messages.push(JSON.stringify(this.#forPeers.splice(0, ANNOUNCEMENTS_PER_MESSAGE)));
      }
      await peers.send(messages).catch((err: unknown) => this.log.warn({ err }, 'events lost'));
    }
    this.#sending = false;
  }
}
