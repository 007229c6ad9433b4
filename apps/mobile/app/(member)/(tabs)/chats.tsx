import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';

export default function ChatsTab() {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('tabs.chats')}>
      <StatusView icon="chatbubble-ellipses-outline" title={t('common.nothingYet')} />
    </Screen>
  );
}
