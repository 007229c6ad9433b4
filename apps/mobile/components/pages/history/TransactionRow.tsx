import type { HistoryLine } from '@wallet/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Row } from '@/components/shared/Row';
import { dateText } from '@/lib/format';
import { TONES } from '@/theme/tones';

import { lookOf } from './transaction-look';

interface TransactionRowProps {
  line: HistoryLine;
  /** Under a day's heading the time is enough. */
  when: 'day' | 'time';
}

export function TransactionRow({ line, when }: TransactionRowProps) {
  const { t } = useTranslation();
  const { icon, tone, party, colour, figure, statusTone } = lookOf(line);
  const type = t(`wallet.history.types.${line.type}`);
  return (
    <Row
      icon={icon}
      tone={tone}
      title={party ?? type}
      caption={`${type} · ${dateText(line.createdAt, when)}`}
      onPress={() => router.push(`/history/${line.id}`)}
      trailing={
        <View className="items-end gap-0.5">
          <AppText variant="row" weight="bold" colour={colour} figures>
            {figure}
          </AppText>
          {line.status !== 'done' && (
            <AppText variant="caption" weight="semibold" colour={TONES[statusTone].ink}>
              {t(`wallet.history.statuses.${line.status}`)}
            </AppText>
          )}
        </View>
      }
    />
  );
}
