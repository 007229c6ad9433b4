import type { Transaction } from '@wallet/contract';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { SummaryRow } from '@/components/shared/Summary';
import { useTransaction } from '@/hooks/wallet/use-history';
import { useWallet } from '@/hooks/wallet/use-wallet';
import { wonText } from '@/lib/format';
import { goBack } from '@/lib/navigation';

import { TransactionReceipt } from '../history/TransactionReceipt';

interface TopUpResultScreenProps {
  started: Transaction;
  onAgain: () => void;
}

/** Pending until the provider answers, and then the receipt. */
export function TopUpResultScreen({ started, onAgain }: TopUpResultScreenProps) {
  const { t } = useTranslation();
  const line = useTransaction(started.id).data ?? started;
  const wallet = useWallet().data;
  const failed = line.status === 'failed' || line.status === 'reversed';
  return (
    <Screen
      title={t('wallet.topUp.title')}
      footer={
        <>
          {failed && <Button label={t('wallet.topUp.again')} onPress={onAgain} />}
          <Button
            variant={line.status === 'done' ? 'main' : 'outline'}
            label={t(line.status === 'done' ? 'common.done' : 'common.close')}
            onPress={goBack}
          />
        </>
      }>
      <TransactionReceipt line={line}>
        {line.status === 'done' && wallet && (
          <SummaryRow label={t('common.balance')} value={wonText(wallet.balance)} />
        )}
      </TransactionReceipt>
    </Screen>
  );
}
