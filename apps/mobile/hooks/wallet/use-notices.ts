import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { usePagedQuery } from '@/hooks/shared/use-paged-query';
import { refresh } from '@/lib/query-client';
import { listNotices, markNoticesRead } from '@/services/wallet.service';

export function useNotices() {
  const notices = usePagedQuery(['notices'], listNotices);
  const newest = notices.data?.[0];
  return { notices, newestUnreadId: newest?.unread ? newest.id : undefined };
}

/** Marks notices read as the member leaves, so that the new ones stand out while they look. */
export function useMarkReadOnLeaving(throughId: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!throughId) return;
      // If this fails the bell stays lit, which is all that there is to say.
      return () =>
        void markNoticesRead(throughId).then(
          () => refresh('notices'),
          () => {}
        );
    }, [throughId])
  );
}
