import { setTimeout as sleep } from 'node:timers/promises';

import { startTogether, type Own } from '@wallet/cli';
import { MINUTE_MS } from '@wallet/contract';
import { eventually } from '@wallet/testkit';
import { runCommand } from '@wallet/testkit/product';

import { muddleCallbacks, settleTopups } from './callbacks';
import { gatherCast } from './cast';
import type { Deployment, Fault } from './deployments';
import { Dice } from '../dice';
import { Journal } from './journal';
import { playScene, topUp } from './scenes';
import { verify } from './verify';

const OPENING_BALANCE = 1_000_000;
const CALLERS = 8;
const ACTIONS_BETWEEN_FAULTS = 40;
const FAULT_TIMEOUT_MS = 3 * MINUTE_MS;

export interface Trial {
  deploy: (own: Own, dice: Dice) => Promise<Deployment>;
  faults: number;
  /** It fixes the order of the faults. What is under way at each one is up to the machine. */
  seed: string;
  onFault: (name: string, acknowledged: number) => void;
}

/** Injects faults under load, and then checks what is left against what each caller was told. */
export async function runTrial(trial: Trial) {
  const { close, ...result } = await startTogether((own) => conduct(trial, own));
  await close();
  return result;
}

async function conduct({ deploy, faults: count, seed, onFault }: Trial, own: Own) {
  const dice = new Dice(`${seed} actions`);
  const { nodes, faults } = await deploy(own, dice);
  const [first] = nodes;
  const cast = await gatherCast(first);
  const journal = new Journal(nodes, dice);
  for (const member of cast.members) await topUp(journal, member, OPENING_BALANCE, true);
  await settleTopups(first);

  function someActions() {
    const goal = journal.acknowledged + ACTIONS_BETWEEN_FAULTS;
    return eventually('the wallet to work again', () => journal.acknowledged >= goal);
  }
  const kinds = [...faults, muddleCallbacks(nodes, dice, someActions)];
  await underLoad(
    () => playScene(cast, journal, dice),
    async () => {
      for (const fault of schedule(kinds, count, new Dice(seed))) {
        await Promise.race([fault.inject(), failAfter(FAULT_TIMEOUT_MS, fault.name)]);
        await someActions();
        onFault(fault.name, journal.acknowledged);
      }
    }
  );

  await settleTopups(first);
  const verdict = await verify(first, cast.members, journal.entries);
  await Promise.all(nodes.map((node) => node.stop()));
  const audit = await runCommand(['audit'], first.environment);
  if (audit.status !== 0) verdict.findings.push(audit.output);
  return { ...verdict, journal };
}

/** Each kind comes up once before any comes up again. */
function schedule(kinds: Fault[], count: number, dice: Dice): Fault[] {
  const rounds = Array.from({ length: Math.ceil(count / kinds.length) }, () => dice.shuffle(kinds));
  return rounds.flat().slice(0, count);
}

async function underLoad(play: () => Promise<unknown>, task: () => Promise<void>): Promise<void> {
  let isOver = false;
  const callers = Array.from({ length: CALLERS }, async () => {
    while (!isOver) await play();
  });
  await Promise.all([task().finally(() => (isOver = true)), ...callers]);
}

async function failAfter(ms: number, what: string): Promise<never> {
  await sleep(ms, undefined, { ref: false });
  throw new Error(`Not mended in time: ${what}`);
}
