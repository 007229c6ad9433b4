import { LANGUAGES } from '@wallet/contract';
import { actByLine, join, topUp } from '@wallet/testkit';

import { expect, test } from './support';
import { actAsOperator } from './support/office';
import { proofSteps } from './support/proof';

for (const language of LANGUAGES) {
  test(`a lost phone is locked from another, and unlocked on a new SIM (${language})`, async ({
    world,
    openApp,
  }) => {
    const member = await join(world, { language });
    await topUp(world, member, 30_000);
    const lost = await openApp({ as: member });
    await proofSteps(lost, world).expectBalance(30_000);
    const app = await openApp({ language });
    const { t } = app;
    const steps = proofSteps(app, world);

    await app.button(t('membership.welcome.lostPhone')).click();
    await steps.fillLogin(member);
    await app.inspect('lost-phone');
    await app.button(t('membership.lostPhone.lock')).click();
    await expect(lost.text(t('refusals.unauthorized_lock'))).toBeVisible();
    await lost.inspect('welcome-after-lock');
    await steps.finish('lock');

    await world.sandbox.changeSim(member.phone);
    await steps.logIn(member);
    await app.button(t('locked.unlock')).click();
    await steps.line(member);
    await steps.password(member.password);
    await app.enterPin(member.pin);
    await steps.finish('unlock');
    await steps.expectBalance(30_000);
  });

  test(`a member locks from More, and an operator lifts it (${language})`, async ({
    world,
    browser,
    openApp,
  }) => {
    const member = await join(world, { language });
    const app = await openApp({ as: member, path: '/more' });
    const { t } = app;

    await app.row(t('more.entries.lock.title')).click();
    await app.field(t('membership.password.label')).fill('forgotten1');
    await app.button(t('membership.lostPhone.lock')).click();
    await expect(app.alert()).toHaveText(t('membership.password.wrong'));
    await app.inspect('lock');
    await app.field(t('membership.password.label')).fill(member.password);
    await app.button(t('membership.lostPhone.lock')).click();
    await expect(app.text(t('locked.title'))).toBeVisible();

    await app.button(t('common.back')).click();
    await expect(app.button(t('more.logOut.label'))).toBeVisible();
    await expect(app.row(t('more.entries.pin.title'))).toBeHidden();
    await app.inspect('more-locked');

    await actAsOperator(browser, world, member, "Lift the owner's lock");
    await expect(app.row(t('more.entries.pin.title'))).toBeVisible();
  });
}

test('without the password, a text code locks the wallet', async ({ world, openApp }) => {
  const member = await join(world);
  const app = await openApp();
  const steps = proofSteps(app, world);

  await app.button('Lost your phone?').click();
  await app.row('Lock with a text code').click();
  await steps.line(member);
  await steps.finish('lock');

  await expect(app.button('Join')).toBeVisible();
  expect(await world.refusal('readMe', { as: member })).toMatchObject({ endedBy: 'lock' });
});

test('five wrong PINs in More end at the locked Home, which resets the PIN', async ({
  world,
  openApp,
}) => {
  const member = await join(world, { language: 'en' });
  const app = await openApp({ as: member, path: '/more' });
  const steps = proofSteps(app, world);

  await app.row('Change PIN').click();
  for (const guess of '12345') await app.enterPin(`90517${guess}`);
  await app.button('Unlock').click();
  await steps.line(member);
  await steps.password(member.password);
  await steps.newPin();
  await steps.finish('reset_pin');
  await steps.expectBalance(0);
});

test('a PIN chosen during the lock cannot lift it, and the member is sent to support', async ({
  world,
  openApp,
}) => {
  const member = await join(world, { language: 'en' });
  const { password } = member;
  await world.call('lock', { as: member, body: { password } });
  const { token = '' } = await actByLine(world, 'reset_pin', member, {
    password,
    newPin: '582046',
  });
  const app = await openApp({ as: { token } });
  const steps = proofSteps(app, world);

  await app.button('Unlock').click();
  await steps.line(member);
  await steps.expectStop('supportUnlocks');
  await expect(app.button('Call support')).toBeEnabled();

  // Whoever picks the phone up next does not find the member's details filled in.
  await app.button('Back').click();
  await expect(steps.nameField).toHaveValue(member.name);
  await app.button('Back').click();
  await app.button('Unlock').click();
  await expect(steps.nameField).toHaveValue('');
});
