import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ageOn, parseBirthDate } from './birth-date';

const TODAY = '2026-06-15';
const read = (typed) => {
  const parsed = parseBirthDate(typed, TODAY);
  return parsed.ok ? parsed.value : parsed.reason;
};
const lastCentury = fc
  .date({ min: new Date('1926-06-16'), max: new Date(TODAY), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

describe('parseBirthDate', () => {
  it('reads every Korean way of writing a date as that date', () => {
    const property = fc.property(lastCentury, (date) => {
      const [yyyy, mm, dd] = date.split('-');
      const [yy, m, d] = [yyyy.slice(2), Number(mm), Number(dd)];
      const ways = [
        date,
        yyyy + mm + dd,
        yy + mm + dd,
        `${yyyy}.${m}.${d}`,
        `\u200e${yyyy}. ${m}. ${d}. `,
        `${yyyy}/${mm}/${d}`,
        `${yyyy}년 ${m}월 ${d}일`,
        `${yy}년${m}월${d}일생`,
        date.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]),
      ];
      expect(ways.map(read)).toEqual(ways.map(() => date));
    });
    fc.assert(property, { seed: 3 });
  });

  it('never takes a date in another order for a different date', () => {
    const property = fc.property(lastCentury, (date) => {
      const [yyyy, mm, dd] = date.split('-');
      for (const year of [yyyy, yyyy.slice(2)]) {
        for (const typed of [`${dd}/${mm}/${year}`, `${mm}/${dd}/${year}`, `${year}.${mm}.${dd}`]) {
          expect([date, 'birth_date_ambiguous']).toContain(read(typed));
        }
      }
    });
    fc.assert(property, { seed: 3 });
  });

  it.each([
    ['90.1.5', '1990-01-05'],
    ['5 Jan 1990', '1990-01-05'],
    ['January 5th, 1990', '1990-01-05'],
    ['25/01/1990', '1990-01-25'],
    ['260615', '2026-06-15'],
    ['260616', '1926-06-16'],
    ['000229', '2000-02-29'],
    ['05/01/1990', 'birth_date_ambiguous'],
    ['1990-02-29', 'birth_date_impossible'],
    ['19901305', 'birth_date_impossible'],
    ['2026-06-16', 'birth_date_future'],
    ['1890-01-05', 'birth_date_too_early'],
    ['1990115', 'birth_date_unreadable'],
    ['last spring', 'birth_date_unreadable'],
    [' ', 'required'],
  ])('reads %j as %s', (typed, result) => expect(read(typed)).toBe(result));
});

describe('ageOn', () => {
  it.each([
    ['2026-06-14', '2012-06-15', 13],
    ['2026-06-15', '2012-06-15', 14],
    ['2026-02-28', '2012-02-29', 13],
    ['2026-03-01', '2012-02-29', 14],
  ])('on %s, born %s, is %i', (today, birthDate, age) => expect(ageOn(today, birthDate)).toBe(age));
});
