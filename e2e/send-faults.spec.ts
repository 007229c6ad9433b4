import { REQUEST_ID_HEADER } from '@wallet/contract';
import { balanceOf } from '@wallet/testkit';

import { expect, inChat, test } from './support/chat';

const TRANSFERS = '**/api/v1/transfers';

/** The request id of every transfer that the app has sent so far. */
function watchTransfers({ page }) {
  const requestIds = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/transfers')) requestIds.push(request.headers()[REQUEST_ID_HEADER]);
  });
  return requestIds;
}

test('a double tap sends once', async ({ api, world, openThread }) => {
  const { mina, thread } = await api.friends();
  const app = await openThread(mina, thread);
  const sent = watchTransfers(app);

  await app.button('Send money').dblclick();
  await app.field('Amount to send').fill('5000');
  await app.button('Send ₩5,000').dblclick();
  for (const digit of mina.pin.slice(0, -1)) await app.button(digit).click();
  await app.button(mina.pin.slice(-1)).dblclick();

  await expect(app.card(5_000)).toHaveCount(1);
  expect(sent).toHaveLength(1);
  expect(await balanceOf(world, mina)).toBe(95_000);
});

test('a reply lost after the commit is looked up, not sent again', async ({
  api,
  world,
  openApp,
}) => {
  const [mina, jun] = [await api.member({ balance: 100_000 }), await api.member()];
  const app = inChat(await openApp({ as: mina, path: '/chat/new?intent=send' }));
  const sent = watchTransfers(app);
  await app.page.route(TRANSFERS, async (route) => {
    await route.fetch();
    await route.abort();
  });
  const lookUp = new Promise((resolve) => app.page.route('**/outcomes/*', resolve));

  await app.field('Mobile number').fill(jun.phone);
  await app.row('홍*동').click();
  await app.field('Amount to send').fill('5000');
  await app.button('Send ₩5,000').click();
  await app.enterPin(mina.pin);
  // This transfer starts the thread, which the app learns of while it is still in doubt.
  await expect(app.page).toHaveURL(/\/chat\/[\da-f-]{36}$/);
  await expect(app.text('Checking the result')).toBeVisible();
  await expect(app.button('Close')).toBeDisabled();
  await (await lookUp).continue();

  await expect(app.sheet()).toBeHidden();
  await expect(app.card(5_000)).toHaveCount(1);
  expect(sent).toHaveLength(1);
  expect(await balanceOf(world, mina)).toBe(95_000);
});

test('going offline in the middle of a send queues nothing, and trying again keeps the id', async ({
  api,
  world,
  openThread,
}) => {
  const { mina, thread } = await api.friends();
  const app = await openThread(mina, thread);
  const network = app.page.context();
  const sent = watchTransfers(app);
  const cutOff = (route) => network.setOffline(true).then(() => route.abort());
  await app.page.route(TRANSFERS, cutOff, { times: 1 });

  await app.review('money', 5_000);
  await app.enterPin(mina.pin);
  await expect(app.text('No result yet')).toBeVisible();
  await expect(app.button('Try again')).toBeDisabled();

  await network.setOffline(false);
  await app.button('Try again').click();
  expect(sent).toHaveLength(1);
  expect(await balanceOf(world, mina)).toBe(100_000);

  await app.enterPin(mina.pin);
  await expect(app.card(5_000)).toHaveCount(1);
  expect(sent).toEqual([sent[0], sent[0]]);
  expect(await balanceOf(world, mina)).toBe(95_000);
});

test('offline, nothing in a thread leads to money', async ({ api, openThread }) => {
  const { mina, jun, thread } = await api.friends();
  await api.ask(jun, mina, 3_000);
  const app = await openThread(mina, thread);

  await app.page.context().setOffline(true);
  for (const label of ['Send money', 'Request money', 'Pay']) {
    await expect(app.button(label)).toBeDisabled();
  }
});
