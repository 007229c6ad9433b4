import { formatPhone, LANGUAGES, MAX_NOTE_CHARACTERS } from '@wallet/contract';
import { freshPhone } from '@wallet/testkit';

import { CARD_LIFETIME_SECONDS, expect, inChat, test } from './support/chat';

const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_PHONE = { width: 430, height: 932 };
/** As narrow as a small phone, and long enough to show every card at once. */
const SCROLL = { width: 320, height: 3400 };

const LONGEST = {
  ko: { name: '박하늘별님구름햇님보다사랑스러우리', note: '지난주 제주도 여행 숙소비 🍊 ' },
  en: { name: 'Wolfeschlegelsteinhausen Maximiliana ', note: 'WWWWWWWWWWWWWWWWWWWWWWWWWWWW Jeju ' },
};
const stretched = (text, length) => [...text.repeat(length)].slice(0, length).join('').trim();

/** A card of every kind and state, the first of them with the largest amount and longest note. */
async function postEveryCard({ api, world }, language) {
  const person = { language, name: stretched(LONGEST[language].name, 100) };
  const note = stretched(LONGEST[language].note, MAX_NOTE_CHARACTERS);
  const sender = await api.member({ ...person, balance: 2_000_000 });
  const number = { phone: freshPhone() };
  const send = (amount, text) => api.send(sender, number, amount, text);
  const ask = (text) => api.ask(sender, number, 1_000_000, text);

  await send(1_000_000, note);
  await ask();
  await world.sandbox.advance(CARD_LIFETIME_SECONDS / 2);
  const held = [await send(1_000), await send(20_000), await send(300_000), await send(400_000)];
  const recipient = await api.member({ ...person, ...number, balance: 1_000_000 });
  await world.sandbox.advance(CARD_LIFETIME_SECONDS / 2);

  await api.act(recipient, 'claim', held[0]);
  await api.act(recipient, 'decline', held[1]);
  await api.act(sender, 'cancel', held[2]);
  await api.act(sender, 'remind', held[3]);
  await send(999_000);
  await api.act(recipient, 'pay', await ask());
  await api.act(recipient, 'decline', await ask());
  await api.act(sender, 'cancel', await ask());
  const thread = await ask(note);
  const group = { participants: [number], pin: sender.pin };
  await world.call('createSplit', { as: sender, body: { ...group, total: 2_000_000 } });
  await world.call('createDraw', { as: sender, body: { ...group, amount: 1_000_000 } });
  return { sender, recipient, thread };
}

/** The words in a card that stick out of it, or of the screen. */
const overflowIn = (cards) =>
  cards.evaluateAll((elements) =>
    elements.flatMap((card) => {
      const right = Math.min(card.getBoundingClientRect().right, innerWidth);
      return [...card.querySelectorAll('[dir]')]
        .filter((text) => text.getBoundingClientRect().left + text.scrollWidth > right + 1)
        .map((text) => text.textContent);
    })
  );

for (const language of LANGUAGES) {
  test(`every card fits a 320-point screen on both sides (${language})`, async ({
    api,
    world,
    openThread,
  }) => {
    const { thread, ...sides } = await postEveryCard({ api, world }, language);
    for (const [side, member] of Object.entries(sides)) {
      const app = await openThread(member, thread, { viewport: SCROLL });
      for (const chip of Object.values(app.t('transfer.chips', { returnObjects: true }))) {
        await expect(app.text(chip).first()).toBeInViewport();
      }
      await app.screenshot(`cards-${side}`);
      expect(await overflowIn(app.messages.getByRole('article'))).toEqual([]);
      await app.expectAccessible();
    }
  });
}

for (const [language, viewport] of [
  ['ko', LARGE_PHONE],
  ['en', SMALL_PHONE],
]) {
  test(`every chat screen and sheet is accessible (${language})`, async ({ api, openApp }) => {
    const mina = await api.member({ name: '박미나', language, balance: 80_000 });
    const jun = await api.member({ name: '김준수', balance: 50_000 });
    const app = inChat(await openApp({ as: mina, path: '/chats', viewport }));
    const { t } = app;
    async function inspect(name, landmark) {
      await expect(landmark).toBeVisible();
      await app.inspect(name);
    }
    await inspect('chats-empty', app.text(t('chat.list.empty')));

    await api.send(mina, { phone: freshPhone() }, 5_000);
    await api.say(await api.member({ name: 'Nguyen Thi Lan' }), mina, 'See you at 7!');
    await api.say(jun, mina, '어제 저녁 잘 먹었어!');
    await api.say(mina, jun, '나도 😊 택시비 얼마 나왔어?');
    await api.ask(jun, mina, 12_500, '택시비');
    await inspect('chats', app.row(t('chat.list.waiting.request')));

    await app.button(t('chat.list.newChat')).click();
    await inspect('chat-new', app.heading(t('chat.people.recent')));
    await app.field(t('chat.people.number')).fill(formatPhone(jun.phone));
    await inspect('chat-found', app.heading(t('chat.people.found')));
    await app.row('김준수').click();
    await app.write('바로 보낼게');
    await inspect('thread', app.card(12_500));

    await app.row(t('chat.thread.openCards', { amount: 1 })).click();
    await inspect('open-cards', app.heading(t('chat.thread.openTitle')));
    await app.row('택시비').click();
    await inspect('card-receipt', app.heading(t('transfer.receipt.title')));
    await app.button(t('transfer.acts.pay')).click();
    await inspect('card-pay', app.text(t('money.enterPin')));
    await app.button(t('common.close')).click();

    await app.button(t('transfer.money.title')).click();
    await app.field(t('transfer.money.amount')).fill('125000');
    await inspect('send-short', app.button(t('money.topUpFirst')));
    await app.field(t('transfer.money.amount')).fill('25000');
    const submit = app.button(t('transfer.money.submit', { amount: 25_000 }));
    await inspect('send', submit);
    await submit.click();
    await inspect('send-pin', app.text(t('money.enterPin')));
  });
}

for (const language of LANGUAGES) {
  test(`a small phone shows the whole PIN pad under a note and a caution (${language})`, async ({
    api,
    openApp,
  }) => {
    const mina = await api.member({ language, balance: 50_000 });
    const app = inChat(await openApp({ as: mina, path: '/chat/new', viewport: SMALL_PHONE }));
    const { t } = app;
    await app.field(t('chat.people.number')).fill(freshPhone());
    await app.row(t('chat.people.non_member')).click();
    await expect(app.text(t('chat.thread.invite'))).toBeVisible();
    await app.screenshot('thread-empty');

    await app.review('money', 25_000, '택시비');
    await expect(app.text(t('transfer.firstNumber'))).toBeInViewport();
    await expect(app.button('0')).toBeInViewport({ ratio: 1 });
    await app.screenshot('send-first');
  });
}

test('with text at 200%, the largest amount stays on one line of its card', async ({
  api,
  openThread,
}) => {
  const { mina, jun } = await api.friends();
  const app = await openThread(mina, await api.ask(jun, mina, 1_000_000), { viewport: SCROLL });
  await app.page.addStyleTag({ content: 'html { font-size: 200% }' });

  const lines = await app
    .text('₩1,000,000')
    .evaluate((text) => text.clientHeight / parseFloat(getComputedStyle(text).lineHeight));

  expect(lines).toBeCloseTo(1, 1);
  expect(await overflowIn(app.card(1_000_000))).toEqual([]);
});
