import DateTimePicker from '@react-native-community/datetimepicker';
import { allowanceRunsAt, seoulDate, startOfSeoulDate } from '@wallet/contract';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/shared/Button';
import { dateText } from '@/lib/format';
import { currentLanguage } from '@/lib/i18n';
import { palette } from '@/theme/tones';

/** Dates are `YYYY-MM-DD` in Seoul, wherever the phone is. */
export interface DateChoiceProps {
  label: string;
  date: string;
  earliest: string;
  onChange: (date: string) => void;
}

export function DateChoice({ label, date, earliest, onChange }: DateChoiceProps) {
  const [open, setOpen] = useState(false);
  const shown = dateText(date, 'date');
  return (
    <>
      <Button
        variant="outline"
        icon="calendar-outline"
        label={shown}
        spokenLabel={`${label}, ${shown}`}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          timeZoneName="Asia/Seoul"
          locale={currentLanguage()}
          accentColor={palette.brand}
          value={allowanceRunsAt(date)}
          minimumDate={startOfSeoulDate(earliest)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, picked) => {
            setOpen(false);
            onChange(seoulDate(picked));
          }}
        />
      )}
    </>
  );
}
