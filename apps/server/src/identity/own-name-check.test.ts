import { LINE_PURPOSES } from '@wallet/contract';
import {
  answerAll,
  atOnce,
  freshPhone,
  join,
  proveLine,
  startWorld,
  useWorld,
} from '@wallet/testkit';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { HOUR_SECONDS, tally } from '../testing';
import { CODES_PER_DAY, mismatchCounters, MISMATCHES_PER_HOUR } from './limits';
import { BEHIND_PROXY, from, otherThan } from './testing';

const world = useWorld(BEHIND_PROXY);
afterEach(() => world.sandbox.resetModes());

const check = (body, address = '192.0.2.1') =>
  world.send('joinIdentity', { body, headers: from(address) });
const mistyped = (line) => ({ ...line, name: '남의이름' });

describe('the own-name check', () => {
  it('matches another spelling of the same letters, and keeps the one that matched', async () => {
    const line = await world.sandbox.addLine({ name: 'NGUYENVANAN', carrier: 'beta' });
    const proved = await proveLine(world, 'join', { ...line, name: ' nguyen\u200b van-An ' });
    const choices = { newPassword: 'abcd1234', newPin: '281937', email: 'an@example.com' };
    await answerAll(world, proved, choices);

    const { id, name } = await world.services.find('members', { phone: line.phone });
    expect(name).toBe('NGUYENVANAN');
    expect(await world.services.find('lineChecks', { memberId: id })).toMatchObject({
      purpose: 'join',
      question: 'own_name',
      carrier: 'beta',
      result: 'matched',
      consentVersion: '1',
      checkedAt: expect.any(Date),
    });
  });

  it('gives one answer, and no code, for a wrong name, birth date or number', async () => {
    const [one, other] = await atOnce(2, () => world.sandbox.addLine());
    const answers = [
      await check(mistyped(one)),
      await check({ ...other, birthDate: '1990-01-06' }),
      await check({ ...one, phone: freshPhone() }),
      await check(mistyped(await join(world))),
    ];

    for (const { body } of answers) {
      expect(body).toEqual({ status: 422, code: 'identity_mismatch', triesLeft: 4 });
    }
    await world.settle();
    expect(await world.sandbox.texts(one.phone)).toEqual([]);
  });

  it.each(LINE_PURPOSES)('hides who is a member until the code to %s is right', async (purpose) => {
    const recycledSince = vi.spyOn(world.services.gateways.carrier, 'recycledSince');
    async function seenBy({ name, birthDate, phone }) {
      const formerPhone = purpose === 'change_number' ? phone : undefined;
      const body = { purpose, name, birthDate, phone, formerPhone };
      const { ticket, next, questions } = await world.call('openTicket', { body });
      const code = otherThan(await world.sandbox.latestCode(phone));
      const replies = [
        { next, questions },
        await world.refusal('answerTicket', { body: { ticket, code } }),
        await world.refusal('answerTicket', { body: { ticket, pin: '281937' } }),
        await world.call('readTicket', { body: { ticket } }),
      ];
      return JSON.stringify(replies).replace(/"\d{4}-[^"]+Z"/g, 'TIME');
    }

    expect(await seenBy(await join(world))).toBe(await seenBy(await world.sandbox.addLine()));
    expect(recycledSince).not.toHaveBeenCalled();
  });

  it('says who is a member after the right code', async () => {
    await expect(proveLine(world, 'join', await join(world))).rejects.toMatchObject({
      code: 'already_member',
    });
    await expect(proveLine(world, 'lock', await world.sandbox.addLine())).rejects.toMatchObject({
      code: 'no_wallet',
    });
  });

  it.each(['down', 'throttled', 'malformed'])('costs no try if the carrier is %s', async (mode) => {
    const line = await world.sandbox.addLine();
    await world.sandbox.setModes({ carrier: mode });
    expect(tally(await atOnce(6, () => check(line)))).toEqual({ carrier_unavailable: 6 });

    await world.sandbox.resetModes();
    expect((await check(mistyped(line))).body).toMatchObject({ triesLeft: 4 });
  });

  it('costs no try on a line that cannot be checked', async () => {
    const line = await world.sandbox.addLine({ checkable: false });
    expect(tally(await atOnce(6, () => check(line)))).toEqual({ line_uncheckable: 6 });
  });
});

describe('the limit on mismatches', () => {
  it('answers five in an hour, however many are sent at once', async () => {
    const line = await world.sandbox.addLine();
    const answers = await atOnce(20, () => check(mistyped(line)));
    expect(tally(answers)).toEqual({ identity_mismatch: 5, rate_limited: 15 });
    expect((await check(line)).body).toMatchObject({
      limit: 'mismatches',
      until: expect.any(String),
    });

    await world.sandbox.advance(HOUR_SECONDS);
    expect((await check(line)).status).toBe(200);
  });

  it("leaves the holder's own address and other purposes alone", async () => {
    const line = await world.sandbox.addLine();
    await atOnce(5, (at) => check(mistyped(line), `2001:db8:0:1::${at}`));

    expect((await check(line, '2001:db8:0:1::99')).status).toBe(429);
    expect((await check(line, '2001:db8:0:2::1')).status).toBe(200);
    const headers = from('2001:db8:0:1::1');
    await world.call('openTicket', { body: { ...line, purpose: 'lock' }, headers });
  });

  it('has a ceiling per number that takes many addresses to reach', async () => {
    const purposes = [...LINE_PURPOSES, 'guardian'].length;
    for (const { own, ceiling } of [MISMATCHES_PER_HOUR, CODES_PER_DAY]) {
      expect(own * purposes).toBeLessThan(ceiling);
    }

    const line = await world.sandbox.addLine();
    const answers = await atOnce(52, (at) => check(mistyped(line), `198.51.100.${at}`));
    expect(tally(answers)).toEqual({ identity_mismatch: 50, rate_limited: 2 });
  });

  it('stops an address at its 1,200th failure in an hour, whatever the numbers', async () => {
    const address = '203.0.113.7';
    const counter = mismatchCounters({ subject: '', purpose: 'join', address }).address;
    await world.services.runner.run({
      keys: [],
      decide: (step) =>
        step.insert('tries', {
          bucket: counter.bucket,
          count: 1199,
          ...counter.judge(1199, step.now),
        }),
    });
    const [one, other] = await atOnce(2, () => world.sandbox.addLine());

    expect((await check(mistyped(one), address)).body).toMatchObject({ code: 'identity_mismatch' });
    expect((await check(other, address)).body).toMatchObject({ limit: 'address' });
  });

  it.runIf(process.env.TEST_DATABASE_URL)('is shared by all nodes', async () => {
    const second = await startWorld({ database: world.database });
    onTestFinished(second.close);
    const body = mistyped(await world.sandbox.addLine());

    const answers = await atOnce(12, (at) =>
      (at % 2 ? world : second).send('joinIdentity', { body })
    );
    expect(tally(answers)).toEqual({ identity_mismatch: 5, rate_limited: 7 });
  });
});
