import { expect, test } from 'vitest';

import { isCalendarDate, seoulDate, seoulMonth, seoulTime, startOfSeoulDate } from './time';

test('the day and the month turn at midnight in Seoul', () => {
  const midnight = new Date('2027-01-31T15:00:00.000Z');
  const justBefore = new Date(midnight.getTime() - 1);
  expect([seoulDate(justBefore), seoulTime(justBefore)]).toEqual(['2027-01-31', '23:59']);
  expect([seoulDate(midnight), seoulMonth(midnight)]).toEqual(['2027-02-01', '2027-02']);
  expect(startOfSeoulDate('2027-02-01')).toEqual(midnight);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-13-01', false],
  ['0000-01-01', false],
  ['2027-1-5', false],
])('%s is a date: %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});
