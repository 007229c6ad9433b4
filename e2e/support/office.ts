import { expect, type Browser } from '@playwright/test';
import { maskName } from '@wallet/contract';
import type { TestLine } from '@wallet/testkit';

import type { Product } from './product';

/** As the operator whose login the sandbox console shows, finds a member and does one act. */
export async function actAsOperator(browser: Browser, world: Product, on: TestLine, act: string) {
  const page = await browser.newPage();
  await page.goto(world.sandboxUrl);
  const shown = await page.locator('body').innerText();
  const [, name = '', password = ''] = /Operator (\S+)\s*Password (\S+)/.exec(shown) ?? [];

  await page.goto(`${world.officeUrl}/login`);
  await page.getByLabel('Operator name').fill(name);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Log in' }).click();

  await page.getByLabel('Mobile number, full name or member id').fill(on.phone);
  await page.getByRole('button', { name: 'Find' }).click();
  await page.getByRole('link', { name: maskName(on.name) }).click();
  await page.getByRole('link', { name: act }).click();
  await page.getByLabel('Reason').fill('The member called');
  await page.getByRole('button', { name: act }).click();
  await expect(page).toHaveURL(/\/members\//);
  await page.close();
}
