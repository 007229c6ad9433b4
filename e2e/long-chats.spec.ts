import { seedTexts, seedThreads } from '@wallet/testkit';

import { expect, press, test } from './support/chat';

const MAX_ROWS_MOUNTED = 70;
const SCROLL_STEP = 500;

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, at) => from + at);
const topOf = async (row) => (await row.boundingBox()).y;

/** The numbers in the rows on screen, from the top, and how many rows are mounted. */
const look = (rows) =>
  rows.evaluateAll((elements) => ({
    mounted: elements.length,
    shown: elements
      .map((element) => ({ top: element.getBoundingClientRect().top, element }))
      .filter(({ top }) => top > 0 && top < innerHeight)
      .sort((one, other) => one.top - other.top)
      .map(({ element }) => Number(/\d+/.exec(element.textContent)[0])),
  }));

/** Scrolls toward lower numbers until `last` shows, and gives each screenful on the way. */
async function scrollThrough(page, rows, { by, last, meanwhile }) {
  const screens = [await look(rows)];
  await page.mouse.move(200, 400);
  while (Math.min(...screens.at(-1).shown) > last) {
    const lowest = Math.min(...screens.at(-1).shown);
    await meanwhile(screens.length);
    await expect(async () => {
      await page.mouse.wheel(0, by);
      await expect
        .poll(async () => Math.min(...(await look(rows)).shown), { intervals: [30], timeout: 1000 })
        .toBeLessThan(lowest);
    }).toPass();
    screens.push(await look(rows));
  }
  return screens;
}

/** Holds back the next page of a list. Resolves with what lets it through and waits for it. */
async function holdNextPage(page, scroll) {
  let held;
  await page.route('**/api/**?cursor=*', (route) => (held = route), { times: 1 });
  await expect.poll(() => scroll().then(() => held), { intervals: [100] }).toBeDefined();
  return () => held.continue();
}

test.beforeEach(({ world }) => test.skip(!world.services, 'It seeds the database'));

test('a thread of 10,000 pages back without skips, repeats or jumps as messages arrive', async ({
  api,
  world,
  openThread,
}) => {
  const { mina, jun, thread } = await api.friends();
  await api.ask(jun, mina, 6_000, 'From long ago');
  await seedTexts(world, mina, jun, 10_000);
  const app = await openThread(mina, thread);
  const { page } = app;
  const rows = app.messages.getByText(/^Text \d+$/);
  await expect(app.bubble('Text 10000')).toBeInViewport();

  await app.messages.hover();
  const release = await holdNextPage(page, () => page.mouse.wheel(0, -10_000));
  const oldest = app.bubble('Text 9971');
  await expect(app.messages.getByRole('progressbar')).toBeInViewport({ ratio: 1 });
  await oldest.hover();
  const place = await topOf(oldest);
  await api.say(jun, mina, 'Below');
  await expect(app.button('1 new')).toBeVisible();
  await release();
  await expect(app.bubble('Text 9970')).toBeVisible();
  await expect.poll(() => topOf(oldest)).toBeCloseTo(place, -0.5);

  const screens = await scrollThrough(page, rows, {
    by: -SCROLL_STEP,
    last: 9_850,
    meanwhile: (step) => api.say(jun, mina, `Arrival ${step}`),
  });
  for (const { shown, mounted } of screens) {
    expect(shown).toEqual(range(shown[0], shown.at(-1)));
    expect(mounted).toBeLessThan(MAX_ROWS_MOUNTED);
  }

  await app.button(`${screens.length} new`).click();
  await expect(app.bubble(`Arrival ${screens.length - 1}`)).toBeInViewport();

  await app.row('1 to answer').click();
  await expect(app.sheet()).toContainText('From long ago');
  await press(app.sheet(), 'Pay');
  await app.enterPin(mina.pin);
  await expect(app.text('Nothing is waiting')).toBeVisible();
});

test('a list of 1,000 threads pages without skips, repeats or jumps as messages arrive', async ({
  api,
  world,
  openApp,
}) => {
  const mina = await api.member();
  const friends = await seedThreads(world, mina, 1_000);
  const app = await openApp({ as: mina, path: '/chats' });
  const { page } = app;
  const rows = app.text(/^Friend \d+$/);
  await expect(app.text('Friend 1000')).toBeInViewport();

  // Each is on a page that has not been read yet when it moves to the top.
  const moved = [];
  async function moveToTop(number) {
    moved.push(number);
    const reread = page.waitForResponse(/\/threads\/[\da-f-]{36}$/);
    await seedTexts(world, friends[number - 1], mina, 1);
    await reread;
  }
  const screens = await scrollThrough(page, rows, {
    by: SCROLL_STEP,
    last: 900,
    meanwhile: (step) => moveToTop(960 - 10 * step),
  });
  for (const { shown, mounted } of screens) {
    const unmoved = range(shown.at(-1), shown[0]).filter((number) => !moved.includes(number));
    expect(shown).toEqual(unmoved.reverse());
    expect(mounted).toBeLessThan(MAX_ROWS_MOUNTED);
  }

  const [, , inView, , below] = (await look(rows)).shown;
  await app.text(`Friend ${inView}`).hover();
  const place = await topOf(app.text(`Friend ${inView}`));
  await moveToTop(below);
  await expect(app.text(`Friend ${below}`)).toBeHidden();
  await expect.poll(() => topOf(app.text(`Friend ${inView}`))).toBeCloseTo(place, -0.5);

  await page.mouse.wheel(0, -100_000);
  const topThree = async () => (await look(rows)).shown.slice(0, 3);
  await expect.poll(topThree).toEqual(moved.slice(-3).reverse());
});
