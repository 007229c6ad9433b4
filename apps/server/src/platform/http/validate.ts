import type { FieldReason } from '@wallet/contract';
import { ValidationError, type AnySchema, type InferType } from 'yup';

import { refuseField } from '../refusal';

/** The input as its schema cleans it, or a refusal that names the field and the reason. */
export function validate<S extends AnySchema>(schema: S, input: unknown): InferType<S> {
  try {
    return schema.validateSync(input, { disableStackTrace: true }) as InferType<S>;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const { min, max } = error.params ?? {};
    refuseField(error.path ?? '', error.message as FieldReason, { min, max });
  }
}
