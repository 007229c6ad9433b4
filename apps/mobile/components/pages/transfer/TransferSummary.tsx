import type { Counterpart } from '@wallet/contract';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { inManUnits, wonText } from '@/lib/format';
import { currentLanguage } from '@/lib/i18n';

import { PersonRow } from '../people/PersonRow';

interface TransferSummaryProps {
  counterpart: Counterpart;
  amount: number;
  note?: string | null;
}

/** Who and how much, above the PIN. */
export function TransferSummary({ counterpart, amount, note }: TransferSummaryProps) {
  const [figure, spoken] = [wonText(amount), inManUnits(amount)];
  return (
    <View className="rounded-card bg-inset">
      <PersonRow counterpart={counterpart} />
      <View className="mx-4 overflow-hidden border-t border-inactive py-3 short:py-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText variant="sum">{figure}</AppText>
          {currentLanguage() === 'ko' && spoken !== figure && (
            <AppText colour="muted">{spoken}</AppText>
          )}
        </View>
        {note ? (
          <AppText colour="muted" numberOfLines={2}>
            {note}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
