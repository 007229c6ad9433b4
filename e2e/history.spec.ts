import { DAY_MS, LIST_PAGE_ITEMS, SECOND_MS } from '@wallet/contract';
import { join, logIn, payAtTill, topUp, type TestMember } from '@wallet/testkit';

import { expect, test, type Product } from './support';
import { PHONES } from './support/phones';

const send = (world: Product, from: TestMember, { phone }: TestMember, amount: number) =>
  world.call('sendMoney', { as: from, body: { to: { phone }, amount, pin: from.pin } });

for (const { language, viewport } of PHONES) {
  test(`History is filtered by type, and a line leads to its card (${language})`, async ({
    world,
    openApp,
  }) => {
    const member = await join(world, { language, name: '박서연' });
    const friend = await join(world, { name: 'NGUYEN THI MINH KHAI' });
    await topUp(world, member, 2_000_000);
    const [till] = await world.sandbox.tills();
    await payAtTill(world, member, till, 4_800);
    const card = await send(world, member, friend, 120_000);
    await send(world, friend, member, 7_000);
    await send(world, friend, member, 35_000);

    const app = await openApp({ as: member, viewport });
    const { t } = app;
    await expect(app.row(' · ')).toHaveCount(5);
    await app.screenshot('home');

    await app.button(t('wallet.notices.titleUnread')).click();
    await expect(app.row(t('wallet.notices.topup_done.title'))).toHaveCount(2);
    await app.inspect('notices');
    await app.button(t('common.back')).click();

    await app.button(t('wallet.home.allHistory')).click();
    await expect(app.row(' · ')).toHaveCount(6);
    await app.inspect('history');
    await app.page.getByRole('tab', { name: t('wallet.history.types.transfer_out') }).click();
    await expect(app.row(' · ')).toHaveCount(1);

    await app.row(app.won(120_000)).click();
    await expect(app.heading(t('wallet.receipt.headline.transfer_out'))).toBeVisible();
    await app.inspect('receipt');
    await app.button(t('wallet.receipt.openCard')).click();
    await expect(app.page).toHaveURL(new RegExp(`/chat/${card.threadId}`));
  });
}

test('History pages back to its first line, and is filtered by month', async ({
  world,
  openApp,
}) => {
  const member = await join(world, { language: 'en' });
  await topUp(world, member, 50_000);
  await world.sandbox.advance((31 * DAY_MS) / SECOND_MS);
  await logIn(world, member);
  const friend = await join(world);
  for (let sent = 0; sent < LIST_PAGE_ITEMS; sent++) await send(world, member, friend, 100 + sent);

  const app = await openApp({ as: member, path: '/history' });
  await app.row('₩129').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 2_000);
    await expect(app.row('+₩50,000')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await app.button('All months').click();
  await app.sheet().getByRole('radio').last().click();
  await expect(app.row(' · ')).toHaveText([/\+₩50,000/]);
});
