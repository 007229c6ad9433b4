import { useQuery } from '@tanstack/react-query';
import {
  MAX_SOURCE_LABEL_CHARACTERS,
  proseField,
  routes,
  type FundingKind,
  type FundingSource,
} from '@wallet/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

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

const sourceFormSchema = routes.linkFundingSource.body.shape({
  label: proseField(MAX_SOURCE_LABEL_CHARACTERS),
});

export function useLinkSourceForm(onLinked: (source: FundingSource) => void) {
  const { t } = useTranslation();
  const form = useCheckedForm(sourceFormSchema, {
    kind: 'card' as FundingKind,
    number: '',
    label: '',
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const link = form.submit(async (body) => {
    const label = body.label || t(`wallet.sources.${body.kind}.name`);
    const source = await linkFundingSource({ ...body, label });
    await queryClient.invalidateQueries({ queryKey });
    onLinked(source);
  });
  return { form, kind, link };
}
