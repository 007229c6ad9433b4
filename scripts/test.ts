import { spawnSync } from 'node:child_process';

import { findCamaraSpecs, findProgram, PROGRAM_NAMES } from '@wallet/testkit/programs';

const SUITES = [
  { name: 'Server, sandbox and contract (Vitest)', command: 'vitest run' },
  { name: 'App as iOS and Android (Jest)', command: 'npm test --workspace apps/mobile' },
  {
    name: 'App in a browser (Playwright)',
    command: 'npm run build && playwright test --config e2e/playwright.config.ts',
    isSkipped: !findProgram('chromium'),
  },
];

const run = (command: string) =>
  spawnSync(command, { shell: true, stdio: 'inherit' }).status === 0 ? 'passed' : 'FAILED';

const results = SUITES.map(({ name, command, isSkipped }) => ({
  name,
  outcome: isSkipped ? 'skipped' : run(command),
}));

console.log();
for (const { name, outcome } of results) console.log(`${outcome.padEnd(8)} ${name}`);
// Each of these says so when it finds nothing, and the end is where a reader looks.
PROGRAM_NAMES.forEach(findProgram);
findCamaraSpecs();
if (results.some(({ outcome }) => outcome === 'FAILED')) process.exitCode = 1;
