import { TOPUP_RANGE } from '@wallet/contract';
import { useTranslation } from 'react-i18next';

import { AmountEntry } from '@/components/shared/AmountEntry';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { MoneySheet } from '@/components/shared/MoneySheet';
import { QueryView } from '@/components/shared/QueryView';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Screen } from '@/components/shared/Screen';
import { Summary, SummaryRow } from '@/components/shared/Summary';
import { useMoneyBlocked } from '@/hooks/money/use-money-blocked';
import { useTopUp } from '@/hooks/wallet/use-top-up';
import { wonText } from '@/lib/format';

import { LinkSourceForm } from './LinkSourceForm';
import { SOURCE_ICONS, SourceRow } from './SourceRow';
import { TopUpResultScreen } from './TopUpResultScreen';

export function TopUpScreen() {
  const { t } = useTranslation();
  const blocked = useMoneyBlocked();
  const { form, action, amount, balance, room = Infinity, source, ...topUp } = useTopUp();
  if (action.reply) return <TopUpResultScreen started={action.reply} onAgain={action.dismiss} />;

  return (
    <Screen
      title={t('wallet.topUp.title')}
      subtitle={balance === undefined ? undefined : t('wallet.topUp.balance', { balance })}
      footer={
        <Button
          label={amount > 0 ? t('wallet.topUp.submit', { amount }) : t('wallet.topUp.submitEmpty')}
          disabled={blocked || !topUp.sources.data}
          onPress={topUp.review}
        />
      }>
      <Card>
        <AmountEntry
          control={form.control}
          name="amount"
          label={t('wallet.topUp.amount')}
          hint={
            room < TOPUP_RANGE.max
              ? t('wallet.topUp.room', { room })
              : t('wallet.topUp.range', TOPUP_RANGE)
          }
        />
      </Card>
      <QueryView query={topUp.sources}>
        {(sources) => (
          <RowGroup title={t('wallet.topUp.source')}>
            {sources.map((linked) => (
              <SourceRow
                key={linked.id}
                source={linked}
                selected={linked.id === source?.id}
                onPress={() => topUp.pickSource(linked)}
              />
            ))}
            <Row
              icon="add"
              tone="neutral"
              title={t('wallet.sources.add')}
              onPress={topUp.startLinking}
            />
          </RowGroup>
        )}
      </QueryView>
      <MoneySheet
        action={action}
        title={t(action.active ? 'wallet.topUp.confirm' : 'wallet.sources.add')}
        form={topUp.linking && <LinkSourceForm onLinked={topUp.onLinked} />}
        onClose={topUp.stopLinking}>
        {action.content && source && (
          <Summary>
            <SummaryRow
              strong
              icon="cash-outline"
              label={t('common.amount')}
              value={wonText(action.content.body.amount)}
            />
            <SummaryRow
              icon={SOURCE_ICONS[source.kind]}
              label={t('wallet.topUp.source')}
              value={`${source.label} ${source.last4}`}
            />
          </Summary>
        )}
      </MoneySheet>
    </Screen>
  );
}
