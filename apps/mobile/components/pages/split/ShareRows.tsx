import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { AmountField } from '@/components/shared/TextField';
import type { SplitForm } from '@/hooks/split/use-split-form';
import { nameOf } from '@/lib/chat/person';
import { wonText } from '@/lib/format';

import { ParticipantRow } from '../people/ParticipantRow';

/** Everyone's share: a figure in an even split, and a field in a custom one. */
export function ShareRows({ form, rows, way }: Pick<SplitForm, 'form' | 'rows' | 'way'>) {
  const { t } = useTranslation();
  return rows.map(({ key, counterpart, evenShare }) => (
    <ParticipantRow
      key={key}
      counterpart={counterpart}
      trailing={
        way === 'even' ? (
          <AppText figures variant="row">
            {wonText(evenShare)}
          </AppText>
        ) : (
          <View className="w-[7rem] max-w-full narrow:mt-2 narrow:w-full">
            <AmountField
              hideLabel
              control={form.control}
              name={`shares.${key}`}
              icon={undefined}
              placeholder="0"
              label={
                counterpart
                  ? t('split.shareOf', { name: nameOf(counterpart) })
                  : t('split.ownShare')
              }
            />
          </View>
        )
      }
    />
  ));
}
