import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import type { Language } from '@wallet/contract';

import { driveApp, type App } from './app';
import { startPrivacySearch } from './privacy';
import { reachProduct, type Product } from './product';

export { expect, type App, type Product };

interface Visit extends BrowserContextOptions {
  /** A member from the testkit's `join`, in whose language the app then is. */
  as?: { token: string };
  /** The browser's language, for someone who is signed out. */
  language?: Language;
  path?: string;
  /** Another product than the worker's, for a test that stops and starts its own. */
  at?: Pick<Product, 'url' | 'call'>;
}

interface Fixtures {
  /** Opens the app in a browser of its own. Call it twice for two people. */
  openApp: (visit?: Visit) => Promise<App>;
}

export const test = base.extend<Fixtures, { world: Product; needsChromium: void }>({
  needsChromium: [
    async ({ launchOptions }, use) => {
      base.skip(!launchOptions.executablePath, 'Chromium was not found');
      await use();
    },
    { scope: 'worker', auto: true },
  ],

  world: [
    async ({ needsChromium: _ }, use) => {
      const world = await reachProduct();
      await use(world);
      await world.close();
    },
    { scope: 'worker' },
  ],

  async openApp({ browser, world }, use, { tags }) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    const privacy = tags.includes('@acceptance') ? startPrivacySearch(world) : undefined;

    await use(async ({ as, language = 'en', path = '/', at = world, ...options } = {}) => {
      const shownIn = as ? (await at.call('readMe', { as })).language : language;
      const context = await browser.newContext({ baseURL: at.url, locale: shownIn, ...options });
      contexts.push(context);
      const page = await context.newPage();
      privacy?.watch(page);
      page.on('pageerror', (error) => faults.push(`uncaught: ${error.stack}`));
      page.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== at.url) faults.push(`called ${origin}`);
      });
      if (as) {
        await page.goto('/page.css');
        await page.evaluate((token) => sessionStorage.setItem('session', token), as.token);
      }
      await page.goto(path);
      return driveApp(page, shownIn);
    });

    const leaks = (await privacy?.findLeaks().finally(privacy.stop)) ?? [];
    await Promise.all(contexts.map((context) => context.close()));
    await world.sandbox.resetModes();
    expect(faults, 'The app throws nothing and calls no other host').toEqual([]);
    expect(leaks, 'An acceptance check leaves nothing personal behind').toEqual([]);
  },
});
