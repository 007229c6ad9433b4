import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/shared/use-announcement';
import { useOnline } from '@/hooks/shared/use-online';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const notice = useOnline() ? null : t('common.offline');
  useAnnouncement(notice);
  if (!notice) return null;
  return (
    <View role="alert" aria-live="polite" className="bg-cautionWash" style={{ paddingTop: top }}>
      <View className="flex-row items-center justify-center gap-2 px-4 py-2.5">
        <Icon name="cloud-offline-outline" size={18} colour="caution" />
        <AppText weight="semibold" colour="caution" className="shrink">
          {notice}
        </AppText>
      </View>
    </View>
  );
}
