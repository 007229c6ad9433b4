import { actByLine, answerAll, join, logIn, useWorld } from '@wallet/testkit';
import { describe, expect, it } from 'vitest';

import { liftAsOperator, lockAsOperator } from '.';
import { asOperator, CHOICES, spendPinTries, WRONG_PASSWORD } from './testing';

const world = useWorld();
const { newPassword, newPin } = CHOICES;

const lockHere = (member) =>
  world.call('lock', { as: member, body: { password: member.password } });
const act = (purpose, member) =>
  actByLine(world, purpose, member, { ...member, newPassword, newPin });
const rowOf = ({ id }) => world.services.find('members', { id });
const reasonsOf = async (member) => (await rowOf(member)).lockReasons;

describe('locking', () => {
  it('from this phone takes the password, and keeps the session', async () => {
    const member = await join(world);
    await expect(lockHere({ ...member, password: WRONG_PASSWORD })).rejects.toMatchObject({
      code: 'wrong_password',
    });
    await lockHere(member);

    const me = await world.call('readMe', { as: member });
    expect(me).toMatchObject({ status: 'locked', lockReasons: ['owner'] });
    expect(await world.refusal('readWallet', { as: member })).toMatchObject({ code: 'locked' });
  });

  it.each([
    ['identity and code', 'owner', (member) => actByLine(world, 'lock', member)],
    ['number and password', 'owner', (member) => world.call('lockByPassword', { body: member })],
    ['an operator', 'operator', (member) => asOperator(world, lockAsOperator, member)],
  ])('by %s ends the session and voids the pay code', async (_, reason, lock) => {
    const member = await join(world);
    await world.call('issuePayToken', { as: member, body: { pin: member.pin } });
    await lock(member);

    expect(await world.refusal('readMe', { as: member })).toMatchObject({ endedBy: 'lock' });
    expect(await rowOf(member)).toMatchObject({ lockReasons: [reason], payCodeId: null });
    await world.call('listTransactions', { as: await logIn(world, member) });
  });

  it('is announced with the number to call, as the app may be out of reach', async () => {
    const member = await join(world, { language: 'en' });
    await lockHere(member);
    await world.settle();

    const advice = `call support now: ${world.services.settings.supportPhone}`;
    expect((await world.sandbox.texts(member.phone))[0]).toContain(advice);
    expect((await world.sandbox.mail(member.email))[0].text).toContain(advice);
  });

  it('stops a change that the session had begun', async () => {
    const member = await join(world);
    const body = { purpose: 'change_password' };
    const opened = await world.call('openSessionTicket', { as: member, body });
    await spendPinTries(world, member);
    await expect(answerAll(world, opened, member)).rejects.toMatchObject({ code: 'locked' });
  });
});

describe('lifting', () => {
  it('takes each reason by itself', async () => {
    const member = await join(world);
    await lockHere(member);
    await asOperator(world, lockAsOperator, member);

    expect((await act('unlock', member)).questions).toEqual(['code', 'password', 'pin']);
    expect(await reasonsOf(member)).toEqual(['operator']);
    await expect(act('unlock', member)).rejects.toMatchObject({ code: 'no_owner_lock' });
    await act('reset_pin', member);
    expect(await reasonsOf(member)).toEqual(['operator']);
    await asOperator(world, liftAsOperator, member, 'operator');
    expect(await reasonsOf(member)).toEqual([]);
  });

  it('never follows from resetting the password', async () => {
    const member = await join(world);
    await lockHere(member);
    await act('reset_password', member);
    expect(await reasonsOf(member)).toEqual(['owner']);
  });

  it("refuses a PIN set during the owner's lock, even after locking again", async () => {
    const member = await join(world);
    await lockHere(member);
    await act('reset_pin', member);
    await act('lock', member);
    const unlock = () => act('unlock', { ...member, pin: newPin });
    await expect(unlock()).rejects.toMatchObject({ code: 'pin_newer_than_lock' });

    await asOperator(world, liftAsOperator, member, 'owner');
    await act('lock', member);
    await unlock();
    expect(await reasonsOf(member)).toEqual([]);
  });

  it('by an operator gives a spent PIN no more tries, so it must still be reset', async () => {
    const member = await join(world);
    await spendPinTries(world, member);
    await asOperator(world, liftAsOperator, member, 'pin');
    expect(await reasonsOf(member)).toEqual([]);

    const showCode = (as, pin) => world.call('issuePayToken', { as, body: { pin } });
    await expect(showCode(member, member.pin)).rejects.toMatchObject({ code: 'pin_spent' });
    await expect(act('reset_password', member)).rejects.toMatchObject({ code: 'pin_spent' });
    await showCode(await act('reset_pin', member), newPin);
  });
});
