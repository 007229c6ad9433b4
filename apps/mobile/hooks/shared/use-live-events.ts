import type { LiveEvent } from '@wallet/contract';
import { useEffect, useEffectEvent } from 'react';

import { listenLive, type LiveListener } from '@/lib/live-events';

/** Hears raw events. A query whose key starts with the topic is refreshed without this. */
export function useLiveEvents(listener: LiveListener): void {
  const onEvent = useEffectEvent((event: LiveEvent) => listener.onEvent?.(event));
  const onCatchUp = useEffectEvent(() => listener.onCatchUp?.());
  useEffect(
    () => listenLive({ onEvent: (event) => onEvent(event), onCatchUp: () => onCatchUp() }),
    []
  );
}
