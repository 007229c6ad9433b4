import { parseArgs } from 'node:util';

import { withPostgres } from '../command';
import { plantFaults } from './plant-faults';

const { values } = parseArgs({ options: { seed: { type: 'string', default: '1' } } });

await withPostgres(async (serverUrl) => {
  if (!(await plantFaults(values.seed, serverUrl))) process.exitCode = 1;
});
