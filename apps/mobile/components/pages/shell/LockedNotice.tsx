import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { StatusView } from '@/components/shared/StatusView';
import { SupportButton } from '@/components/shared/SupportButton';
import { useMe } from '@/hooks/session/use-me';
import { openProof } from '@/lib/proof-navigation';

const LIFTED_FIRST = ['pin', 'owner'] as const;

/** Says that the wallet is locked, and offers all that a locked member can still do. */
export function LockedNotice() {
  const { t } = useTranslation();
  const reasons = useMe().data?.lockReasons ?? [];
  const reason = LIFTED_FIRST.find((lock) => reasons.includes(lock)) ?? 'operator';
  return (
    <Card className="gap-2">
      <StatusView
        icon="lock-closed"
        tone="danger"
        title={t('locked.title')}
        message={t(`locked.because.${reason}`)}
      />
      {reason !== 'operator' && (
        <Button
          label={t('locked.unlock')}
          onPress={() => openProof(reason === 'pin' ? 'reset_pin' : 'unlock')}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="outline"
          icon="receipt-outline"
          label={t('locked.history')}
          onPress={() => router.push('/history')}
          className="grow"
        />
        <SupportButton compact className="grow" />
      </View>
    </Card>
  );
}
