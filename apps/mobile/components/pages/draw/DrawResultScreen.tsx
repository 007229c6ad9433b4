import type { Draw, DrawParticipant } from '@wallet/contract';
import { router } from 'expo-router';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { RowGroup } from '@/components/shared/RowGroup';
import { Screen } from '@/components/shared/Screen';
import { useAnnouncement } from '@/hooks/shared/use-announcement';
import { nameOf } from '@/lib/chat/person';
import { wonText } from '@/lib/format';
import { goBack } from '@/lib/navigation';

import { PersonRow } from '../people/PersonRow';

const DrawReel = lazy(async () => ({ default: (await import('../../motion')).DrawReel }));

function Aftermath({ counterpart, threadId }: DrawParticipant) {
  const { t } = useTranslation();
  return (
    <>
      {counterpart && (
        <RowGroup title={t('draw.requested')}>
          <PersonRow counterpart={counterpart} onPress={() => router.push(`/chat/${threadId}`)} />
        </RowGroup>
      )}
      <AppText variant="caption" className="px-1">
        {t(counterpart ? 'draw.posted' : 'draw.postedOwn')}
      </AppText>
    </>
  );
}

interface DrawResultScreenProps {
  draw: Draw;
}

export function DrawResultScreen({
  draw: { participants, winnerId, amount },
}: DrawResultScreenProps) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const names = participants.map(({ counterpart }) =>
    counterpart ? nameOf(counterpart) : t('split.party.me')
  );
  const pickedAt = participants.findIndex(({ id }) => id === winnerId);
  const payer = participants[pickedAt];
  const result = payer?.counterpart
    ? t('transfer.payer.member', { name: nameOf(payer.counterpart) })
    : t('transfer.payer.viewer');
  const headline = revealed ? result : t('draw.drawing');
  useAnnouncement(headline);

  return (
    <Screen
      title={t('wallet.home.draw')}
      footer={revealed && <Button label={t('common.done')} onPress={goBack} />}>
      <Card padding="roomy" className="gap-2">
        <AppText variant="row" heading={2} aria-live="polite" className="text-center">
          {headline}
        </AppText>
        <AppText variant="amount" className="text-center">
          {wonText(amount)}
        </AppText>
        <Suspense fallback={<View className="h-48" />}>
          <DrawReel names={names} pickedAt={pickedAt} onRest={setRevealed} />
        </Suspense>
      </Card>
      {revealed && payer && <Aftermath {...payer} />}
    </Screen>
  );
}
