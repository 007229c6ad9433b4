import type { SplitGroup } from '@wallet/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { dateText, wonText } from '@/lib/format';

const STATUS_TONES = { open: 'caution', settled: 'positive', cancelled: 'neutral' } as const;

interface SplitProgressProps {
  split: SplitGroup;
  large?: boolean;
}

export function SplitProgress({ split, large }: SplitProgressProps) {
  const { t } = useTranslation();
  const { total, shares, status, note, createdAt } = split;
  const paidShares = shares.filter(({ paid }) => paid);
  const unpaid = paidShares.reduce<number>((left, { amount }) => left - amount, total);
  const headcount = t('split.tracker.paid', { paid: paidShares.length, size: shares.length });
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <AppText colour="muted" className="flex-1">
          {note ?? dateText(createdAt, 'dayTime')}
        </AppText>
        <Chip tone={STATUS_TONES[status]} label={t(`split.tracker.statuses.${status}`)} />
      </View>
      <AppText figures variant={large ? 'amount' : 'sum'} className="mb-1">
        {wonText(total)}
      </AppText>
      <ProgressBar label={headcount} value={paidShares.length} max={shares.length} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption">{headcount}</AppText>
        {unpaid > 0 && <AppText variant="caption">{t('split.tracker.unpaid', { unpaid })}</AppText>}
      </View>
    </View>
  );
}
