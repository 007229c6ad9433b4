import { PIN_LENGTH } from '@wallet/contract';
import { useIsFocused } from 'expo-router';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { explain } from '@/lib/explain';
import { listenToKeys } from '@/lib/page';

import { useCaptureGuard } from './use-capture-guard';

export const ERASE_KEY = 'Backspace';

export interface PinEntry {
  /** Called on the last digit. The pad waits for it, shows what it throws, and clears. */
  onComplete: (pin: string) => unknown;
  /** Called with the digits so far, for showing a new PIN's rules as they are met. */
  onEdit?: (digits: string) => void;
  disabled?: boolean;
}

/** Collects a PIN from the keypad or a keyboard. The digits stay out of React's state. */
export function usePinEntry({ onComplete, onEdit, disabled }: PinEntry) {
  const digits = useRef('');
  const [entered, setEntered] = useState(0);
  const [failure, setFailure] = useState<string>();

  function hold(pin: string) {
    digits.current = pin;
    setEntered(pin.length);
    onEdit?.(pin);
  }

  async function press(key: string) {
    if (disabled || digits.current.length === PIN_LENGTH) return;
    if (key === ERASE_KEY) hold(digits.current.slice(0, -1));
    if (/^\d$/.test(key)) hold(digits.current + key);
    if (digits.current.length < PIN_LENGTH) return;
    setFailure(undefined);
    try {
      await onComplete(digits.current);
    } catch (error) {
      setFailure(explain(error));
    }
    hold('');
  }

  const inFront = useIsFocused();
  useCaptureGuard(inFront);
  const onKey = useEffectEvent(press);
  useLayoutEffect(() => {
    if (!inFront) return;
    Keyboard.dismiss();
    return listenToKeys((key) => void onKey(key));
  }, [inFront]);

  return { entered, failure, press };
}
