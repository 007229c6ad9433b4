import { seoulMonth } from '@wallet/contract';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { useMe } from '@/hooks/session/use-me';
import { dateText } from '@/lib/format';
import { serverNow } from '@/lib/server-clock';

/** Each `YYYY-MM` from this month back to the one that holds `since`. */
const monthsBackTo = (since: Date) =>
  eachMonthOfInterval({
    start: parseISO(seoulMonth(serverNow())),
    end: parseISO(seoulMonth(since)),
  }).map((month) => lightFormat(month, 'yyyy-MM'));

interface MonthFilterProps {
  /** Undefined is every month. */
  month: string | undefined;
  onChange: (month: string | undefined) => void;
}

export function MonthFilter({ month, onChange }: MonthFilterProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const joinedAt = new Date(useMe().data?.createdAt ?? serverNow());
  const nameOf = (choice?: string) =>
    choice ? dateText(`${choice}-01`, 'month') : t('wallet.history.allMonths');
  const choose = (choice?: string) => {
    onChange(choice);
    setOpen(false);
  };
  return (
    <>
      <Button
        compact
        variant="link"
        icon="calendar-outline"
        label={nameOf(month)}
        onPress={() => setOpen(true)}
        className="shrink"
      />
      <Sheet open={open} title={t('wallet.history.month')} onClose={() => setOpen(false)}>
        <View className="-mx-4">
          {[undefined, ...monthsBackTo(joinedAt)].map((choice) => (
            <Row
              key={choice ?? 'all'}
              title={nameOf(choice)}
              selected={choice === month}
              onPress={() => choose(choice)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
