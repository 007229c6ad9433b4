import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';

export default function PayTab() {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('tabs.pay')}>
      <StatusView icon="barcode-outline" title={t('common.nothingYet')} />
    </Screen>
  );
}
