import { startTogether, type Own } from '@wallet/cli';
import { audit, describeFinding, openInMemory, openPostgres } from '@wallet/server';
import { createDatabase } from '@wallet/testkit/world';

import { playAction } from './actions';
import { admit, MEMBERS_A_CIRCLE } from './actions/membership';
import { Circle } from './circle';
import { compareRecords, compareWallets } from './compare';
import { DAY_MS } from './model/calendar';
import type { Tally } from './referee';
import { setStage } from './stage';
import { createTimeline } from './timeline';

const ACTIONS_A_TURN = 20;

export interface Simulation {
  seed: string;
  /** At least this many, in whole rounds. */
  actions: number;
  /** A circle's story depends only on the seed and its number. */
  circleNumbers: number[];
  /** A PostgreSQL to make a throwaway database on. Without one it runs in memory. */
  serverUrl?: string;
  onRound?: (actionsDone: number) => void;
}

/** The wallet did something that the model or the audit rules out. */
export class Divergence extends Error {}

/** Rejects with a `Divergence` at the end of the first round in which something is wrong. */
export async function simulate(simulation: Simulation) {
  const { close, ...result } = await startTogether((own) => conduct(simulation, own));
  await close();
  return result;
}

async function conduct(simulation: Simulation, own: Own) {
  const { seed, circleNumbers, serverUrl, onRound } = simulation;
  const driver = own(await openThrowaway(serverUrl, own));
  const stage = await setStage(driver, own);
  const tally: Tally = {};
  const circles = circleNumbers.map((number) => new Circle(number, stage, seed, tally));
  const [nextInstant, openedAtMs] = [createTimeline(seed), stage.nowMs];
  let actionsEach = 0;

  async function inEachCircle(task: (circle: Circle) => Promise<void>) {
    const outcomes = await Promise.allSettled(circles.map(task));
    for (const [at, outcome] of outcomes.entries()) {
      if (outcome.status === 'fulfilled') continue;
      if ((outcome.reason as Error).name !== 'AssertionError') throw outcome.reason;
      const replay = `--seed ${seed} --only ${circleNumbers[at]} --actions ${actionsEach}`;
      throw new Divergence(`${(outcome.reason as Error).message}\nReplay it with ${replay}`);
    }
  }

  await inEachCircle(gather);
  while (actionsEach * circles.length < simulation.actions) {
    await stage.moveClockTo(nextInstant(stage.nowMs));
    actionsEach += ACTIONS_A_TURN;
    await inEachCircle(takeTurn);
    onRound?.(actionsEach * circles.length);
  }
  await stage.moveClockTo(stage.nowMs);
  await inEachCircle(compareRecords);

  const auditStartMs = performance.now();
  const findings = await audit(driver);
  if (findings.length > 0) throw new Divergence(findings.map(describeFinding).join('\n'));
  return {
    tally,
    actions: actionsEach * circles.length,
    days: Math.round((stage.nowMs - openedAtMs) / DAY_MS),
    auditMs: performance.now() - auditStartMs,
  };
}

async function openThrowaway(serverUrl: string | undefined, own: Own) {
  if (!serverUrl) return openInMemory();
  const { url, drop } = await createDatabase(serverUrl);
  own({ close: drop });
  return openPostgres(url, { queryTimeoutMs: 0 });
}

async function gather(circle: Circle): Promise<void> {
  while (circle.members.length < MEMBERS_A_CIRCLE.min) await admit(circle, circle.addStranger());
  circle.addStranger();
}

async function takeTurn(circle: Circle): Promise<void> {
  circle.passTimeTo(circle.nowMs);
  for (let played = 0; played < ACTIONS_A_TURN; played++) await playAction(circle);
  await compareWallets(circle);
}
