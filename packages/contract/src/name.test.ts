import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isSameName, parseName, spellingsOf } from './name';

const SEEDED = { seed: 19 };
const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'ăâđêôơưễản',
  'абвгдежзик',
  '김이박민수영희한',
  '王李张伟芳',
];

const lettersOf = (alphabet) =>
  fc.array(fc.constantFrom(...alphabet), { minLength: 1, maxLength: 6 });
const names = fc
  .constantFrom(...ALPHABETS)
  .chain((alphabet) => fc.array(lettersOf(alphabet), { minLength: 1, maxLength: 4 }));
const habits = fc.record({
  separator: fc.constantFrom(' ', '  ', '\u00a0', '\u3000', '\t', '-', ', ', '. ', '·'),
  invisible: fc.constantFrom('', '\u200b', '\u200e', '\u00ad', '\ufeff'),
  form: fc.constantFrom('NFC', 'NFD'),
  capitalEvery: fc.integer({ min: 1, max: 7 }),
  isFullWidth: fc.boolean(),
});

function type(words, { separator, invisible, form, capitalEvery, isFullWidth }) {
  const typeLetter = (letter, at) => (at % capitalEvery === 0 ? letter.toUpperCase() : letter);
  const text = words.map((word) => word.map(typeLetter).join(invisible)).join(separator);
  const widen = (letter) => String.fromCharCode(letter.charCodeAt(0) + (isFullWidth ? 0xfee0 : 0));
  return ` ${text.replace(/[a-z]/gi, widen).normalize(form)}\n`;
}

const recordsOf = (words) =>
  [' ', ''].map((gap) => words.map((word) => word.join('').toUpperCase()).join(gap));
const spellingsTyped = (typed) => spellingsOf(parseName(typed).value);

describe('spellings', () => {
  it("include the carrier's record however the same letters are typed", () => {
    const property = fc.property(names, habits, (words, habit) => {
      const spellings = spellingsTyped(type(words, habit));
      expect(spellings).toEqual(expect.arrayContaining(recordsOf(words)));
      expect(spellings.length).toBeLessThanOrEqual(4);
    });
    fc.assert(property, SEEDED);
  });

  it('never match once a letter is changed', () => {
    const anyLetter = fc.constantFrom(...ALPHABETS.join(''));
    const property = fc.property(names, habits, fc.nat(), anyLetter, (words, habit, at, letter) => {
      const records = recordsOf(words);
      const changed = structuredClone(words);
      const word = changed[at % changed.length];
      fc.pre(word[at % word.length] !== letter);
      word[at % word.length] = letter;

      for (const spelling of spellingsTyped(type(changed, habit))) {
        expect(records).not.toContain(spelling);
        expect(isSameName(spelling, records[0])).toBe(false);
      }
    });
    fc.assert(property, SEEDED);
  });

  it('go from the name as typed to its bare capitals', () => {
    expect(spellingsTyped("Mary-Ann O'Neil")).toEqual([
      "Mary-Ann O'Neil",
      "MARY-ANN O'NEIL",
      'MARY ANN O NEIL',
      'MARYANNONEIL',
    ]);
  });

  it('keep the order of words and their accents', () => {
    expect(isSameName('An Nguyen', 'Nguyen An')).toBe(false);
    expect(isSameName('Nguyễn An', 'Nguyen An')).toBe(false);
  });
});

describe('parseName', () => {
  it.each(['한', 'Sukarno', 'สมชาย ใจดี', 'राम थापा', 'محمد علي', '𠮷'.repeat(100)])(
    'takes %s',
    (name) => expect(parseName(name)).toEqual({ ok: true, value: name })
  );

  it.each([
    [' \u200b\u3164', 'required'],
    ['a'.repeat(101), 'name_too_long'],
    ['010-1234', 'name_not_letters'],
    ['Kim\0', 'name_not_letters'],
    ['Kim\ud800', 'name_not_letters'],
  ])('refuses %j', (typed, reason) => expect(parseName(typed)).toEqual({ ok: false, reason }));

  it('accepts its own output', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (typed) => {
      const parsed = parseName(typed);
      fc.pre(parsed.ok);
      expect(parseName(parsed.value)).toEqual(parsed);
    });
    fc.assert(property, SEEDED);
  });
});
