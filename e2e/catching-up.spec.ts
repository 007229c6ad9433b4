import { actByLine, createDatabase, startWorld } from '@wallet/testkit';
import { freePort } from '@wallet/testkit/postgres';

import { chatOverApi, expect, test } from './support/chat';
import { WEB_ROOT } from './support/product';

const MORE_THAN_A_PAGE = 35;

/** Each stops the app from hearing live events, and gives back what lets it hear again. */
const OUTAGES = {
  async 'a dropped stream'(page) {
    await page.route('**/events', (route) => route.abort());
    await page.waitForLoadState('load');
    const reconnecting = page.waitForRequest('**/events');
    await page.context().setOffline(true);
    await page.context().setOffline(false);
    await reconnecting;
    return () => page.unroute('**/events');
  },

  async 'time in the background'(page) {
    const becomes = (value) =>
      page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, value);
    await becomes('hidden');
    return () => becomes('visible');
  },
};

for (const [outage, begin] of Object.entries(OUTAGES)) {
  test(`a thread catches up after ${outage}, old cards included`, async ({ api, openThread }) => {
    const { mina, jun, thread } = await api.friends();
    const request = await api.ask(mina, jun, 6_000);
    const app = await openThread(jun, thread);
    await expect(app.row('1 to answer')).toBeVisible();

    const end = await begin(app.page);
    for (let number = 1; number <= MORE_THAN_A_PAGE; number++) {
      await api.say(mina, jun, `Missed ${number}`);
    }
    await api.act(mina, 'cancel', request);
    await expect(app.row('1 to answer')).toBeVisible();
    await end();

    await expect(app.bubble(`Missed ${MORE_THAN_A_PAGE}`)).toBeInViewport();
    await expect(app.row('1 to answer')).toBeHidden();
    await app.messages.hover();
    await app.page.mouse.wheel(0, -10_000);
    await expect(app.bubble('Missed 1')).toBeInViewport();
    await expect(app.card(6_000)).toContainText('Cancelled');
  });
}

test('a thread catches up after a server restart', async ({ openThread }, { outputDir }) => {
  const postgres = process.env.TEST_DATABASE_URL;
  const own = postgres ? await createDatabase(postgres) : undefined;
  const options = {
    database: own ? { url: own.url } : { folder: outputDir },
    ports: { port: await freePort(), officePort: 0, sandboxPort: 0 },
    settings: { webRoot: WEB_ROOT },
  };
  let server = await startWorld(options);
  try {
    const { mina, jun, thread } = await chatOverApi(server).friends();
    const request = await chatOverApi(server).ask(mina, jun, 6_000);
    const app = await openThread(mina, thread, { at: server });

    await server.close();
    await expect(app.text(app.t('common.offline'))).toBeVisible();
    // The app is kept out until the change is made, so that no live event can bring it.
    await app.page.route('**/api/**', (route) => route.abort());
    server = await startWorld(options);
    await chatOverApi(server).act(jun, 'pay', request);
    await app.page.unroute('**/api/**');
    await expect(app.card(6_000)).toContainText('Paid');

    await chatOverApi(server).say(jun, mina, 'Live again');
    await expect(app.bubble('Live again')).toBeVisible();
  } finally {
    await server.close();
    await own?.drop();
  }
});

test('an open thread follows its cards when a friend turns out to have that number', async ({
  api,
  world,
  openThread,
}) => {
  const { mina, jun, thread } = await api.friends();
  const newLine = await world.sandbox.addLine({ name: jun.name, birthDate: jun.birthDate });
  const app = await openThread(mina, await api.send(mina, newLine, 5_000));

  const { password, pin, phone: formerPhone } = jun;
  await actByLine(world, 'change_number', { ...newLine, formerPhone }, { password, pin });

  await expect(app.page).toHaveURL(`${world.url}/chat/${thread.threadId}`);
  await expect(app.bubble('Hello')).toBeVisible();
  await expect(app.card(5_000)).toBeVisible();
});
