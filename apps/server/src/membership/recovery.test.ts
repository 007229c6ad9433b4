import {
  actByLine,
  actBySession,
  answerAll,
  atOnce,
  join,
  logIn,
  proveLine,
  topUp,
  useWorld,
} from '@wallet/testkit';
import { describe, expect, it, vi } from 'vitest';

import { permitReset } from '.';
import { DAY_SECONDS, HOUR_SECONDS, tally } from '../testing';
import { asOperator, CHOICES, sendAway, spendPinTries, WRONG_PASSWORD, WRONG_PIN } from './testing';

const world = useWorld();
const { newPassword, newPin } = CHOICES;
const reset = (purpose, member, line = member) =>
  actByLine(world, purpose, line, { ...member, newPassword, newPin });

describe('resetting one secret', () => {
  it('takes the PIN for a new password, and ends the session on the other phone', async () => {
    const member = await join(world);
    const { questions, token, pausedUntil } = await reset('reset_password', member);

    expect(questions).toEqual(['code', 'pin', 'newPassword']);
    expect(pausedUntil).toBeUndefined();
    await world.call('readWallet', { as: token });
    expect(await world.refusal('readMe', { as: member })).toMatchObject({ endedBy: 'login' });
    expect(await world.refusal('logIn', { body: member })).toMatchObject({
      code: 'wrong_password',
    });
    await logIn(world, { ...member, password: newPassword });
  });

  it("takes the password for a new PIN, lifts the PIN lock and keeps the caller's session", async () => {
    const member = await join(world);
    await spendPinTries(world, member);
    const proved = await proveLine(world, 'reset_pin', member);
    const { questions, token } = await answerAll(world, proved, { ...member, newPin }, member);

    expect(questions).toEqual(['code', 'password', 'newPin']);
    expect(token).toBeUndefined();
    const pay = (pin) => world.send('issuePayToken', { as: member, body: { pin } });
    expect((await pay(member.pin)).body).toMatchObject({ code: 'wrong_pin', triesLeft: 4 });
    expect((await pay(newPin)).status).toBe(200);
  });

  it('logs in a caller whose session had idled out', async () => {
    const member = await join(world);
    await world.sandbox.advance(30 * DAY_SECONDS);
    const proved = await proveLine(world, 'reset_password', member);
    const { token } = await answerAll(world, proved, { ...member, newPassword }, member);
    expect(await world.call('readMe', { as: token })).toMatchObject({ id: member.id });
  });

  it('counts wrong PINs with all the others, and checks none after the fifth', async () => {
    const member = await join(world);
    await world.refusal('issuePayToken', { as: member, body: { pin: WRONG_PIN } });
    const { ticket } = await proveLine(world, 'reset_password', member);
    const guess = (pin) => world.send('answerTicket', { body: { ticket, pin } });

    expect(tally(await atOnce(50, () => guess(WRONG_PIN)))).toEqual({ wrong_pin: 4, locked: 46 });
    expect((await guess(member.pin)).body).toMatchObject({ code: 'locked' });
    await expect(reset('reset_password', member)).rejects.toMatchObject({ code: 'locked' });
  });

  it('delays wrong passwords across tickets', async () => {
    const member = await join(world);
    const { ticket } = await proveLine(world, 'reset_pin', member);
    await atOnce(5, () =>
      world.refusal('answerTicket', { body: { ticket, password: WRONG_PASSWORD } })
    );
    await expect(reset('reset_pin', member)).rejects.toMatchObject({ limit: 'passwords' });
  });

  it('voids a ticket whose proof has changed since it was given', async () => {
    const member = await join(world);
    const waiting = await actByLine(world, 'reset_pin', member, { password: member.password });
    await actBySession(world, 'change_password', member, { newPassword });
    await expect(answerAll(world, waiting, { newPin })).rejects.toMatchObject({
      code: 'join_restart',
    });
  });
});

describe('the pause after a reset', () => {
  it('holds outgoing money for 24 hours if the SIM changed in the last 72', async () => {
    const member = await join(world);
    await topUp(world, member, 10_000);
    await world.sandbox.changeSim(member.phone);
    await world.sandbox.advance(71 * HOUR_SECONDS);
    const { token, pausedUntil } = await reset('reset_password', member);

    expect(await world.call('readMe', { as: token })).toMatchObject({ pausedUntil });
    await world.sandbox.advance(23 * HOUR_SECONDS);
    const send = () => sendAway(world, { ...member, token });
    expect((await send()).body).toMatchObject({ code: 'paused', until: pausedUntil });
    await world.sandbox.advance(HOUR_SECONDS);
    expect((await send()).status).toBe(200);
    expect(await world.call('readMe', { as: token })).toMatchObject({ pausedUntil: null });
    expect((await reset('reset_password', member)).pausedUntil).toBeUndefined();
  });

  it('follows when the carrier cannot say whether the SIM is new', async () => {
    const cannotSay = { outcome: 'uncheckable', carrier: 'alpha' };
    vi.spyOn(world.services.gateways.carrier, 'simChangedWithin').mockResolvedValue(cannotSay);
    expect((await reset('reset_pin', await join(world))).pausedUntil).toBeDefined();
  });

  it('follows a reset on a new line, to which the wallet moves', async () => {
    const member = await join(world);
    const line = { ...(await world.sandbox.addLine()), formerPhone: member.phone };

    expect((await reset('reset_password', member, line)).pausedUntil).toBeDefined();
    await logIn(world, { ...member, phone: line.phone, password: newPassword });
  });
});

describe("an operator's permit", () => {
  const refusedFor = (member) => reset('reset_both', member).catch((refusal) => refusal);

  it('ends the session, opens after 72 hours and allows one reset', async () => {
    const member = await join(world);
    expect(await refusedFor(member)).toMatchObject({ code: 'permit_required' });
    await asOperator(world, permitReset, member);
    expect(await world.refusal('readMe', { as: member })).toMatchObject({ endedBy: 'permit' });

    await world.sandbox.advance(71 * HOUR_SECONDS);
    expect(await refusedFor(member)).toMatchObject({ opensAt: expect.any(String) });
    await world.sandbox.advance(HOUR_SECONDS);
    const { token, questions } = await reset('reset_both', member);
    expect(questions).toEqual(['code', 'newPassword', 'newPin']);
    await world.call('issuePayToken', { as: token, body: { pin: newPin } });
    expect(await refusedFor(member)).toMatchObject({ code: 'permit_required' });
  });

  it('is cancelled by a password login, even with its reset half done', async () => {
    const member = await join(world);
    await asOperator(world, permitReset, member);
    await world.sandbox.advance(72 * HOUR_SECONDS);
    const halfDone = await actByLine(world, 'reset_both', member, { newPassword });

    await logIn(world, member);
    await expect(answerAll(world, halfDone, { newPin })).rejects.toMatchObject({
      code: 'permit_required',
    });
  });

  it('lapses a week after it opens', async () => {
    const member = await join(world);
    await asOperator(world, permitReset, member);
    await world.sandbox.advance(10 * DAY_SECONDS);
    expect(await refusedFor(member)).toMatchObject({ code: 'permit_required' });
  });
});
