import { balanceOf, freshPhone } from '@wallet/testkit';

import { CARD_LIFETIME_SECONDS, expect, expectActs, inChat, press, test } from './support/chat';

async function expectOnBoth(apps, amount, state) {
  for (const app of apps) await expect(app.card(amount)).toContainText(state);
}

test('held money changes state on both sides at once', async ({ api, world, openThread }) => {
  const { mina, jun, thread } = await api.holds([1_000, 2_000, 3_000, 4_000]);
  const tall = { viewport: { width: 390, height: 1300 } };
  const both = [await openThread(mina, thread, tall), await openThread(jun, thread, tall)];
  const [sender, recipient] = both;
  await expectOnBoth(both, 1_000, '7 days left');
  await expectActs(sender.card(1_000), ['Remind', 'Take back']);
  await expectActs(recipient.card(1_000), ['Claim', 'Decline']);

  await press(recipient.card(1_000), 'Claim');
  await recipient.enterPin(jun.pin);
  await expectOnBoth(both, 1_000, 'Claimed');
  await expectActs(sender.card(1_000), []);
  await expectActs(recipient.card(1_000), ['Send back']);

  await press(recipient.card(2_000), 'Decline');
  await recipient.enterPin(jun.pin);
  await expectOnBoth(both, 2_000, 'Declined');

  await press(sender.card(3_000), 'Take back');
  await sender.enterPin(mina.pin);
  await expectOnBoth(both, 3_000, 'Cancelled');

  await press(sender.card(4_000), 'Remind');
  await expectOnBoth(both, 4_000, 'Reminded on');
  await expectActs(sender.card(4_000), ['Take back']);
  await world.sandbox.advance(CARD_LIFETIME_SECONDS / 2);
  await expectOnBoth(both, 4_000, '3 days left');
  await expectActs(sender.card(4_000), ['Remind', 'Take back']);
  await world.sandbox.advance(CARD_LIFETIME_SECONDS / 2);
  await expectOnBoth(both, 4_000, 'Expired');
  await expectActs(recipient.card(4_000), []);

  expect([await balanceOf(world, mina), await balanceOf(world, jun)]).toEqual([99_000, 1_000]);
});

test('a request changes state on both sides at once', async ({ api, world, openThread }) => {
  const { mina, jun, thread } = await api.friends();
  const both = [await openThread(mina, thread), await openThread(jun, thread)];
  const [asker, payer] = both;

  await asker.review('request', 1_000, 'Coffee');
  await asker.enterPin(mina.pin);
  await expectActs(asker.card(1_000), ['Remind', 'Withdraw']);
  await expectActs(payer.card(1_000), ['Pay', 'Decline']);
  await press(payer.card(1_000), 'Pay');
  await payer.enterPin(jun.pin);
  await expectOnBoth(both, 1_000, 'Paid');

  await api.ask(mina, jun, 2_000);
  await press(payer.card(2_000), 'Decline');
  await press(payer.sheet(), 'Decline');
  await expectOnBoth(both, 2_000, 'Declined');

  await api.ask(mina, jun, 3_000);
  await press(asker.card(3_000), 'Withdraw');
  await press(asker.sheet(), 'Withdraw');
  await expectOnBoth(both, 3_000, 'Cancelled');

  await api.ask(mina, jun, 4_000);
  await expectOnBoth(both, 4_000, 'Unpaid');
  await world.sandbox.advance(CARD_LIFETIME_SECONDS);
  await expectOnBoth(both, 4_000, 'Expired');

  expect([await balanceOf(world, mina), await balanceOf(world, jun)]).toEqual([101_000, 99_000]);
});

test('whoever loses the race for a card is told how it ended', async ({
  api,
  world,
  openThread,
}) => {
  const { mina, jun, thread } = await api.friends();
  const request = await api.ask(mina, jun, 8_000);
  const app = await openThread(jun, thread);
  await press(app.card(8_000), 'Pay');
  await app.page.route('**/pay', async (route) => {
    await api.act(mina, 'cancel', request);
    await route.continue();
  });
  await app.enterPin(jun.pin);

  await expect(app.alert()).toContainText(app.t('refusals.card_closed'));
  await expect(app.sheet()).toContainText('They withdrew the request.');
  expect(await balanceOf(world, jun)).toBe(100_000);
});

test('a request for more than the balance offers a top-up before the PIN', async ({
  api,
  openThread,
}) => {
  const { mina, jun, thread } = await api.friends();
  await api.ask(mina, jun, 120_000);
  const app = await openThread(jun, thread);
  await press(app.card(120_000), 'Pay');
  await app.button('Top up first').click();
  await app.button('Top up ₩20,000').click();
  await app.enterPin(jun.pin);
  await app.button('Done').click();

  await press(app.sheet(), 'Pay');
  await app.enterPin(jun.pin);
  await expect(app.card(120_000)).toContainText('Paid');
});

test('a newcomer claims from Home the money whose text had failed', async ({
  api,
  world,
  openApp,
  openThread,
}) => {
  const mina = await api.member({ name: '박미나', balance: 10_000 });
  const phone = freshPhone();
  await world.sandbox.setModes({ texts: 'undeliverable' });
  const sender = await openThread(mina, await api.send(mina, { phone }, 5_000));
  await expect(sender.card(5_000)).toContainText('Our text didn’t arrive');

  await world.sandbox.resetModes();
  const jun = await api.member({ name: '김준수', phone });
  await expect(sender.heading('김*수')).toBeVisible();
  await expect(sender.composer).toBeVisible();

  const newcomer = inChat(await openApp({ as: jun }));
  await newcomer.row('₩5,000 from 박미나').click();
  await press(newcomer.card(5_000), 'Claim');
  await newcomer.enterPin(jun.pin);
  await expect(newcomer.card(5_000)).toContainText('It’s in your wallet.');
  await expect(sender.card(5_000)).toContainText('Claimed');
});

test('the owner’s split card opens the tracker, and a participant’s its receipt', async ({
  api,
  world,
  openThread,
}) => {
  const { mina, jun, thread } = await api.friends();
  const body = { total: 9_000, participants: [{ phone: jun.phone }], pin: mina.pin };
  const split = await world.call('createSplit', { as: mina, body });

  const owner = await openThread(mina, thread);
  await owner.row('Their share of a split').click();
  await expect(owner.page).toHaveURL(`${world.url}/split/${split.id}`);

  const participant = await openThread(jun, thread);
  await participant.row('Your share of a split').click();
  await expect(participant.heading('Receipt')).toBeVisible();
});
