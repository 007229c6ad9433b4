import { dateOf, dayInMonthOf, dayOf, nineOClockOf, weekdayOf } from './calendar';
import { Card } from './card';
import { codesOf, type Person } from './person';

export type Timing =
  { schedule: 'once'; date: string } | { schedule: 'weekly' | 'monthly'; dayValue: number };

function fallsOn(timing: Timing, day: number): boolean {
  if (timing.schedule === 'once') return dateOf(day) === timing.date;
  if (timing.schedule === 'weekly') return weekdayOf(day) === timing.dayValue;
  const endsMonth = dayInMonthOf(day + 1) === 1;
  return endsMonth ? dayInMonthOf(day) <= timing.dayValue : dayInMonthOf(day) === timing.dayValue;
}

/** Every timing comes round within this many days, unless it never does again. */
const LONGEST_WAIT_DAYS = 32;

function firstRunAfter(timing: Timing, instantMs: number): number {
  for (let day = dayOf(instantMs); day <= dayOf(instantMs) + LONGEST_WAIT_DAYS; day++) {
    if (nineOClockOf(day) > instantMs && fallsOn(timing, day)) return nineOClockOf(day);
  }
  return Infinity;
}

export class Allowance {
  dueAtMs: number;
  #isRetry = false;

  constructor(
    readonly id: string,
    readonly from: Person,
    readonly to: Person,
    readonly amount: number,
    readonly timing: Timing,
    nowMs: number
  ) {
    this.dueAtMs = firstRunAfter(timing, nowMs);
  }

  get isActive(): boolean {
    const isOpen = ({ standing }: Person) => standing === 'member';
    return this.dueAtMs < Infinity && isOpen(this.from) && isOpen(this.to);
  }

  /** A failed run is tried once more on the next day, and then skipped. */
  run(): Card | undefined {
    const { from, to, amount, dueAtMs: nowMs } = this;
    const bars = { ...from.barsOnSpending(amount, nowMs), ...from.barsOnReaching(to) };
    const hasFailed = codesOf(bars).length > 0;
    this.#isRetry = hasFailed && !this.#isRetry;
    this.dueAtMs = this.#isRetry
      ? nineOClockOf(dayOf(nowMs) + 1)
      : firstRunAfter(this.timing, nowMs);
    return hasFailed ? undefined : new Card('money', from, to, amount, nowMs);
  }
}
