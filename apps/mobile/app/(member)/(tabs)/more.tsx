import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';

export default function MoreTab() {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('tabs.more')}>
      <StatusView icon="grid-outline" title={t('common.nothingYet')} />
    </Screen>
  );
}
