import type { Page } from '@playwright/test';
import { LANGUAGES } from '@wallet/contract';
import { join, logIn, topUp } from '@wallet/testkit';

import { expect, test } from './support';
import { keptBy } from './support/privacy';
import { CHOSEN, proofSteps } from './support/proof';

const storedBy = async (page: Page) => Object.values(await keptBy(page)).flat();

for (const language of LANGUAGES) {
  test(`the profile is masked, and the e-mail changes with the password (${language})`, async ({
    world,
    openApp,
  }) => {
    const member = await join(world, { language, name: '김민수', email: 'minsu@example.com' });
    const app = await openApp({ as: member, path: '/more' });
    const { t } = app;
    const steps = proofSteps(app, world);

    await expect(app.row(t('common.callSupport'))).toBeEnabled();
    await app.inspect('more');
    await app.row('김*수').click();
    await expect(app.text('mi***@example.com')).toBeVisible();
    await expect(app.text(`010-****-${member.phone.slice(-4)}`)).toBeVisible();
    await app.inspect('my-details');

    await app.row(t('membership.acts.change_email.title')).click();
    await steps.password(member.password);
    await app.field(t('membership.email.label')).fill('kim@example.org');
    await app.button(t('membership.email.another.submit')).click();
    await steps.finish('change_email');
    await expect(app.text('ki***@example.org')).toBeVisible();
  });

  test(`a wallet closes once it is empty, and its owner joins again (${language})`, async ({
    world,
    openApp,
  }) => {
    const [member, friend] = [await join(world, { language }), await join(world)];
    await topUp(world, member, 10_000);
    const app = await openApp({ as: member, path: '/my-details' });
    const { t } = app;
    const steps = proofSteps(app, world);
    const proceed = app.button(t('membership.briefings.closing.proceed'));

    await app.button(t('membership.acts.close.title')).click();
    await expect(proceed).toBeVisible();
    await app.inspect('closing');
    await proceed.click();
    await steps.expectStop('cannotClose');
    await expect(app.text(t('membership.closeBlockers.balance.title'))).toBeVisible();
    await app.button(t('membership.remedies.back')).click();

    const body = { to: { phone: friend.phone }, amount: 10_000, pin: member.pin };
    await world.call('sendMoney', { as: member, body });
    await app.button(t('membership.acts.close.title')).click();
    await proceed.click();
    await steps.password(member.password);
    await app.enterPin(member.pin);
    await expect(app.text(t('refusals.unauthorized_closing'))).toBeVisible();

    await app.button(t('membership.welcome.join')).click();
    await steps.line(member);
    await steps.finishJoining();
    await steps.expectBalance(0);
  });

  test(`the language changes, and is kept on the server (${language})`, async ({
    world,
    openApp,
  }) => {
    const member = await join(world, { language });
    const lng = language === 'ko' ? 'en' : 'ko';
    const app = await openApp({ as: member, path: '/more' });

    await app.row('Language').click();
    await expect(app.sheet()).toContainText(app.t('more.languageUse'));
    await app.inspect('more-language');
    await app.sheet().getByRole('radio', { checked: false }).click();

    await expect(app.heading(app.t('tabs.more', { lng }))).toBeVisible();
    expect(await world.call('readMe', { as: member })).toMatchObject({ language: lng });
  });

  test(
    `logging out, even offline, leaves nothing in the browser (${language})`,
    { tag: '@acceptance' },
    async ({ world, openApp }) => {
      const member = await join(world, { language });
      await topUp(world, member, 73_000);
      const app = await openApp({ language });
      const { t, page } = app;
      const steps = proofSteps(app, world);
      await steps.logIn(member);
      await steps.expectBalance(73_000);
      const [[, token], ...rest] = await storedBy(page);
      expect(rest).toEqual([]);
      expect(await world.call('readMe', { as: token })).toMatchObject({ id: member.id });

      await app.tab('more').click();
      await app.button(t('more.logOut.label')).click();
      await expect(app.sheet()).toContainText(t('more.logOut.question'));
      await app.inspect('more-log-out');
      await page.context().setOffline(true);
      await app.button(t('more.logOut.label')).click();

      await app.button(t('membership.login.title')).click();
      await expect(app.field(t('membership.person.phone'))).toHaveValue('');
      expect(await storedBy(page)).toEqual([]);
      await expect(page.locator('body')).not.toContainText(/73,000|홍\*동/);
    }
  );
}

test('the password and the PIN each change with the present one', async ({ world, openApp }) => {
  const member = await join(world, { language: 'en' });
  const app = await openApp({ as: member, path: '/more' });
  const steps = proofSteps(app, world);

  await app.row('Change password').click();
  await steps.password(member.password);
  await steps.newPassword();
  await steps.finish('change_password');

  await app.row('Change PIN').click();
  await app.enterPin(member.pin);
  await steps.newPin();
  await steps.finish('change_pin');

  await world.call('issuePayToken', { as: member, body: { pin: CHOSEN.pin } });
  await logIn(world, { ...member, password: CHOSEN.password });
  await expect(app.text(app.t('refusals.unauthorized_login'))).toBeVisible();
});
