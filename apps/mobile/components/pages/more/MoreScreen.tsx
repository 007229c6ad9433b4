import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { LockedNotice } from '@/components/pages/shell/LockedNotice';
import { AppText } from '@/components/shared/AppText';
import { DestructiveButton } from '@/components/shared/DestructiveButton';
import { Screen } from '@/components/shared/Screen';
import { useLocked } from '@/hooks/session/use-me';
import { logOut } from '@/services/session.service';

import { MoreMenu } from './MoreMenu';

export function MoreScreen() {
  const { t } = useTranslation();
  const locked = useLocked();
  return (
    <Screen tab title={t('tabs.more')} ground="calm" gutter="list">
      {locked ? <LockedNotice /> : <MoreMenu />}
      <DestructiveButton
        icon="log-out-outline"
        label={t('more.logOut.label')}
        question={t('more.logOut.question')}
        consequence={t('more.logOut.message')}
        onConfirm={logOut}
        className="mt-2"
      />
      <AppText variant="caption" className="text-center">
        {t('common.appName')} {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
