import type { Allowance } from '@wallet/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountEntry } from '@/components/shared/AmountEntry';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { MoneySheet } from '@/components/shared/MoneySheet';
import { Row } from '@/components/shared/Row';
import { Screen } from '@/components/shared/Screen';
import { Sheet } from '@/components/shared/Sheet';
import { Summary, SummaryRow } from '@/components/shared/Summary';
import {
  stopAllowance,
  useAllowanceForm,
  type AllowanceForm,
} from '@/hooks/allowance/use-allowance-form';
import { useMoneyBlocked } from '@/hooks/money/use-money-blocked';
import { timingText } from '@/lib/allowance-timing';
import { dateText, wonText } from '@/lib/format';

import { PersonPicker } from '../people/PersonPicker';
import { PersonRow } from '../people/PersonRow';
import { RecipientRow } from './RecipientRow';
import { TimingChoice } from './TimingChoice';

function RecipientChoice({ recipient, picking, setPicking, pick }: AllowanceForm) {
  const { t } = useTranslation();
  const open = () => setPicking(true);
  return (
    <>
      {recipient ? (
        <PersonRow counterpart={recipient.counterpart} onPress={open} />
      ) : (
        <Row
          icon="person-add-outline"
          tone="neutral"
          title={t('allowance.choose')}
          onPress={open}
        />
      )}
      <Sheet open={picking} title={t('allowance.choose')} onClose={() => setPicking(false)}>
        <PersonPicker membersOnly onPick={pick} />
      </Sheet>
    </>
  );
}

function TermsSummary({ amount, recipient, recipientName, timing, nextRun }: AllowanceForm) {
  const { t } = useTranslation();
  const whom = [recipientName, recipient?.counterpart.phoneLabel].filter(Boolean).join(' ');
  return (
    <Summary>
      <SummaryRow strong icon="cash-outline" label={timingText(timing)} value={wonText(amount)} />
      <SummaryRow icon="person-outline" label={t('allowance.to')} value={whom} />
      {nextRun && (
        <SummaryRow
          icon="calendar-outline"
          label={t('allowance.next')}
          value={dateText(nextRun, 'date')}
        />
      )}
    </Summary>
  );
}

function StopButton({ id }: Pick<Allowance, 'id'>) {
  const { t } = useTranslation();
  const blocked = useMoneyBlocked();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        compact
        variant="destructive"
        label={t('allowance.stop')}
        disabled={blocked}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        open={asking}
        title={t('allowance.stopTitle')}
        message={t('allowance.stopMessage')}
        confirmLabel={t('allowance.stop')}
        closeLabel={t('common.close')}
        onConfirm={() => stopAllowance(id)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

interface AllowanceFormScreenProps {
  edited?: Allowance;
}

export function AllowanceFormScreen({ edited }: AllowanceFormScreenProps) {
  const { t } = useTranslation();
  const blocked = useMoneyBlocked();
  const allowance = useAllowanceForm(edited);
  const { form, action, amount, nextRun, review } = allowance;
  return (
    <Screen
      title={t(edited ? 'allowance.edit' : 'allowance.add')}
      footer={
        <Button
          label={amount > 0 ? t('allowance.submit', { amount }) : t('allowance.submitEmpty')}
          disabled={blocked || !nextRun}
          onPress={review}
        />
      }>
      <Card padding="none" className="py-1">
        {edited ? <RecipientRow allowance={edited} /> : <RecipientChoice {...allowance} />}
      </Card>
      <Card>
        <AmountEntry control={form.control} name="amount" label={t('common.amount')} />
      </Card>
      <TimingChoice {...allowance} />
      <AppText variant="caption" className="px-1">
        {t('allowance.terms')}
      </AppText>
      {edited && <StopButton id={edited.id} />}
      <MoneySheet action={action} title={t('allowance.confirm')}>
        <TermsSummary {...allowance} />
      </MoneySheet>
    </Screen>
  );
}
