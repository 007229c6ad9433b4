import { cleanedField } from './fields';
import { foldTyped } from './typed-text';

export type NumberReason = 'number_digits' | 'number_length' | 'number_refused';

/** A card, account or code number, with the spaces, dashes and dots that it is printed with. */
export const printedNumberField = (digits: { min: number; max: number }) =>
  cleanedField((typed) => foldTyped(typed).replace(/[\s\p{Pd}−.]/gu, ''))
    .required()
    .matches(/^\d+$/, { message: 'number_digits', excludeEmptyString: true })
    .min(digits.min, 'number_length')
    .max(digits.max, 'number_length');
