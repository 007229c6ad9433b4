import type { Notice, NoticeKind } from '@wallet/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { IconCircle, type IconName } from '@/components/shared/Icon';
import { PagedList } from '@/components/shared/PagedList';
import { PressableCard } from '@/components/shared/PressableCard';
import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';
import { useMarkReadOnLeaving, useNotices } from '@/hooks/wallet/use-notices';
import { dateText } from '@/lib/format';
import type { Tone } from '@/theme/tones';

const receipt = (id: string) => `/history/${id}`;
const thread = (id: string) => `/chat/${id}`;
const allowances = () => '/allowance';

const KINDS: Record<NoticeKind, { icon: IconName; tone: Tone; opens: (id: string) => string }> = {
  topup_done: { icon: 'checkmark', tone: 'positive', opens: receipt },
  topup_failed: { icon: 'close', tone: 'danger', opens: receipt },
  topup_reversed: { icon: 'arrow-undo-outline', tone: 'caution', opens: receipt },
  hold_refunded: { icon: 'arrow-undo-outline', tone: 'brand', opens: thread },
  card_reminder: { icon: 'chatbubble-ellipses-outline', tone: 'accent', opens: thread },
  allowance_failed: { icon: 'calendar-outline', tone: 'caution', opens: allowances },
  allowance_skipped: { icon: 'calendar-outline', tone: 'danger', opens: allowances },
};

interface NoticeCardProps {
  notice: Notice;
}

function NoticeCard({
  notice: { kind, amount, cause, subjectId, unread, createdAt },
}: NoticeCardProps) {
  const { t } = useTranslation();
  const { icon, tone, opens } = KINDS[kind];
  const because = t(`wallet.notices.causes.${cause}`, { defaultValue: '' });
  return (
    <PressableCard onPress={() => router.push(opens(subjectId))} className="flex-row gap-3 p-4">
      <IconCircle name={icon} tone={tone} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="row">{t(`wallet.notices.${kind}.title`)}</AppText>
          {unread && <Chip tone="accent" label={t('wallet.notices.unread')} />}
        </View>
        <AppText>{`${because} ${t(`wallet.notices.${kind}.body`, { amount })}`.trim()}</AppText>
        <AppText variant="caption">{dateText(createdAt, 'dayTime')}</AppText>
      </View>
    </PressableCard>
  );
}

const renderNotice = (notice: Notice) => <NoticeCard notice={notice} />;

export function NoticesScreen() {
  const { t } = useTranslation();
  const { notices, newestUnreadId } = useNotices();
  useMarkReadOnLeaving(newestUnreadId);
  return (
    <Screen title={t('wallet.notices.title')} scroll={false}>
      <PagedList
        query={notices}
        renderItem={renderNotice}
        empty={
          <StatusView
            icon="notifications-outline"
            title={t('wallet.notices.empty')}
            message={t('wallet.notices.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
