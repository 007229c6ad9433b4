import { balanceOf, freshPhone, join } from '@wallet/testkit';

import { expect, test } from './support';
import { chooseParty } from './support/party';
import { PHONES } from './support/phones';
import { expectFact, joinWithBalance } from './support/shopping';

test(
  '₩10,001 split evenly among three leaves the owner the largest share',
  { tag: '@acceptance' },
  async ({ world, openApp }) => {
    const owner = await join(world, { language: 'en' });
    const friends = [await joinWithBalance(world, 10_000), await joinWithBalance(world, 10_000)];
    const app = await openApp({ as: owner });
    await app.button('Split bill').click();
    await app.field('Total').fill('10,001');
    await chooseParty(app, friends);
    await app.button('Request ₩6,666').click();
    await expectFact(app, 'My share', '₩3,335');
    await app.enterPin(owner.pin);

    const shares = app.page.getByTestId('share');
    await expect(shares).toHaveText([/₩3,333Unpaid$/, /₩3,333Unpaid$/, /Me₩3,335Paid$/]);

    const [split] = (await world.call('listSplits', { as: owner })).items;
    for (const [at, friend] of friends.entries()) {
      await world.call('payCard', {
        as: friend,
        params: { id: split.shares[at].messageId },
        body: { pin: friend.pin },
      });
      await expect(shares.nth(at)).toHaveText(/₩3,333Paid$/);
    }
    await expect(app.text('Settled')).toBeVisible();
    expect(await balanceOf(world, owner)).toBe(6666);
  }
);

for (const { language, viewport } of PHONES) {
  test(`custom shares must add up, and cancelling ends the unpaid ones (${language})`, async ({
    world,
    openApp,
  }) => {
    const owner = await join(world, { language });
    const friend = await join(world, { name: '김민수' });
    const app = await openApp({ as: owner, path: '/split', viewport });
    const { t, page } = app;
    await app.field(t('split.total')).fill('45000');
    await chooseParty(app, [friend, { phone: freshPhone() }]);
    await app.inspect('split-even');

    await app.button(t('split.ways.custom')).click();
    await app.field(t('split.shareOf', { name: '김*수' })).fill('20000');
    await expect(app.text(t('split.over', { amount: 5000 }))).toBeVisible();
    await app.button(t('split.submitEmpty')).click();
    await expect(app.alert()).toContainText(t('split.over', { amount: 5000 }));
    await app.inspect('split-custom');
    await app.field(t('split.ownShare')).fill('10000');
    await app.button(t('split.submit', { amount: 35_000 })).click();
    await expectFact(app, t('split.ownShare'), app.won(10_000));
    await app.screenshot('split-confirm');
    await app.enterPin(owner.pin);

    const shares = page.getByTestId('share');
    await expect(shares).toContainText([20_000, 15_000, 10_000].map(app.won));
    await app.inspect('split-tracker');
    await page.goto('/split');
    await app.button(t('split.all.title')).click();
    await expect(app.row(app.won(45_000))).toBeVisible();
    await app.inspect('splits');
    await app.row(app.won(45_000)).click();

    await app.button(t('split.tracker.stop')).click();
    await app
      .sheet()
      .getByRole('button', { name: t('split.tracker.stop') })
      .click();
    await expect(shares).toContainText([
      t('transfer.chips.cancelled'),
      t('transfer.chips.cancelled'),
      t('split.tracker.settledShare'),
    ]);
  });
}
