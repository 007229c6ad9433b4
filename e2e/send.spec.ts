import { formatPhone } from '@wallet/contract';
import { balanceOf, freshPhone } from '@wallet/testkit';

import { CARD_LIFETIME_SECONDS, expect, inChat, press, test } from './support/chat';

test(
  'one person sends money in a chat, and the other sees it without reloading',
  { tag: '@acceptance' },
  async ({ api, openApp }) => {
    const mina = await api.member({ name: '박미나', balance: 50_000 });
    const jun = await api.member({ name: '김준수' });
    const sender = inChat(await openApp({ as: mina }));
    const recipient = inChat(await openApp({ as: jun }));
    await expect(recipient.page.getByTestId('balance')).toHaveText('₩0');

    await sender.button('Send').click();
    await sender.field('Mobile number').fill(`\u202A${jun.phone.replace('+82', '+82 ')}\u202C`);
    await sender.row('김*수').click();
    await sender.field('Amount to send').pressSequentially('15000');
    await sender.field('Note (optional)').fill('Lunch');
    await sender.button('Send ₩15,000').click();
    for (const fact of ['김*수', formatPhone(jun.phone), '₩15,000', 'never sent them money']) {
      await expect(sender.sheet()).toContainText(fact);
    }
    await sender.enterPin(mina.pin);
    await expect(sender.card(15_000)).toContainText('Claimed');
    await expect(sender.page).toHaveURL(/\/chat\/[\da-f-]{36}$/);

    await expect(recipient.page.getByTestId('balance')).toHaveText('₩15,000');
    await expect(recipient.tab('chats')).toHaveAccessibleName('Chats, 1 unread');
    await recipient.tab('chats').click();
    await recipient.row('박미나, 1 unread, Sent to you ₩15,000').click();
    await expect(recipient.card(15_000)).toContainText('Lunch');
    await expect(sender.text('Read')).toBeVisible();

    await recipient.write('Thanks!');
    await expect(sender.bubble('Thanks!')).toBeVisible();
    await expect(sender.heading('김준수')).toBeVisible();
    await recipient.button('Back').click();
    await expect(recipient.tab('chats')).toHaveAccessibleName('Chats');
    await sender.button('Back').click();
    await expect(sender.page.getByTestId('balance')).toHaveText('₩35,000');
  }
);

test('a quick amount takes three taps and the PIN', async ({ api, world, openThread }) => {
  const { mina, jun, thread } = await api.friends();
  const app = await openThread(mina, thread);

  for (const tap of ['Send money', '+10,000', 'Send ₩10,000']) await app.button(tap).click();
  await app.enterPin(mina.pin);

  await expect(app.card(10_000)).toBeVisible();
  expect(await balanceOf(world, jun)).toBe(110_000);
});

test('Escape at the PIN goes back a step, with the amount kept', async ({ api, openThread }) => {
  const { mina, thread } = await api.friends();
  const app = await openThread(mina, thread);
  await app.review('money', 5_000);
  await expect(app.text('Enter your 6-digit PIN')).toBeVisible();

  await app.page.keyboard.press('Escape');

  await expect(app.field('Amount to send')).toHaveValue('5,000');
});

test(
  'money that a non-member leaves for 7 days expires and comes back',
  { tag: '@acceptance' },
  async ({ api, world, openApp }) => {
    const mina = await api.member({ balance: 10_000 });
    const app = inChat(await openApp({ as: mina }));
    await app.button('Send').click();
    await app.field('Mobile number').fill(formatPhone(freshPhone()));
    await app.row('Not a member yet').click();
    await app.field('Amount to send').fill('5,000원');
    await app.button('Send ₩5,000').click();
    await expect(app.sheet()).toContainText('Not a member yet');
    await app.enterPin(mina.pin);

    await expect(app.card(5_000)).toContainText('Waiting');
    await expect(app.card(5_000)).toContainText('Text delivered');
    await expect(app.composer).toBeHidden();
    expect(await balanceOf(world, mina)).toBe(5_000);

    await world.sandbox.advance(CARD_LIFETIME_SECONDS);
    await expect(app.card(5_000)).toContainText('Expired');
    await app.button('Back').click();
    await expect(app.page.getByTestId('balance')).toHaveText('₩10,000');
  }
);

test(
  'five wrong PINs in the Send sheet lock the wallet and disable Send',
  { tag: '@acceptance' },
  async ({ api, world, openThread }) => {
    const { mina, jun, thread } = await api.friends();
    const app = await openThread(mina, thread);
    await app.review('money', 5_000);
    for (const triesLeft of [4, 3, 2, 1]) {
      await app.enterPin('905317');
      await expect(app.alert()).toHaveText(app.t('refusals.wrong_pin', { triesLeft }));
    }
    await app.enterPin('905317');

    await expect(app.heading('Service locked')).toBeVisible();
    await app.button('Back').click();
    await expect(app.button('Send')).toBeDisabled();
    expect((await world.call('readMe', { as: mina })).status).toBe('locked');
    expect(await balanceOf(world, jun)).toBe(100_000);
  }
);

test('the same amount twice needs "send again", before the PIN', async ({ api, openThread }) => {
  const { mina, jun, thread } = await api.friends();
  await api.send(mina, jun, 5_000);
  const app = await openThread(mina, thread);

  await app.button('Send money').click();
  await app.field('Amount to send').fill('5000');
  await expect(app.sheet()).toContainText('You already sent them this amount');
  await app.button('Send ₩5,000 again').click();
  await app.enterPin(mina.pin);
  await expect(app.card(5_000)).toHaveCount(2);
});

test('a repeat that only the server can see is refused until confirmed', async ({
  api,
  world,
  openThread,
}) => {
  const { mina, jun, thread } = await api.friends();
  const app = await openThread(mina, thread);
  await app.review('money', 5_000);
  await api.send(mina, jun, 5_000);
  await app.enterPin(mina.pin);
  await expect(app.alert()).toContainText('You already sent them this amount');
  expect(await balanceOf(world, mina)).toBe(95_000);

  await app.button('Send ₩5,000 again').click();
  await app.enterPin(mina.pin);
  await expect(app.card(5_000)).toHaveCount(2);
});

test('a short balance leads to a top-up and back, with everything kept', async ({
  api,
  world,
  openThread,
}) => {
  const { mina, thread } = await api.friends();
  const app = await openThread(mina, thread);
  await app.composer.fill('Half a thought');
  await app.button('Send money').click();
  await app.field('Amount to send').fill('130000');
  await app.field('Note (optional)').fill('Rent');
  await expect(app.sheet()).toContainText('Your balance is ₩30,000 short');

  await app.button('Top up first').click();
  await app.button('Top up ₩30,000').click();
  await app.enterPin(mina.pin);
  await app.button('Done').click();

  await expect(app.field('Note (optional)')).toHaveValue('Rent');
  await app.button('Send ₩130,000').click();
  await app.enterPin(mina.pin);
  await expect(app.card(130_000)).toContainText('Rent');
  await expect(app.composer).toHaveValue('Half a thought');
  expect(await balanceOf(world, mina)).toBe(0);

  await app.button('Send money').click();
  await expect(app.field('Amount to send')).toHaveValue('');
  await expect(app.field('Note (optional)')).toHaveValue('');
});

test('a bad number or amount is refused with its reason, and left as typed', async ({
  api,
  openApp,
}) => {
  const { mina } = await api.friends();
  const app = await openApp({ as: mina, path: '/chat/new?intent=send' });
  const { t } = app;
  await app.field('Mobile number').fill('010-1234-567');
  await app.button('Look up this number').click();
  await expect(app.alert()).toHaveText(t('reasons.phone_length'));
  await app.field('Mobile number').fill(mina.phone);
  await expect(app.alert()).toHaveText(t('refusals.to_self'));

  await app.field('Mobile number').clear();
  await app.row('김*수').click();
  await app.field('Amount to send').fill('5,000.00');
  await expect(app.alert()).toHaveText(t('reasons.amount_decimal'));
  await expect(app.field('Amount to send')).toHaveValue('5,000.00');
  await app.field('Amount to send').fill('1000001');
  await expect(app.alert()).toHaveText(t('reasons.amount_above_max', { max: 1_000_000 }));
  await app.field('Amount to send').fill('99');
  await app.button('Send ₩99').click();
  await expect(app.alert()).toHaveText(t('reasons.amount_below_min', { min: 100 }));
});

test('a card opens its receipt and History, and can be sent back', async ({ api, openThread }) => {
  const { mina, jun, thread } = await api.friends();
  await api.send(mina, jun, 7_000, 'Wrong person');
  const app = await openThread(jun, thread);

  await app.row('Sent to you').click();
  await expect(app.sheet()).toContainText('From박미나');
  await app.button('See in History').click();
  await app.button('View in chat').click();
  await expect(app.sheet()).toContainText('Wrong person');

  await press(app.sheet(), 'Send back');
  await app.button('Send ₩7,000').click();
  await app.enterPin(jun.pin);
  await expect(app.card(7_000)).toHaveText([/Sent to you/, /You sent/]);
});
