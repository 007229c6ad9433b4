import type { Allowance } from '@wallet/contract';
import { useTranslation } from 'react-i18next';

import { AmountEntry } from '@/components/shared/AmountEntry';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { DestructiveButton } from '@/components/shared/DestructiveButton';
import { MoneySheet } from '@/components/shared/MoneySheet';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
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
      <RowGroup>
        {edited ? <RecipientRow allowance={edited} /> : <RecipientChoice {...allowance} />}
      </RowGroup>
      <Card>
        <AmountEntry control={form.control} name="amount" label={t('common.amount')} />
      </Card>
      <TimingChoice {...allowance} />
      <AppText variant="caption" className="px-1">
        {t('allowance.terms')}
      </AppText>
      {edited && (
        <DestructiveButton
          label={t('allowance.stop')}
          question={t('allowance.stopTitle')}
          consequence={t('allowance.stopMessage')}
          disabled={blocked}
          onConfirm={() => stopAllowance(edited.id)}
        />
      )}
      <MoneySheet action={action} title={t('allowance.confirm')}>
        <TermsSummary {...allowance} />
      </MoneySheet>
    </Screen>
  );
}
