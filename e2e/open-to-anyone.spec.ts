import type { Locator } from '@playwright/test';
import { formatPhone, LANGUAGES, maskName, seoulDate } from '@wallet/contract';
import { balanceOf, join, topUp, type TestLine, type TestMember } from '@wallet/testkit';

import { expect, test, type App, type Product } from './support';
import { CHOSEN, proofSteps } from './support/proof';

const [RECEIVED, SENT_ON] = [30_000, 12_000];

/** Somebody has sent money to this line. Resolves with a friend to send some of it on to. */
async function leaveMoneyFor(world: Product, { phone }: TestLine) {
  const sender = await join(world);
  await topUp(world, sender, RECEIVED);
  const body = { to: { phone }, amount: RECEIVED, pin: sender.pin };
  await world.call('sendMoney', { as: sender, body });
  return join(world, { name: '이하늘' });
}

const BY_TOUCH = {
  press: (control: Locator) => control.click(),
  write: (field: Locator, text: string) => field.fill(text),
};

/** Reaches a control as someone who cannot point does: by Tab, until it has the focus. */
async function tabTo(control: Locator) {
  await expect(async () => {
    const hasFocus = () => control.evaluate((node) => node === document.activeElement);
    if (!(await hasFocus())) await control.page().keyboard.press('Tab');
    expect(await hasFocus()).toBe(true);
  }).toPass({ intervals: [0], timeout: 15_000 });
  return control.page().keyboard;
}

const BY_KEYBOARD: typeof BY_TOUCH = {
  press: async (control) => (await tabTo(control)).press('Space'),
  write: async (field, text) => (await tabTo(field)).type(text),
};

async function claimAndSendOn(app: App, world: Product, friend: TestMember, hands = BY_TOUCH) {
  const { t } = app;
  const steps = proofSteps(app, world);
  await steps.expectBalance(0);
  await hands.press(app.row(app.won(RECEIVED)));
  await hands.press(app.button(t('transfer.acts.claim')));
  await app.enterPin(CHOSEN.pin);
  await expect(app.sheet()).toBeHidden();
  await hands.press(app.button(t('common.back')));
  await steps.expectBalance(RECEIVED);

  await hands.press(app.button(t('wallet.home.send')));
  await hands.write(app.field(t('chat.people.number')), formatPhone(friend.phone));
  await hands.press(app.row(maskName(friend.name)));
  await hands.write(app.field(t('transfer.money.amount')), String(SENT_ON));
  await hands.press(app.button(t('transfer.money.submit', { amount: SENT_ON })));
  await app.enterPin(CHOSEN.pin);
  await expect.poll(() => balanceOf(world, friend)).toBe(SENT_ON);
}

test('a foreign worker with no bank account joins in English, receives and sends on', async ({
  world,
  openApp,
}) => {
  const line = await world.sandbox.addLine({ name: 'NGUYEN VAN AN', birthDate: '1996-03-21' });
  const friend = await leaveMoneyFor(world, line);
  const app = await openApp({ language: 'en', locale: 'ko' });
  const steps = proofSteps(app, world);

  await app.page.getByRole('radio', { name: 'English', checked: false }).click();
  await app.button('Join').click();
  await steps.line({ ...line, name: ' Nguyen  Van-An', birthDate: '21 Mar 1996' });
  expect((await world.sandbox.texts(line.phone))[0]).toMatch(/code/i);
  await steps.finishJoining();
  await claimAndSendOn(app, world, friend);
});

for (const language of LANGUAGES) {
  test(`a 13-year-old joins with a guardian’s consent, receives and sends on (${language})`, async ({
    world,
    openApp,
  }) => {
    const year = Number(seoulDate(await world.sandbox.now()).slice(0, 4));
    const child = await world.sandbox.addLine({ name: '박새봄', birthDate: `${year - 13}-01-01` });
    const parent = await world.sandbox.addLine({ name: '박가을', birthDate: '1984-09-12' });
    const friend = await leaveMoneyFor(world, child);
    const app = await openApp({ language, path: '/verify/join' });
    const { t } = app;
    const steps = proofSteps(app, world);

    await steps.line(child);
    await expect(app.heading(t('membership.person.prompts.guardian.heading'))).toBeVisible();
    await steps.person({ ...parent, phone: child.phone });
    await expect(app.alert()).toHaveText(t('reasons.guardian_same_line'));
    await app.inspect('join-guardian');
    await steps.person(parent);
    await expect(app.heading(t('membership.code.guardian.heading'))).toBeVisible();
    await app.inspect('join-guardian-code');
    await steps.code(parent);
    await steps.finishJoining();
    await claimAndSendOn(app, world, friend);
  });
}

test('a screen-reader user joins, receives and sends on by keyboard and roles alone', async ({
  world,
  openApp,
}) => {
  const line = await world.sandbox.addLine({ name: '최소리' });
  const friend = await leaveMoneyFor(world, line);
  const app = await openApp({ language: 'ko', reducedMotion: 'reduce' });
  const { t, page } = app;
  const { press, write } = BY_KEYBOARD;
  const steps = proofSteps(app, world);
  const textbox = (name: string) => page.getByRole('textbox', { name, exact: true });
  const focused = page.locator(':focus');
  /** The focus has moved by itself to a field, inside a group that speaks the question. */
  const expectAsked = (name: string) =>
    expect(page.getByRole('group', { name }).locator(focused)).toHaveRole('textbox');

  await press(app.button(t('membership.welcome.join')));
  await expect(focused).toContainText(t('membership.person.prompts.join.heading'));
  await write(textbox(t('membership.person.name')), line.name);
  await write(textbox(t('membership.person.birthDate')), '900105');
  await expect(focused).toHaveAccessibleDescription('1990년 1월 5일생');
  await write(textbox(t('membership.person.phone')), formatPhone(line.phone));
  await press(steps.consent);
  await press(app.button(t('common.next')));

  await expectAsked(t('membership.code.applicant.heading'));
  await page.keyboard.type(await steps.awaitedCode(line));

  await expectAsked(t('membership.newPassword.first'));
  await page.keyboard.type(CHOSEN.password);
  await write(textbox(t('membership.newPassword.repeat')), `${CHOSEN.password}\n`);

  await expect(focused).toContainText(t('membership.newPin.first'));
  await steps.newPin();

  await expectAsked(t('membership.email.first.heading'));
  await page.keyboard.type(`${CHOSEN.email}\n`);
  await claimAndSendOn(app, world, friend, BY_KEYBOARD);
});
