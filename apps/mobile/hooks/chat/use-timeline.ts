import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { Message } from '@wallet/contract';

import {
  EMPTY_TIMELINE,
  startTimeline,
  withChanges,
  withMessages,
  withPage,
  type Timeline,
  type TimelinePart,
} from '@/lib/chat/timeline';
import { queryClient } from '@/lib/query-client';
import { listMessages, listOpenCards, listThreadChanges } from '@/services/chat.service';

/** Further behind than this, starting again from the latest page is quicker. */
const MAX_CATCH_UP_PAGES = 10;

const PAGE_READERS = { history: listMessages, openCards: listOpenCards };

const keyOf = (threadId: string | undefined) => ['thread', threadId, 'timeline'];
const known = (threadId: string) => queryClient.getQueryData<Timeline>(keyOf(threadId));

async function readLatest(threadId: string): Promise<Timeline> {
  const started = startTimeline(await listMessages(threadId));
  // Read after the revision is known, so that catching up from it covers these cards too.
  const [changes, open] = await Promise.all([
    listThreadChanges(threadId, started.revision),
    started.cursors.history ? listOpenCards(threadId) : { items: [], next: null },
  ]);
  if (changes.next) return readLatest(threadId);
  return withChanges(withPage(started, 'openCards', null, open), changes.items, changes.thread);
}

/** Reads only what is new or changed, however long the thread and however much of it is here. */
async function catchUp(threadId: string): Promise<Timeline> {
  const before = known(threadId);
  const changed: Message[] = [];
  for (let page = 0, since = before?.revision ?? 0; before && page < MAX_CATCH_UP_PAGES; page++) {
    const { items, next, thread } = await listThreadChanges(threadId, since);
    changed.push(...items);
    if (!next) return withChanges(known(threadId) ?? before, changed, thread);
    since = Number(next);
  }
  return readLatest(threadId);
}

/** A thread's messages. Its key makes every live event and reconnection catch it up. */
export const useTimeline = (threadId: string | undefined) =>
  useQuery({
    queryKey: keyOf(threadId),
    queryFn: threadId ? () => catchUp(threadId) : skipToken,
    placeholderData: keepPreviousData,
    // Merging already keeps what has not changed.
    structuralSharing: false,
  });

/** Shows a message from a reply at once, without waiting for the live event. */
export function keepMessage(message: Message): void {
  queryClient.setQueryData<Timeline>(keyOf(message.threadId), (timeline = EMPTY_TIMELINE) =>
    withMessages(timeline, [message])
  );
}

/** Reads one of a timeline's lists further back, a page at a time. */
export function useOlderPages(threadId: string | undefined, part: TimelinePart) {
  const reading = useMutation({
    async mutationFn() {
      const cursor = threadId && known(threadId)?.cursors[part];
      if (!cursor) return;
      const page = await PAGE_READERS[part](threadId, cursor);
      queryClient.setQueryData<Timeline>(
        keyOf(threadId),
        (timeline) => timeline && withPage(timeline, part, cursor, page)
      );
    },
  });
  const { isPending: busy, error } = reading;
  return { busy, error, read: () => void (busy || reading.mutate()) };
}
