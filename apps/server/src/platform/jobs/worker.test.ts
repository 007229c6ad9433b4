import { after, HOUR_MS } from '@wallet/contract';
import { useWorld } from '@wallet/testkit';
import { expect, test, vi } from 'vitest';

import { refuse } from '../refusal';
import { defineJob } from './job';

const world = useWorld();
const HOUR_SECONDS = 3600;

function handle(kind, handling) {
  const job = defineJob(kind);
  world.services.jobs.handle(job, handling);
  return job;
}
const commit = (decide) => world.services.runner.run({ keys: [], decide });
const stuckKinds = async () =>
  (await world.services.db.selectFrom('cases').select('details').execute()).map(
    ({ details }) => details.job
  );

test('moving the clock runs each job at its own time, in order, and leaves later ones', async () => {
  const ran = [];
  const start = world.services.clock.now();
  const hoursPassed = () => Math.floor((world.services.clock.now() - start) / HOUR_MS);
  const job = handle('timed', { run: async ({ hours }) => ran.push([hours, hoursPassed()]) });
  await commit((step) =>
    [5, 2, 30].forEach((hours) => step.schedule(job, { hours }, after(start, hours * HOUR_MS)))
  );

  await world.sandbox.advance(24 * HOUR_SECONDS);

  expect(ran).toEqual([
    [2, 2],
    [5, 5],
  ]);
});

test("a refused command's job is never run", async () => {
  const run = vi.fn();
  const job = handle('refused', { run });
  const refused = commit((step) => {
    step.schedule(job, {});
    refuse('not_found');
  });

  await expect(refused).rejects.toThrow('not_found');
  await world.settle();
  expect(run).not.toHaveBeenCalled();
});

test('a failing job is retried until it is done, and opens one case meanwhile', async () => {
  const run = vi.fn().mockRejectedValue(new Error('down'));
  const job = handle('stubborn', { run });
  await commit((step) => step.schedule(job, {}));
  await world.sandbox.advance(HOUR_SECONDS);
  expect(await stuckKinds()).toEqual(['stubborn']);

  run.mockClear().mockResolvedValue();
  await world.sandbox.advance(5 * HOUR_SECONDS);
  expect(run).toHaveBeenCalledOnce();
});

test('a job that may give up does so without a case', async () => {
  const run = vi.fn().mockRejectedValue(new Error('down'));
  const giveUp = { afterAttempts: 7, run: vi.fn() };
  const job = handle('quitting', { run, giveUp });
  await commit((step) => step.schedule(job, {}));

  await world.sandbox.advance(HOUR_SECONDS);

  expect(run).toHaveBeenCalledTimes(7);
  expect(giveUp.run).toHaveBeenCalledOnce();
  expect(await stuckKinds()).not.toContain('quitting');
});
