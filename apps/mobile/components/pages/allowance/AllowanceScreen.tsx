import type { Allowance } from '@wallet/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';
import { UNSCHEDULED, useAllowance } from '@/hooks/allowance/use-allowances';

import { AllowanceFormScreen } from './AllowanceFormScreen';

function StoredAllowance({ id }: Pick<Allowance, 'id'>) {
  const { t } = useTranslation();
  const stored = useAllowance(id);
  if (stored.data?.active) return <AllowanceFormScreen edited={stored.data} />;
  return (
    <Screen title={t('allowance.edit')}>
      <QueryView query={stored}>
        {() => (
          <StatusView
            icon="calendar-outline"
            tone="neutral"
            title={t('refusals.allowance_ended')}
          />
        )}
      </QueryView>
    </Screen>
  );
}

/** One route serves both adding and editing, which keeps the form off the web's first screen. */
export function AllowanceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === UNSCHEDULED ? <AllowanceFormScreen /> : <StoredAllowance id={id} />;
}
