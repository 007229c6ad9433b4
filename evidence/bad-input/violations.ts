import type { Schema } from '../requests/api';

/** Text that trips parsers, drivers and templates. None of it cleans up to an id, a PIN or a code. */
export const AWKWARD_TEXTS = [
  'nul\u0000byte',
  'half a pair \ud83d',
  '\u202Ebackwards',
  'two\r\nlines: yes',
  `x'); drop table entries; --`,
  '<script>alert()</script>',
  '${x} {{x}} %s $& \\',
  '__proto__',
  '%zz%00',
  '👩‍👩‍👧 ﷽ ß İ',
  'e\u0301'.repeat(300),
  '가'.repeat(1500),
];

const BAD_DATES = [
  '2023-02-29',
  '2024-13-01',
  '0000-00-00',
  '99999-01-01',
  '2024-1-1',
  '1990-01-05T00',
];

const VALUES_BY_TYPE: Record<string, unknown[]> = {
  null: [null],
  boolean: [true, false],
  integer: [0, 281_937],
  number: [10_000.5, 1e-7],
  string: ['10000', '0x2710', 'true', '{}', '[]'],
  array: [[], [null], [[{}]], ['281937']],
  object: [{ toString: 1, valueOf: 1 }, { length: 1e9 }, { constructor: { prototype: 1 } }],
};

/** One way to be wrong, and the values that are wrong in that way. */
export interface Violation {
  what: string;
  values: unknown[];
}

/** What a schema's own keywords rule out, its type aside. */
export function brokenConstraints(schema: Schema, sound: unknown): Violation[] {
  const { minimum, maximum, maxLength, minItems, maxItems, pattern, format } = schema;
  const [item] = Array.isArray(sound) ? (sound as unknown[]) : [];
  const ways = {
    'below its minimum': minimum !== undefined && [minimum - 1, -(2 ** 31), -1e308],
    'above its maximum': maximum !== undefined && [maximum + 1, 2 ** 31, 2 ** 53, 1e308],
    'too long': maxLength !== undefined && ['1'.repeat(maxLength + 1), '가'.repeat(9000)],
    'too few': minItems !== undefined && [Array(minItems - 1).fill(item)],
    'too many': maxItems !== undefined && [Array(maxItems + 1).fill(item), Array(9000).fill({})],
    'not a choice': schema.enum && [...AWKWARD_TEXTS, 'constructor'],
    'not its format': format && [...AWKWARD_TEXTS, ...BAD_DATES],
    'not its pattern': pattern && AWKWARD_TEXTS.filter((text) => !RegExp(pattern, 'u').test(text)),
  };
  return Object.entries(ways).flatMap(([what, values]) => (values ? { what, values } : []));
}

export const brokenSchema = (schema: Schema, sound: unknown, isRequired: boolean): Violation[] => [
  ...brokenConstraints(schema, sound),
  ...(isRequired ? [{ what: 'missing', values: [undefined] }] : []),
  {
    what: 'of another type',
    values: Object.entries(VALUES_BY_TYPE).flatMap(([type, all]) =>
      type === schema.type ? [] : all
    ),
  },
];

export const awkwardText = ({ type }: Schema): Violation[] =>
  type === 'string' ? [{ what: 'awkward', values: [...AWKWARD_TEXTS, '', ' \u200B'] }] : [];

interface Walk {
  waysAt(schema: Schema, sound: unknown, isRequired: boolean): Violation[];
  /** For a field that the sound body leaves out. */
  soundField(name: string, schema: Schema): unknown;
}

/** Whole values, each of which is sound but for one place, at any depth. */
export function atEachPlace(walk: Walk, schema: Schema, sound: unknown, isRequired = false) {
  const within = (place: string, ways: Violation[], wrap: (value: unknown) => unknown) =>
    ways.map(({ what, values }) => ({ what: `${place} ${what}`, values: values.map(wrap) }));

  const inFields = Object.entries(schema.properties ?? {}).flatMap(([name, field]): Violation[] => {
    const fields = sound as Record<string, unknown>;
    const soundField = fields[name] ?? walk.soundField(name, field);
    const ways = atEachPlace(walk, field, soundField, schema.required?.includes(name));
    return within(name, ways, (value) => ({ ...fields, [name]: value }));
  });
  const inItems: Violation[] = schema.items
    ? within('item', atEachPlace(walk, schema.items, (sound as unknown[])[0]), (value) => [value])
    : [];
  return [...walk.waysAt(schema, sound, isRequired), ...inFields, ...inItems];
}
