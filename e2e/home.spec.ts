import { LANGUAGES, MAX_WRONG_PINS } from '@wallet/contract';
import { join, topUp } from '@wallet/testkit';

import { expect, test, type App } from './support';

const MONEY_BUTTONS = ['Top up', 'Pay', 'Send'];

const balanceIn = (app: App) => app.page.getByTestId('balance');

for (const language of LANGUAGES) {
  test(`a new wallet is empty, and shows the money that waited for it (${language})`, async ({
    world,
    openApp,
  }) => {
    const sender = await join(world, { name: '김민수' });
    await topUp(world, sender, 50_000);
    const line = await world.sandbox.addLine();
    const body = { to: { phone: line.phone }, amount: 15_000, pin: sender.pin };
    await world.call('sendMoney', { as: sender, body });

    const app = await openApp({ as: await join(world, { ...line, language }) });
    await expect(balanceIn(app)).toHaveText(app.won(0));
    await expect(app.text(app.t('wallet.home.empty'))).toBeVisible();
    const waiting = app.row(
      app.t('wallet.home.waitingFrom', { name: sender.name, amount: 15_000 })
    );
    await expect(waiting).toBeVisible();
    await app.inspect('home-empty');

    await waiting.click();
    await expect(app.page).toHaveURL(/\/chat\/[\da-f-]{36}$/);
  });
}

test('five wrong PINs lock the wallet, hide the balance and disable Send', async ({
  world,
  openApp,
}) => {
  const member = await join(world, { language: 'en' });
  await topUp(world, member, 10_000);
  const app = await openApp({ as: member });
  await app.button('Top up').click();
  await app.button('+10,000').click();
  await app.button('Top up ₩10,000').click();
  for (let triesLeft = MAX_WRONG_PINS - 1; triesLeft > 0; triesLeft--) {
    await app.enterPin('909090');
    await expect(app.alert()).toHaveText(app.t('refusals.wrong_pin', { triesLeft }));
  }
  await app.screenshot('wrong-pin');
  await app.enterPin('909090');

  await expect(app.heading('Service locked')).toBeVisible();
  await app.button('Back').click();
  for (const name of MONEY_BUTTONS) await expect(app.button(name)).toBeDisabled();
  await expect(balanceIn(app)).toHaveCount(0);
  await expect(app.button('Unlock')).toBeEnabled();
  await expect(app.button('Call support')).toBeEnabled();
  expect(await world.call('readMe', { as: member })).toMatchObject({ status: 'locked' });
  await app.inspect('home-locked');

  await app.button('History').click();
  await expect(app.row('+₩10,000')).toBeVisible();
});

test(
  'offline, Home shows the banner, keeps the balance and disables money',
  { tag: '@acceptance' },
  async ({ world, openApp }) => {
    const member = await join(world, { language: 'en' });
    await topUp(world, member, 10_000);
    const app = await openApp({ as: member });
    await expect(balanceIn(app)).toHaveText('₩10,000');

    await app.page.context().setOffline(true);
    await expect(app.alert()).toContainText(app.t('common.offline'));
    for (const name of MONEY_BUTTONS) await expect(app.button(name)).toBeDisabled();
    await expect(balanceIn(app)).toHaveText('₩10,000');
    await app.screenshot('home-offline');

    await topUp(world, member, 20_000);
    await app.page.context().setOffline(false);
    await expect(balanceIn(app)).toHaveText('₩30,000');
    await expect(app.alert()).toBeHidden();
    await app.button('Top up').click();
    await expect(app.field('Amount')).toBeVisible();
  }
);

test('with text at 200% on a 320-point screen, nothing runs off the side', async ({
  world,
  openApp,
}) => {
  const member = await join(world, { language: 'en' });
  await topUp(world, member, 1_250_000);
  const app = await openApp({ as: member, viewport: { width: 320, height: 932 } });
  await app.page.addStyleTag({ content: 'html { font-size: 200% }' });
  const overflowing = () =>
    app.page
      .locator('[dir=auto]:visible')
      .evaluateAll((texts) =>
        texts
          .filter((text) => text.getBoundingClientRect().right > innerWidth)
          .map((text) => text.textContent)
      );

  await expect(app.row('+₩625,000')).toHaveCount(2);
  await app.screenshot('large-home');
  expect(await overflowing()).toEqual([]);

  await app.button('Top up').click();
  await app.button('+100,000').click();
  await app.screenshot('large-top-up');
  await app.button('Top up ₩100,000').click();
  await expect(app.button('0')).toBeEnabled();
  await app.screenshot('large-pin');
  expect(await overflowing()).toEqual([]);
});
