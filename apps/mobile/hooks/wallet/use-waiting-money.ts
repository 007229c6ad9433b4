import { useQuery } from '@tanstack/react-query';

import { listWaitingMoney } from '@/services/wallet.service';

/** Held transfers that the member can claim. */
export const useWaitingMoney = () =>
  useQuery({ queryKey: ['thread', 'waiting'], queryFn: listWaitingMoney }).data?.items ?? [];
