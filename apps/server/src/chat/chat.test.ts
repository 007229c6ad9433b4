import { randomUUID } from 'node:crypto';

import { formatPhone, maskPhone } from '@wallet/contract';
import { atOnce, freshPhone, seedThreads } from '@wallet/testkit';
import { describe, expect, it } from 'vitest';

import { DAY_SECONDS } from '../testing';
import { useChat } from './testing';

const chat = useChat();
const { world, member, say, send, ask, act, lookUp, threadOf, threadsOf, messagesOf, inThread } =
  chat;

const two = () => Promise.all([member({ name: '김민수' }), member({ name: '이서연' })]);
const badgeOf = async (as) => (await world.call('readChatBadge', { as })).unread;

describe('a thread', () => {
  it('is one for a pair, even when both start it at once', async () => {
    const [minsu, seoyeon] = await two();
    const sent = await atOnce(10, (at) =>
      at % 2 ? say(minsu, seoyeon, 'a') : say(seoyeon, minsu, 'b')
    );

    expect(new Set(sent.map(({ threadId }) => threadId)).size).toBe(1);
    expect(new Set(sent.map(({ seq }) => seq)).size).toBe(10);
    const [thread, ...others] = await threadsOf(minsu);
    expect(others).toEqual([]);
    expect(thread.memberIds).toEqual([minsu.id, seoyeon.id]);
  });

  it('is not found by anyone else', async () => {
    const [[minsu, seoyeon], stranger] = await Promise.all([two(), member()]);
    const card = await ask(minsu, seoyeon, 1000);
    const attempts = [
      ['readThread'],
      ['listMessages'],
      ['listOpenCards'],
      ['listThreadChanges', { query: { since: '0' } }],
      ['markThreadRead', { body: { seq: 1 } }],
      ['blockThread'],
      ['reportThread', { body: { reason: 'spam' } }],
    ].map(([route, more]) => world.refusal(route, inThread(stranger, card, more)));
    attempts.push(
      say.refused(stranger, card, 'hello'),
      chat.cardOf.refused(stranger, card),
      act.refused(stranger, 'decline', card)
    );
    for (const problem of await Promise.all(attempts)) expect(problem.code).toBe('not_found');
  });

  it('takes no text for oneself or for a non-member', async () => {
    const minsu = await member();
    expect((await say.refused(minsu, minsu, 'hi')).code).toBe('to_self');
    expect((await say.refused(minsu, { phone: freshPhone() }, 'hi')).code).toBe('members_only');
    expect(await threadsOf(minsu)).toEqual([]);
  });
});

describe('a text', () => {
  it('keeps emoji whole, up to 1,000 characters, and is never blank', async () => {
    const [minsu, seoyeon] = await two();
    expect((await say(minsu, seoyeon, ' 👨‍👩‍👧 <b>\u0000\r\n안녕 ')).text).toBe('👨‍👩‍👧 <b>\n안녕');
    await say(minsu, seoyeon, '😀'.repeat(1000));
    expect((await say.refused(minsu, seoyeon, '가'.repeat(1001))).reason).toBe('too_long');
    expect((await say.refused(minsu, seoyeon, ' \u200b ')).reason).toBe('required');
  });

  it('cannot be made to look like a card', async () => {
    const [minsu, { phone }] = await two();
    const body = { to: { phone }, text: 'x', kind: 'money', amount: 9000, moneyStatus: 'claimed' };
    expect(await world.call('sendText', { as: minsu, body })).toMatchObject({
      kind: 'text',
      amount: null,
      moneyStatus: null,
    });
  });

  it('arrives once however often its request id is sent', async () => {
    const [minsu, seoyeon] = await two();
    const requestId = randomUUID();
    const [first] = await atOnce(5, () => say(minsu, seoyeon, 'once', requestId));
    expect(await messagesOf(minsu, first)).toMatchObject([{ requestId }]);
    expect(await messagesOf(seoyeon, first)).toMatchObject([{ requestId: null }]);
  });

  it('is for a number or a thread, never both or neither', async () => {
    const as = await member();
    for (const to of [{}, { phone: freshPhone(), threadId: randomUUID() }, undefined]) {
      const problem = await world.refusal('sendText', { as, body: { to, text: 'hi' } });
      expect(problem).toMatchObject({ code: 'invalid_input', field: 'to' });
    }
  });
});

describe('names and numbers', () => {
  it('stay masked until that person writes, and paying unmasks nobody', async () => {
    const [minsu, seoyeon] = await Promise.all([
      member({ name: '김민수' }),
      member({ name: '이서연', balance: 10_000 }),
    ]);
    const card = await ask(minsu, seoyeon, 1000);
    await act(seoyeon, 'pay', card);

    expect((await threadOf(minsu, card)).counterpart).toEqual({
      id: seoyeon.id,
      standing: 'member',
      name: '이*연',
      phoneLabel: formatPhone(seoyeon.phone),
    });
    expect((await chat.historyOf(minsu))[0]).toMatchObject({
      counterpartName: '이*연',
      threadId: card.threadId,
    });
    expect((await threadOf(seoyeon, card)).counterpart).toMatchObject({
      name: '김민수',
      phoneLabel: maskPhone(minsu.phone),
    });

    await say(seoyeon, card, 'paid');
    expect((await threadOf(minsu, card)).counterpart.name).toBe('이서연');
  });

  it('are looked up with the thread, and a caution until money has been sent', async () => {
    const [minsu, seoyeon] = await Promise.all([
      member({ balance: 10_000 }),
      member({ name: '이서연' }),
    ]);
    expect(await lookUp(minsu, { phone: freshPhone() })).toMatchObject({
      member: false,
      maskedName: null,
    });
    expect(await lookUp(minsu, { phone: formatPhone(seoyeon.phone) })).toMatchObject({
      member: true,
      maskedName: '이*연',
      threadId: null,
      firstContact: true,
    });

    const { threadId } = await say(seoyeon, minsu, 'It’s me, I have a new number');
    expect(await lookUp(minsu, seoyeon)).toMatchObject({ threadId, firstContact: true });
    await send(minsu, seoyeon, 1000);
    expect((await lookUp(minsu, seoyeon)).firstContact).toBe(false);
  });

  it('are limited to 100 new ones a day, refused tries included', async () => {
    const [minsu, seoyeon] = await two();
    await say(minsu, seoyeon, 'hi');
    await chat.advanceToNext(1);

    const strangers = Array.from({ length: 100 }, () => ({ phone: freshPhone() }));
    await Promise.all(
      strangers.map((to, at) => (at % 2 ? lookUp(minsu, to) : say.refused(minsu, to, 'hi')))
    );
    const oneMore = { phone: freshPhone() };
    expect(await lookUp.refused(minsu, oneMore)).toMatchObject({ code: 'rate_limited', max: 100 });
    expect((await ask.refused(minsu, oneMore, 1000)).code).toBe('rate_limited');

    await ask(minsu, strangers[0], 1000);
    await lookUp(minsu, seoyeon);
    await world.sandbox.advance(DAY_SECONDS);
    expect(await world.services.find('newNumbers', { memberId: minsu.id })).toBeUndefined();
    await lookUp(minsu, oneMore);
  });

  it('are searched only as they are shown', async () => {
    const [[minsu, seoyeon], jiho] = await Promise.all([two(), member({ name: '박지호' })]);
    const known = await say(seoyeon, minsu, 'hi');
    const masked = await say(minsu, jiho, 'hi');
    const search = async (query) =>
      (await world.call('searchThreads', { as: minsu, body: { query } })).items.map(({ id }) => id);

    for (const query of ['서연', '이 서', '이서여', 'ㅇㅅㅇ']) {
      expect(await search(query), query).toEqual([known.threadId]);
    }
    for (const query of ['박*호', jiho.phone, formatPhone(jiho.phone).slice(-9)]) {
      expect(await search(query), query).toEqual([masked.threadId]);
    }
    for (const query of ['박지호', seoyeon.phone, '%'])
      expect(await search(query), query).toEqual([]);
  });
});

describe('read marks', () => {
  it('count what came after the mark, show to the other side and never move back', async () => {
    const [minsu, seoyeon] = await two();
    const markRead = (message, seq = message.seq) =>
      world.call('markThreadRead', inThread(seoyeon, message, { body: { seq } }));
    const first = await say(minsu, seoyeon, '1');
    await say(seoyeon, minsu, 'mine');
    await say(minsu, seoyeon, '2');
    const last = await ask(minsu, seoyeon, 1000);
    expect(await badgeOf(seoyeon)).toBe(3);

    const events = await world.events(minsu);
    await markRead(first);
    await events.next('thread', first.threadId);
    expect(await threadOf(seoyeon, first)).toMatchObject({ unread: 2, readSeq: first.seq });

    await markRead(last, Number.MAX_SAFE_INTEGER);
    await markRead(first);
    expect(await badgeOf(seoyeon)).toBe(0);
    expect(await threadOf(minsu, first)).toMatchObject({ peerReadSeq: last.seq, unread: 1 });
  });
});

describe('paging', () => {
  it('neither skips nor repeats messages while more arrive', async () => {
    const [minsu, seoyeon] = await two();
    const sent = await atOnce(70, (at) => say(minsu, seoyeon, `${at}`));

    const seqs = [];
    let cursor;
    do {
      const page = await world.call(
        'listMessages',
        inThread(seoyeon, sent[0], { query: { cursor } })
      );
      seqs.push(...page.items.map(({ seq }) => seq));
      cursor = page.next;
      await say(minsu, seoyeon, 'meanwhile');
    } while (cursor);
    expect(seqs).toEqual(sent.map(({ seq }) => seq).sort((a, b) => b - a));
  });

  it('lists threads by their latest message, and searches past the first page', async () => {
    const as = await member();
    const cards = await atOnce(35, () => ask(as, { phone: freshPhone() }, 1000));
    const latest = await ask(as, cards[3], 2000);

    const threads = await threadsOf(as);
    expect(new Set(threads.map(({ id }) => id)).size).toBe(35);
    expect(threads[0].lastMessage.id).toBe(latest.id);

    const first = await world.call('searchThreads', { as, body: { query: '010' } });
    const rest = await world.call('searchThreads', {
      as,
      body: { query: '010', cursor: first.next },
    });
    expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(
      threads.map(({ id }) => id)
    );
  });

  it('searches a thousand threads a page, and skips none at the edges', async () => {
    const as = await member();
    await seedThreads(world, as, 1101);
    async function search(query, cursor) {
      const { items, next } = await world.call('searchThreads', { as, body: { query, cursor } });
      return { names: items.map(({ counterpart }) => counterpart.name), next };
    }

    for (const name of ['Friend 1002', 'Friend 1001']) {
      expect((await search(name)).names).toEqual([name]);
    }
    expect((await search('Friend 102')).names.at(-1)).toBe('Friend 102');
    const { names, next } = await search('Friend 101');
    expect(names).not.toContain('Friend 101');
    expect(await search('Friend 101', next)).toEqual({ names: ['Friend 101'], next: null });
  });

  it('refuses a malformed cursor', async () => {
    const [minsu, seoyeon] = await two();
    const message = await say(minsu, seoyeon, 'hi');
    for (const cursor of ['x', '-1', '1.5', '99999999999']) {
      const query = { cursor };
      expect((await world.refusal('listMessages', inThread(minsu, message, { query }))).code).toBe(
        'invalid_input'
      );
      expect((await world.refusal('listThreads', { as: minsu, query })).code).toBe('invalid_input');
    }
  });

  it('catches up on new messages and on changes to old cards', async () => {
    const [minsu, seoyeon] = await two();
    const [declined, open] = [await ask(minsu, seoyeon, 1000), await ask(minsu, seoyeon, 2000)];
    const { revision } = await world.call('listMessages', inThread(seoyeon, open));
    const changesSince = (since) =>
      world.call('listThreadChanges', inThread(seoyeon, open, { query: { since: String(since) } }));

    await atOnce(20, () => say(minsu, seoyeon, 'before'));
    await act(seoyeon, 'decline', declined);
    await atOnce(20, () => say(minsu, seoyeon, 'after'));

    const first = await changesSince(revision);
    const second = await changesSince(first.next);
    expect([...first.items, ...second.items].map((item) => item.text ?? item.moneyStatus)).toEqual([
      ...Array(20).fill('before'),
      'cancelled',
      ...Array(20).fill('after'),
    ]);
    expect(second).toMatchObject({ next: null, thread: { waiting: 'request' } });
    expect((await changesSince(second.thread.revision)).items).toEqual([]);
    expect(await chat.listAll('listOpenCards', inThread(seoyeon, open))).toMatchObject([
      { id: open.id },
    ]);
    expect((await threadOf(minsu, open)).waiting).toBeNull();
  });
});

describe('blocking and reporting', () => {
  it('refuses a blocked sender everything, without saying why', async () => {
    const [pest, seoyeon] = await Promise.all([member({ balance: 10_000 }), member()]);
    const [theirs, hers] = [await ask(pest, seoyeon, 1000), await ask(seoyeon, pest, 1000)];
    await world.call('blockThread', inThread(seoyeon, theirs));

    for (const problem of await Promise.all([
      say.refused(pest, seoyeon, 'hi'),
      ask.refused(pest, theirs, 1000),
      send.refused(pest, seoyeon, 1000),
      act.refused(pest, 'remind', theirs),
    ])) {
      expect(problem).toEqual({ status: 409, code: 'undeliverable' });
    }
    expect(await act.refused(pest, 'pay', hers)).toEqual({ status: 409, code: 'card_unavailable' });
    expect((await threadOf(pest, theirs)).blocked).toBe(false);
    expect((await threadOf(seoyeon, theirs)).blocked).toBe(true);
    expect((await say.refused(seoyeon, pest, 'hi')).code).toBe('unblock_first');

    await world.call('unblockThread', inThread(seoyeon, theirs));
    await send(pest, seoyeon, 1000);
    expect(await chat.balanceOf(pest)).toBe(9000);
  });

  it('opens one case for a report, however often it is tapped', async () => {
    const [pest, seoyeon] = await two();
    const message = await say(pest, seoyeon, 'hi');
    await atOnce(3, () =>
      world.call('reportThread', inThread(seoyeon, message, { body: { reason: 'fraud' } }))
    );

    const cases = world.services.db.selectFrom('cases').selectAll().where('memberId', '=', pest.id);
    expect(await cases.execute()).toMatchObject([
      { kind: 'report', details: { reason: 'fraud', reporterId: seoyeon.id } },
    ]);
  });
});
