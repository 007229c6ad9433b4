import { SECOND_MS } from '@wallet/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useSyncExternalStore } from 'react';

import { serverNow, useClockOffsetMs } from '@/lib/server-clock';

function onTick(tick: () => void) {
  const ticking = setInterval(tick, SECOND_MS / 4);
  const stopFollowingServer = useClockOffsetMs.subscribe(tick);
  return () => {
    clearInterval(ticking);
    stopFollowingServer();
  };
}

/** Whole seconds left until a deadline by the server's clock: 0 once it has passed, or if absent. */
export const useCountdown = (deadline: string | null | undefined): number =>
  useSyncExternalStore(onTick, () =>
    deadline
      ? Math.max(0, differenceInSeconds(deadline, serverNow(), { roundingMethod: 'ceil' }))
      : 0
  );
