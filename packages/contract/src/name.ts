import { countCharacters, foldTyped, type Parsed } from './typed-text';

export const MAX_NAME_CHARACTERS = 100;

export type NameReason = 'required' | 'name_too_long' | 'name_not_letters';

const tidySpaces = (text: string) => text.replace(/\s+/g, ' ').trim();

/** Reads a name in any script, without the invisible marks and stray spaces that typing brings. */
export function parseName(typed: string): Parsed<string, NameReason> {
  const name = tidySpaces(foldTyped(typed));
  if (name === '') return { ok: false, reason: 'required' };
  if (countCharacters(name) > MAX_NAME_CHARACTERS) return { ok: false, reason: 'name_too_long' };
  const isWriting = /\p{L}/u.test(name) && !/[\p{Cc}\p{Cs}]/u.test(name);
  return isWriting ? { ok: true, value: name } : { ok: false, reason: 'name_not_letters' };
}

const inCapitals = (name: string) => name.toUpperCase().normalize('NFKC');
// Keyboards also give a grave accent or a modifier letter for an apostrophe.
const inWords = (name: string) => tidySpaces(inCapitals(name).replace(/[\p{P}`ʼ]/gu, ' '));
const inLetters = (name: string) => inWords(name).replaceAll(' ', '');

/** The ways in which a carrier may have recorded a parsed name: the same letters in the same order. */
export const spellingsOf = (name: string): string[] => [
  ...new Set([name, inCapitals(name), inWords(name), inLetters(name)]),
];

export const isSameName = (one: string, other: string): boolean =>
  inLetters(one) === inLetters(other);
