import fs from 'node:fs';
import os from 'node:os';

import { globSync } from 'tinyglobby';
import { defineConfig } from 'vitest/config';

import { findProgram } from './packages/testkit/src/programs.ts';

/** Each holds a database in memory, or a pool of the test server's connections. */
const MAX_WORKERS = 8;

const allTests = globSync('{apps/{server,sandbox,cli},packages,bench,evidence}/**/*.test.ts', {
  cwd: import.meta.dirname,
  ignore: '**/node_modules',
});
// Only a test world follows TEST_DATABASE_URL, so any other test would run the same way twice.
const worldTests = allTests.filter((file) =>
  /world/i.test(fs.readFileSync(new URL(file, import.meta.url), 'utf8'))
);

const pglite = (include: string[]) => ({ name: 'pglite', include, env: { TEST_DATABASE_URL: '' } });
const postgres = { name: 'postgres', include: allTests, globalSetup: 'scripts/test-database.ts' };
const hasPostgres = process.env.TEST_DATABASE_URL || findProgram('postgres');
const projects = hasPostgres ? [postgres, pglite(worldTests)] : [pglite(allTests)];

export default defineConfig({
  test: {
    // Far beyond what any test needs, so that only a hang fails on a busy machine.
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
    // By default one core is left idle, which on two cores doubles the time.
    maxWorkers: Math.min(os.availableParallelism(), MAX_WORKERS),
    // Tests share no state but what they build, so a worker loads the server's modules once.
    isolate: false,
    restoreMocks: true,
    projects: projects.map((test) => ({ extends: true, test })),
  },
});
