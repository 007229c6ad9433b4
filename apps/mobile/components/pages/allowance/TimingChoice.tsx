import { ALLOWANCE_SCHEDULES, allowanceRunsAt, seoulDate } from '@wallet/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { FilterTabs } from '@/components/shared/FilterTabs';
import { InlineError } from '@/components/shared/InlineError';
import { RowGroup } from '@/components/shared/RowGroup';
import type { AllowanceForm } from '@/hooks/allowance/use-allowance-form';
import { startingTomorrow } from '@/lib/allowance-timing';
import { serverNow } from '@/lib/server-clock';

import { DateChoice } from './DateChoice';
import { DayGrid } from './DayGrid';

const SHORTEST_MONTH_DAYS = 28;

type TimingChoiceProps = Pick<AllowanceForm, 'timing' | 'setTiming' | 'nextRun'>;

export function TimingChoice({ timing, setTiming, nextRun }: TimingChoiceProps) {
  const { t } = useTranslation();
  const { schedule, dayValue = 0, date = '' } = timing;
  return (
    <RowGroup title={t('allowance.when')}>
      <FilterTabs
        label={t('allowance.when')}
        options={ALLOWANCE_SCHEDULES.map((value) => ({
          value,
          label: t(`allowance.schedules.${value}`),
        }))}
        value={schedule}
        onChange={(chosen) =>
          chosen !== schedule && setTiming(startingTomorrow(chosen, serverNow()))
        }
      />
      <View className="gap-3 px-4 pb-3 pt-4">
        {schedule === 'once' ? (
          <DateChoice
            label={t('allowance.day')}
            date={date}
            earliest={seoulDate(serverNow())}
            onChange={(picked) => setTiming({ schedule, date: picked })}
          />
        ) : (
          <DayGrid schedule={schedule} dayValue={dayValue} onChange={setTiming} />
        )}
        {nextRun ? (
          <Banner
            icon="time-outline"
            message={t('allowance.nextAt', { at: allowanceRunsAt(nextRun).toISOString() })}
          />
        ) : (
          <InlineError message={t('reasons.date_passed')} />
        )}
        {dayValue > SHORTEST_MONTH_DAYS && (
          <AppText variant="caption">{t('allowance.shortMonths')}</AppText>
        )}
      </View>
    </RowGroup>
  );
}
