import type { SplitShare } from '@wallet/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { DestructiveButton } from '@/components/shared/DestructiveButton';
import { QueryView } from '@/components/shared/QueryView';
import { RowGroup } from '@/components/shared/RowGroup';
import { Screen } from '@/components/shared/Screen';
import { useMoneyBlocked } from '@/hooks/money/use-money-blocked';
import { stopSplit, useSplit } from '@/hooks/split/use-splits';
import { wonText } from '@/lib/format';

import { ParticipantRow } from '../people/ParticipantRow';
import { SplitProgress } from './SplitProgress';

function TrackedShare({ counterpart, amount, paid, moneyStatus, threadId, messageId }: SplitShare) {
  const { t } = useTranslation();
  const waiting = moneyStatus === 'pending';
  return (
    <View testID="share">
      <ParticipantRow
        counterpart={counterpart}
        onPress={threadId ? () => router.push(`/chat/${threadId}?card=${messageId}`) : undefined}
        trailing={
          <View className="items-end gap-1">
            <AppText figures variant="row">
              {wonText(amount)}
            </AppText>
            <Chip
              tone={paid ? 'positive' : waiting ? 'caution' : 'neutral'}
              label={t(
                paid
                  ? 'split.tracker.settledShare'
                  : `transfer.chips.${waiting ? 'requested' : moneyStatus}`
              )}
            />
          </View>
        }
      />
    </View>
  );
}

export function SplitTrackerScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSplit(id);
  const blocked = useMoneyBlocked();
  return (
    <Screen title={t('split.tracker.title')} gutter="list">
      <QueryView query={query}>
        {(split) => (
          <>
            <Card padding="roomy">
              <SplitProgress large split={split} />
            </Card>
            <RowGroup title={t('split.tracker.shares')}>
              {split.shares.map((share) => (
                <TrackedShare key={share.messageId ?? share.userId} {...share} />
              ))}
            </RowGroup>
            {split.status === 'open' && (
              <DestructiveButton
                label={t('split.tracker.stop')}
                question={t('split.tracker.stopTitle')}
                consequence={t('split.tracker.stopMessage')}
                disabled={blocked}
                onConfirm={() => stopSplit(id)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
