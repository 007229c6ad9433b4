import type { FundingSource } from '@wallet/contract';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { FilterTabs } from '@/components/shared/FilterTabs';
import { TextField } from '@/components/shared/TextField';
import { useLinkSourceForm } from '@/hooks/wallet/use-funding-sources';

import { SOURCE_ICONS } from './SourceRow';

const KINDS = ['card', 'bank'] as const;

interface LinkSourceFormProps {
  onLinked: (source: FundingSource) => void;
}

export function LinkSourceForm({ onLinked }: LinkSourceFormProps) {
  const { t } = useTranslation();
  const { form, kind, link } = useLinkSourceForm(onLinked);
  return (
    <>
      <FilterTabs
        label={t('wallet.sources.kind')}
        options={KINDS.map((value) => ({ value, label: t(`wallet.sources.${value}.name`) }))}
        value={kind}
        onChange={(chosen) => form.setValue('kind', chosen)}
      />
      <TextField
        control={form.control}
        name="number"
        label={t(`wallet.sources.${kind}.number`)}
        hint={t('wallet.sources.lastFourOnly')}
        icon={SOURCE_ICONS[kind]}
        inputMode="numeric"
        autoComplete={kind === 'card' ? 'cc-number' : 'off'}
        onSubmitEditing={() => form.setFocus('label')}
      />
      <TextField
        control={form.control}
        name="label"
        label={t('wallet.sources.label')}
        placeholder={t(`wallet.sources.${kind}.example`)}
        icon="pricetag-outline"
        autoComplete="off"
        onSubmitEditing={link}
      />
      <Banner tone="danger" message={form.formError} />
      <Button label={t('wallet.sources.link')} busy={form.submitting} onPress={link} />
    </>
  );
}
