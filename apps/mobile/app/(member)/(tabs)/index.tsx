import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';

export default function HomeTab() {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('tabs.home')}>
      <StatusView icon="wallet-outline" title={t('common.nothingYet')} />
    </Screen>
  );
}
