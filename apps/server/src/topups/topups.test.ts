import { randomUUID } from 'node:crypto';

import { balanceOf, join, startTopup, topUp, useWorld } from '@wallet/testkit';
import { beforeEach, describe, expect, test } from 'vitest';

import { DAY_SECONDS } from '../testing';

const world = useWorld();
beforeEach(() => world.sandbox.resetModes());

const statusOf = async (member, { id }) =>
  (await world.call('readTransaction', { as: member, params: { id } })).status;
const walletOf = (member) => world.call('readWallet', { as: member });
const noticeKinds = async (member) =>
  (await world.call('listNotices', { as: member })).items.map(({ kind }) => kind);
const casesOf = ({ id }) =>
  world.services.db.selectFrom('cases').selectAll().where('memberId', '=', id).execute();

/** A top-up that the provider has charged and says nothing about. */
async function silentTopup(amount = 50_000) {
  const member = await join(world);
  await world.sandbox.setModes({ provider: 'silent' });
  const topup = await startTopup(world, member, amount);
  await world.settle();
  return { member, topup };
}

describe('starting a top-up', () => {
  test('it is pending, then done when the provider calls back', async () => {
    const member = await join(world);
    const topup = await startTopup(world, member, 50_000);
    expect(topup).toMatchObject({ type: 'topup', status: 'pending', label: 'Test card 4242' });

    await world.sandbox.advance(2);
    expect(await statusOf(member, topup)).toBe('done');
    expect(await walletOf(member)).toMatchObject({
      balance: 50_000,
      reserved: 0,
      monthlyLoadTotal: 50_000,
    });
    expect(await noticeKinds(member)).toEqual(['topup_done']);
  });

  test('the range of one top-up is inclusive', async () => {
    const member = await join(world);
    await expect(startTopup(world, member, 9_999)).rejects.toMatchObject({ min: 10_000 });
    await expect(startTopup(world, member, 1_000_001)).rejects.toMatchObject({ max: 1_000_000 });
    await topUp(world, member, 10_000);
    await topUp(world, member, 1_000_000);
    expect(await balanceOf(world, member)).toBe(1_010_000);
  });

  test('pending top-ups count toward the maximum balance, even when sent at once', async () => {
    const { member } = await silentTopup(10_000);
    await topUp(world, member, 1_970_000);
    const answers = await Promise.allSettled(
      Array.from({ length: 5 }, () => startTopup(world, member, 20_000))
    );
    const refusals = answers.flatMap(({ reason }) => reason ?? []);
    expect(refusals).toHaveLength(4);
    expect(refusals[0]).toMatchObject({ code: 'max_balance', max: 2_000_000, reserved: 30_000 });
  });

  test('one request id sent many times at once starts one top-up', async () => {
    const { member } = await silentTopup(10_000);
    const [source] = (await world.call('listFundingSources', { as: member })).items;
    const body = { amount: 20_000, sourceId: source.id, pin: member.pin };
    const request = { as: member, body, requestId: randomUUID() };
    const answers = await Promise.all(
      Array.from({ length: 8 }, () => world.call('topUp', request))
    );
    expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
    expect((await walletOf(member)).reserved).toBe(30_000);
  });

  test("it needs the PIN and the member's own source", async () => {
    const { member } = await silentTopup();
    const other = await join(world);
    const [{ id: sourceId }] = (await world.call('listFundingSources', { as: member })).items;
    const ask = (as, pin) =>
      world.refusal('topUp', { as, body: { amount: 10_000, sourceId, pin } });
    expect((await ask(member, '000001')).code).toBe('wrong_pin');
    expect((await ask(other, other.pin)).code).toBe('not_found');
  });

  test('a provider that was down is asked again under the same reference', async () => {
    const { member } = await silentTopup();
    await world.sandbox.setModes({ provider: 'down' });
    const topup = await startTopup(world, member, 30_000);
    await world.sandbox.advance(10);
    expect(await statusOf(member, topup)).toBe('pending');

    await world.sandbox.resetModes();
    await world.sandbox.advance(120);
    expect(await world.sandbox.charges(topup.id)).toMatchObject([{ amount: 30_000 }]);
    expect(await balanceOf(world, member)).toBe(30_000);
  });
});

describe('callbacks', () => {
  test('a decline fails the top-up and frees its room', async () => {
    const member = await join(world);
    await world.sandbox.setModes({ provider: 'decline' });
    const topup = await startTopup(world, member, 50_000);
    await world.sandbox.advance(2);
    expect(await statusOf(member, topup)).toBe('failed');
    expect(await walletOf(member)).toMatchObject({ balance: 0, reserved: 0, monthlyLoadTotal: 0 });
    expect(await noticeKinds(member)).toEqual(['topup_failed']);
  });

  test('repeats credit once, and neither a decline nor the deadline undoes that', async () => {
    const { member, topup } = await silentTopup();
    const answers = await Promise.all(
      Array.from({ length: 6 }, () => world.sandbox.sendCallback(topup.id))
    );
    expect(answers).toEqual(Array(6).fill({ status: 204 }));
    await world.sandbox.sendCallback(topup.id, { result: 'declined' });
    await world.sandbox.advance(DAY_SECONDS);
    await world.sandbox.sendCallback(topup.id);

    expect(await walletOf(member)).toMatchObject({ balance: 50_000, reserved: 0 });
    expect(await noticeKinds(member)).toEqual(['topup_done']);
    expect(await world.sandbox.charges(topup.id)).toMatchObject([{ cancelled: false }]);
    expect(await casesOf(member)).toEqual([]);
  });

  test('an approval after a decline credits nothing, and the charge is cancelled', async () => {
    const { member, topup } = await silentTopup();
    await world.sandbox.sendCallback(topup.id, { result: 'declined' });
    await world.sandbox.sendCallback(topup.id, { result: 'approved' });
    await world.settle();
    expect(await statusOf(member, topup)).toBe('failed');
    expect(await balanceOf(world, member)).toBe(0);
    expect(await world.sandbox.charges(topup.id)).toMatchObject([{ cancelled: true }]);
  });

  test('a wrong amount or a missing signature changes nothing', async () => {
    const { member, topup } = await silentTopup();
    expect(await world.sandbox.sendCallback(topup.id, { amount: 50_001 })).toEqual({ status: 400 });
    const body = { reference: topup.id, amount: 50_000, result: 'approved' };
    expect((await world.refusal('reportCharge', { as: member, body })).code).toBe('unauthorized');
    expect(await walletOf(member)).toMatchObject({ balance: 0, reserved: 50_000 });
  });

  test('it settles while the member is locked', async () => {
    const { member, topup } = await silentTopup();
    await world.call('lock', { as: member, body: { password: member.password } });
    await world.sandbox.sendCallback(topup.id);
    expect(await statusOf(member, topup)).toBe('done');
  });
});

describe('24 hours of silence', () => {
  test('reverse it, and a later approval only opens one case', async () => {
    const { member, topup } = await silentTopup();
    await world.sandbox.advance(DAY_SECONDS - 600);
    expect(await statusOf(member, topup)).toBe('pending');
    await world.sandbox.advance(600);
    expect(await statusOf(member, topup)).toBe('reversed');
    expect(await world.sandbox.charges(topup.id)).toMatchObject([{ cancelled: true }]);

    await world.sandbox.sendCallback(topup.id);
    await world.sandbox.sendCallback(topup.id);
    expect(await walletOf(member)).toMatchObject({ balance: 0, reserved: 0 });
    expect(await noticeKinds(member)).toEqual(['topup_reversed']);
    expect(await casesOf(member)).toMatchObject([
      { kind: 'late_topup', details: { transactionId: topup.id } },
    ]);
  });

  test('count even if the reversal has not run yet', async () => {
    const { member, topup } = await silentTopup();
    await world.services.db.deleteFrom('jobs').where('kind', '=', 'expire_topup').execute();
    await world.sandbox.advance(DAY_SECONDS);
    expect(await statusOf(member, topup)).toBe('reversed');
    await world.sandbox.sendCallback(topup.id);
    expect(await statusOf(member, topup)).toBe('reversed');
    expect(await walletOf(member)).toMatchObject({ balance: 0, reserved: 0 });
  });
});
