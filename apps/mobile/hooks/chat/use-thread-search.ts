import { keepPreviousData } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/shared/use-paged-query';
import { listed } from '@/lib/chat/thread-list';
import { searchThreads } from '@/services/chat.service';

/** The threads that match. The last results stay up while the next letter is looked for. */
export const useThreadSearch = (query: string) =>
  usePagedQuery(
    ['thread', 'search', query],
    async (cursor) => {
      const { items, next } = await searchThreads(query, cursor);
      return { items: items.map(listed), next };
    },
    { enabled: query !== '', placeholderData: keepPreviousData }
  );
