import { formatPhone, MAX_TEXT_CHARACTERS } from '@wallet/contract';

import { expect, inChat, test } from './support/chat';

const MESSAGES = '**/api/v1/messages';

async function textsIn(world, as, { threadId }) {
  const { items } = await world.call('listMessages', { as, params: { id: threadId } });
  return items.map(({ text }) => text).reverse();
}

/** Types as a Korean keyboard does: each syllable is rewritten in place until the next begins. */
async function composeHangul({ page }, syllables) {
  const keyboard = await page.context().newCDPSession(page);
  for (const [at, stages] of syllables.entries()) {
    for (const text of stages) {
      await keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    }
    if (at < syllables.length - 1) await page.keyboard.insertText(stages.at(-1));
  }
}

test('the first text starts the thread, and the composer keeps its place', async ({
  api,
  openApp,
}) => {
  const [mina, jun] = [await api.member(), await api.member({ name: '김준수' })];
  const app = inChat(await openApp({ as: mina, path: '/chats' }));
  await app.button('New chat').click();
  await app.field('Mobile number').pressSequentially(formatPhone(jun.phone).replaceAll('-', ''));
  await app.row('김*수').click();

  await app.write('One');
  await expect(app.page).toHaveURL(/\/chat\/[\da-f-]{36}$/);
  await app.page.keyboard.type('Two\nTwo\nUnsent');
  await expect(app.messages.getByRole('group')).toHaveText(['One', 'Two', 'Two']);

  await app.button('Back').click();
  await app.row('김*수, “Two”').click();
  await expect(app.composer).toHaveValue('Unsent');
});

test('Hangul being composed and emoji stay whole', async ({ api, world, openThread }) => {
  const { mina, jun, thread } = await api.friends();
  const app = await openThread(mina, thread);
  const family = '👨‍👩‍👧‍👦';

  await app.composer.focus();
  await composeHangul(app, ['ㅇ아안', 'ㄴ녀']);
  await api.say(jun, mina, 'Arrives mid-syllable');
  await expect(app.bubble('Arrives mid-syllable')).toBeVisible();
  await composeHangul(app, ['녕']);
  await app.composer.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await app.page.keyboard.insertText(`녕${family}`);
  await app.page.keyboard.press('Enter');
  await expect(app.bubble(`안녕${family}`)).toBeVisible();

  await composeHangul(app, ['ㄴ네']);
  await app.button('Send message').click();
  await expect(app.composer).toHaveValue('');

  const tooLong = 'a'.repeat(MAX_TEXT_CHARACTERS - 1) + family;
  await app.write(tooLong);
  await expect(app.alert()).toHaveText('Use at most 1,000 characters.');
  await expect(app.composer).toHaveValue(tooLong);

  await app.button('Send money').click();
  await app.field('Amount to send').fill('1000');
  await app.field('Note (optional)').focus();
  await composeHangul(app, ['ㅂ바밥', 'ㄱ가갑값']);
  await app.button('Send ₩1,000').click();
  await app.enterPin(mina.pin);
  await expect(app.card(1_000)).toBeVisible();
  expect((await textsIn(world, jun, thread)).slice(2)).toEqual([`안녕${family}`, '네', '밥값']);
});

test('a text shows at once, and a failed one sent again arrives once', async ({
  api,
  world,
  openThread,
}) => {
  const { mina, jun, thread } = await api.friends();
  const app = await openThread(mina, thread);
  const held = new Promise((resolve) => app.page.route(MESSAGES, resolve, { times: 1 }));
  await app.write('Are you there?');
  await expect(app.bubble('Are you there?')).toBeVisible();
  await expect(app.text('Sending')).toBeVisible();

  // The server gets it, but neither the reply nor the news of it comes back.
  await app.page.route('**/changes?*', (route) => route.abort());
  await (await held).fetch();
  await (await held).abort();
  await app.button('Resend').click();
  await expect(app.text(/^(Sending|Not sent)$/)).toBeHidden();

  await expect(app.bubble('Are you there?')).toHaveCount(1);
  expect(await textsIn(world, jun, thread)).toEqual(['Hello', 'Are you there?']);
});

test('the list marks what waits, follows new messages and can be searched', async ({
  api,
  openApp,
}) => {
  const { jun } = await api.friends();
  const sora = await api.member({ name: '이소라' });
  const app = await openApp({ as: jun, path: '/chats' });
  const rows = app.row(/^(박미나|이소라), /);
  await expect(rows).toHaveCount(1);

  const request = await api.ask(sora, jun, 4_000);
  await expect(app.row('이소라, 1 unread, Request to answer')).toBeInViewport({ ratio: 1 });
  await api.act(sora, 'cancel', request);
  await expect(app.row('이소라, 1 unread, They requested ₩4,000 · Cancelled')).toBeVisible();

  await app.field('Search chats').fill('ㅂㅁ');
  await expect(rows).toHaveText([/박미나/]);
  await app.field('Search chats').fill('nobody');
  await expect(app.text('No chats found')).toBeVisible();
  await app.button('Clear search').click();
  await expect(rows).toHaveText([/이소라/, /박미나/]);
});

test('a blocked sender is refused without a reason, until the block is lifted', async ({
  api,
  openThread,
}) => {
  const { mina, jun, thread } = await api.friends();
  const [blocked, blocker] = [await openThread(mina, thread), await openThread(jun, thread)];
  await blocker.button('Block or report').click();
  await blocker.button('Block').click();
  await expect(blocker.heading('Block this person?')).toBeVisible();
  await blocker.button('Block').click();
  await expect(blocker.text(blocker.t('chat.composer.blocked'))).toBeVisible();
  await blocker.screenshot('thread-blocked');

  await blocked.write('Why?');
  await expect(blocked.alert()).toHaveText(blocked.t('refusals.undeliverable'));
  await blocked.screenshot('thread-unsent');

  await blocker.button('Unblock').click();
  await expect(blocker.composer).toBeVisible();
  await blocked.button('Resend').click();
  await expect(blocker.bubble('Why?')).toBeVisible();
});

test('a report reaches support with its reason', async ({ api, world, openThread }) => {
  test.skip(!world.services, 'It reads the database');
  const { mina, jun, thread } = await api.friends();
  const app = await openThread(jun, thread);
  await app.button('Block or report').click();
  await app.button('Report').click();
  await app.page.getByRole('radio', { name: 'A scam or impersonation' }).click();
  await app.inspect('thread-report');
  await app.button('Report').click();

  await expect(app.text('Report sent to support')).toBeVisible();
  const cases = world.services.db.selectFrom('cases').selectAll().where('memberId', '=', mina.id);
  expect(await cases.execute()).toMatchObject([
    { kind: 'report', details: { reason: 'fraud', reporterId: jun.id } },
  ]);
});
