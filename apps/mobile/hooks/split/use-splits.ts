import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/shared/use-paged-query';
import { refresh } from '@/lib/query-client';
import { cancelSplit, listSplits, readSplit } from '@/services/split.service';

export const useSplits = () => usePagedQuery(['split', 'all'], listSplits);

export const useSplit = (id: string) =>
  useQuery({ queryKey: ['split', id], queryFn: () => readSplit(id) });

export async function stopSplit(id: string): Promise<void> {
  await cancelSplit(id);
  await refresh('split', id);
}
