import { TRANSACTION_TYPES, type HistoryLine, type TransactionType } from '@wallet/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { FilterTabs } from '@/components/shared/FilterTabs';
import { GroupHeading } from '@/components/shared/GroupHeading';
import { PagedList } from '@/components/shared/PagedList';
import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';
import { useHistoryLines } from '@/hooks/wallet/use-history';
import { dayHeading } from '@/lib/format';

import { MonthFilter } from './MonthFilter';
import { TransactionRow } from './TransactionRow';

function renderLine(line: HistoryLine, above: HistoryLine | undefined) {
  const day = dayHeading(line.createdAt);
  return (
    <>
      {day !== (above && dayHeading(above.createdAt)) && (
        <GroupHeading className="pb-2 pt-3">{day}</GroupHeading>
      )}
      <Card padding="none">
        <TransactionRow line={line} when="time" />
      </Card>
    </>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const [type, setType] = useState<TransactionType>();
  const [month, setMonth] = useState<string>();
  const lines = useHistoryLines({ type, month });
  const types = [undefined, ...TRANSACTION_TYPES].map((value) => ({
    value,
    label: t(`wallet.history.types.${value ?? 'all'}`),
  }));
  return (
    <Screen
      title={t('wallet.history.title')}
      scroll={false}
      actions={<MonthFilter month={month} onChange={setMonth} />}
      toolbar={
        <FilterTabs
          label={t('wallet.history.type')}
          options={types}
          value={type}
          onChange={setType}
        />
      }>
      <PagedList
        key={`${type} ${month}`}
        query={lines}
        renderItem={renderLine}
        empty={
          <StatusView
            icon="receipt-outline"
            title={t('wallet.history.empty')}
            message={t(type || month ? 'wallet.history.emptyFiltered' : 'wallet.history.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
