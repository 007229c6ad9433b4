import assert from 'node:assert/strict';

import type { Driver } from '@wallet/server';
import type { TestMember } from '@wallet/testkit';

/** Loose enough for a busy machine, and short of every time-out that a queue would run into. */
const QUICK_MS = 5000;

export interface Target {
  /** A node in a process of its own. */
  url: string;
  driver: Driver;
  members: [TestMember, ...TestMember[]];
}

/** Presses on one limit, and resolves with what it saw. It rejects if the limit does not hold. */
export type Trial = (target: Target) => Promise<string>;

export interface Timed {
  outcome: string;
  ms: number;
}

export async function timed(outcome: Promise<string>): Promise<Timed> {
  const startMs = performance.now();
  return { outcome: await outcome, ms: Math.round(performance.now() - startMs) };
}

export const endedAs = (results: Timed[], wanted: string): Timed[] =>
  results.filter(({ outcome }) => outcome === wanted);

export function summarise(results: Timed[]): string {
  const outcomes = new Set(results.map(({ outcome }) => outcome));
  const lines = [...outcomes].map((outcome) => {
    const times = endedAs(results, outcome)
      .map(({ ms }) => ms)
      .sort((one, other) => one - other);
    const median = times[Math.floor(times.length / 2)];
    return `${times.length} × ${outcome} (median ${median} ms, longest ${times.at(-1)} ms)`;
  });
  return lines.join(', ');
}

export function requireQuick(results: Timed[], graceMs = 0): void {
  assert(results.length > 0, 'The limit was never met');
  assert(
    results.every(({ ms }) => ms < graceMs + QUICK_MS),
    `Too slow: ${summarise(results)}`
  );
}
