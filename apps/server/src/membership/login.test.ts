import { actBySession, atOnce, freshPhone, join, logIn, useWorld } from '@wallet/testkit';
import { describe, expect, it, vi } from 'vitest';

import { DAY_SECONDS, MINUTE_SECONDS, tally } from '../testing';
import { BEHIND_PROXY, CHOICES, from, WRONG_PASSWORD } from './testing';

const world = useWorld(BEHIND_PROXY);

const tryLogin = ({ phone }, password, address = '192.0.2.1') =>
  world.send('logIn', { body: { phone, password }, headers: from(address) });

describe('logging in', () => {
  it('takes the number as people type it', async () => {
    const { phone, password } = await join(world);
    const typed = `010 ${phone.slice(5, 9)}-${phone.slice(9)}`;
    expect((await tryLogin({ phone: typed }, password)).status).toBe(200);
  });

  it('reads the same for an unknown number as for a wrong password, delays included', async () => {
    for (const target of [await join(world), { phone: freshPhone() }]) {
      const { body } = await tryLogin(target, WRONG_PASSWORD);
      expect(body).toEqual({ status: 403, code: 'wrong_password' });
      const answers = await atOnce(15, () => tryLogin(target, WRONG_PASSWORD));
      expect(tally(answers)).toEqual({ wrong_password: 4, rate_limited: 11 });
    }
  });

  it('makes wrong passwords wait longer, up to 15 minutes, and never locks', async () => {
    const member = await join(world);
    await atOnce(4, () => tryLogin(member, WRONG_PASSWORD));

    for (const seconds of [30, 60, 120, 240, 480, 900, 900]) {
      const before = await world.sandbox.now();
      const { until } = (await tryLogin(member, WRONG_PASSWORD)).body;
      const countedAt = Date.parse(until) - seconds * 1000;
      expect(countedAt).toBeGreaterThanOrEqual(before.getTime());
      expect(countedAt).toBeLessThanOrEqual((await world.sandbox.now()).getTime());
      expect((await tryLogin(member, member.password)).body).toMatchObject({ status: 429, until });
      await world.sandbox.advance(seconds);
    }

    expect(await world.call('readMe', { as: member })).toMatchObject({ status: 'active' });
    expect((await tryLogin(member, member.password)).status).toBe(200);
    expect((await tryLogin(member, WRONG_PASSWORD)).body.until).toBeUndefined();
  });

  it("is not delayed by one stranger's guesses", async () => {
    const member = await join(world);
    await atOnce(6, () => tryLogin(member, WRONG_PASSWORD, '203.0.113.9'));
    expect((await tryLogin(member, member.password)).status).toBe(200);
  });

  it('waits 15 minutes after guesses from many addresses, which cannot stop a lock', async () => {
    const member = await join(world);
    await atOnce(50, (at) => tryLogin(member, WRONG_PASSWORD, `198.51.100.${at}`));

    expect((await tryLogin(member, member.password)).status).toBe(429);
    await world.call('lock', { as: member, body: { password: member.password } });
    await world.sandbox.advance(15 * MINUTE_SECONDS);
    expect((await tryLogin(member, member.password)).status).toBe(200);
  });
});

describe('a session', () => {
  it('is ended by the next login, with its stream and pay code, and is told why', async () => {
    const member = await join(world);
    const { token, pin } = member;
    const stream = await world.events(token);
    await world.call('issuePayToken', { as: token, body: { pin } });
    await logIn(world, member);

    await stream.ended;
    expect(await world.refusal('readMe', { as: token })).toMatchObject({
      status: 401,
      endedBy: 'login',
    });
    expect(await world.services.find('members', { id: member.id })).toMatchObject({
      payCodeId: null,
    });
  });

  it('is the only one left after many logins at once', async () => {
    const member = await join(world);
    const logins = await atOnce(8, () => world.call('logIn', { body: member }));
    const answers = await Promise.all(logins.map((as) => world.send('readMe', { as })));
    expect(tally(answers)).toEqual({ ok: 1, unauthorized: 7 });
  });

  it('ends at logout', async () => {
    const member = await join(world);
    await world.call('logOut', { as: member });
    expect(await world.refusal('readMe', { as: member })).toMatchObject({ code: 'unauthorized' });
  });

  it('lasts while it is used, and ends after 30 idle days', async () => {
    const member = await join(world);
    for (const days of [29, 29]) {
      await world.sandbox.advance(days * DAY_SECONDS);
      await world.call('readMe', { as: member });
    }
    await world.sandbox.advance(30 * DAY_SECONDS);

    expect(await world.refusal('readMe', { as: member })).toEqual({
      status: 401,
      code: 'unauthorized',
    });
    expect(await world.services.find('sessions', { memberId: member.id })).toBeUndefined();
  });

  it('costs a request no write', async () => {
    const member = await join(world);
    await world.settle();
    const run = vi.spyOn(world.services.runner, 'run');
    await world.call('readMe', { as: member });
    expect(run).not.toHaveBeenCalled();
  });

  it('leaves no token, ticket, password or PIN readable in the database', async () => {
    const member = await logIn(world, await join(world));
    const { ticket } = await actBySession(world, 'change_pin', member, CHOICES);
    const tables = ['members', 'memberships', 'sessions', 'tickets', 'outcomes', 'jobs'];
    const rowsOf = (table) => world.services.db.selectFrom(table).selectAll().execute();
    const stored = JSON.stringify(await Promise.all(tables.map(rowsOf)));

    expect(stored).toContain('$argon2id$');
    for (const secret of [member.token, ticket, member.password, `"${CHOICES.newPin}"`]) {
      expect(stored).not.toContain(secret);
    }
  });
});
