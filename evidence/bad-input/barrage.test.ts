import { useWorld } from '@wallet/testkit';
import { expect, test } from 'vitest';

import { sendBarrage } from './barrage';

const world = useWorld();

test('each way of being wrong, on each route, is refused and moves no money', async () => {
  const { routes, bad, findings } = await sendBarrage(world, { seed: 'short' });
  expect(findings).toEqual([]);
  expect(bad.byStatus[400]).toBeGreaterThan(routes);
});
