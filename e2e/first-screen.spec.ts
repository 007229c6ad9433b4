import { gzipSync } from 'node:zlib';

import { expect, test } from './support';

const BUDGET_BYTES = 683_000;

test('the first screen stays within its budget of gzipped JavaScript', async ({ openApp }) => {
  const { page } = await openApp();
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();

  const fetched = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name)
  );
  let bytes = 0;
  for (const url of fetched.filter((name) => name.endsWith('.js'))) {
    bytes += gzipSync(await (await page.request.get(url)).body()).length;
  }
  console.log(`JavaScript before the first screen: ${Math.round(bytes / 1000)} kB gzipped`);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(BUDGET_BYTES);
});
