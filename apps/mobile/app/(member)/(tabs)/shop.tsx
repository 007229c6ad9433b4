import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';

export default function ShopTab() {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('tabs.shop')}>
      <StatusView icon="gift-outline" title={t('common.nothingYet')} />
    </Screen>
  );
}
