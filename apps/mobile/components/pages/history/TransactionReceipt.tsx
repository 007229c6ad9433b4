import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { IconCircle } from '@/components/shared/Icon';
import { Spinner } from '@/components/shared/Spinner';
import { Summary, SummaryRow } from '@/components/shared/Summary';
import { useAnnouncement } from '@/hooks/shared/use-announcement';
import { dateText, wonText } from '@/lib/format';

import { lookOf, type ShownLine } from './transaction-look';

const TOP_UP_ICONS = {
  done: 'checkmark',
  failed: 'close',
  reversed: 'arrow-undo-outline',
} as const;

interface TransactionReceiptProps {
  line: ShownLine;
  /** Further summary rows. */
  children?: ReactNode;
}

function ReceiptMark({ line }: TransactionReceiptProps) {
  const { icon, tone, statusTone } = lookOf(line);
  if (line.type !== 'topup') return <IconCircle name={icon} tone={tone} size={64} />;
  if (line.status === 'pending') return <Spinner size="large" />;
  return <IconCircle name={TOP_UP_ICONS[line.status]} tone={statusTone} size={64} />;
}

export function TransactionReceipt({ line, children }: TransactionReceiptProps) {
  const { t } = useTranslation();
  const { type, status, amount, discount, pointsEarned } = line;
  const { party, colour, statusTone } = lookOf(line);
  const headline = t(`wallet.receipt.headline.${type}_${status}`, {
    defaultValue: t(`wallet.receipt.headline.${type}`),
  });
  const note = t(`wallet.receipt.note.${type}_${status}`, { defaultValue: '' });
  useAnnouncement(headline);
  return (
    <Card className="gap-6">
      <View aria-live="polite" className="items-center gap-2 pt-4">
        <View className="mb-2 h-16 justify-center">
          <ReceiptMark line={line} />
        </View>
        <AppText variant="row" heading={2} className="text-center">
          {headline}
        </AppText>
        <AppText variant="amount" colour={colour} className="text-center">
          {wonText(amount)}
        </AppText>
        {note ? (
          <AppText colour="muted" className="text-center">
            {note}
          </AppText>
        ) : null}
      </View>
      <Summary>
        {party ? <SummaryRow label={t(`wallet.receipt.party.${type}`)} value={party} /> : null}
        {discount > 0 && (
          <>
            <SummaryRow label={t('wallet.receipt.price')} value={wonText(amount + discount)} />
            <SummaryRow label={t('wallet.receipt.discount')} value={`−${wonText(discount)}`} />
          </>
        )}
        {type === 'payment' && (
          <SummaryRow
            label={t('wallet.receipt.points')}
            value={t('wallet.receipt.pointCount', { count: pointsEarned })}
          />
        )}
        <SummaryRow label={t('wallet.receipt.time')} value={dateText(line.createdAt, 'moment')} />
        <SummaryRow
          label={t('wallet.receipt.status')}
          value={<Chip tone={statusTone} label={t(`wallet.history.statuses.${status}`)} />}
        />
        {children}
      </Summary>
    </Card>
  );
}
