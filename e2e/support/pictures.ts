import { fileURLToPath } from 'node:url';

import type { Page, ViewportSize } from '@playwright/test';

const FOLDER = fileURLToPath(new URL('../../test-results/screens', import.meta.url));

const EXTREMES = {
  small: { width: 320, height: 568 },
  wide: { width: 430, height: 932 },
  'large-text': { width: 320, height: 932, text: '200%' },
};

async function resize(page: Page, { text = '', ...viewport }: ViewportSize & { text?: string }) {
  await page.setViewportSize(viewport);
  await page.evaluate((size) => (document.documentElement.style.fontSize = size), text);
}

async function save(page: Page, name: string) {
  // A sheet slides in by script, which Playwright does not wait for unless asked to press.
  const sheetTitle = page.getByRole('dialog').getByRole('heading').first();
  if (await sheetTitle.isVisible()) await sheetTitle.click({ trial: true });
  await page.screenshot({ path: `${FOLDER}/${name}.png` });
}

/** With SCREENSHOTS set, saves a picture to look at. `extremes` adds one at each extreme of size. */
export async function picture(page: Page, name: string) {
  const viewport = page.viewportSize();
  if (!process.env.SCREENSHOTS || !viewport) return;
  await save(page, `${name}.${viewport.width}`);
  if (process.env.SCREENSHOTS !== 'extremes') return;
  for (const [extreme, size] of Object.entries(EXTREMES)) {
    await resize(page, size);
    await save(page, `${name}.${extreme}`);
  }
  await resize(page, viewport);
}
