import { actByLine, actBySession, answerAll, join, topUp, useWorld } from '@wallet/testkit';
import { describe, expect, it } from 'vitest';

import { sendAway } from './testing';

const world = useWorld();
const close = (member, answers) => actBySession(world, 'close', member, answers);

describe('closing', () => {
  it('names all that stands in its way', async () => {
    const member = await join(world);
    await topUp(world, member, 500_000);
    await sendAway(world, member);
    const { items } = await world.call('listCouponProducts', { as: member });
    await world.call('buyCoupon', {
      as: member,
      body: { productId: items[0].id, pin: member.pin },
    });

    await expect(close(member)).rejects.toMatchObject({
      code: 'cannot_close',
      blockers: ['balance', 'pending', 'coupon'],
    });
  });

  it('is refused if money arrives before the last answer', async () => {
    const [member, friend] = [await join(world), await join(world)];
    const halfDone = await close(member, { pin: undefined });
    await topUp(world, friend, 10_000);
    const body = { to: { phone: member.phone }, amount: 1000, pin: friend.pin };
    await world.call('sendMoney', { as: friend, body });

    await expect(answerAll(world, halfDone, member)).rejects.toMatchObject({
      blockers: ['balance'],
    });
  });

  it('stops allowances both ways, and its threads take nothing more', async () => {
    const [member, friend] = [await join(world), await join(world)];
    const give = (as, { phone }) =>
      world.call('createAllowance', {
        as,
        body: { to: { phone }, amount: 1000, schedule: 'weekly', dayValue: 1, pin: as.pin },
      });
    const allowances = [await give(member, friend), await give(friend, member)];
    const write = (to) => world.call('sendText', { as: friend, body: { to, text: '안녕' } });
    const { threadId } = await write({ phone: member.phone });
    await close(member);

    for (const { id } of allowances) {
      expect(await world.services.find('allowances', { id })).toMatchObject({ active: false });
    }
    await expect(write({ threadId })).rejects.toMatchObject({ code: 'thread_closed' });
  });

  it('keeps the records, shuts every way in, and lets the person join again', async () => {
    const member = await join(world);
    const { ticket } = await close(member);
    const repeat = await world.call('answerTicket', { body: { ticket, pin: member.pin } });
    expect(repeat.next).toBe('done');

    expect(await world.refusal('readMe', { as: member })).toMatchObject({ endedBy: 'closing' });
    expect(await world.refusal('logIn', { body: member })).toMatchObject({
      code: 'wrong_password',
    });
    const reopening = actByLine(world, 'change_number', { ...member, formerPhone: member.phone });
    await expect(reopening).rejects.toMatchObject({ code: 'no_wallet' });

    expect((await join(world, { phone: member.phone })).id).not.toBe(member.id);
    expect(await world.services.find('members', { id: member.id })).toMatchObject({
      name: member.name,
      closedAt: expect.any(Date),
    });
  });
});
