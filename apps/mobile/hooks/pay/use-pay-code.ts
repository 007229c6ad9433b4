import { skipToken, useQuery } from '@tanstack/react-query';
import { routes, SECOND_MS, type PayToken } from '@wallet/contract';
import { useEffect, useState } from 'react';

import { useMoneyAction } from '@/hooks/money/use-money-action';
import { useCountdown } from '@/hooks/shared/use-countdown';
import { refresh } from '@/lib/query-client';
import { readPayToken } from '@/services/pay.service';

/** A live event can be lost, so an open code is also polled. */
const POLL_MS = 2 * SECOND_MS;

/** The member's one-time code, from the PIN to its approval or expiry. */
export function usePayCode() {
  const [token, setToken] = useState<PayToken>();
  const action = useMoneyAction(routes.issuePayToken, { onDone: setToken });
  const secondsLeft = useCountdown(token?.expiresAt);
  const { data: { status = 'open', receipt } = {} } = useQuery({
    queryKey: ['payment', token?.id],
    queryFn: token ? () => readPayToken(token.id) : skipToken,
    refetchInterval: ({ state: { data } }) => (!data || data.status === 'open') && POLL_MS,
  });

  // If it was a poll that saw the approval, no event has told the balance.
  useEffect(() => {
    if (status === 'paid') void refresh('wallet');
  }, [status]);

  const isOpen = status === 'open' && secondsLeft > 0;
  return {
    action,
    /** Absent unless a till would take it. */
    code: isOpen ? token?.code : undefined,
    expired: token !== undefined && !isOpen,
    secondsLeft,
    receipt,
    ask: () => action.review({}),
    forget: () => setToken(undefined),
  };
}

export type PayCode = ReturnType<typeof usePayCode>;
