import { toNestErrors } from '@hookform/resolvers';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';

import { explain, explainReason } from '@/lib/explain';
import { isRefusal } from '@/lib/refusal';

/** The stock yup resolver drops the figures, such as `min`, that a reason's words need. */
const inWords =
  <Typed extends FieldValues, Schema extends AnyObjectSchema>(
    schema: Schema
  ): Resolver<Typed, unknown, InferType<Schema>> =>
  async (typed, _, options) => {
    try {
      return { values: await schema.validate(typed, { abortEarly: false }), errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const faults: Record<string, FieldError> = {};
      for (const { path, message: reason, params } of error.inner) {
        faults[path || 'root'] ??= { type: reason, message: explainReason(reason, params) };
      }
      return { values: {}, errors: toNestErrors(faults, options) };
    }
  };

/** A form of typed text, checked by a schema from the contract, with every error put into words. */
export function useCheckedForm<Typed extends FieldValues, Schema extends AnyObjectSchema>(
  schema: Schema,
  initial: Typed
) {
  const form = useForm<Typed, unknown, InferType<Schema>>({
    defaultValues: initial as DefaultValues<Typed>,
    resolver: inWords<Typed, Schema>(schema),
  });
  const { errors, isSubmitting } = form.formState;

  /** Shows an error beside `field`, else beside the field that it names, else as `formError`. */
  function showError(error: unknown, field?: Path<Typed>) {
    const named = field ?? (isRefusal(error) && (error.problem.field as Path<Typed> | undefined));
    const place = named && form.getValues(named) !== undefined ? named : 'root';
    form.setError(place, { message: explain(error) }, { shouldFocus: true });
  }

  /** A press handler that runs `act` on the checked values and shows whatever it throws. */
  const submit = (act: (values: InferType<Schema>) => unknown) => () => {
    if (isSubmitting) return;
    void form.handleSubmit(async (values) => {
      try {
        await act(values);
      } catch (error) {
        showError(error);
      }
    })();
  };

  return { ...form, submit, showError, submitting: isSubmitting, formError: errors.root?.message };
}
