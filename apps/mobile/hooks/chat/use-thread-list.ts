import { useMemo, useState } from 'react';

import { useLiveEvents } from '@/hooks/shared/use-live-events';
import { usePagedQuery, type PagedQuery } from '@/hooks/shared/use-paged-query';
import {
  listed,
  mergeThreads,
  type ListedThread,
  type ThreadSighting,
} from '@/lib/chat/thread-list';
import { queryClient } from '@/lib/query-client';
import { isRefusal } from '@/lib/refusal';
import { listThreads, readThread } from '@/services/chat.service';

// Not under the live topic: an event would then read every page again, where one thread will do.
const queryKey = ['thread-pages'];

let lastTurn = 0;

async function sightPage(cursor?: string) {
  const turn = ++lastTurn;
  const { items, next } = await listThreads(cursor);
  return { items: items.map((thread) => ({ id: thread.id, thread, turn })), next };
}

async function readPagesAgain() {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** The member's threads, latest first, kept live. */
export function useThreadList(): PagedQuery<ListedThread> {
  const pages = usePagedQuery(queryKey, sightPage);
  const [single, setSingle] = useState<Record<string, ThreadSighting>>({});

  async function sight(id: string) {
    const sighting: ThreadSighting = { id, turn: ++lastTurn };
    try {
      sighting.thread = await readThread(id);
    } catch (error) {
      if (!isRefusal(error, 'not_found')) return readPagesAgain();
    }
    setSingle((seen) =>
      (seen[id]?.turn ?? 0) > sighting.turn ? seen : { ...seen, [id]: sighting }
    );
  }
  useLiveEvents({
    onEvent: ({ topic, id }) => void (topic === 'thread' && id && sight(id)),
    onCatchUp: readPagesAgain,
  });

  const { data: paged, hasNextPage } = pages;
  const data = useMemo(
    () => paged && mergeThreads(paged, Object.values(single), hasNextPage).map(listed),
    [paged, single, hasNextPage]
  );
  return { ...pages, data } as PagedQuery<ListedThread>;
}
