import { MINUTE_MS } from '@wallet/contract';

import type { Clock } from '../clock';
import type { Log } from '../log';

const SWEEP_INTERVAL_MS = 10 * MINUTE_MS;

type Sweep = (now: Date) => Promise<unknown>;

/** Clears away rows that have expired. No rule waits for it, so every node may run it. */
export class Sweeper {
  readonly #sweeps: Sweep[] = [];
  #timer?: NodeJS.Timeout;

  constructor(
    private readonly clock: Clock,
    private readonly log: Log
  ) {}

  add(sweep: Sweep): void {
    this.#sweeps.push(sweep);
  }

  start(): void {
    this.#timer = setInterval(() => void this.sweep(), SWEEP_INTERVAL_MS);
  }

  stop(): void {
    clearInterval(this.#timer);
  }

  async sweep(): Promise<void> {
    for (const sweep of this.#sweeps) {
      await sweep(this.clock.now()).catch((err: unknown) => this.log.warn({ err }, 'sweep failed'));
    }
  }
}
