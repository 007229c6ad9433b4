import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS, type Transaction, type TransactionType } from '@wallet/contract';
import { useEffect } from 'react';

import { usePagedQuery } from '@/hooks/shared/use-paged-query';
import { refresh } from '@/lib/query-client';
import { serverNow } from '@/lib/server-clock';
import { listTransactions, readTransaction } from '@/services/wallet.service';

const RECENT_TRANSACTIONS = 5;
const POLL_MS = { atFirst: 2 * SECOND_MS, later: 20 * SECOND_MS };

const pendingTopUp = (lines: (Transaction | undefined)[] = []) =>
  lines.find((line) => line?.type === 'topup' && line.status === 'pending');

/** A live event can be lost, so a pending top-up is also polled. Most settle within seconds. */
function pollInterval(pending: Transaction | undefined): number | false {
  if (!pending) return false;
  const ageMs = serverNow().getTime() - Date.parse(pending.createdAt);
  return ageMs < MINUTE_MS ? POLL_MS.atFirst : POLL_MS.later;
}

/** If it was a poll that saw the top-up settle, no event has told the balance. */
function useBalanceAfter(pending: Transaction | undefined) {
  const id = pending?.id;
  useEffect(() => (id ? () => void refresh('wallet') : undefined), [id]);
}

export function useRecentTransactions() {
  const recent = useQuery({
    queryKey: ['wallet', 'recent'],
    queryFn: async () => (await listTransactions()).items.slice(0, RECENT_TRANSACTIONS),
    refetchInterval: ({ state }) => pollInterval(pendingTopUp(state.data)),
  });
  useBalanceAfter(pendingTopUp(recent.data));
  return recent;
}

export function useTransaction(id: string) {
  const line = useQuery({
    queryKey: ['wallet', 'transaction', id],
    queryFn: () => readTransaction(id),
    refetchInterval: ({ state }) => pollInterval(pendingTopUp([state.data])),
  });
  useBalanceAfter(pendingTopUp([line.data]));
  return line;
}

export const useHistoryLines = (filter: { type?: TransactionType; month?: string }) =>
  usePagedQuery(['wallet', 'history', filter], (cursor) => listTransactions({ ...filter, cursor }));
