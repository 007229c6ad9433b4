import { DAY_MS, SECOND_MS } from '@wallet/contract';
import { balanceOf } from '@wallet/testkit';

import { expect, test } from './support';
import { PHONES } from './support/phones';
import { joinWithBalance } from './support/shopping';

for (const { language, viewport } of PHONES) {
  test(`a coupon is bought with the PIN, shows its code and is marked used (${language})`, async ({
    world,
    openApp,
  }) => {
    const member = await joinWithBalance(world, 10_000, language);
    const app = await openApp({ as: member, path: '/shop', viewport });
    const { t } = app;
    await expect(app.row('Film ticket')).toBeVisible();
    await app.inspect('shop');

    await app.row('Film ticket').click();
    await expect(app.text(t('refusals.insufficient_balance', { shortBy: 2000 }))).toBeVisible();
    await expect(app.button(t('money.topUpFirst'))).toBeVisible();
    await app.inspect('shop-short');
    await app.button(t('common.back')).click();

    await app.row('Americano').click();
    await app.button(t('shop.buy', { price: 4000 })).click();
    await app.enterPin(member.pin);
    const ticket = app.page.getByTestId('coupon');
    await expect(ticket).toContainText(t('shop.mine.statuses.unused'));
    const [{ code }] = (await world.call('listMyCoupons', { as: member })).items;
    await expect(ticket).toContainText(code.match(/\d{4}/g).join(' '));
    expect(await balanceOf(world, member)).toBe(6000);
    await app.inspect('my-coupons');

    await app.button(t('shop.mine.markUsed')).click();
    await app
      .sheet()
      .getByRole('button', { name: t('shop.mine.markUsed') })
      .click();
    await expect(app.text(t('shop.mine.statuses.used'))).toBeVisible();
    await expect(ticket.getByRole('button')).toHaveCount(0);
  });
}

test('an expired coupon is greyed out, and cannot be marked used', async ({ world, openApp }) => {
  const member = await joinWithBalance(world, 10_000);
  const { items } = await world.call('listCouponProducts', { as: member });
  const { id: productId, validDays } = items.find(({ title }) => title.includes('Americano'));
  // One is bought each half of the way, which leaves the first expired and the session alive.
  for (let half = 0; half < 2; half++) {
    await world.call('buyCoupon', { as: member, body: { productId, pin: member.pin } });
    await world.sandbox.advance(((validDays + 2) * DAY_MS) / SECOND_MS / 2);
  }

  const app = await openApp({ as: member, path: '/shop' });
  await app.button('My coupons').click();
  const [valid, expired] = ['Unused', 'Expired'].map((hasText) =>
    app.page.getByTestId('coupon').filter({ hasText })
  );
  await expect(valid).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(expired).toHaveCSS('background-color', 'rgb(228, 231, 232)');
  await expect(expired.getByRole('button')).toHaveCount(0);
  await app.inspect('my-coupons-expired');
});
