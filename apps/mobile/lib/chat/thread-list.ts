import type { Thread } from '@wallet/contract';

/** What one read found of a thread. */
export interface ThreadSighting {
  id: string;
  /** Absent once it has been merged into another. */
  thread?: Thread;
  /** Rises with each read that starts. Every change starts one, so the highest is never stale. */
  turn: number;
}

/** Message ids are ordered by time. */
const placeOf = (thread?: Thread) => thread?.lastMessage.id ?? '';

/**
 * The pages read so far, brought up to date by the threads that have been read singly since. One
 * that belongs below the last page waits for its own, so that the list has no holes.
 */
export function mergeThreads(
  paged: ThreadSighting[],
  single: ThreadSighting[],
  hasMorePages: boolean
): Thread[] {
  const latest = new Map<string, ThreadSighting>();
  for (const sighting of [...paged, ...single]) {
    if (sighting.turn > (latest.get(sighting.id)?.turn ?? 0)) latest.set(sighting.id, sighting);
  }
  const lowestPlace = hasMorePages ? placeOf(paged.at(-1)?.thread) : '';
  return [...latest.values()]
    .flatMap(({ thread }) => (thread && placeOf(thread) >= lowestPlace ? thread : []))
    .sort((one, other) => (placeOf(one) < placeOf(other) ? 1 : -1));
}

/** A thread that moves to the top is a new row, so the list never scrolls up after it. */
export const listed = (thread: Thread) => ({ id: placeOf(thread), thread });
export type ListedThread = ReturnType<typeof listed>;
