import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { QueryView } from '@/components/shared/QueryView';
import { RowGroup } from '@/components/shared/RowGroup';
import { useRecentTransactions } from '@/hooks/wallet/use-history';

import { TransactionRow } from '../history/TransactionRow';

export function RecentTransactions() {
  const { t } = useTranslation();
  const recent = useRecentTransactions();
  return (
    <RowGroup
      title={t('wallet.home.recent')}
      action={
        <Button
          compact
          variant="link"
          label={t('wallet.home.allHistory')}
          onPress={() => router.push('/history')}
        />
      }>
      <QueryView query={recent}>
        {(lines) =>
          lines.length === 0 ? (
            <AppText colour="muted" className="px-6 py-8 text-center">
              {t('wallet.history.emptyHint')}
            </AppText>
          ) : (
            lines.map((line) => <TransactionRow key={line.id} line={line} when="day" />)
          )
        }
      </QueryView>
    </RowGroup>
  );
}
