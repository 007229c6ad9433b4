import {
  array,
  boolean,
  number,
  object,
  setLocale,
  string,
  type ISchema,
  type ObjectShape,
} from 'yup';

import { PIN_LENGTH } from './limits';
import type { AmountReason, Won } from './money';
import { parsePhone, type PhoneReason } from './phone';
import { isCalendarDate } from './time';
import { countCharacters, foldTyped, tidyProse, type Parsed } from './typed-text';

/** A schema's messages are reasons like these. The app puts them into words beside the field. */
export type CommonFieldReason =
  | AmountReason
  | PhoneReason
  | 'required'
  | 'invalid'
  | 'too_short'
  | 'too_long'
  | 'too_few'
  | 'too_many'
  | 'too_small'
  | 'too_large'
  | 'amount_below_min'
  | 'amount_above_max'
  | 'pin_digits';

// yup's own messages repeat the value, which may be a PIN.
setLocale({
  mixed: {
    default: 'invalid',
    required: 'required',
    defined: 'required',
    notNull: 'invalid',
    notType: 'invalid',
    oneOf: 'invalid',
  },
  string: { matches: 'invalid', length: 'invalid', min: 'too_short', max: 'too_long' },
  number: { integer: 'invalid', min: 'too_small', max: 'too_large' },
  array: { min: 'too_few', max: 'too_many' },
});

/** An object of these fields alone. yup itself trips over stray keys such as `constructor`. */
export function shape<Fields extends ObjectShape>(fields: Fields) {
  return object(fields)
    .transform((value: unknown, _, schema) =>
      value && schema.isType(value)
        ? Object.fromEntries(
            Object.entries(value).filter(([key]) => Object.hasOwn(schema.fields, key))
          )
        : value
    )
    .default(undefined)
    .required();
}

/** A string put through `clean`. Unlike yup's own, it never makes a string out of a number. */
export function cleanedField<Value extends string = string>(clean: (typed: string) => string) {
  const field = string<Value>();
  // yup's own transform calls `toString`, which a JSON object can replace with anything.
  Object.assign(field, { transforms: [] });
  return field.transform((typed: unknown) => (typeof typed === 'string' ? clean(typed) : typed));
}

/** A string as `parse` reads it, refused with the parser's reason. It must accept its own output. */
export const parsedField = <Value extends string>(
  parse: (typed: string) => Parsed<Value, string>
) =>
  cleanedField<Value>((typed) => {
    const parsed = parse(typed);
    return parsed.ok ? parsed.value : typed;
  }).test({
    skipAbsent: true,
    test(value = '' as Value, { createError }) {
      const parsed = parse(value);
      return parsed.ok || createError({ message: parsed.reason });
    },
  });

/** What a person wrote, of at most `max` characters. */
export const proseField = (max: number) =>
  cleanedField(tidyProse).test({
    message: 'too_long',
    params: { max },
    test: (text) => !text || countCharacters(text) <= max,
  });

export const stringField = <Value extends string = string>() => string<Value>().strict();
export const integerField = () => number().strict().integer();
export const flagField = () => boolean().strict();
export const choiceField = <Choice extends string>(choices: readonly Choice[]) =>
  stringField<Choice>().oneOf(choices);

export const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export const idField = () => cleanedField((typed) => typed.toLowerCase()).matches(UUID_PATTERN);

export const phoneField = () => parsedField(parsePhone);

export const pinField = () =>
  cleanedField(foldTyped).matches(new RegExp(`^\\d{${PIN_LENGTH}}$`), 'pin_digits');

/** `YYYY-MM-DD` */
export const dateField = () =>
  stringField()
    .meta({ jsonSchema: { format: 'date' } })
    .test({ skipAbsent: true, test: (date = '') => isCalendarDate(date) });

/** An instant in a reply, in ISO 8601. */
export const instantField = () => stringField().meta({ jsonSchema: { format: 'date-time' } });

export const wonField = () => number<Won>().strict().integer('amount_decimal');

export const amountField = (range: { min: Won; max: Won }) =>
  wonField().min(range.min, 'amount_below_min').max(range.max, 'amount_above_max');

/** The params of a path with one `:id`. */
export const idParams = shape({ id: idField().required() });

/** The query of a list that has no filter and pages by id. */
export const pageQuery = shape({ cursor: idField() });

/** A page of a list, newest first. `next` goes back as `?cursor=`. */
export const listOf = <Item>(item: ISchema<Item>) =>
  shape({ items: array(item).required(), next: stringField().nullable().defined() });

export interface List<Item> {
  items: Item[];
  next: string | null;
}
