import { DAY_MS, LANGUAGES, SECOND_MS } from '@wallet/contract';
import { balanceOf, CARD_NUMBER, join, topUp, type TestMember } from '@wallet/testkit';

import { expect, test, type App, type Product } from './support';

async function joinWithCard(world: Product) {
  const member = await join(world, { language: 'en' });
  const body = { kind: 'card', label: 'Everyday', number: CARD_NUMBER } as const;
  await world.call('linkFundingSource', { as: member, body });
  return member;
}

async function confirmTopUp(app: App, { pin }: TestMember, amount: number) {
  await app.field(app.t('wallet.topUp.amount')).fill(String(amount));
  await app.button(app.t('wallet.topUp.submit', { amount })).click();
  await app.enterPin(pin);
}

for (const language of LANGUAGES) {
  test(
    `a top-up from a card added on the spot is pending, then done (${language})`,
    { tag: '@acceptance' },
    async ({ world, openApp }) => {
      const member = await join(world, { language });
      await world.sandbox.setModes({ provider: 'silent' });
      const app = await openApp({ as: member });
      const { t } = app;

      await app.button(t('wallet.home.topUp')).click();
      await app.field(t('wallet.topUp.amount')).pressSequentially('50000');
      await app.inspect('top-up');
      await app.button(t('wallet.topUp.submit', { amount: 50_000 })).click();

      await app.field(t('wallet.sources.card.number')).fill('4242 4242 4242 4241');
      await app.field(t('wallet.sources.label')).fill('Everyday');
      await app.button(t('wallet.sources.link')).click();
      await expect(app.alert()).toHaveText(t('reasons.number_refused'));
      await app.inspect('top-up-card');
      await app.field(t('wallet.sources.card.number')).fill(CARD_NUMBER);
      await app.button(t('wallet.sources.link')).click();

      await expect(app.sheet()).toContainText('Everyday 4242');
      await app.expectAccessible();
      for (const digit of member.pin) await app.button(digit).click();

      await expect(app.heading(t('wallet.receipt.headline.topup_pending'))).toBeVisible();
      await app.screenshot('top-up-pending');
      await world.settle();
      const { items } = await world.call('listTransactions', { as: member });
      await world.sandbox.sendCallback(items[0].id, { result: 'approved' });
      await expect(app.heading(t('wallet.receipt.headline.topup'))).toBeVisible();
      await app.inspect('top-up-done');

      await app.button(t('common.done')).click();
      await expect(app.page.getByTestId('balance')).toHaveText(app.won(50_000));
    }
  );
}

test('a card needs no nickname', async ({ world, openApp }) => {
  const app = await openApp({ as: await join(world, { language: 'en' }) });
  await app.button(app.t('wallet.home.topUp')).click();
  await app.button(app.t('wallet.sources.add')).click();
  await app.field(app.t('wallet.sources.card.number')).fill(CARD_NUMBER);
  await app.button(app.t('wallet.sources.link')).click();
  await expect(app.text('Card ending 4242')).toBeVisible();
});

test('a pasted decimal is refused with its reason, and left as it was', async ({
  world,
  openApp,
}) => {
  const app = await openApp({ as: await joinWithCard(world), path: '/topup' });
  await app.field('Amount').fill('15,000.00');
  await app.button('Top up').click();

  await expect(app.alert()).toHaveText(app.t('reasons.amount_decimal'));
  await expect(app.field('Amount')).toHaveValue('15,000.00');
  await expect(app.sheet()).toBeHidden();
});

test('a declined top-up says so, and trying again keeps the amount', async ({ world, openApp }) => {
  const member = await joinWithCard(world);
  await world.sandbox.setModes({ provider: 'decline' });
  const app = await openApp({ as: member, path: '/topup' });
  await confirmTopUp(app, member, 30_000);

  await expect(app.heading('Top-up declined')).toBeVisible();
  await app.screenshot('top-up-declined');
  await app.button('Top up again').click();
  await expect(app.field('Amount')).toHaveValue('30,000');
});

test('a top-up with no answer is reversed after a day, and leaves a notice', async ({
  world,
  openApp,
}) => {
  const member = await joinWithCard(world);
  await world.sandbox.setModes({ provider: 'silent' });
  const app = await openApp({ as: member, path: '/topup' });
  await confirmTopUp(app, member, 30_000);
  await expect(app.heading('Topping up')).toBeVisible();

  await world.sandbox.advance(DAY_MS / SECOND_MS);
  await expect(app.heading('Top-up reversed')).toBeVisible();

  await app.button('Close').click();
  await app.button(app.t('wallet.notices.titleUnread')).click();
  await expect(app.row('Your top-up of ₩30,000 was reversed.')).toContainText('New');
  await app.button('Back').click();
  await expect(app.button(app.t('wallet.notices.title'))).toBeVisible();
});

test('a reply lost after the commit is looked up, with no second request and no events', async ({
  world,
  openApp,
}) => {
  const member = await joinWithCard(world);
  const app = await openApp({ as: member, path: '/topup' });
  let requests = 0;
  await app.page.route('**/events', (route) => route.abort());
  await app.page.route('**/topups', async (route) => {
    requests++;
    await route.fetch();
    await route.abort();
  });
  await app.page.reload();
  await confirmTopUp(app, member, 30_000);

  await app.button('Done').click();
  await expect(app.page.getByTestId('balance')).toHaveText('₩30,000');
  expect(requests).toBe(1);
});

test('a bank account is linked and unlinked', async ({ world, openApp }) => {
  const app = await openApp({ as: await join(world, { language: 'en' }), path: '/sources' });
  await app.button('Add a card or account').click();
  await app.sheet().getByRole('tab', { name: 'Bank account' }).click();
  await app.field('Account number').fill('110-123-456789');
  await app.field('Nickname (optional)').fill('Salary');
  await app.button('Link').click();
  await expect(app.text('Account ending 6789')).toBeVisible();

  await app.button('Unlink Salary').click();
  await app.screenshot('sources-unlink');
  await app.button('Unlink').click();
  await expect(app.text(app.t('wallet.sources.empty'))).toBeVisible();
});

test(
  'a top-up past the maximum balance is refused with a message that names it',
  { tag: '@acceptance' },
  async ({ world, openApp }) => {
    const member = await join(world, { language: 'en' });
    await topUp(world, member, 1_990_000);
    const app = await openApp({
      as: member,
      path: '/topup',
      viewport: { width: 900, height: 700 },
    });
    await confirmTopUp(app, member, 20_000);

    await expect(app.alert()).toContainText('maximum balance of ₩2,000,000');
    await app.screenshot('top-up-refused');
    await app.page.keyboard.press('Escape');
    await expect(app.field('Amount')).toHaveValue('20,000');
    expect(await balanceOf(world, member)).toBe(1_990_000);
  }
);
