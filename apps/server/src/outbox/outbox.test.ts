import { after, DAY_MS, MINUTE_MS, SECOND_MS } from '@wallet/contract';
import { freshPhone, useWorld } from '@wallet/testkit';
import { afterEach, describe, expect, test } from 'vitest';

import { newId } from '../platform/ids';
import { defineJob } from '../platform/jobs/job';
import { queueMail, queueText, withdrawText } from '.';
import { recordReceipt, recordSending, textsKey } from './delivery';

const world = useWorld();
afterEach(() => world.sandbox.resetModes());

const run = (decide, keys = []) => world.services.runner.run({ keys, decide });
const stateOf = async (id) => (await world.services.find('texts', { id }))?.state;

async function text(outgoing = {}) {
  const to = freshPhone();
  const id = await run((step) => queueText(step, { to, body: '안녕하세요', ...outgoing }));
  await world.settle();
  return { id, to };
}

describe('a text', () => {
  const LONG = `${'가나다라마바사 '.repeat(20)}😀 끝`;

  test.each(['up', 'throttled'])(
    'arrives whole and reads delivered when the gateway is %s',
    async (texts) => {
      await world.sandbox.setModes({ texts });
      const { id, to } = await text({ body: LONG });
      expect(await world.sandbox.texts(to)).toEqual([LONG]);
      expect(await stateOf(id)).toBe('delivered');
    }
  );

  test('that cannot be delivered reads failed, and its feature hears of it', async () => {
    const onChange = { job: defineJob('watch_text'), subjectId: newId() };
    const heard = [];
    world.services.jobs.handle(onChange.job, { run: async (payload) => heard.push(payload) });
    await world.sandbox.setModes({ texts: 'undeliverable' });

    const { id, to } = await text({ body: LONG, onChange });
    expect(await stateOf(id)).toBe('failed');
    expect(await world.sandbox.texts(to)).toEqual([]);
    expect(heard).toContainEqual({ subjectId: onChange.subjectId });
  });

  test('reads failed early in an outage, and still goes out once when it ends', async () => {
    await world.sandbox.setModes({ texts: 'down' });
    const { id, to } = await text();
    await world.sandbox.advance(10);
    expect(await stateOf(id)).toBe('failed');

    await world.sandbox.setModes({ texts: 'up' });
    await world.sandbox.advance(600);
    expect(await world.sandbox.texts(to)).toHaveLength(1);
    expect(await stateOf(id)).toBe('delivered');
  });

  test('is not sent past its deadline, once withdrawn, or after a long outage', async () => {
    await world.sandbox.setModes({ texts: 'down' });
    const abandoned = await text();
    await world.sandbox.advance(3600);
    const late = await text({ deadline: after(await world.sandbox.now(), MINUTE_MS) });
    const withdrawn = await text();
    await run((step) => withdrawText(step, { id: withdrawn.id, phone: withdrawn.to }));
    await world.sandbox.advance(60);

    await world.sandbox.setModes({ texts: 'up' });
    await world.sandbox.advance(2 * 3600);
    for (const { id, to } of [abandoned, late, withdrawn]) {
      expect(await world.sandbox.texts(to)).toEqual([]);
      expect(await stateOf(id)).toBe('failed');
    }
  });

  test('is withdrawn only after a command that has its key', async () => {
    const { id, to: phone } = await text();
    const order = [];
    async function record(step) {
      await step.find('texts', { id });
      order.push('recorded');
    }
    function withdraw(step) {
      withdrawText(step, { id, phone });
      order.push('withdrawn');
    }
    await Promise.all([run(record, [textsKey(phone)]), run(withdraw)]);
    expect(order).toEqual(['recorded', 'withdrawn']);
  });

  test('that is sealed is readable on the phone and nowhere in the database', async () => {
    const stored = async () =>
      JSON.stringify(
        await world.services.driver.query(`
          select jobs::text from jobs union all select texts::text from texts
          union all select delivered::text from sandbox.texts delivered`)
      );
    await world.sandbox.setModes({ texts: 'down' });
    const { id, to } = await text({
      body: { sealed: await world.services.keyring.seal('code 481516') },
    });
    expect(await stored()).toContain(id);
    expect(await stored()).not.toContain('code 481516');

    await world.sandbox.setModes({ texts: 'up' });
    await world.sandbox.advance(60);
    expect(await world.sandbox.latestCode(to)).toBe('481516');
    expect(await stored()).not.toContain('code 481516');
  });

  test('is forgotten after a month', async () => {
    const { id } = await text();
    await world.sandbox.advance((29 * DAY_MS) / SECOND_MS);
    expect(await stateOf(id)).toBe('delivered');
    await world.sandbox.advance((2 * DAY_MS) / SECOND_MS);
    expect(await stateOf(id)).toBeUndefined();
  });
});

describe('receipts', () => {
  async function queued(phone = freshPhone()) {
    const id = newId();
    await run((step) =>
      step.insert('texts', { id, phone, state: 'queued', partIds: [], createdAt: step.now })
    );
    const underKey = (decide) => run(decide, [textsKey(phone)]);
    return {
      phone,
      state: () => stateOf(id),
      sent: (...partIds) => underKey((step) => recordSending(step, id, partIds)),
      receipt: (partId, delivered = true) =>
        underKey((step) => recordReceipt(step, { phone, partId, delivered })),
    };
  }

  test.each([
    ['1a2b', '1A2B'],
    ['1a2b', '0000006699'],
    ['6699', '1a2b'],
    ['1000', '4096'],
    ['ffffffffffffffff', '18446744073709551615'],
    ['msg-7', 'msg-7'],
  ])('for part %s may call it %s, before or after the sending is recorded', async (given, told) => {
    const [early, late] = [await queued(), await queued()];
    await early.receipt(told);
    await early.sent(given);
    await late.sent(given);
    await late.receipt(told);
    expect([await early.state(), await late.state()]).toEqual(['delivered', 'delivered']);
  });

  test('must come for every part, and a repeat does not stand for another', async () => {
    const { sent, receipt, state } = await queued();
    await Promise.all([receipt('a1'), sent('a1', 'a2', 'a3'), receipt('a2'), receipt('a2')]);
    expect(await state()).toBe('sent');
    await receipt('a3');
    expect(await state()).toBe('delivered');
  });

  test('fail a text for good when one part fails', async () => {
    const { sent, receipt, state } = await queued();
    await sent('b1', 'b2');
    await receipt('b1', false);
    await receipt('b2');
    expect(await state()).toBe('failed');
  });

  test('go to the id that reads the same before the other base, and never to another number', async () => {
    const same = await queued();
    const [otherBase, otherNumber] = [await queued(same.phone), await queued()];
    await Promise.all([same.sent('16'), otherBase.sent('10'), otherNumber.sent('16')]);
    await same.receipt('16');
    expect(await Promise.all([same.state(), otherBase.state(), otherNumber.state()])).toEqual([
      'delivered',
      'sent',
      'sent',
    ]);
  });
});

describe('a mail', () => {
  test('waits out an outage, and arrives as written', async () => {
    const mail = {
      to: 'gildong@example.com',
      subject: '영수증 ₩5,000',
      body: '첫 줄\n.\n<b>둘째 줄</b>',
    };
    await world.sandbox.setModes({ mail: 'down' });
    await run((step) => queueMail(step, mail));
    await world.sandbox.advance(5);
    expect(await world.sandbox.mail(mail.to)).toEqual([]);

    await world.sandbox.setModes({ mail: 'up' });
    await world.sandbox.advance(600);
    expect(await world.sandbox.mail(mail.to)).toMatchObject([
      { subject: mail.subject, text: mail.body },
    ]);
  });

  test('gains no recipient from a line break in its subject', async () => {
    const subject = 'Hello\r\nBcc: other@example.com';
    await run((step) => queueMail(step, { to: 'one@example.com', subject, body: 'Hi' }));
    await world.settle();
    expect(await world.sandbox.mail('one@example.com')).toHaveLength(1);
    expect(await world.sandbox.mail('other@example.com')).toEqual([]);
  });
});
