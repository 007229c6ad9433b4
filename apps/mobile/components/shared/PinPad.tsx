import { PIN_LENGTH } from '@wallet/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ERASE_KEY, usePinEntry, type PinEntry } from '@/hooks/shared/use-pin-entry';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { InlineError } from './InlineError';
import { Touchable } from './Touchable';

const KEYS = [...'1234567890', ERASE_KEY];

interface PinPadProps extends PinEntry {
  label: string;
  error?: string;
  /** Shown above the keys. */
  children?: ReactNode;
}

export function PinPad({ label, error, children, ...entry }: PinPadProps) {
  const { t } = useTranslation();
  const { entered, failure, press } = usePinEntry(entry);
  const resting = entry.disabled || entered === PIN_LENGTH;
  return (
    <View className="grow gap-3 short:gap-2">
      <View className="grow justify-center gap-3 short:gap-2">
        <AppText variant="row" aria-live="polite" className="text-center">
          {label}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={t('common.pinProgress', { entered, length: PIN_LENGTH })}
          aria-live="polite"
          className="flex-row justify-center gap-4 py-1">
          {Array.from({ length: PIN_LENGTH }, (_, place) => (
            <View
              key={place}
              className={`h-3.5 w-3.5 rounded-full ${place < entered ? 'bg-brand' : 'bg-edge'}`}
            />
          ))}
        </View>
        <InlineError message={failure ?? error} className="text-center" />
        {children}
      </View>
      <View
        role="group"
        aria-label={t('common.keypad')}
        className={`flex-row flex-wrap justify-end ${resting ? 'opacity-40' : ''}`}>
        {KEYS.map((key) => (
          <Touchable
            key={key}
            aria-label={key === ERASE_KEY ? t('common.eraseDigit') : key}
            disabled={resting}
            onPress={() => press(key)}
            className="w-1/3 items-center justify-center rounded-control py-3 active:bg-brandWash short:py-1.5">
            {key === ERASE_KEY ? (
              <Icon name="backspace-outline" size={26} />
            ) : (
              <AppText variant="headline" weight="semibold">
                {key}
              </AppText>
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
}
