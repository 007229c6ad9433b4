import type { Message } from '@wallet/contract';

import { useCountdown } from '@/hooks/shared/use-countdown';
import { serverNow } from '@/lib/server-clock';

/** The server's time. It ticks for a pending card, which so expires on screen at its deadline. */
export function useCardClock({ moneyStatus, expiresAt }: Message) {
  const secondsLeft = useCountdown(moneyStatus === 'pending' ? expiresAt : null);
  return { secondsLeft, now: serverNow() };
}
