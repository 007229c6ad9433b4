import { after, DAY_MS, seoulDate, startOfSeoulDate } from '@wallet/contract';
import { atOnce, join, useWorld } from '@wallet/testkit';
import { afterEach, describe, expect, it } from 'vitest';

import { DAY_SECONDS, MINUTE_SECONDS, tally } from '../testing';
import { otherThan } from './testing';

const world = useWorld();
afterEach(() => world.sandbox.resetModes());

async function start(more = {}) {
  const line = await world.sandbox.addLine();
  const { ticket, expiresAt } = await world.call('joinIdentity', { body: { ...line, ...more } });
  return {
    line,
    expiresAt,
    latestCode: () => world.sandbox.latestCode(line.phone),
    enter: (code) => world.send('joinCode', { body: { ticket, code } }),
    resend: () => world.send('joinResend', { body: { ticket } }),
    read: () => world.call('readTicket', { body: { ticket } }),
  };
}

describe('a one-time code', () => {
  it.each([
    [undefined, /가입 인증번호 \d{6}.*알려 주지 마세요/],
    ['en', /\d{6} is your code to join.*Never share it/],
  ])('says what it is for in language %s, and may be pasted whole', async (language, wording) => {
    const { line, enter } = await start({ language });
    await world.settle();
    const [text] = await world.sandbox.texts(line.phone);

    expect(text).toMatch(wording);
    expect((await enter(text)).status).toBe(200);
  });

  it("does not show by its language that a former number is a member's", async () => {
    const { phone: formerPhone } = await join(world, { language: 'en' });
    const line = await world.sandbox.addLine({ name: '낯선이' });
    await world.call('openTicket', { body: { ...line, formerPhone, purpose: 'change_number' } });
    await world.settle();
    expect(await world.sandbox.texts(line.phone)).toEqual([expect.stringContaining('인증번호')]);
  });

  it('restarts the join at the fifth wrong try, however many are sent at once', async () => {
    const { latestCode, enter } = await start();
    const code = await latestCode();

    const answers = await atOnce(50, () => enter(otherThan(code)));
    expect(tally(answers)).toEqual({ wrong_code: 4, join_restart: 46 });
    expect((await enter(code)).body).toMatchObject({ code: 'join_restart', cause: 'wrong_codes' });
  });

  it('lasts three minutes, and a late or malformed one costs no try', async () => {
    const { expiresAt, latestCode, enter, read } = await start();
    const { code: sent } = await read();
    expect(Date.parse(expiresAt) - Date.parse(sent.resendAt)).toBe(150_000);
    expect((await enter('12345')).body).toMatchObject({ reason: 'code_digits' });

    await world.sandbox.advance(3 * MINUTE_SECONDS);
    expect((await enter(await latestCode())).body).toMatchObject({ code: 'code_expired' });
    expect((await read()).code.triesLeft).toBe(5);
  });

  it('is replaced by a resend after 30 seconds, which keeps the wrong count', async () => {
    const { latestCode, enter, resend } = await start();
    expect((await resend()).body).toMatchObject({ code: 'rate_limited', limit: 'resend' });
    const first = await latestCode();
    await enter(otherThan(first));

    await world.sandbox.advance(2 * MINUTE_SECONDS);
    expect((await resend()).body).toMatchObject({ code: { triesLeft: 4 } });
    expect((await enter(first)).body).toMatchObject({ code: 'wrong_code', triesLeft: 3 });
    await world.sandbox.advance(2 * MINUTE_SECONDS);
    expect((await enter(await latestCode())).status).toBe(200);
  });

  it('serves one ticket, once', async () => {
    const { line, latestCode, enter } = await start();
    const code = await latestCode();
    const { ticket } = await world.call('openTicket', { body: { ...line, purpose: 'lock' } });

    expect(await world.refusal('answerTicket', { body: { ticket, code } })).toMatchObject({
      code: 'wrong_code',
    });
    expect(tally(await atOnce(3, () => enter(code)))).toEqual({ ok: 1, out_of_order: 2 });
  });

  it("goes to a number ten times in one of Seoul's days", async () => {
    const now = await world.sandbox.now();
    const midnight = after(startOfSeoulDate(seoulDate(now)), DAY_MS);
    await world.sandbox.advance(Math.ceil((midnight - now) / 1000));
    const { line, resend } = await start();
    await world.sandbox.advance(30);
    await resend();

    const answers = await atOnce(12, () => world.send('joinIdentity', { body: line }));
    expect(tally(answers)).toEqual({ ok: 8, rate_limited: 4 });
    await world.sandbox.advance(30);
    const until = after(midnight, DAY_MS).toISOString();
    expect((await resend()).body).toMatchObject({ limit: 'codes', until });
    expect(await world.sandbox.texts(line.phone)).toHaveLength(10);

    await world.sandbox.advance(DAY_SECONDS);
    expect(await world.services.db.selectFrom('tries').selectAll().execute()).toEqual([]);
    await world.call('joinIdentity', { body: line });
  });

  it.each([
    ['up', 'delivered'],
    ['undeliverable', 'failed'],
  ])('with texts %s reads as %s', async (texts, delivery) => {
    await world.sandbox.setModes({ texts });
    const { read } = await start();
    await expect.poll(read).toMatchObject({ code: { delivery } });
  });

  it('cannot be read in the database while it waits to be sent', async () => {
    await world.sandbox.setModes({ texts: 'down' });
    const { latestCode } = await start();
    const rowsOf = (table) => world.services.db.selectFrom(table).selectAll().execute();
    const stored = JSON.stringify(await Promise.all(['tickets', 'jobs', 'texts'].map(rowsOf)));
    expect(stored).toContain('send_text');

    await world.sandbox.resetModes();
    await world.sandbox.advance(MINUTE_SECONDS);
    expect(stored).not.toMatch(new RegExp(`\\b${await latestCode()}\\b`));
  });
});
