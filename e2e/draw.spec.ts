import { join } from '@wallet/testkit';

import { expect, test } from './support';
import { chooseParty } from './support/party';
import { PHONES } from './support/phones';

const MOTION = { ko: 'no-preference', en: 'reduce' } as const;

for (const { language, viewport } of PHONES) {
  const reducedMotion = MOTION[language];
  test(`the reel rests on the payer whom the server picked (${language}, motion: ${reducedMotion})`, async ({
    world,
    openApp,
  }) => {
    const owner = await join(world, { language });
    const friends = [await join(world, { name: '김민수' }), await join(world, { name: '이서연' })];
    const app = await openApp({ as: owner, path: '/draw', viewport, reducedMotion });
    const { t, page } = app;
    await chooseParty(app, friends);
    await app.field(t('draw.amount')).fill('1000001');
    await app.button(t('draw.submit')).click();
    await expect(app.alert()).toHaveText(t('reasons.amount_above_max', { max: 1_000_000 }));

    await app.field(t('draw.amount')).fill('18000');
    await app.inspect('draw');
    await app.button(t('draw.submit')).click();
    const reply = page.waitForResponse('**/draws');
    await app.enterPin(owner.pin);
    const { participants, winnerId } = await (await reply).json();
    const name = participants.find(({ id }) => id === winnerId).counterpart?.name;

    await expect(
      app.heading(name ? t('transfer.payer.member', { name }) : t('transfer.payer.viewer'))
    ).toBeVisible();
    const inWindow = await page.getByTestId('reel').evaluate((reel) => {
      const { x, y, width, height } = reel.getBoundingClientRect();
      return document.elementFromPoint(x + width / 2, y + height / 2).textContent;
    });
    expect(inWindow).toBe(name ?? t('split.party.me'));
    await app.inspect('draw-result');

    for (const friend of friends) {
      const [{ id }] = (await world.call('listThreads', { as: friend })).items;
      const { items } = await world.call('listMessages', { as: friend, params: { id } });
      expect(items.map(({ kind }) => kind)).toEqual(
        friend.id === winnerId ? ['request', 'draw'] : ['draw']
      );
    }
  });
}
