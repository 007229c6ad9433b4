import { noteField, parseAmount, shape, TRANSFER_RANGE } from '@wallet/contract';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useCheckedForm } from '@/hooks/shared/use-checked-form';
import { repeatProblem } from '@/lib/chat/send-checks';
import type { Timeline } from '@/lib/chat/timeline';
import { serverNow } from '@/lib/server-clock';
import { typedAmountField } from '@/lib/typing';

import type { Transfer } from './use-transfer';

const schema = shape({ amount: typedAmountField(TRANSFER_RANGE), note: noteField() });

/** Call it inside the sheet: a field whose state lives outside one loses keystrokes. */
export function useTransferForm({ kind, typed, keepTyped, review }: Transfer, timeline: Timeline) {
  const [initial] = useState(typed);
  const form = useCheckedForm(schema, initial);
  const { control, getValues, setValue, trigger, clearErrors, formState } = form;
  useEffect(() => () => keepTyped(getValues()), [keepTyped, getValues]);

  const parsed = parseAmount(useWatch({ control, name: 'amount' }));
  const isTooLarge = parsed.ok && parsed.value > TRANSFER_RANGE.max;
  const amount = parsed.ok && !isTooLarge ? parsed.value : 0;
  // More digits cannot mend an amount that is too large, so that is said at once.
  useEffect(() => {
    if (!isTooLarge) return;
    void trigger('amount');
    return () => clearErrors('amount');
  }, [isTooLarge, trigger, clearErrors]);

  const repeat =
    kind === 'money' ? repeatProblem(timeline.messages, amount, serverNow()) : undefined;
  return {
    control,
    amount,
    repeat,
    // Uncontrolled, as writing a value back would break a Hangul syllable that is being composed.
    note: {
      defaultValue: initial.note,
      error: formState.errors.note?.message,
      onChangeText: (text: string) => setValue('note', text, { shouldValidate: true }),
    },
    submit: form.submit((checked) => review(checked.amount, checked.note, Boolean(repeat))),
  };
}
