import type { Platform } from '../../platform/platform';
import { refuse } from '../../platform/refusal';
import { commitBatch, CommitUnconfirmed, type KeyedCommand } from './batch';
import type { Command, Verdict } from './command';
import { KeyQueue } from './key-queue';

/** A command that finds new keys this often is making them up as it goes. */
const MAX_RESTARTS = 64;

interface Waiting extends KeyedCommand {
  restarts: number;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * The one way to change money, and all that must stay in step with it. Commands that wait at the
 * same moment and share no key commit together. There is no timer, so an idle node adds no delay.
 */
export class Runner {
  readonly #queue = new KeyQueue<Waiting>();
  #batchesUnderWay = 0;
  #dispatchIsDue = false;

  constructor(private readonly platform: Platform) {}

  get waitingCommands(): number {
    return this.#queue.length;
  }

  /** Resolves with the command's result, or rejects with its refusal, after the commit. */
  run<Result>(command: Command<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const waiting = { command, keys: new Set(command.keys), restarts: 0, resolve, reject };
      if (!this.#queue.hasRoomFor(waiting)) refuse('overloaded');
      this.#queue.add(waiting, 'last');
      this.#dispatchSoon();
    });
  }

  #dispatchSoon(): void {
    if (this.#dispatchIsDue) return;
    this.#dispatchIsDue = true;
    setImmediate(() => {
      this.#dispatchIsDue = false;
      this.#dispatch();
    });
  }

  #dispatch(): void {
    while (this.#batchesUnderWay < this.platform.driver.parallelTransactions) {
      const batch = this.#queue.takeBatch();
      if (batch.length === 0) return;
      this.#batchesUnderWay++;
      void this.#commit(batch).finally(() => {
        this.#batchesUnderWay--;
        this.#queue.release(batch);
        this.#dispatchSoon();
      });
    }
  }

  async #commit(batch: Waiting[], { isLastTry = false } = {}): Promise<void> {
    let decided;
    try {
      decided = await commitBatch(this.platform, batch);
    } catch (error) {
      return isLastTry ? batch[0]?.reject(error) : this.#recover(batch, error);
    }
    this.platform.live.publish(decided.flatMap(([, { changes }]) => changes?.announcements ?? []));
    if (decided.some(([, { changes }]) => changes?.hasDueJobs)) this.platform.jobs.wake();
    for (const [waiting, { verdict }] of decided) this.#answer(waiting, verdict);
  }

  /** Runs each command again alone, so that one bad command fails nobody else. */
  async #recover(batch: Waiting[], error: unknown): Promise<void> {
    await Promise.all(
      batch.map(async (waiting) => {
        const mightHappenTwice = error instanceof CommitUnconfirmed && !waiting.command.once;
        if (mightHappenTwice) waiting.reject(error);
        else await this.#commit([waiting], { isLastTry: true });
      })
    );
  }

  #answer(waiting: Waiting, verdict: Verdict): void {
    if ('result' in verdict) return waiting.resolve(verdict.result);
    if ('refusal' in verdict) return waiting.reject(verdict.refusal);
    if (waiting.restarts === MAX_RESTARTS)
      return waiting.reject(new Error('The keys never settle'));
    const keys = new Set([...waiting.keys, ...verdict.missingKeys]);
    this.#queue.add({ ...waiting, keys, restarts: waiting.restarts + 1 }, 'first');
  }
}
