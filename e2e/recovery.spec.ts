import { formatPhone, LANGUAGES, PERMIT_WAIT_MS, SECOND_MS } from '@wallet/contract';
import { join, topUp } from '@wallet/testkit';

import { expect, test, type App } from './support';
import { actAsOperator } from './support/office';
import { CHOSEN, proofSteps } from './support/proof';

async function askForHelp(app: App, trouble: 'reset_pin' | 'change_number') {
  const { t } = app;
  await app.button(t('membership.login.title')).click();
  await app.button(t('membership.login.otherTrouble')).click();
  await expect(app.heading(t('membership.help.title'))).toBeVisible();
  await app.inspect('help');
  await app.row(t(`membership.help.troubles.${trouble}.title`)).click();
}

for (const language of LANGUAGES) {
  test.describe(`getting back in (${language})`, () => {
    test('a forgotten password is reset with the line and the PIN', async ({ world, openApp }) => {
      const member = await join(world, { language });
      const app = await openApp({ language });
      const { t } = app;
      const steps = proofSteps(app, world);

      await steps.logIn({ ...member, password: 'forgotten1' });
      await expect(app.alert()).toHaveText(t('membership.login.wrong'));
      await app.inspect('login');
      await app.button(t('membership.password.forgot')).click();

      await expect(steps.nameField).toBeVisible();
      await expect(app.field(t('membership.person.phone'))).toHaveValue(formatPhone(member.phone));
      await app.inspect('reset-identity');
      await steps.line(member);
      await app.enterPin('905172');
      await expect(app.alert()).toHaveText(t('refusals.wrong_pin', { triesLeft: 4 }));
      await app.inspect('reset-asks-pin');
      await app.enterPin(member.pin);
      await steps.newPassword();
      await steps.finish('reset_password');

      await steps.expectBalance(0);
      await world.call('logIn', { body: { phone: member.phone, password: CHOSEN.password } });
    });

    test('with both forgotten, support permits a reset after 72 hours', async ({
      world,
      browser,
      openApp,
    }) => {
      const member = await join(world, { language });
      await topUp(world, member, 20_000);
      const app = await openApp({ language, path: '/verify/reset_password' });
      const { t } = app;
      const steps = proofSteps(app, world);
      async function proveLineAgain(after: string) {
        await app.button(after).click();
        await steps.next();
        await steps.code(member);
      }

      await steps.line(member);
      await app.button(t('membership.pin.forgot')).click();
      await expect(app.button(t('common.callSupport'))).toBeEnabled();
      await app.inspect('reset-both');
      await proveLineAgain(t('membership.briefings.permit.proceed'));
      await steps.expectStop('permitNeeded');

      await actAsOperator(browser, world, member, 'Permit a reset');
      await proveLineAgain(t('common.back'));
      await steps.expectStop('permitWaiting');

      await world.sandbox.advance(PERMIT_WAIT_MS / SECOND_MS);
      await proveLineAgain(t('membership.remedies.back'));
      await steps.newPassword();
      await steps.newPin();
      await steps.finish('reset_both');
      await steps.expectBalance(20_000);
    });

    test('a PIN forgotten on a new number is reset there, and money pauses', async ({
      world,
      openApp,
    }) => {
      const member = await join(world, { language });
      const newLine = await world.sandbox.addLine();
      const app = await openApp({ language });
      const { t } = app;
      const steps = proofSteps(app, world);

      await askForHelp(app, 'change_number');
      await steps.line(newLine, member.phone);
      await expect(app.heading(t('membership.password.heading'))).toBeVisible();
      await app.inspect('asks-password');
      await steps.password(member.password);
      await app.button(t('membership.pin.forgot')).click();

      await expect(app.field(t('membership.person.formerPhone'))).toHaveValue(
        formatPhone(member.phone)
      );
      await app.inspect('reset-on-new-line');
      await steps.next();
      await steps.code(newLine);
      await steps.password(member.password);
      await steps.newPin();
      await expect(app.heading(t('membership.acts.reset_pin.done.heading'))).toBeVisible();
      await expect(app.text(/\d:\d\d/)).toBeVisible();
      await app.inspect('reset-paused');
    });

    test('a new number finds no wallet, and then fetches it from the former', async ({
      world,
      openApp,
    }) => {
      const member = await join(world, { language });
      await topUp(world, member, 20_000);
      const newLine = await world.sandbox.addLine();
      const app = await openApp({ language, path: '/verify/reset_password' });
      const steps = proofSteps(app, world);

      await steps.line(newLine);
      await steps.expectStop('noWallet');
      await app.button(app.t('membership.remedies.change_number')).click();
      await steps.line(newLine, member.phone);
      await steps.password(member.password);
      await app.enterPin(member.pin);
      await steps.finish('change_number');

      await steps.expectBalance(20_000);
      await world.call('logIn', { body: { phone: newLine.phone, password: member.password } });
    });

    test('guessing at a forgotten PIN locks, and the password resets it', async ({
      world,
      openApp,
    }) => {
      const member = await join(world, { language });
      const app = await openApp({ as: member, path: '/my-details' });
      const steps = proofSteps(app, world);

      await app.row(app.t('membership.acts.change_name.title')).click();
      await steps.line(member);
      await steps.password(member.password);
      for (const guess of '12345') await app.enterPin(`90517${guess}`);
      await steps.expectStop('pinLocked');

      await app.button(app.t('membership.remedies.reset_pin')).click();
      await steps.next();
      await steps.code(member);
      await steps.password(member.password);
      await steps.newPin();
      await steps.finish('reset_pin');
      await expect(app.heading(app.t('more.details.title'))).toBeVisible();
      await world.call('issuePayToken', { as: member, body: { pin: CHOSEN.pin } });
    });
  });
}

test('a forgotten PIN is reset from Log in', async ({ world, openApp }) => {
  const member = await join(world, { language: 'en' });
  const app = await openApp();
  const steps = proofSteps(app, world);

  await askForHelp(app, 'reset_pin');
  await steps.line(member);
  await steps.password(member.password);
  await steps.newPin();
  await steps.finish('reset_pin');
  await steps.expectBalance(0);
});

test('wrong passwords show a wait, and never lock', async ({ world, openApp }) => {
  const member = await join(world, { language: 'en' });
  const body = { phone: member.phone, password: 'forgotten1' };
  for (let tries = 0; tries < 4; tries++) await world.refusal('logIn', { body });
  const app = await openApp();
  const steps = proofSteps(app, world);

  await steps.logIn(body);
  await expect(app.page.getByRole('timer')).toHaveText(/You can try again in 0:\d\d/);
  await app.inspect('login-wait');

  await world.sandbox.advance(30);
  await steps.fillLogin(member);
  await app.button('Log in').click();
  await steps.expectBalance(0);
});
