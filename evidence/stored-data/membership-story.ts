import assert from 'node:assert/strict';

import { MAX_WRONG_PINS } from '@wallet/contract';
import {
  actByLine,
  actBySession,
  answerAll,
  join,
  logIn,
  logInOperator,
  topUp,
  type World,
} from '@wallet/testkit';

/** Of every stored member. */
export const SECRETS = { password: 'ssamji2468', pin: '281937' };

const CHOICES = { newPassword: SECRETS.password, newPin: SECRETS.pin, email: 'new@example.com' };
const MONTH_SECONDS = 31 * 24 * 3600;

/** A line is asked about again only after a month, so this must come before all else. */
export async function recycleNumber(world: World): Promise<string> {
  const { phone } = await join(world);
  await world.sandbox.advance(MONTH_SECONDS);
  await world.sandbox.addLine({ phone, name: '새주인', newHolder: true });
  return phone;
}

/** Resolves with the last acts, whose jobs are meant to be left waiting. */
export async function tellMembershipStory(world: World, recycledPhone: string) {
  await changeEverything(world);
  await callOnSupport(world);
  await joinWithDifficulty(world);
  const forgetful = await join(world);
  return async () => {
    await world.call('lookUpRecipient', { as: forgetful, body: { phone: recycledPhone } });
    await spendPinTries(world, forgetful);
    await world.call('lock', { as: forgetful, body: SECRETS });
  };
}

async function spendPinTries({ refusal }: World, as: { token: string }) {
  for (let tries = 0; tries < MAX_WRONG_PINS; tries++) {
    await refusal('issuePayToken', { as, body: { pin: '905172' } });
  }
}

async function changeEverything(world: World) {
  const { sandbox } = world;
  const member = await join(world, { password: 'former1357', pin: '739182' });
  await actBySession(world, 'change_email', member, CHOICES);
  await actBySession(world, 'change_password', member, CHOICES);
  await spendPinTries(world, member);
  await sandbox.changeSim(member.phone);
  await actByLine(world, 'reset_pin', member, { ...SECRETS, ...CHOICES });

  const line = await sandbox.addLine();
  await actByLine(world, 'change_number', { ...line, formerPhone: member.phone }, SECRETS);
  const renamed = await sandbox.addLine({ ...line, name: '홍개명' });
  const { token } = await actByLine(world, 'change_name', renamed, SECRETS);
  await world.call('openSessionTicket', { as: token, body: { purpose: 'change_pin' } });
  await world.call('logOut', { as: token });
}

async function callOnSupport(world: World) {
  const { act } = await logInOperator(world);
  const [caller, leaver] = [await join(world), await join(world)];
  await act('permit_reset', caller.id);
  await logIn(world, caller);
  for (const name of ['lock', 'lift_operator_lock', 'lock', 'permit_reset'])
    await act(name, caller.id);
  await act('record_name_change', caller.id, { name: '홍새봄' });

  await topUp(world, leaver, 30_000);
  await act('release_number', leaver.id);
  await act('pay_out_and_close', leaver.id, { amount: '30000' });
}

async function joinWithDifficulty(world: World) {
  const { call, refusal, sandbox } = world;
  const birthDate = `${(await sandbox.now()).getUTCFullYear() - 10}-05-05`;
  const [child, guardian] = [await sandbox.addLine({ birthDate }), await sandbox.addLine()];
  const asked = await actByLine(world, 'join', child, { guardian });
  const guardianCode = await sandbox.latestCode(guardian.phone);
  await answerAll(world, asked, { guardianCode, ...CHOICES });

  const disputed = await sandbox.addLine({ phone: child.phone, name: '다른이' });
  await assert.rejects(actByLine(world, 'join', disputed), { code: 'line_disputed' });

  await actByLine(world, 'join', await sandbox.addLine(), { newPassword: SECRETS.password });
  const line = await sandbox.addLine();
  await refusal('joinIdentity', { body: { ...line, name: '아무개' } });
  await refusal('joinIdentity', { body: await sandbox.addLine({ checkable: false }) });
  await call('joinIdentity', { body: line });
  await sandbox.setModes({ carrier: 'down' });
  await refusal('joinIdentity', { body: await sandbox.addLine() });
  await sandbox.resetModes();
}
