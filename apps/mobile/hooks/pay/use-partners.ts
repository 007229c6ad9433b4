import { keepPreviousData } from '@tanstack/react-query';
import type { MerchantCategory } from '@wallet/contract';
import { useState } from 'react';

import { useOnline } from '@/hooks/shared/use-online';
import { usePagedQuery } from '@/hooks/shared/use-paged-query';
import { listPartners } from '@/services/pay.service';

export function usePartners() {
  const [category, setCategory] = useState<MerchantCategory>();
  // The last category's rows stay until the next arrive, or the page would jump under the finger.
  const placeholderData = useOnline() ? keepPreviousData : undefined;
  const partners = usePagedQuery(
    ['partners', category],
    (cursor) => listPartners({ category, cursor }),
    { placeholderData }
  );
  return { category, setCategory, partners };
}
