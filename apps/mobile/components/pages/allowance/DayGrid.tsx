import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { timingText, weekdayName, type Timing } from '@/lib/allowance-timing';

const DAYS_IN = { weekly: 7, monthly: 31 };

interface DayGridProps extends Timing {
  schedule: keyof typeof DAYS_IN;
  onChange: (timing: Timing) => void;
}

/** The days of a week or of a month, seven to a line where that leaves each room for a thumb. */
export function DayGrid({ schedule, dayValue: chosen, onChange }: DayGridProps) {
  const { t } = useTranslation();
  const days = Array.from({ length: DAYS_IN[schedule] }, (_, at) => at + 1);
  return (
    <View role="radiogroup" aria-label={t('allowance.day')} className="-mx-3.5 flex-row flex-wrap">
      {days.map((dayValue) => (
        <Touchable
          key={dayValue}
          role="radio"
          aria-checked={dayValue === chosen}
          aria-label={timingText({ schedule, dayValue })}
          onPress={() => onChange({ schedule, dayValue })}
          className="w-[14.28%] items-center justify-center narrow:w-1/5">
          <View
            className={`min-h-10 min-w-10 items-center justify-center rounded-full ${dayValue === chosen ? 'bg-brand' : 'bg-transparent'}`}>
            <AppText weight="semibold" colour={dayValue === chosen ? 'surface' : 'ink'}>
              {schedule === 'weekly' ? weekdayName(dayValue, 'short') : dayValue}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
