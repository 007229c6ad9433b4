import { fileURLToPath } from 'node:url';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { formatWon, PIN_LENGTH, type Language } from '@wallet/contract';

import { createTranslator } from '../../apps/mobile/locales/index';

const SCREENSHOTS = fileURLToPath(new URL('../../test-results/screens', import.meta.url));

type Name = string | RegExp;

/** The app in one browser tab, driven by the words that its member sees. */
export function driveApp(page: Page, language: Language) {
  const { t } = createTranslator(language);
  const visible = { visible: true };
  // Screens behind the one in front stay mounted, and a sheet covers all of them.
  const front = page.locator('body:not(:has([aria-modal])), [aria-modal]');

  return {
    page,
    language,
    t,
    won: (amount: number) => formatWon(amount, language),

    /** A button by its whole label. */
    button: (name: Name) => front.getByRole('button', { name, exact: true }),
    /** A row or card that can be pressed, by any part of what it says. */
    row: (name: Name) => front.getByRole('button', { name }),
    heading: (name: Name) => front.getByRole('heading', { name, exact: true }),
    field: (label: Name) => front.getByLabel(label, { exact: true }).filter(visible),
    text: (text: Name) => front.getByText(text, { exact: true }).filter(visible),
    alert: () => front.getByRole('alert'),
    sheet: () => page.getByRole('dialog'),
    tab: (name: 'home' | 'pay' | 'chats' | 'shop' | 'more') =>
      page
        .getByRole('tablist')
        .last()
        .getByRole('tab', { name: t(`tabs.${name}`) }),

    /** Waits for an empty PIN pad, and types on the keyboard. */
    async enterPin(pin: string) {
      const name = t('common.pinProgress', { entered: 0, length: PIN_LENGTH });
      await expect(front.getByRole('img', { name })).toBeVisible();
      await page.keyboard.type(pin);
    },

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`)
      );
      expect(found).toEqual([]);
    },

    /** With SCREENSHOTS set, saves a picture to look at under test-results/screens. */
    async screenshot(name: string) {
      if (!process.env.SCREENSHOTS) return;
      // A sheet slides in by script, which Playwright does not wait for unless asked to press.
      const sheetTitle = page.getByRole('dialog').getByRole('heading').first();
      if (await sheetTitle.isVisible()) await sheetTitle.click({ trial: true });
      const width = page.viewportSize()?.width;
      await page.screenshot({ path: `${SCREENSHOTS}/${name}.${language}.${width}.png` });
    },
  };
}

export type App = ReturnType<typeof driveApp>;
