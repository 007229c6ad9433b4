import { sql } from 'kysely';

import type { Db } from './database/tables';

/** The time that rules go by. Signatures, leases and network time-outs use real time instead. */
export interface Clock {
  now(): Date;
  /** Calls back when the time has jumped, which real time never does. */
  onJump?(listener: () => void): void;
}

export const realClock: Clock = { now: () => new Date() };

/** Real time plus an offset that only grows. The database keeps it, so all nodes share it. */
export class MovableClock implements Clock {
  readonly #jumpListeners: (() => void)[] = [];
  #offsetMs = 0;

  constructor(private readonly db: Db) {}

  get offsetMs(): number {
    return this.#offsetMs;
  }

  now(): Date {
    return new Date(Date.now() + this.#offsetMs);
  }

  onJump(listener: () => void): void {
    this.#jumpListeners.push(listener);
  }

  /** Takes up the offset that another node, or an earlier run, has set. */
  catchUp(): Promise<void> {
    return this.raiseOffsetTo(0);
  }

  async raiseOffsetTo(offsetMs: number): Promise<void> {
    const stored = await this.db
      .updateTable('clock')
      .set({ offsetMs: sql`greatest(offset_ms, ${offsetMs})` })
      .returning('offsetMs')
      .executeTakeFirstOrThrow();
    if (stored.offsetMs <= this.#offsetMs) return;
    this.#offsetMs = stored.offsetMs;
    for (const listener of this.#jumpListeners) listener();
  }
}
