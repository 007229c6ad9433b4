import { en } from './en';
import { ko } from './ko';

/** The same tree, with each text replaced by the values that it shows. */
const valuesIn = (texts) =>
  typeof texts === 'string'
    ? new Set(texts.match(/(?<={{)\w+/g))
    : Object.fromEntries(Object.entries(texts).map(([key, inner]) => [key, valuesIn(inner)]));

test('every text shows the same values in both languages', () => {
  expect(valuesIn(en)).toEqual(valuesIn(ko));
});
