import { CARD_LIFETIME_MS, SECOND_MS } from '@wallet/contract';
import { freshPhone, join, topUp } from '@wallet/testkit';

import { test as base, expect } from './index';

export { expect };

export const CARD_LIFETIME_SECONDS = CARD_LIFETIME_MS / SECOND_MS;

/** Adds to an app the parts of a thread. */
export function inChat(app) {
  const { t, page } = app;
  const messages = page.getByRole('region', { name: t('chat.thread.messages') });

  /** Fills in the Send or Request sheet, up to the PIN. */
  async function review(kind, amount, note = '') {
    await app.button(t(`transfer.${kind}.title`)).click();
    await app.field(t(`transfer.${kind}.amount`)).fill(String(amount));
    await app.field(t('transfer.noteField')).fill(note);
    await app.button(t(`transfer.${kind}.submit`, { amount })).click();
  }

  return {
    ...app,
    messages,
    review,
    composer: app.field(t('chat.composer.message')),
    card: (amount) => messages.getByRole('article', { name: ` ${app.won(amount)}` }),
    bubble: (text) => messages.getByText(text, { exact: true }),
    async write(text) {
      await this.composer.fill(text);
      await this.composer.press('Enter');
    },
  };
}

/** What people do outside the browser that a test is watching. */
export function chatOverApi(world) {
  const post =
    (route) =>
    (as, { phone }, amount, note) =>
      world.call(route, { as, body: { to: { phone }, amount, note, pin: as.pin } });

  async function member({ balance = 0, ...person } = {}) {
    const joined = await join(world, { language: 'en', ...person });
    if (balance > 0) await topUp(world, joined, balance);
    return joined;
  }
  const say = (as, { phone }, text) =>
    world.call('sendText', { as, body: { to: { phone }, text } });

  return {
    member,
    say,
    send: post('sendMoney'),
    ask: post('requestMoney'),
    act: (as, act, { id }) =>
      world.call(`${act}Card`, {
        as,
        params: { id },
        body: act === 'remind' ? undefined : { pin: as.pin },
      }),

    /** Two members with 100,000 won each, and the thread in which Mina has said hello. */
    async friends() {
      const mina = await member({ name: '박미나', balance: 100_000 });
      const jun = await member({ name: '김준수', balance: 100_000 });
      return { mina, jun, thread: await say(mina, jun, 'Hello') };
    },

    /** Money stays held only for someone who cannot take it, so Jun joins after it is sent. */
    async holds(amounts) {
      const mina = await member({ name: '박미나', balance: 100_000 });
      const phone = freshPhone();
      const cards = [];
      for (const amount of amounts) cards.push(await this.send(mina, { phone }, amount));
      return { mina, jun: await member({ name: '김준수', phone }), cards, thread: cards[0] };
    },
  };
}

export const test = base.extend({
  api: ({ world }, use) => use(chatOverApi(world)),
  /** Opens, as a member, the thread that a message is in. */
  openThread: ({ openApp }, use) =>
    use(async (as, { threadId }, visit) => {
      const app = inChat(await openApp({ as, path: `/chat/${threadId}`, ...visit }));
      await expect(app.messages).toBeVisible();
      return app;
    }),
});

export const press = (card, name) => card.getByRole('button', { name, exact: true }).click();

/** A card's first button is its face, which opens the receipt. */
export const expectActs = (card, acts) =>
  expect(card.getByRole('button')).toHaveText([/./, ...acts]);
