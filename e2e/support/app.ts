import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { formatWon, PIN_LENGTH, type Language } from '@wallet/contract';

import { createTranslator } from '../../apps/mobile/locales/index';
import { picture } from './pictures';

type Name = string | RegExp;

/** The app in one browser tab, driven by the words that its member sees. */
export function driveApp(page: Page, language: Language) {
  const { t } = createTranslator(language);
  const visible = { visible: true };
  // Screens behind the one in front stay mounted, and a sheet covers all of them.
  const front = page.locator('body:not(:has([aria-modal])), [aria-modal]');

  async function expectAccessible() {
    // Every rule still runs, but axe is spared describing each node that passed.
    const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode();
    const { violations } = await axe.analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(found).toEqual([]);
  }
  const screenshot = (name: string) => picture(page, `${name}.${language}`);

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

    expectAccessible,
    screenshot,
    /** Holds the screen to axe, and pictures it. */
    async inspect(name: string) {
      await expectAccessible();
      await screenshot(name);
    },
  };
}

export type App = ReturnType<typeof driveApp>;
