import { seoulDate } from '@wallet/contract';
import { answerAll, atOnce, join, proveLine, useWorld } from '@wallet/testkit';
import { describe, expect, it } from 'vitest';

import { MINUTE_SECONDS, tally } from '../testing';
import { CHOICES, otherThan } from './testing';

const world = useWorld();
const { newPassword, newPin, email } = CHOICES;

const upToEmail = async (line) =>
  answerAll(world, await proveLine(world, 'join', line), { newPassword, newPin });
const answer = (ticket, given) => world.call('answerTicket', { body: { ticket, ...given } });

describe('joining', () => {
  it('gives an adult an empty wallet in five steps, with no bank account or card', async () => {
    const member = await join(world, { name: '김민수', email: 'minsu@example.com' });

    expect(await world.call('readWallet', { as: member })).toMatchObject({ balance: 0 });
    expect(await world.call('readMe', { as: member })).toMatchObject({
      status: 'active',
      name: '김*수',
      birthDate: '1990-**-**',
      phone: `010-****-${member.phone.slice(-4)}`,
      email: 'mi***@example.com',
      language: 'ko',
    });
  });

  it('takes the steps only in order, and makes no member before the last', async () => {
    const line = await world.sandbox.addLine();
    const { ticket, questions } = await world.call('joinIdentity', { body: line });
    expect(questions).toEqual(['code', 'newPassword', 'newPin', 'email']);
    const skip = () => world.refusal('joinEmail', { body: { ticket, email } });

    expect(await skip()).toMatchObject({ code: 'out_of_order', next: 'code' });
    await expect(answer(ticket, { newPassword })).rejects.toMatchObject({ code: 'out_of_order' });
    await answer(ticket, { code: await world.sandbox.latestCode(line.phone) });
    await answer(ticket, { newPassword });
    expect(await skip()).toMatchObject({ code: 'out_of_order', next: 'newPin' });
    await answer(ticket, { newPin });
    expect(await world.services.find('members', { phone: line.phone })).toBeUndefined();
  });

  it('takes one answer at a time', async () => {
    const { ticket } = await proveLine(world, 'join', await world.sandbox.addLine());
    await expect(answer(ticket, {})).rejects.toMatchObject({ reason: 'required' });
    await expect(answer(ticket, CHOICES)).rejects.toMatchObject({ reason: 'too_many' });
  });

  it('lets a joiner go back and choose again, and loses nothing to a bad choice', async () => {
    const line = await world.sandbox.addLine();
    const { ticket } = await upToEmail(line);

    expect(await world.refusal('joinPin', { body: { ticket, pin: '123456' } })).toMatchObject({
      field: 'pin',
      reason: 'pin_straight_run',
    });
    expect(await answer(ticket, { newPassword: 'second2468' })).toMatchObject({ next: 'email' });
    await answer(ticket, { email });
    await world.call('logIn', { body: { phone: line.phone, password: 'second2468' } });
    await expect(answer(ticket, { newPassword })).rejects.toMatchObject({ next: 'done' });
  });

  it('gives the same wallet and session however often the last step is repeated', async () => {
    const { ticket } = await upToEmail(await world.sandbox.addLine());
    const finish = () => world.call('joinEmail', { body: { ticket, email } });

    const replies = [...(await atOnce(10, finish)), await finish()];
    expect(new Set(replies.map(({ token }) => token)).size).toBe(1);
    await world.call('readWallet', { as: replies[0].token });
  });

  it('makes one wallet when several joins for a number finish at once', async () => {
    const line = await world.sandbox.addLine();
    const joins = [await upToEmail(line), await upToEmail(line), await upToEmail(line)];

    const answers = await Promise.all(
      joins.map(({ ticket }) => world.send('joinEmail', { body: { ticket, email } }))
    );
    expect(tally(answers)).toEqual({ ok: 1, already_member: 2 });
  });

  it('ends a ticket after 30 minutes, and clears it away', async () => {
    const { ticket } = await upToEmail(await world.sandbox.addLine());
    await world.sandbox.advance(29 * MINUTE_SECONDS);
    await world.call('readTicket', { body: { ticket } });
    await world.sandbox.advance(MINUTE_SECONDS);

    await expect(answer(ticket, { email })).rejects.toMatchObject({ code: 'join_restart' });
    expect(await world.services.db.selectFrom('tickets').selectAll().execute()).toEqual([]);
  });

  it('lets members share an e-mail address', async () => {
    const [one, other] = await atOnce(2, () => join(world, { email: 'family@example.com' }));
    expect(one.id).not.toBe(other.id);
  });
});

describe('under 14', () => {
  async function lineAged(years, daysShort = 0) {
    const birthday = new Date(seoulDate(await world.sandbox.now()));
    const day = birthday.getUTCDate();
    birthday.setUTCFullYear(birthday.getUTCFullYear() - years);
    // Today is 29 February, and that year had none.
    if (birthday.getUTCDate() !== day) birthday.setUTCDate(0);
    birthday.setUTCDate(birthday.getUTCDate() + daysShort);
    return world.sandbox.addLine({ birthDate: birthday.toISOString().slice(0, 10) });
  }

  it('needs no guardian from the fourteenth birthday', async () => {
    expect((await proveLine(world, 'join', await lineAged(14))).next).toBe('newPassword');
    expect((await proveLine(world, 'join', await lineAged(14, 2))).next).toBe('guardian');
  });

  it('goes on only once a guardian has proved their own line, and keeps the consent', async () => {
    const { ticket } = await proveLine(world, 'join', await lineAged(13));
    const guardian = await world.sandbox.addLine({ name: '홍보호' });
    const goOn = () => world.refusal('joinPassword', { body: { ticket, password: newPassword } });

    expect(await goOn()).toMatchObject({ code: 'guardian_required' });
    await answer(ticket, { guardian });
    expect(await goOn()).toMatchObject({ code: 'guardian_required' });
    const guardianCode = await world.sandbox.latestCode(guardian.phone);
    expect((await world.sandbox.texts(guardian.phone))[0]).toContain('보호자 동의');
    await expect(answer(ticket, { guardianCode: otherThan(guardianCode) })).rejects.toMatchObject({
      code: 'wrong_code',
    });

    const consented = await answer(ticket, { guardianCode });
    const { token } = await answerAll(world, { ticket, ...consented }, CHOICES);
    const { id } = await world.call('readMe', { as: token });
    const consent = await world.services.find('guardianConsents', { memberId: id });
    expect(consent).toMatchObject(guardian);
    expect(await world.services.find('lineChecks', { id: consent.checkId })).toMatchObject({
      memberId: id,
      purpose: 'guardian',
      result: 'matched',
      consentVersion: '1',
    });
  });

  it("refuses a guardian who is a minor, on the child's line, or not the line's holder", async () => {
    const child = await lineAged(10);
    const { ticket } = await proveLine(world, 'join', child);
    const offer = (guardian) => world.refusal('answerTicket', { body: { ticket, guardian } });
    const adult = await lineAged(19);

    expect(await offer(await lineAged(19, 2))).toMatchObject({ reason: 'guardian_not_adult' });
    expect(await offer({ ...adult, phone: child.phone })).toMatchObject({
      reason: 'guardian_same_line',
    });
    expect(await offer({ ...adult, name: '남의이름' })).toMatchObject({
      code: 'identity_mismatch',
    });
  });

  it("does not let one guardian's code consent for another", async () => {
    const { ticket } = await proveLine(world, 'join', await lineAged(10));
    const [first, second] = [await lineAged(40), await lineAged(41)];
    await answer(ticket, { guardian: first });
    const firstCode = await world.sandbox.latestCode(first.phone);
    await answer(ticket, { guardian: second });

    await expect(answer(ticket, { guardianCode: firstCode })).rejects.toMatchObject({
      code: 'wrong_code',
    });
    await answer(ticket, { guardianCode: await world.sandbox.latestCode(second.phone) });
  });
});
