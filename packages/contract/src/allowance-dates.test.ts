import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { allowanceRunsAt, nextAllowanceDate } from './allowance-dates';
import { DAY_MS } from './time';

const instants = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2101-01-01'),
  noInvalidDate: true,
});

describe('the next date of an allowance', () => {
  it.each([
    [31, '2027-01-31T08:59:59+09:00', '2027-01-31'],
    [31, '2027-01-31T09:00:00+09:00', '2027-02-28'],
    [31, '2027-02-28T09:00:00+09:00', '2027-03-31'],
    [30, '2028-02-01T00:00:00+09:00', '2028-02-29'],
    [28, '2028-02-28T09:00:00+09:00', '2028-03-28'],
    [29, '2100-02-01T00:00:00+09:00', '2100-02-28'],
    [1, '2027-12-15T00:00:00+09:00', '2028-01-01'],
  ])('on day %i of the month, from %s, is %s', (dayValue, now, date) => {
    expect(nextAllowanceDate({ schedule: 'monthly', dayValue }, new Date(now))).toBe(date);
  });

  it('comes once in every month, without drifting', () => {
    const property = fc.property(instants, fc.integer({ min: 1, max: 31 }), (start, dayValue) => {
      const timing = { schedule: 'monthly', dayValue };
      let date = nextAllowanceDate(timing, start);
      const [year, firstMonth] = date.split('-').map(Number);
      for (let month = firstMonth; month < firstMonth + 14; month++) {
        const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
        expect(Date.parse(date)).toBe(Date.UTC(year, month - 1, Math.min(dayValue, lastDay)));
        date = nextAllowanceDate(timing, allowanceRunsAt(date));
      }
    });
    fc.assert(property, { seed: 1 });
  });

  it('falls on its weekday within the coming week', () => {
    const names = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
    const weekday = new Intl.DateTimeFormat('en', { weekday: 'short', timeZone: 'Asia/Seoul' });
    const property = fc.property(instants, fc.integer({ min: 1, max: 7 }), (now, dayValue) => {
      const runsAt = allowanceRunsAt(nextAllowanceDate({ schedule: 'weekly', dayValue }, now));
      expect(weekday.format(runsAt)).toBe(names[dayValue - 1]);
      expect(runsAt - now).toBeGreaterThan(0);
      expect(runsAt - now).toBeLessThanOrEqual(7 * DAY_MS);
    });
    fc.assert(property, { seed: 1 });
  });
});
