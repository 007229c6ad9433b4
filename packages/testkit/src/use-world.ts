import { startWorld, type World, type WorldOptions } from './world';

// The browser tests and the benchmarks load the testkit too, and Vitest must stay out of them.
const vitest = process.env.VITEST ? await import('vitest') : undefined;

/** A world for the enclosing suite. It is filled in before the first test and closed after the last. */
export function useWorld(options?: WorldOptions): World {
  const world = {} as World;
  vitest?.beforeAll(async () => Object.assign(world, await startWorld(options)).close);
  return world;
}
