import {
  actByLine,
  actBySession,
  answerAll,
  join,
  logIn,
  proveLine,
  topUp,
  useWorld,
} from '@wallet/testkit';
import { describe, expect, it } from 'vitest';

import { recordNameChange, releaseNumber } from '.';
import { DAY_SECONDS } from '../testing';
import { asOperator, CHOICES, spendPinTries } from './testing';

const world = useWorld();

async function heardBy({ phone, email }) {
  await world.settle();
  const [[text], [mail]] = [await world.sandbox.texts(phone), await world.sandbox.mail(email)];
  return [text, JSON.stringify(mail)];
}
const bothSay = (words) => [expect.stringContaining(words), expect.stringContaining(words)];

describe('a change from a session', () => {
  it.each([
    ['change_password', ['password', 'newPassword'], 'Your password was changed'],
    ['change_pin', ['pin', 'newPin'], 'Your PIN was changed'],
    ['change_email', ['password', 'email'], 'Your e-mail address was changed'],
  ])('%s is announced by text and to the e-mail held before it', async (purpose, asked, news) => {
    const member = await join(world, { language: 'en' });
    expect((await actBySession(world, purpose, member, CHOICES)).questions).toEqual(asked);

    expect(await heardBy(member)).toEqual(bothSay(news));
    expect(await world.sandbox.mail(CHOICES.email)).toEqual([]);
  });

  it('takes effect, and the session goes on', async () => {
    const member = await join(world);
    for (const purpose of ['change_email', 'change_pin', 'change_password']) {
      await actBySession(world, purpose, member, CHOICES);
    }

    expect(await world.call('readMe', { as: member })).toMatchObject({
      email: 'ne***@example.com',
    });
    await world.call('issuePayToken', { as: member, body: { pin: CHOICES.newPin } });
    await logIn(world, { ...member, password: CHOICES.newPassword });
  });

  it('cannot be finished once that session has ended', async () => {
    const member = await join(world);
    const opened = await world.call('openSessionTicket', {
      as: member,
      body: { purpose: 'close' },
    });
    await logIn(world, member);
    await expect(answerAll(world, opened, member)).rejects.toMatchObject({ code: 'join_restart' });
  });
});

describe("the member's language", () => {
  it('is kept, and used for codes and notices', async () => {
    const member = await join(world);
    await world.call('setLanguage', { as: member, body: { language: 'en' } });
    await spendPinTries(world, member);
    expect(await heardBy(member)).toEqual(bothSay('Too many wrong PINs'));

    await proveLine(world, 'reset_pin', member);
    expect((await world.sandbox.texts(member.phone))[0]).toContain('to reset your PIN');
  });
});

describe('a new number', () => {
  const moveTo = (line, member) =>
    actByLine(world, 'change_number', { ...line, formerPhone: member.phone }, member);
  const send = (from, { phone }, amount) =>
    world.call('sendMoney', { as: from, body: { to: { phone }, amount, pin: from.pin } });

  it("keeps money and threads, brings over waiting cards and returns the member's own", async () => {
    const [member, friend] = [await join(world), await join(world)];
    const line = await world.sandbox.addLine();
    await topUp(world, friend, 10_000);
    const { threadId } = await send(friend, member, 5000);
    await send(friend, line, 2000);
    await send(member, line, 1000);

    const { token: as, pausedUntil } = await moveTo(line, member);
    expect(pausedUntil).toBeUndefined();
    expect(await world.call('readWallet', { as })).toMatchObject({ balance: 5000, reserved: 0 });
    const { items } = await world.call('listMessages', { as, params: { id: threadId } });
    expect(items).toMatchObject([
      { amount: 2000, moneyStatus: 'pending' },
      { amount: 5000, moneyStatus: 'claimed' },
    ]);
  });

  it('works while locked, tells both numbers and frees the former', async () => {
    const member = await join(world);
    const line = await world.sandbox.addLine();
    await world.call('lockByPassword', { body: member });
    const { token } = await moveTo(line, member);

    expect(await world.call('readMe', { as: token })).toMatchObject({ status: 'locked' });
    expect(await heardBy(member)).toEqual(bothSay('번호가 바뀌었습니다'));
    expect(await heardBy({ ...member, ...line })).toEqual(bothSay('번호가 바뀌었습니다'));
    expect((await join(world, { phone: member.phone })).id).not.toBe(member.id);
  });

  it.each([{ name: '남의이름' }, { birthDate: '1991-02-03' }])(
    'is refused on a line held with %o',
    async (holder) => {
      const moving = moveTo(await world.sandbox.addLine(holder), await join(world));
      await expect(moving).rejects.toMatchObject({ code: 'no_wallet' });
    }
  );

  it('is refused on a line that has a wallet', async () => {
    const moving = moveTo(await join(world), await join(world));
    await expect(moving).rejects.toMatchObject({ code: 'already_member' });
  });
});

describe('a new legal name', () => {
  const rename = ({ phone }, more = {}) =>
    world.sandbox.addLine({ phone, name: '홍새롬', ...more });
  const nameOf = async ({ id }) => (await world.services.find('members', { id })).name;

  it('takes the check on the same line, the password and the PIN', async () => {
    const member = await join(world);
    const { questions } = await actByLine(world, 'change_name', await rename(member), member);
    expect(questions).toEqual(['code', 'password', 'pin']);
    expect(await nameOf(member)).toBe('홍새롬');
  });

  it("takes an operator's record of that very name instead, and then logs nobody in", async () => {
    const member = await join(world);
    const line = await rename(member);
    await asOperator(world, recordNameChange, member, '홍다른');
    expect((await proveLine(world, 'change_name', line)).next).toBe('password');

    await asOperator(world, recordNameChange, member, '홍새롬');
    expect(await nameOf(member)).toBe(member.name);
    expect((await proveLine(world, 'change_name', line)).token).toBeUndefined();
    expect(await nameOf(member)).toBe('홍새롬');
  });

  it('can come with a new number once an operator has recorded it', async () => {
    const member = await join(world);
    const line = { ...(await rename({})), formerPhone: member.phone };
    await asOperator(world, recordNameChange, member, line.name);
    await actByLine(world, 'change_number', line, member);
    expect(await nameOf(member)).toBe(line.name);
  });

  it.each([
    [{ newHolder: true }, 'no_wallet'],
    [{ birthDate: '1991-02-03' }, 'line_disputed'],
  ])('is refused with %o', async (change, code) => {
    const member = await join(world);
    await world.sandbox.advance(DAY_SECONDS);
    const renaming = actByLine(world, 'change_name', await rename(member, change), member);
    await expect(renaming).rejects.toMatchObject({ code });
  });

  it('is offered, with one case for support, to another person on an unrecycled line', async () => {
    const member = await join(world);
    const line = await rename(member);
    for (const purpose of ['join', 'reset_password', 'lock']) {
      await expect(proveLine(world, purpose, line)).rejects.toMatchObject({
        code: 'line_disputed',
      });
    }
    const cases = world.services.db
      .selectFrom('cases')
      .selectAll()
      .where('memberId', '=', member.id);
    expect(await cases.execute()).toMatchObject([
      { kind: 'line_dispute', details: { verifiedName: '홍*롬' } },
    ]);

    await asOperator(world, releaseNumber, member);
    expect((await join(world, line)).id).not.toBe(member.id);
  });
});
