import { Dice } from '../dice';
import { REPEAT_GUARD_MS } from './actions/cards';
import { DAY_MS, dayOf, midnightOf, MINUTE_MS, nineOClockOf } from './model/calendar';
import { CARD_LIFE_MS } from './model/card';
import { CODE_LIFE_MS } from './model/sale';

const SHORT_SPANS_MS = [MINUTE_MS / 2, REPEAT_GUARD_MS, CODE_LIFE_MS];
const SPANS_MS = [...SHORT_SPANS_MS, ...SHORT_SPANS_MS, DAY_MS, CARD_LIFE_MS];

/** Gives each round's instant: a deadline of the round before, or the millisecond ahead of it. */
export function createTimeline(seed: string): (nowMs: number) => number {
  const dice = new Dice(`${seed} clock`);
  return (nowMs) => {
    const deadlines = [...SPANS_MS.map((spanMs) => nowMs + spanMs), midnightOf(dayOf(nowMs) + 1)];
    const nextMs = dice.pick(deadlines) - dice.between(0, 1);
    // A card made at 09:00 sharp would expire just as an allowance runs, in either order.
    return nextMs === nineOClockOf(dayOf(nextMs)) ? nextMs + 1 : nextMs;
  };
}
