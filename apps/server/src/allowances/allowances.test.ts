import { dayAfter } from '@wallet/contract';
import { freshPhone, topUp } from '@wallet/testkit';
import { afterEach, describe, expect, it } from 'vitest';

import { useChat } from '../chat/testing';
import { addLock } from '../ledger';
import { DAY_SECONDS } from '../testing';
import { runAllowance } from './schedule';

const chat = useChat();
const { world, member, balanceOf, noticesOf } = chat;
afterEach(chat.expectBalancedBooks);

const daysAfter = (date, days) => (days === 0 ? date : daysAfter(dayAfter(date), days - 1));
const weeklyOn = (date) => ({ schedule: 'weekly', dayValue: new Date(date).getUTCDay() || 7 });
const onceOn = (date) => ({ schedule: 'once', date });
const advanceHours = (hours) => world.sandbox.advance(hours * 3600);
const advanceDays = (days) => world.sandbox.advance(days * DAY_SECONDS);

/** At 08:00, sets up 10,000 won that is first due in an hour. */
async function dueToday(timingFor, balance) {
  const today = await chat.advanceToNext(8);
  const [parent, child] = await Promise.all([member({ balance }), member({ name: '김하늘' })]);
  const terms = { amount: 10_000, pin: parent.pin, ...timingFor(today) };
  const allowance = await world.call('createAllowance', {
    as: parent,
    body: { to: { phone: child.phone }, ...terms },
  });
  const byId = { as: parent, params: { id: allowance.id } };
  return {
    today,
    parent,
    child,
    terms,
    allowance,
    byId,
    read: () => world.call('readAllowance', byId),
  };
}

describe('an allowance', () => {
  it('runs at 09:00 as an ordinary transfer, once for each date', async () => {
    const { today, parent, child, allowance, read } = await dueToday(weeklyOn, 50_000);
    expect(allowance).toMatchObject({ nextRun: today, toName: '김*늘' });

    await world.sandbox.advance(50 * 60);
    expect(await balanceOf(child)).toBe(0);
    await world.sandbox.advance(10 * 60);
    await chat.alter(parent, (step) => step.schedule(runAllowance, { allowanceId: allowance.id }));
    await world.settle();
    expect(await balanceOf(child)).toBe(10_000);
    expect((await chat.walletOf(parent)).dailyOutTotal).toBe(10_000);
    expect((await chat.threadsOf(child))[0].lastMessage).toMatchObject({
      kind: 'money',
      moneyStatus: 'claimed',
      originId: allowance.id,
    });

    await advanceDays(14);
    expect(await balanceOf(child)).toBe(30_000);
    expect((await read()).nextRun).toBe(daysAfter(today, 21));
  });

  it('is not stopped by the repeat guard, and ends if it is a one-off', async () => {
    const { parent, child, terms } = await dueToday(onceOn, 50_000);
    await world.call('createAllowance', {
      as: parent,
      body: { to: { phone: child.phone }, ...terms },
    });
    expect(await chat.listAll('listAllowances', { as: parent })).toHaveLength(2);

    await advanceDays(8);
    expect(await balanceOf(child)).toBe(20_000);
    expect(await chat.listAll('listAllowances', { as: parent })).toEqual([]);
  });

  it('tells the giver of a failed run, and retries the next day', async () => {
    const { today, parent, child, read } = await dueToday(weeklyOn);
    await advanceHours(1);
    expect(await noticesOf(parent)).toMatchObject([
      { kind: 'allowance_failed', cause: 'insufficient_balance' },
    ]);
    expect(await read()).toMatchObject({ retrying: true, nextRun: dayAfter(today) });
    expect(await chat.threadsOf(child)).toEqual([]);

    await topUp(world, parent, 50_000);
    await advanceDays(1);
    expect(await balanceOf(child)).toBe(10_000);
    expect(await read()).toMatchObject({ retrying: false, nextRun: daysAfter(today, 7) });
  });

  it('skips a run whose retry fails too, and keeps the schedule', async () => {
    const { today, parent, read } = await dueToday(weeklyOn);
    await advanceDays(4);
    expect(await noticesOf(parent)).toMatchObject([
      { kind: 'allowance_skipped' },
      { kind: 'allowance_failed' },
    ]);
    expect(await read()).toMatchObject({
      active: true,
      retrying: false,
      nextRun: daysAfter(today, 7),
    });
  });

  it('pays nothing while the giver is locked', async () => {
    const { parent, child } = await dueToday(onceOn, 50_000);
    await chat.alter(parent, (step, row) => addLock(step, row, 'owner'));
    await advanceDays(3);
    expect(await balanceOf(child)).toBe(0);
  });

  it('can spend an expired hold whose refund is still waiting its turn', async () => {
    const inAWeek = (today) => onceOn(daysAfter(today, 7));
    const { parent, child } = await dueToday(inAWeek, 10_000);
    const body = { to: { phone: freshPhone() }, amount: 10_000, pin: parent.pin };
    await world.call('sendMoney', { as: parent, body });
    await chat.delayJobs('expire_card', 1);

    await advanceHours(7 * 24 + 1);
    expect(await balanceOf(child)).toBe(10_000);
    await advanceDays(1);
    expect(await chat.walletOf(parent)).toMatchObject({ balance: 0, reserved: 0 });
  });

  it('pays only the latest missed run after an outage', async () => {
    const { today, child, read } = await dueToday(weeklyOn, 50_000);
    await chat.delayJobs(runAllowance.kind, 16);
    await advanceDays(17);
    expect(await balanceOf(child)).toBe(10_000);
    expect((await read()).nextRun).toBe(daysAfter(today, 21));
  });

  it('is edited with the PIN and stopped without it, by the giver alone', async () => {
    const { today, child, terms, byId } = await dueToday(weeklyOn, 50_000);
    const body = { ...terms, amount: 7000, ...weeklyOn(dayAfter(today)) };
    expect((await world.refusal('cancelAllowance', { ...byId, as: child })).code).toBe('not_found');
    expect(
      (await world.refusal('editAllowance', { ...byId, body: { ...body, pin: '000001' } })).code
    ).toBe('wrong_pin');

    await world.call('editAllowance', { ...byId, body });
    await advanceDays(2);
    await world.call('cancelAllowance', byId);
    await advanceDays(7);
    expect(await balanceOf(child)).toBe(7000);
    expect((await world.refusal('editAllowance', { ...byId, body })).code).toBe('allowance_ended');
  });

  it('keeps its retry when only the amount is edited', async () => {
    const { today, terms, byId } = await dueToday(weeklyOn);
    await advanceHours(1);
    const edited = await world.call('editAllowance', { ...byId, body: { ...terms, amount: 500 } });
    expect(edited).toMatchObject({ amount: 500, retrying: true, nextRun: dayAfter(today) });
  });

  it('needs a member, and a day that is still to come', async () => {
    const { today, parent, child, terms } = await dueToday(weeklyOn);
    const refusalFor = (change) =>
      world.refusal('createAllowance', {
        as: parent,
        body: { to: { phone: child.phone }, ...terms, ...change },
      });
    await advanceHours(1);

    expect((await refusalFor({ to: { phone: freshPhone() } })).code).toBe('members_only');
    expect(await refusalFor(onceOn(today))).toMatchObject({ field: 'date', reason: 'date_passed' });
    expect(await refusalFor({ schedule: 'once' })).toMatchObject({
      field: 'date',
      reason: 'required',
    });
    expect(await refusalFor({ dayValue: 8 })).toMatchObject({ field: 'dayValue', max: 7 });
    expect(await refusalFor({ schedule: 'monthly', dayValue: 32 })).toMatchObject({
      field: 'dayValue',
      max: 31,
    });
  });
});
