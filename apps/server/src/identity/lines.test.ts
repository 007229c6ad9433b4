import { actByLine, join, proveLine, topUp, useWorld } from '@wallet/testkit';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { DAY_SECONDS } from '../testing';

const world = useWorld();
afterEach(() => world.sandbox.resetModes());

async function recycle({ phone }, holder = { name: '새주인' }) {
  await world.sandbox.advance(DAY_SECONDS);
  return world.sandbox.addLine({ ...holder, phone, newHolder: true });
}
const lookUp = (as, { phone }) => world.call('lookUpRecipient', { as, body: { phone } });

describe('a recycled number', () => {
  it('gives even a namesake born on the same day nothing of the old wallet', async () => {
    const old = await join(world);
    await topUp(world, old, 30_000);
    const line = await recycle(old, { name: old.name, birthDate: old.birthDate });

    await expect(proveLine(world, 'lock', line)).rejects.toMatchObject({ code: 'no_wallet' });
    const namesake = await join(world, { ...line, password: 'namesake77' });
    expect(await world.call('readWallet', { as: namesake })).toMatchObject({ balance: 0 });
    expect(await world.call('readWallet', { as: old })).toMatchObject({ balance: 30_000 });
    expect(await world.call('readMe', { as: old })).toMatchObject({
      phone: null,
      status: 'active',
    });
    expect(await world.refusal('logIn', { body: old })).toMatchObject({ code: 'wrong_password' });

    await world.settle();
    expect(JSON.stringify(await world.sandbox.mail(old.email))).toContain('새 번호를 등록');
    for (const text of await world.sandbox.texts(old.phone)) expect(text).toContain('인증번호');
  });

  it('lets both namesakes move on, each to their own wallet', async () => {
    const old = await join(world);
    const line = await recycle(old, { name: old.name });
    const namesake = await join(world, { ...line, password: 'namesake77' });

    for (const member of [namesake, old]) {
      const newLine = { ...(await world.sandbox.addLine()), formerPhone: old.phone };
      const { token } = await actByLine(world, 'change_number', newLine, member);
      expect(await world.call('readMe', { as: token })).toMatchObject({ id: member.id });
    }
  });

  it('is noticed by a sender once the last check is over 30 days old', async () => {
    const [kept, lost] = [await join(world), await join(world)];
    await recycle(lost);
    await world.sandbox.advance(28 * DAY_SECONDS);
    const sender = await join(world);
    const recycledSince = vi.spyOn(world.services.gateways.carrier, 'recycledSince');
    expect(await lookUp(sender, lost)).toMatchObject({ member: true });
    expect(recycledSince).not.toHaveBeenCalled();

    await world.sandbox.advance(DAY_SECONDS + 1);
    expect(await lookUp(sender, lost)).toMatchObject({ member: false });
    expect(await lookUp(sender, kept)).toMatchObject({ member: true });
    await lookUp(sender, kept);
    expect(recycledSince).toHaveBeenCalledTimes(2);
  });

  it('leaves the masked name as the guard while the carrier is down', async () => {
    const old = await join(world, { name: '김민수' });
    await recycle(old);
    await world.sandbox.advance(30 * DAY_SECONDS);
    const sender = await join(world);

    await world.sandbox.setModes({ carrier: 'down' });
    expect(await lookUp(sender, old)).toMatchObject({ member: true, maskedName: '김*수' });
    await world.sandbox.resetModes();
    expect(await lookUp(sender, old)).toMatchObject({ member: false });
  });

  it('is never ruled out by a carrier that does not answer', async () => {
    const member = await join(world);
    const { ticket } = await world.call('openTicket', { body: { ...member, purpose: 'lock' } });
    const body = { ticket, code: await world.sandbox.latestCode(member.phone) };

    await world.sandbox.setModes({ carrier: 'down' });
    expect(await world.refusal('answerTicket', { body })).toMatchObject({
      code: 'carrier_unavailable',
    });
    await world.sandbox.resetModes();
    expect(await world.call('answerTicket', { body })).toMatchObject({ next: 'done' });
  });
});
