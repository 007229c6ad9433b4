import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { SupportButton } from '@/components/shared/SupportButton';
import { useLocked } from '@/hooks/session/use-me';
import { useTransaction } from '@/hooks/wallet/use-history';

import { TransactionReceipt } from './TransactionReceipt';

export function TransactionScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const transaction = useTransaction(id);
  const locked = useLocked();
  const { threadId, messageId } = transaction.data ?? {};
  const openCard = () => router.push(`/chat/${threadId}?card=${messageId}`);
  return (
    <Screen
      title={t('wallet.receipt.title')}
      footer={
        threadId && !locked ? (
          <Button
            icon="chatbubble-ellipses-outline"
            label={t('wallet.receipt.openCard')}
            onPress={openCard}
          />
        ) : null
      }>
      <QueryView query={transaction}>{(line) => <TransactionReceipt line={line} />}</QueryView>
      <SupportButton compact variant="quiet" />
    </Screen>
  );
}
