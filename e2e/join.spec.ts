import { CODE_LIFE_MS, formatPhone, LANGUAGES, SECOND_MS, TICKET_LIFE_MS } from '@wallet/contract';

import { expect, test } from './support';
import { CHOSEN, proofSteps } from './support/proof';

const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

for (const language of LANGUAGES) {
  test(
    `a newcomer joins in five steps, and Home shows an empty wallet (${language})`,
    { tag: '@acceptance' },
    async ({ world, openApp }) => {
      const line = await world.sandbox.addLine();
      const app = await openApp({ language });
      const { t } = app;
      const steps = proofSteps(app, world);
      async function reviewStep(place: number) {
        const name = t('membership.progress', { place, total: 5 });
        await expect(app.page.getByRole('progressbar', { name })).toBeVisible();
        await app.inspect(`join-${place}`);
      }

      await expect(app.button(t('membership.login.title'))).toBeVisible();
      await app.inspect('welcome');
      await app.button(t('membership.welcome.join')).click();

      await steps.fillPerson({ ...line, birthDate: '900105' });
      await expect(app.text(/1990년 1월 5일생|Born on Jan 5, 1990/)).toBeVisible();
      await reviewStep(1);
      await steps.next();
      await expect(app.sheet()).toContainText(t('membership.consent.terms.why.text'));
      await app.inspect('join-consent');
      expect(await world.sandbox.texts(line.phone)).toEqual([]);
      await app.button(t('membership.consent.agree')).click();

      await expect(app.text(t('membership.code.applicant.matched'))).toBeVisible();
      await expect(app.page.getByRole('timer')).toHaveText(/3:00|2:\d\d/);
      await reviewStep(2);
      await steps.code(line);

      await app.field(t('membership.password.label')).fill('pouch');
      await reviewStep(3);
      await steps.newPassword();
      await reviewStep(4);
      await steps.newPin();

      await app.field(t('membership.email.label')).fill('joiner');
      await reviewStep(5);
      await app.button('@gmail.com').click();
      await expect(app.field(t('membership.email.label'))).toHaveValue('joiner@gmail.com');
      await app.field(t('membership.email.label')).fill(CHOSEN.email);
      await app.button(t('membership.email.first.submit')).click();

      await steps.expectBalance(0);
      await expect(app.text(t('wallet.home.empty'))).toBeVisible();
    }
  );

  test(
    `five wrong codes lead back to the first step, as it was typed (${language})`,
    { tag: '@acceptance' },
    async ({ world, openApp }) => {
      const line = await world.sandbox.addLine();
      const app = await openApp({ language, path: '/verify/join' });
      const steps = proofSteps(app, world);
      await steps.person(line);
      const wrong = otherThan(await steps.awaitedCode(line));

      for (const triesLeft of [4, 3, 2, 1]) {
        await steps.codeField.fill(wrong);
        await expect(app.alert()).toHaveText(app.t('refusals.wrong_code', { triesLeft }));
        await expect(steps.codeField).toHaveValue('');
      }
      await steps.codeField.fill(wrong);

      await expect(app.alert()).toContainText(app.t('membership.restarted.wrongCodes'));
      await expect(steps.nameField).toHaveValue(line.name);
      await app.inspect('join-restarted');
      await steps.next();
      await steps.code(line);
      await expect(app.heading(app.t('membership.newPassword.first'))).toBeVisible();
    }
  );
}

test('the number can be corrected, an old code replaced and a whole text pasted', async ({
  world,
  openApp,
}) => {
  const [other, line] = [await world.sandbox.addLine(), await world.sandbox.addLine()];
  const app = await openApp({ path: '/verify/join' });
  const steps = proofSteps(app, world);
  await steps.person(other);
  await app.button('Edit number').click();
  await app.field('Mobile number').fill(line.phone);
  await steps.next();
  await expect(app.text(`We texted it to ${formatPhone(line.phone)}.`)).toBeVisible();
  await expect(app.button(/New code in \d+ s/)).toBeDisabled();

  const stale = await steps.awaitedCode(line);
  await world.sandbox.advance(CODE_LIFE_MS / SECOND_MS);
  await steps.codeField.fill(stale);
  await expect(app.alert()).toHaveText(app.t('refusals.code_expired'));
  await expect(app.page.getByRole('timer')).toHaveText('0:00');
  await app.inspect('join-code-expired');

  await app.button('Send a new code').click();
  await expect(app.alert()).toBeHidden();
  await world.settle();
  const [text = ''] = await world.sandbox.texts(line.phone);
  await steps.codeField.fill(text);
  await expect(app.heading('Create a password')).toBeVisible();

  await world.sandbox.advance(TICKET_LIFE_MS / SECOND_MS);
  await steps.newPassword();
  await expect(app.alert()).toContainText(app.t('membership.restarted.expired'));
});

test('each slip in a date, password or PIN is named where it was made', async ({
  world,
  openApp,
}) => {
  const line = await world.sandbox.addLine();
  const app = await openApp({ path: '/verify/join' });
  const steps = proofSteps(app, world);
  const met = app.page
    .getByRole('listitem')
    .filter({ has: app.page.getByRole('img', { name: 'Met', exact: true }) });

  await steps.person({ ...line, birthDate: '05/01/1990' });
  await expect(app.alert()).toHaveText(app.t('reasons.birth_date_ambiguous'));
  await expect(app.field('Date of birth')).toBeFocused();
  await app.field('Date of birth').fill('19900230');
  await expect(app.alert()).toHaveText(app.t('reasons.birth_date_impossible'));
  await steps.line({ ...line, birthDate: '1990년 1월 5일' });

  await app.field('Password').fill('ㅔㅐㅕ');
  await expect(app.alert()).toHaveText(app.t('reasons.password_hangul'));
  await app.field('Password').fill('pouch');
  await expect(met).toHaveText([/Only A–Z/, /A letter/]);
  await app.field('Confirm password').fill('pouch1358');
  await steps.password(CHOSEN.password);
  await expect(met).toHaveCount(4);
  await expect(app.alert()).toHaveText(app.t('reasons.password_differs'));
  await expect(app.page.locator('form [autocomplete=username]')).toHaveValue(
    formatPhone(line.phone)
  );
  await steps.newPassword();

  await app.enterPin('777777');
  await expect(app.alert()).toHaveText(app.t('reasons.pin_all_same'));
  await app.enterPin('654321');
  await expect(app.alert()).toHaveText(app.t('reasons.pin_straight_run'));
  await steps.newPin('582046', '582047');
  await expect(app.alert()).toHaveText(app.t('reasons.pin_differs'));
  await app.enterPin('58');
  await expect(met).toHaveText([/Not all alike/, /Not a run/]);
});

test('going back to the first step and on again needs no typing and no new code', async ({
  world,
  openApp,
}) => {
  const line = await world.sandbox.addLine();
  const app = await openApp({ path: '/verify/join' });
  const steps = proofSteps(app, world);
  await steps.line(line);
  await steps.newPassword();
  await steps.newPin();
  await app.field('E-mail').fill(CHOSEN.email);

  await app.button('Back').click();
  await app.button('Keep the PIN I chose').click();
  await app.button('Back').click();
  await app.button('Back').click();
  await expect(app.field('Confirm password')).toHaveValue(CHOSEN.password);
  await app.button('Back').click();
  await expect(steps.consent).toBeChecked();
  await steps.next();

  await expect(app.field('E-mail')).toHaveValue(CHOSEN.email);
  await world.settle();
  expect(await world.sandbox.texts(line.phone)).toHaveLength(1);
  await app.button('Open my wallet').click();
  await steps.expectBalance(0);
});

test('replies lost at the code and at the last step cost one more press', async ({
  world,
  openApp,
}) => {
  const line = await world.sandbox.addLine();
  const app = await openApp({ path: '/verify/join' });
  const steps = proofSteps(app, world);
  const toLose = new Set(['code', 'email']);
  await app.page.route('**/tickets/answer', async (route) => {
    const response = await route.fetch();
    const isLost = Object.keys(route.request().postDataJSON()).some((key) => toLose.delete(key));
    await (isLost ? route.abort() : route.fulfill({ response }));
  });

  await steps.line(line);
  await expect(app.text(app.t('common.noReply'))).toBeVisible();
  await steps.next();
  await steps.finishJoining();
  await expect(app.text(app.t('common.noReply'))).toBeVisible();
  await app.button('Open my wallet').click();
  await steps.expectBalance(0);
});

test('the browser’s Back leaves joining, and the details are there on return', async ({
  world,
  openApp,
}) => {
  const line = await world.sandbox.addLine();
  const app = await openApp();
  const steps = proofSteps(app, world);
  await app.button('Join').click();
  await steps.line(line);
  await expect(app.heading('Create a password')).toBeVisible();

  await app.page.goBack();
  await expect(app.button('Log in')).toBeVisible();
  await expect(app.page).toHaveURL('/welcome');

  await app.page.goForward();
  await expect(steps.nameField).toHaveValue(line.name);
  await expect(steps.consent).toBeChecked();
});
