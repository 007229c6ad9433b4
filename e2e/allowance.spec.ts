import {
  after,
  allowanceRunsAt,
  DAY_MS,
  formatPhone,
  SECOND_MS,
  seoulDate,
} from '@wallet/contract';
import { balanceOf, freshPhone, join, topUp } from '@wallet/testkit';

import { expect, test, type App } from './support';
import { PHONES } from './support/phones';

async function findRecipient(app: App, { phone }) {
  await app.field(app.t('chat.people.number')).fill(phone);
  return app.row(formatPhone(phone));
}

for (const { language, viewport } of PHONES) {
  test(`an allowance, for a member only, is scheduled, edited and cancelled (${language})`, async ({
    world,
    openApp,
  }) => {
    const parent = await join(world, { language });
    const child = await join(world, { name: '홍하늘' });
    const app = await openApp({ as: parent, path: '/allowance', viewport });
    const { t, page } = app;
    const stored = async () => (await world.call('listAllowances', { as: parent })).items;
    await expect(app.text(t('allowance.empty'))).toBeVisible();
    await app.screenshot('allowances-empty');

    await app.button(t('allowance.add')).click();
    await app.button(t('allowance.choose')).click();
    await expect(await findRecipient(app, { phone: freshPhone() })).toBeDisabled();
    await (await findRecipient(app, child)).click();
    await app.field(t('common.amount')).fill('30000');
    await page.getByRole('radio', { name: /Friday|금요일/ }).click();
    await app.inspect('allowance-weekly');
    await app.button(t('allowance.submit', { amount: 30_000 })).click();
    await expect(app.sheet()).toContainText('홍*늘');
    await app.screenshot('allowance-confirm');
    await app.enterPin(parent.pin);
    await expect(app.row(app.won(30_000)).filter({ hasText: /Friday|금요일/ })).toBeVisible();
    await app.inspect('allowances');
    expect(await stored()).toMatchObject([
      { toId: child.id, amount: 30_000, schedule: 'weekly', dayValue: 5 },
    ]);

    const monthEnd = t('allowance.timings.monthly', { day: 31 });
    await app.row('홍*늘').click();
    await app.field(t('common.amount')).fill('50000');
    await page.getByRole('tab', { name: t('allowance.schedules.monthly') }).click();
    await page.getByRole('radio', { name: monthEnd }).click();
    await app.inspect('allowance-monthly');
    await app.button(t('allowance.submit', { amount: 50_000 })).click();
    await app.enterPin(parent.pin);
    await app.row(monthEnd).click();
    expect(await stored()).toMatchObject([{ amount: 50_000, schedule: 'monthly', dayValue: 31 }]);
    await expect(app.field(t('common.amount'))).toHaveValue('50,000');

    await app.button(t('allowance.stop')).click();
    await app
      .sheet()
      .getByRole('button', { name: t('allowance.stop') })
      .click();
    await expect(app.text(t('allowance.empty'))).toBeVisible();
    expect(await stored()).toEqual([]);
  });
}

test('a one-off that finds the balance short shows its retry, which pays the next day', async ({
  world,
  openApp,
}) => {
  const parent = await join(world, { language: 'en' });
  const child = await join(world, { name: '홍하늘' });
  const now = await world.sandbox.now();
  const [yesterday, tomorrow] = [-DAY_MS, DAY_MS].map((ms) => seoulDate(after(now, ms)));
  const app = await openApp({ as: parent, path: '/allowance/new' });
  await app.button('Choose who gets it').click();
  await (await findRecipient(app, child)).click();
  await app.field('Amount').fill('20000');
  await app.page.getByRole('tab', { name: 'One-off' }).click();
  await app.field('Day to send').fill(yesterday);
  await expect(app.alert()).toHaveText(app.t('reasons.date_passed'));
  await expect(app.button('Schedule ₩20,000')).toBeDisabled();
  await app.field('Day to send').fill(tomorrow);
  await app.inspect('allowance-once');
  await app.button('Schedule ₩20,000').click();
  await app.enterPin(parent.pin);
  await expect(app.row('Next on')).toBeVisible();

  await world.sandbox.advance(
    Math.ceil((allowanceRunsAt(tomorrow).getTime() - now.getTime()) / SECOND_MS)
  );
  await expect(app.row('Not sent · Retry on')).toBeVisible();
  await app.inspect('allowance-retry');
  await topUp(world, parent, 20_000);
  await world.sandbox.advance(DAY_MS / SECOND_MS);
  await expect(app.text('No allowances scheduled')).toBeVisible();
  expect(await balanceOf(world, child)).toBe(20_000);
});
