import type { FieldValues } from 'react-hook-form';

import { useBoundInput, type Binding, type Tidy } from '@/hooks/shared/use-bound-input';
import { tidyAmount, tidyPhone } from '@/lib/typing';

import { TextBox, type TextBoxProps } from './TextBox';

interface TextFieldProps<Typed extends FieldValues, Checked>
  extends
    Binding<Typed, Checked>,
    Omit<TextBoxProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> {
  tidy?: Tidy;
}

/** A `TextBox` that holds one value of a `useCheckedForm`. */
export function TextField<Typed extends FieldValues, Checked>({
  control,
  name,
  tidy,
  ...box
}: TextFieldProps<Typed, Checked>) {
  return <TextBox {...box} {...useBoundInput({ control, name }, tidy)} />;
}

/** Check it with the contract's `phoneField`. */
export function PhoneField<Typed extends FieldValues, Checked>(
  field: TextFieldProps<Typed, Checked>
) {
  return (
    <TextField icon="call-outline" inputMode="tel" autoComplete="off" tidy={tidyPhone} {...field} />
  );
}

/** An amount at the size of any other field. Check it with `typedAmountField`. */
export function AmountField<Typed extends FieldValues, Checked>(
  field: TextFieldProps<Typed, Checked>
) {
  return (
    <TextField
      icon="cash-outline"
      inputMode="numeric"
      autoComplete="off"
      tidy={tidyAmount}
      {...field}
    />
  );
}
