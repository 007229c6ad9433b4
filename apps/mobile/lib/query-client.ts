import { QueryClient } from '@tanstack/react-query';
import { idField, type LiveEvent } from '@wallet/contract';

import { NoReply } from './refusal';
import { onSessionEnd, useSession } from './session';

const READ_RETRIES = 2;

/** Server data lives here, in memory only. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (failures, error) => error instanceof NoReply && failures < READ_RETRIES },
    // By default a mutation made offline is queued, and its arguments are kept for minutes.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

// Recovering another wallet replaces the session under screens that stay mounted. Clearing tells
// them nothing, so they would go on showing the former member's data.
onSessionEnd(() => {
  if (useSession.getState().token) void queryClient.resetQueries();
  else queryClient.clear();
});

const objectId = idField().required();

/**
 * Reads again every query whose key starts with the topic. Given an id, it leaves out the queries
 * about some other object, which are those keyed `[topic, otherId, …]`.
 */
export async function refresh(topic: LiveEvent['topic'], id?: string): Promise<void> {
  const filters = {
    queryKey: [topic],
    predicate: ({ queryKey: [, subject] }: { queryKey: readonly unknown[] }) =>
      !id || subject === id || !objectId.isValidSync(subject),
  };
  // A first read that is under way may predate the change, and invalidating alone would keep it.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
