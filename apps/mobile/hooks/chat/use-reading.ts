import type { LegendListRef } from '@legendapp/list/react-native';
import type { Thread } from '@wallet/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useOnline } from '@/hooks/shared/use-online';
import { markThreadRead } from '@/services/chat.service';

/** Where the reader is. A thread counts as read only while its latest message is before them. */
export function useReading(thread: Thread | undefined) {
  const [list, attachList] = useState<LegendListRef | null>(null);
  const [atLatest, setAtLatest] = useState(true);
  useEffect(
    () => list?.getState().listen('isWithinMaintainScrollAtEndThreshold', setAtLatest),
    [list]
  );

  const inFront = useIsFocused();
  const online = useOnline();
  const unseen = inFront && online && atLatest && thread?.unread ? thread : undefined;
  useEffect(() => {
    // A mark that is lost is made again at the next catching up.
    if (unseen) markThreadRead(unseen.id, unseen.revision).catch(() => {});
  }, [unseen]);

  return { attachList, atLatest, goToLatest: () => void list?.scrollToEnd({ animated: false }) };
}

export type Reading = ReturnType<typeof useReading>;
