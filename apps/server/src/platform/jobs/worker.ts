import { EventEmitter, once } from 'node:events';

import { after, HOUR_MS, SECOND_MS } from '@wallet/contract';
import { sql } from 'kysely';

import { newCase } from '../cases';
import type { Clock } from '../clock';
import type { Db, Row } from '../database/tables';
import type { Log } from '../log';
import type { Job, JobHandling } from './job';

const POLL_MS = 500;
/** Longer than any gateway's time-out, so that a job is taken again only from a dead node. */
const LEASE_SECONDS = 30;
const DEFAULT_CONCURRENCY = 128;
const ATTEMPTS_BEFORE_CASE = 5;

const retryDelayMs = (attempts: number) => Math.min(2 ** attempts * SECOND_MS, HOUR_MS);

/** Each kind has its own room, so that a slow gateway holds up no refund. */
interface Lane {
  handling: JobHandling<unknown>;
  room: number;
}

/** Claims due jobs by a committed lease, runs them, and deletes or postpones them. */
export class JobWorker {
  readonly #lanes = new Map<string, Lane>();
  readonly #running = new Set<Promise<void>>();
  readonly #turns = new EventEmitter<{ done: [] }>().setMaxListeners(0);
  #finishedIds: string[] = [];
  #loop?: Promise<void>;
  #stopped = false;
  #wake = () => {};

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly log: Log
  ) {}

  handle<Payload>(job: Job<Payload>, handling: JobHandling<Payload>): void {
    this.#lanes.set(job.kind, { handling, room: handling.concurrency ?? DEFAULT_CONCURRENCY });
  }

  start(): void {
    this.#loop = this.#work();
  }

  /** Looks for due jobs now instead of at the next poll. */
  wake(): void {
    this.#wake();
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    this.wake();
    await this.#loop;
    await Promise.all(this.#running);
    await this.#deleteFinished().catch(this.#report);
  }

  async nextDueAt(): Promise<Date | null> {
    const { rows } = await sql<{ dueAt: Date | null }>`
      select min((select min(due_at) from jobs where jobs.kind = handled.kind)) as due_at
      from unnest(${[...this.#lanes.keys()]}::text[]) handled (kind)`.execute(this.db);
    return rows[0]?.dueAt ?? null;
  }

  /** Resolves once no job is due on any node, with the time at which the next will be. */
  async drain(): Promise<Date | null> {
    for (;;) {
      const dueAt = await this.nextDueAt();
      if (this.#stopped) return null;
      if (!dueAt || dueAt > this.clock.now()) return dueAt;
      const turnDone = once(this.#turns, 'done');
      this.wake();
      await turnDone;
      await Promise.all(this.#running);
    }
  }

  async #work(): Promise<void> {
    while (!this.#stopped) {
      const woken = new Promise<void>((resolve) => (this.#wake = resolve));
      const poll = setTimeout(this.#wake, POLL_MS);
      await this.#takeTurn().catch(this.#report);
      this.#turns.emit('done');
      await woken;
      clearTimeout(poll);
      // The embedded database answers without I/O, so requests get their turn only if we yield.
      await new Promise(setImmediate);
    }
    this.#turns.emit('done');
  }

  async #takeTurn(): Promise<void> {
    await this.#deleteFinished();
    for (const job of await this.#claim()) {
      const lane = this.#lanes.get(job.kind);
      if (!lane) continue;
      lane.room--;
      const running = this.#run(job, lane.handling)
        .catch(this.#report)
        .finally(() => {
          lane.room++;
          this.#running.delete(running);
          this.wake();
        });
      this.#running.add(running);
    }
  }

  async #claim(): Promise<Row<'jobs'>[]> {
    const wanted = [...this.#lanes].map(([kind, { room }]) => ({ kind, room }));
    const { rows } = await sql<Row<'jobs'>>`
      update jobs
      set attempts = attempts + 1, leased_until = now() + make_interval(secs => ${LEASE_SECONDS})
      where id = any(array(
        select due.id
        from json_to_recordset(${JSON.stringify(wanted)}::text::json) wanted (kind text, room int),
        lateral (
          select id from jobs
          where kind = wanted.kind and due_at <= ${this.clock.now()}
            and (leased_until is null or leased_until < now())
          order by due_at limit wanted.room for update skip locked
        ) due
      ))
      returning *`.execute(this.db);
    return rows;
  }

  async #run(job: Row<'jobs'>, handling: JobHandling<unknown>): Promise<void> {
    try {
      await handling.run(job.payload);
    } catch (err) {
      this.log.warn({ err, job: job.kind, attempts: job.attempts }, 'job failed');
      const { giveUp } = handling;
      if (!giveUp || job.attempts < giveUp.afterAttempts) return this.#postpone(job, !giveUp);
      await giveUp.run?.(job.payload);
    }
    this.#finishedIds.push(job.id);
  }

  async #postpone({ id, kind, attempts }: Row<'jobs'>, mustFinish: boolean): Promise<void> {
    const now = this.clock.now();
    if (mustFinish && attempts >= ATTEMPTS_BEFORE_CASE) {
      const stuck = newCase({ kind: 'stuck_job', memberId: null, details: { job: kind } }, now);
      await this.db
        .insertInto('cases')
        .values({ ...stuck, id })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    await this.db
      .updateTable('jobs')
      .set({ dueAt: after(now, retryDelayMs(attempts)), leasedUntil: null })
      .where('id', '=', id)
      .execute();
  }

  async #deleteFinished(): Promise<void> {
    const ids = this.#finishedIds.splice(0);
    if (ids.length > 0) await sql`delete from jobs where id = any(${ids}::uuid[])`.execute(this.db);
  }

  readonly #report = (err: unknown) => this.log.error({ err }, 'job worker failed');
}
