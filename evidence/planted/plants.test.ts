import { expect, test } from 'vitest';

import { readPlanted } from './plant-faults';
import { PLANTS } from './plants';

test.each(PLANTS)('the code still has the place where $fault', async (plant) => {
  await expect(readPlanted(plant)).resolves.not.toContain(plant.right);
});
