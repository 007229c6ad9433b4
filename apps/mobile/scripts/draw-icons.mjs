// Draws the app's icons from assets/mark.svg. Run `npm run icons` after changing the mark.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';
import { findProgram } from '@wallet/testkit/programs';

const inApp = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const mark = await readFile(inApp('assets/mark.svg'), 'utf8');
const { brand } = JSON.parse(await readFile(inApp('theme/palette.json'), 'utf8'));

const ICONS = [
  { name: 'icon', size: 1024, style: `background: ${brand}` },
  { name: 'favicon', size: 96, style: `background: ${brand}; border-radius: 22%` },
  // Android crops launcher and splash icons to their middle two thirds.
  { name: 'mark', size: 1024, style: 'scale: 0.72' },
];

const browser = await chromium.launch({ executablePath: findProgram('chromium') });
for (const { name, size, style } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block; ${style} }</style>${mark}`
  );
  await page.screenshot({ path: inApp(`assets/${name}.png`), omitBackground: true });
}
await browser.close();
