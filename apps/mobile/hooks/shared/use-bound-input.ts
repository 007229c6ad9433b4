import { useRef } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { keepCaret } from '@/lib/page';

/** Names one text value of a form. */
export interface Binding<Typed extends FieldValues, Checked> {
  control: Control<Typed, unknown, Checked>;
  name: Path<Typed>;
}

/** What the field shows after an edit, given what it showed before. */
export type Tidy = (text: string, before: string) => string;

/** The props that tie a `TextInput` to a form's value, and that value's error in words. */
export function useBoundInput<Typed extends FieldValues, Checked>(
  binding: Binding<Typed, Checked>,
  tidy?: Tidy
) {
  const { field, fieldState } = useController(binding);
  const input = useRef<TextInput>(null);
  const value: string = field.value ?? '';
  return {
    value,
    error: fieldState.error?.message,
    onBlur: field.onBlur,
    ref(node: TextInput | null) {
      input.current = node;
      field.ref(node);
    },
    onChangeText(text: string) {
      if (tidy) keepCaret(input.current);
      field.onChange(tidy ? tidy(text, value) : text);
    },
  };
}
