import { useQuery } from '@tanstack/react-query';
import { routes, type FundingKind, type FundingSource } from '@wallet/contract';
import { useWatch } from 'react-hook-form';

import { useCheckedForm } from '@/hooks/shared/use-checked-form';
import { queryClient } from '@/lib/query-client';
import {
  linkFundingSource,
  listFundingSources,
  unlinkFundingSource,
} from '@/services/wallet.service';

const queryKey = ['funding-sources'];

export const useFundingSources = () =>
  useQuery({ queryKey, queryFn: listFundingSources, select: ({ items }) => items });

export async function unlinkSource(id: string): Promise<void> {
  await unlinkFundingSource(id);
  await queryClient.invalidateQueries({ queryKey });
}

export function useLinkSourceForm(onLinked: (source: FundingSource) => void) {
  const form = useCheckedForm(routes.linkFundingSource.body, {
    kind: 'card' as FundingKind,
    number: '',
    label: '',
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const link = form.submit(async (body) => {
    const source = await linkFundingSource(body);
    await queryClient.invalidateQueries({ queryKey });
    onLinked(source);
  });
  return { form, kind, link };
}
