import { SECOND_MS } from '@wallet/contract';
import { Mutex } from 'async-mutex';

import type { MovableClock } from './clock';
import { ALL_NODES } from './live-events';
import type { Platform } from './platform';

export type AdvanceClock = (seconds: number) => Promise<Date>;

/**
 * Keeps a movable clock in step with the other nodes, and returns the way to move it. Moving it
 * stops at each due time in order, so that jobs see the times that they would have seen.
 */
export async function enableTimeTravel(
  clock: MovableClock,
  { jobs, sweeper, live, log }: Pick<Platform, 'jobs' | 'sweeper' | 'live' | 'log'>
): Promise<AdvanceClock> {
  const catchUp = () =>
    void clock.catchUp().catch((err: unknown) => log.warn({ err }, 'clock not read'));
  live.subscribe(ALL_NODES, catchUp);
  live.onGap(catchUp);
  await clock.catchUp();

  async function raiseOffsetTo(offsetMs: number) {
    await clock.raiseOffsetTo(offsetMs);
    live.publish([[ALL_NODES, 'clock']]);
  }

  const turn = new Mutex();
  return (seconds) =>
    turn.runExclusive(async () => {
      const finalOffsetMs = clock.offsetMs + seconds * SECOND_MS;
      let dueAt = await jobs.drain();
      while (clock.offsetMs < finalOffsetMs) {
        await raiseOffsetTo(Math.min(finalOffsetMs, (dueAt?.getTime() ?? Infinity) - Date.now()));
        dueAt = await jobs.drain();
      }
      await sweeper.sweep();
      return clock.now();
    });
}
