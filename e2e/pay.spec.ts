import { execFileSync } from 'node:child_process';

import { PAY_CODE_LIFE_MS, SECOND_MS } from '@wallet/contract';
import { balanceOf, CARD_NUMBER, saleOf } from '@wallet/testkit';
import { findProgram } from '@wallet/testkit/programs';

import { expect, test } from './support';
import { PHONES } from './support/phones';
import { expectFact, joinWithBalance, showPayCode, tillOf } from './support/shopping';

const zbarimg = findProgram('zbarimg');

test(
  'an eligible ₩4,000 item at 25% off takes ₩3,000 of ₩10,000',
  { tag: '@acceptance' },
  async ({ world, openApp }) => {
    const member = await joinWithBalance(world, 10_000);
    const app = await openApp({ as: member });
    await app.button('Pay').click();
    const code = await showPayCode(app, member);
    await expectFact(app, 'Ssamji balance', '₩10,000');

    const till = await tillOf(world, 'convenience');
    await world.call('chargePayToken', { as: till, body: { code, ...saleOf(4000) } });
    await expect(app.heading('Paid')).toBeVisible();
    await expect(app.text('₩3,000')).toBeVisible();
    await expectFact(app, 'Discount', '−₩1,000');
    await expectFact(app, 'Points earned', '0 points');
    await expectFact(app, 'Balance', '₩7,000');

    await app.button('Done').click();
    await expect(app.button('Show my code')).toBeVisible();
    await app.tab('home').click();
    await expect(app.page.getByTestId('balance')).toHaveText('₩7,000');
  }
);

test(
  'with a points card linked, paying ₩10,000 earns 10 points',
  { tag: '@acceptance' },
  async ({ world, openApp }) => {
    const member = await joinWithBalance(world, 10_000);
    const app = await openApp({ as: member, path: '/more' });
    await app.row('Points card').click();
    await app.field('Points card number').fill('4242-4242-4242-4242');
    await app.button('Link a points card').click();
    await expect(app.text('Card ending 4242')).toBeVisible();
    await app.button('Back').click();

    await app.tab('pay').click();
    const code = await showPayCode(app, member);
    const till = await tillOf(world, 'cafe');
    await world.call('chargePayToken', { as: till, body: { code, ...saleOf(10_000) } });
    await expectFact(app, 'Points earned', '10 points');
    await expect(app.text(app.t('pay.points.prompt'))).toBeHidden();
  }
);

test(
  'after 3 minutes a code shows as expired, and the till declines it',
  { tag: '@acceptance' },
  async ({ world, openApp }) => {
    const member = await joinWithBalance(world, 10_000);
    const app = await openApp({ as: member, path: '/pay' });
    const code = await showPayCode(app, member);
    await expect(app.page.getByRole('timer')).toHaveText(/^(3:00|2:\d\d)$/);

    await world.sandbox.advance(PAY_CODE_LIFE_MS / SECOND_MS);
    await expect(app.text('This code has expired')).toBeVisible();
    await expect(app.page.getByRole('img', { name: 'Pay barcode' })).toBeHidden();
    await app.inspect('pay-expired');
    const sale = { as: await tillOf(world, 'cafe'), body: { code, ...saleOf(4000) } };
    expect(await world.refusal('chargePayToken', sale)).toMatchObject({ code: 'code_expired' });
    expect(await balanceOf(world, member)).toBe(10_000);

    expect(await showPayCode(app, member, 'renew')).not.toBe(code);
  }
);

for (const { language, viewport } of PHONES) {
  test(`a till pays with what a scanner reads off the screen (${language})`, async ({
    world,
    openApp,
  }) => {
    test.skip(!zbarimg, 'zbarimg was not found');
    const member = await joinWithBalance(world, 50_000, language);
    const app = await openApp({ as: member, path: '/pay', viewport });
    const { t, page } = app;
    const till = await tillOf(world, 'convenience');
    await expect(app.text(till.name)).toBeVisible();
    await app.inspect('pay');
    const digits = await showPayCode(app, member);
    await app.inspect('pay-code');

    const path = test.info().outputPath('screen.png');
    await page.screenshot({ path });
    const read = execFileSync(zbarimg, ['--quiet', '--nodbus', path], { encoding: 'utf8' })
      .trim()
      .split('\n')
      .sort();
    expect(read).toEqual([`CODE-128:${digits}`, `QR-Code:${digits}`]);
    await world.call('chargePayToken', {
      as: till,
      body: { code: read[0].split(':')[1], ...saleOf(12_000) },
    });
    await expectFact(app, t('common.balance'), app.won(41_000));
    await app.inspect('pay-approved');

    await app.button(t('pay.points.link')).click();
    await app.field(t('pay.points.number')).fill('4242 4242 4242 4241');
    await app.button(t('pay.points.link')).click();
    await expect(app.alert()).toHaveText(t('reasons.number_refused'));
    await app.inspect('points-refused');
    await app.field(t('pay.points.number')).fill(CARD_NUMBER);
    await app.button(t('pay.points.link')).click();
    await expect(app.text(t('pay.points.linked'))).toBeVisible();
    await app.inspect('points-linked');
    await app.button(t('common.back')).click();
    await expect(app.heading(t('wallet.receipt.headline.payment'))).toBeVisible();
    await expect(app.text(t('pay.points.prompt'))).toBeHidden();
  });
}

test('an approval shows even when no live event arrives', async ({ world, openApp }) => {
  const member = await joinWithBalance(world, 10_000);
  const app = await openApp({ as: member, path: '/pay' });
  await app.page.route('**/events', () => {});
  await app.page.reload();
  const code = await showPayCode(app, member);

  await world.call('chargePayToken', {
    as: await tillOf(world, 'cafe'),
    body: { code, ...saleOf(4500) },
  });
  await expectFact(app, 'Balance', '₩5,500');
});

test('partners are listed by category, and no code is made offline', async ({ world, openApp }) => {
  const app = await openApp({ as: await joinWithBalance(world, 10_000), path: '/pay' });
  await expect(app.text('25% off')).toBeVisible();
  await app.page.getByRole('tab', { name: 'Café' }).click();
  await expect(app.text('25% off')).toBeHidden();
  await expect(app.text((await tillOf(world, 'cafe')).name)).toBeVisible();

  await app.page.context().setOffline(true);
  await expect(app.button('Show my code')).toBeDisabled();
  await expect(app.button('Scan a shop’s QR')).toBeDisabled();
});

test('unlinking a points card asks first', async ({ world, openApp }) => {
  const member = await joinWithBalance(world, 10_000);
  await world.call('linkPointsCard', { as: member, body: { number: CARD_NUMBER } });
  const app = await openApp({ as: member, path: '/points-card' });
  await app.button('Unlink').click();
  await app.sheet().getByRole('button', { name: 'Unlink' }).click();

  await expect(app.text('No points card linked')).toBeVisible();
  expect(await world.call('readPointsCard', { as: member })).toEqual({ last4: null });
});
