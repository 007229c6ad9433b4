import { countCharacters, foldTyped, MAX_TEXT_CHARACTERS, tidyProse } from '@wallet/contract';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { explainReason } from '@/lib/explain';
import { onSessionEnd } from '@/lib/session';

/** What was typed and not sent, by person, so that leaving a thread loses nothing. */
const drafts = new Map<string, string>();
onSessionEnd(() => drafts.clear());

/**
 * The field owns its text and is only listened to: writing a value back would break a Hangul
 * syllable that is being composed, and a length limit on the field would cut an emoji in half.
 */
export function useComposer(personKey: string, onSend: (text: string) => void) {
  const input = useRef<TextInput>(null);
  const [initial] = useState(drafts.get(personKey) ?? '');
  const [typed, setTyped] = useState(initial);

  function onChangeText(next: string) {
    drafts.set(personKey, next);
    setTyped(next);
  }

  function send() {
    // The draft, unlike state, is already empty at the second tap of a double tap.
    const text = tidyProse(drafts.get(personKey) ?? '');
    if (!isSendable(text)) return;
    onChangeText('');
    input.current?.clear();
    input.current?.focus();
    onSend(text);
  }

  const text = tidyProse(typed);
  return {
    field: { ref: input, defaultValue: initial, onChangeText },
    error: isTooLong(text) ? explainReason('too_long', { max: MAX_TEXT_CHARACTERS }) : undefined,
    sendable: isSendable(text),
    send,
  };
}

const isTooLong = (text: string) => countCharacters(text) > MAX_TEXT_CHARACTERS;
const isSendable = (text: string) => foldTyped(text) !== '' && !isTooLong(text);
