import { useEffect } from 'react';
import type { AnyObjectSchema } from 'yup';

import { useCheckedForm } from '@/hooks/shared/use-checked-form';
import { useDrafts, type Drafts } from '@/lib/proof-drafts';

/** A step's form, which starts as it was last left. */
export function useDraftForm<Step extends keyof Drafts, Schema extends AnyObjectSchema>(
  step: Step,
  schema: Schema
) {
  const form = useCheckedForm(schema, useDrafts.getState()[step]);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => useDrafts.setState({ [step]: { ...values } }),
      }),
    [subscribe, step]
  );
  return form;
}
