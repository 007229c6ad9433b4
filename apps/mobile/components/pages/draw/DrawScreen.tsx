import { useTranslation } from 'react-i18next';

import { AmountEntry } from '@/components/shared/AmountEntry';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { MoneySheet } from '@/components/shared/MoneySheet';
import { Screen } from '@/components/shared/Screen';
import { Summary, SummaryRow } from '@/components/shared/Summary';
import { useDrawForm } from '@/hooks/draw/use-draw-form';
import { useMoneyBlocked } from '@/hooks/money/use-money-blocked';
import { wonText } from '@/lib/format';

import { ParticipantRow } from '../people/ParticipantRow';
import { PartyList } from '../people/PartyList';
import { DrawResultScreen } from './DrawResultScreen';

export function DrawScreen() {
  const { t } = useTranslation();
  const blocked = useMoneyBlocked();
  const { form, party, action, review } = useDrawForm();
  if (action.reply) return <DrawResultScreen draw={action.reply} />;

  return (
    <Screen
      title={t('wallet.home.draw')}
      subtitle={t('draw.purpose')}
      footer={
        <Button icon="dice-outline" label={t('draw.submit')} disabled={blocked} onPress={review} />
      }>
      <Card>
        <AmountEntry control={form.control} name="amount" label={t('draw.amount')} />
      </Card>
      <PartyList party={party}>
        <ParticipantRow counterpart={null} />
        {party.people.map(({ key, counterpart }) => (
          <ParticipantRow key={key} counterpart={counterpart} />
        ))}
      </PartyList>
      <AppText variant="caption" className="px-1">
        {t('draw.terms')}
      </AppText>
      <MoneySheet action={action} title={t('draw.confirm')}>
        <Summary>
          <SummaryRow
            strong
            icon="cash-outline"
            label={t('draw.amount')}
            value={wonText(action.content?.body.amount ?? 0)}
          />
          <SummaryRow
            icon="people-outline"
            label={t('draw.odds')}
            value={t('draw.oneIn', { size: party.size })}
          />
        </Summary>
      </MoneySheet>
    </Screen>
  );
}
