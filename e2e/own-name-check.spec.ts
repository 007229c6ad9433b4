import { DAY_MS, formatPhone, HOUR_MS, LANGUAGES, maskName, SECOND_MS } from '@wallet/contract';
import { join, topUp } from '@wallet/testkit';

import { expect, test } from './support';
import { proofSteps } from './support/proof';

for (const language of LANGUAGES) {
  test.describe(`the own-name check (${language})`, () => {
    const atJoin = { language, path: '/verify/join' };

    test('a mismatch says what to try, and the fifth says how long to wait', async ({
      world,
      openApp,
    }) => {
      const line = await world.sandbox.addLine({ name: '김민수' });
      const app = await openApp(atJoin);
      const { t } = app;
      const steps = proofSteps(app, world);

      await steps.person({ ...line, name: '김민서' });
      await steps.expectStop('mismatch');
      await expect(app.text(t('membership.mismatchAdvice.family.text'))).toBeVisible();
      for (const count of [4, 3, 2, 1, 0]) {
        await expect(app.text(t('membership.checksLeft', { count }))).toBeVisible();
        await app.button(t('membership.remedies.edit')).click();
        await expect(steps.nameField).toHaveValue('김민서');
        await steps.next();
      }
      await steps.expectStop('tooManyTries');
      await expect(app.text(/\d:\d\d/)).toBeVisible();
      expect(await world.sandbox.texts(line.phone)).toEqual([]);

      await world.sandbox.advance(HOUR_MS / SECOND_MS);
      await app.button(t('membership.remedies.back')).click();
      await steps.person(line);
      await expect(app.text(t('membership.code.applicant.matched'))).toBeVisible();
    });

    test('an uncheckable line, a silent carrier and a lost text each have a next step', async ({
      world,
      openApp,
    }) => {
      const app = await openApp(atJoin);
      const { t } = app;
      const steps = proofSteps(app, world);

      await steps.person(await world.sandbox.addLine({ checkable: false }));
      await steps.expectStop('uncheckable');
      await app.button(t('membership.remedies.edit')).click();

      await world.sandbox.setModes({ carrier: 'down' });
      await steps.person(await world.sandbox.addLine());
      await steps.expectStop('carrierDown');
      await app.button(t('membership.remedies.retry')).click();
      await expect(app.alert()).toContainText(t('membership.stillDown'));

      await world.sandbox.setModes({ carrier: 'up', texts: 'undeliverable' });
      await app.button(t('membership.remedies.retry')).click();
      await expect(app.alert()).toContainText(t('membership.code.undelivered.title'));
      await app.inspect('join-undelivered');
    });

    test('a member is told so after the code, and logs in', async ({ world, openApp }) => {
      const member = await join(world, { language });
      const app = await openApp({ language });
      const { t } = app;
      const steps = proofSteps(app, world);

      await app.button(t('membership.welcome.join')).click();
      await steps.line(member);
      await steps.expectStop('alreadyMember');
      await app.button(t('membership.remedies.logIn')).click();

      await expect(app.field(t('membership.person.phone'))).toHaveValue(formatPhone(member.phone));
      await app.field(t('membership.password.label')).fill(member.password);
      await app.page.keyboard.press('Enter');
      await steps.expectBalance(0);
    });

    test('a new name on a member’s line is offered the name change', async ({ world, openApp }) => {
      const member = await join(world, { language });
      const renamed = await world.sandbox.addLine({ phone: member.phone, name: '홍바다' });
      const app = await openApp(atJoin);
      const steps = proofSteps(app, world);

      await steps.line(renamed);
      await steps.expectStop('disputed');
      await app.button(app.t('membership.remedies.change_name')).click();
      await steps.next();
      await steps.code(renamed);
      await steps.password(member.password);
      await app.enterPin(member.pin);
      await steps.finish('change_name');

      const greeting = app.t('wallet.home.greeting', { name: maskName(renamed.name) });
      await expect(app.heading(greeting)).toBeVisible();
    });
  });
}

test('a recycled number starts empty, and its former holder moves their money', async ({
  world,
  openApp,
}) => {
  const member = await join(world, { language: 'en' });
  await topUp(world, member, 40_000);
  await world.sandbox.advance(DAY_MS / SECOND_MS);
  const recycled = await world.sandbox.addLine({ phone: member.phone, newHolder: true });

  const newcomer = proofSteps(await openApp({ path: '/verify/join' }), world);
  await newcomer.line(recycled);
  await newcomer.finishJoining();
  await newcomer.expectBalance(0);

  const app = await openApp({ as: member });
  const steps = proofSteps(app, world);
  await app.button(app.t('wallet.home.addNumber')).click();
  await steps.line(await world.sandbox.addLine(), member.phone);
  await steps.password(member.password);
  await app.enterPin(member.pin);
  await steps.finish('change_number');
  await steps.expectBalance(40_000);
  await expect(app.text(app.t('wallet.home.numberLost'))).toBeHidden();
});
