import { spawn } from 'node:child_process';
import fs from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import type { Plugin } from 'esbuild';

import { bundle } from '../../scripts/bundle';
import { PLANTS, type Plant } from './plants';

const ROOT = path.join(import.meta.dirname, '../..');

/** Each takes a dozen of the database's connections. */
const RUNS_AT_ONCE = Math.min(availableParallelism(), 4);
const RUN = ['--actions', '4000', '--circles', '10'];

const sourceOf = ({ file }: Plant) => path.join(ROOT, 'apps/server/src', file);

/** The file's text with the fault in it. Nothing on disk changes. */
export async function readPlanted(plant: Plant): Promise<string> {
  const parts = (await fs.readFile(sourceOf(plant), 'utf8')).split(plant.right);
  if (parts.length !== 2) throw new Error(`${plant.file} must have "${plant.right}" exactly once`);
  return parts.join(plant.wrong);
}

const planting = (plant: Plant): Plugin => ({
  name: 'plant',
  setup: (build) =>
    build.onLoad({ filter: /\.ts$/ }, async (file) =>
      file.path === sourceOf(plant) ? { contents: await readPlanted(plant), loader: 'ts' } : null
    ),
});

/** Resolves with the first line of the simulation's complaint, if it has one. */
async function simulateWith(plant: Plant | undefined, seed: string, serverUrl: string) {
  const program = path.join(ROOT, 'dist/planted', `${plant?.fault ?? 'no fault'}.js`);
  await bundle(path.join(ROOT, 'evidence/simulation/main.ts'), program, plant && [planting(plant)]);
  const child = spawn(process.execPath, [program, ...RUN, '--seed', seed], {
    env: { TEST_DATABASE_URL: serverUrl },
  });
  const kill = () => child.kill();
  process.once('exit', kill);
  const [output, errors] = await Promise.all([text(child.stdout), text(child.stderr)]);
  process.off('exit', kill);
  await fs.rm(program);

  const complaint = /^FAILED: (.*)/m.exec(output)?.[1];
  if (complaint || output.includes('The audit is clean')) return complaint;
  throw new Error(`The simulation did not finish: ${errors}`);
}

/** Simulates the code as it is, and then with each fault. Resolves with whether only those fail. */
export async function plantFaults(seed: string, serverUrl: string): Promise<boolean> {
  const waiting = [undefined, ...PLANTS].values();
  const failed = new Set<Plant | undefined>();
  async function simulateInTurn() {
    for (const plant of waiting) {
      const complaint = await simulateWith(plant, seed, serverUrl);
      if (complaint) failed.add(plant);
      console.log(`When ${plant?.fault ?? 'nothing is planted'}: ${complaint ?? 'no complaint'}`);
    }
  }
  await Promise.all(Array.from({ length: RUNS_AT_ONCE }, simulateInTurn));

  const hadFalseAlarm = failed.delete(undefined);
  console.log(`${failed.size} of ${PLANTS.length} planted faults were caught.`);
  return !hadFalseAlarm && failed.size === PLANTS.length;
}
