import assert from 'node:assert/strict';

import { expect } from '@playwright/test';
import type { Language, MerchantCategory } from '@wallet/contract';
import { join, topUp, type TestMember } from '@wallet/testkit';

import type { App } from './app';
import type { Product } from './product';

export async function joinWithBalance(world: Product, balance: number, language: Language = 'en') {
  const member = await join(world, { language });
  await topUp(world, member, balance);
  return member;
}

export async function tillOf({ sandbox }: Product, category: MerchantCategory) {
  const till = (await sandbox.tills()).find((known) => known.category === category);
  assert(till, `The sandbox has no ${category} till`);
  return till;
}

/** On the Pay tab, gives the PIN and reads the code's digits off the screen. */
export async function showPayCode(app: App, { pin }: TestMember, by: 'show' | 'renew' = 'show') {
  await app.button(app.t(`pay.code.${by}`)).click();
  await app.enterPin(pin);
  return (await app.page.getByTestId('pay-code').innerText()).replaceAll(' ', '');
}

/** Expects a summary's row to show this value beside this label, after its icon if any. */
export const expectFact = (app: App, label: string, value: string) =>
  expect(app.text(new RegExp(`^.?${label}${value}$`))).toBeVisible();
