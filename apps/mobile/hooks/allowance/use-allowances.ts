import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/shared/use-paged-query';
import { listAllowances, readAllowance } from '@/services/allowance.service';

/** Stands in the route for an allowance that has no id yet. */
export const UNSCHEDULED = 'new';

export const useAllowances = () => usePagedQuery(['allowances', 'active'], listAllowances);

/** Never from an earlier visit, as a form starts from the first copy that it is given. */
export const useAllowance = (id: string) =>
  useQuery({ queryKey: ['allowances', id], queryFn: () => readAllowance(id), gcTime: 0 });
