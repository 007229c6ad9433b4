import { parseArgs } from 'node:util';

import { groupDigits, SECOND_MS } from '@wallet/contract';

import { wholeNumber, withPostgres } from '../command';
import type { Tally } from './referee';
import { Divergence, simulate } from './simulate';

const MAX_ACTIONS = 10_000_000;
/** All join at once, and a node queues only so many password hashes. */
const MAX_CIRCLES = 500;
const PROGRESS_EVERY_MS = 5000;

const { values } = parseArgs({
  options: {
    actions: { type: 'string', default: '1000000' },
    circles: { type: 'string', default: '200' },
    seed: { type: 'string', default: '1' },
    only: { type: 'string' },
  },
});
const { seed, only } = values;
const actions = wholeNumber('actions', values.actions, 0, MAX_ACTIONS);
const circleNumbers = only
  ? [wholeNumber('only', only, 0, MAX_CIRCLES - 1)]
  : [...Array(wholeNumber('circles', values.circles, 1, MAX_CIRCLES)).keys()];

const inSeconds = (ms: number) => `${(ms / SECOND_MS).toFixed(1)} s`;
let shownAtMs = 0;

function showProgress(done: number): void {
  if (done < actions && performance.now() < shownAtMs + PROGRESS_EVERY_MS) return;
  shownAtMs = performance.now();
  console.log(`${groupDigits(done)} of ${groupDigits(actions)} actions, ${inSeconds(shownAtMs)}`);
  if (done >= actions) console.log('Reading every History back, and auditing');
}

function showTally(tally: Tally): void {
  for (const [name, outcomes] of Object.entries(tally).sort()) {
    const counts = Object.entries(outcomes).sort(([, one], [, other]) => other - one);
    console.log(name.padEnd(20), counts.map((count) => count.join(' ')).join(', '));
  }
}

await withPostgres(async (serverUrl) => {
  const result = await simulate({ seed, actions, circleNumbers, serverUrl, onRound: showProgress });
  showTally(result.tally);
  console.log(
    `${groupDigits(result.actions)} actions over ${result.days} days agree with the model, in ` +
      `${inSeconds(performance.now())}. The audit is clean, and took ${inSeconds(result.auditMs)}.`
  );
}).catch((error: unknown) => {
  if (!(error instanceof Divergence)) throw error;
  console.log(`FAILED: ${error.message}`);
  process.exitCode = 1;
});
