import type { PaymentReceipt } from '@wallet/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { SummaryRow } from '@/components/shared/Summary';
import { usePointsCard } from '@/hooks/pay/use-points-card';
import { useTransaction } from '@/hooks/wallet/use-history';
import { useWallet } from '@/hooks/wallet/use-wallet';
import { wonText } from '@/lib/format';
import { serverNow } from '@/lib/server-clock';

import type { ShownLine } from '../history/transaction-look';
import { TransactionReceipt } from '../history/TransactionReceipt';

/** Shown at once, until History's own line arrives with the exact time. */
const lineOf = (receipt: PaymentReceipt): ShownLine => ({
  ...receipt,
  type: 'payment',
  status: 'done',
  label: receipt.merchantName,
  createdAt: serverNow().toISOString(),
});

interface ApprovalScreenProps {
  receipt: PaymentReceipt;
  onClose: () => void;
}

export function ApprovalScreen({ receipt, onClose }: ApprovalScreenProps) {
  const { t } = useTranslation();
  const line = useTransaction(receipt.transactionId).data ?? lineOf(receipt);
  const wallet = useWallet();
  const linkedSince = Boolean(usePointsCard().data?.last4);
  const offersCard = receipt.suggestPointsCard && !linkedSince;
  return (
    <Screen
      tab
      title={t('tabs.pay')}
      gutter="list"
      footer={
        <View className="flex-row flex-wrap gap-2">
          {offersCard && (
            <Button
              variant="outline"
              label={t('pay.points.link')}
              onPress={() => router.push('/points-card')}
              className="max-w-full grow"
            />
          )}
          <Button label={t('common.done')} onPress={onClose} className="grow" />
        </View>
      }>
      {/* With no button in it, a keyboard could not otherwise scroll it. */}
      <View tabIndex={0}>
        <TransactionReceipt line={line}>
          {wallet.isSuccess && wallet.isFetchedAfterMount && (
            <SummaryRow label={t('common.balance')} value={wonText(wallet.data.balance)} />
          )}
        </TransactionReceipt>
      </View>
      {offersCard && <Banner tone="accent" icon="star" message={t('pay.points.prompt')} />}
    </Screen>
  );
}
