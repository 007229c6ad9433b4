import { useQuery } from '@tanstack/react-query';

import { readWallet } from '@/services/wallet.service';

/** The live balance and totals. `data` is absent while unknown, which must never show as 0. */
export const useWallet = () => useQuery({ queryKey: ['wallet'], queryFn: readWallet });
