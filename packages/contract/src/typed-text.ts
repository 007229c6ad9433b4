/** What typed or pasted text turned out to mean, or the reason that it has no single meaning. */
export type Parsed<Value, Reason extends string> =
  { ok: true; value: Value } | { ok: false; reason: Reason };

/** Folds full-width forms to their plain ones and drops the invisible marks that pasting brings. */
export function foldTyped(typed: string): string {
  return typed
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFKC')
    .trim();
}

/**
 * Keeps prose as written, emoji sequences included. It drops only what cannot be stored (NUL, half
 * a surrogate pair) and the overrides that would make neighbouring text read backwards.
 */
export function tidyProse(typed: string): string {
  return typed
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu, '')
    .normalize('NFC')
    .trim();
}

/** Counts code points, as PostgreSQL does, so that an emoji is not charged for two halves. */
export const countCharacters = (text: string): number => [...text].length;
