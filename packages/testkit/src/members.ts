import assert from 'node:assert/strict';

import type { Language, LinePurpose, OpenedTicket, Phone, SessionPurpose } from '@wallet/contract';

import type { Caller, RouteRequest } from './route-client';
import type { World } from './world';

type Clients = Pick<World, 'call' | 'sandbox'>;

export interface TestLine {
  name: string;
  birthDate: string;
  phone: Phone;
}

export interface TestMember extends TestLine {
  id: string;
  token: string;
  password: string;
  pin: string;
  email: string;
}

export interface Joiner extends Partial<Omit<TestMember, 'id' | 'token' | 'phone'>> {
  phone?: string;
  language?: Language;
  /** Whether the number changed hands today. */
  newHolder?: boolean;
}

export type TestAnswers = Omit<NonNullable<RouteRequest<'answerTicket'>['body']>, 'ticket'>;

/** Registers a line with the carrier, and takes its adult holder through the five steps. */
export async function join({ call, sandbox }: Clients, joiner: Joiner = {}): Promise<TestMember> {
  const { password = 'ssamji2468', pin = '281937', email: chosenEmail, language, ...held } = joiner;
  const line = await sandbox.addLine(held);
  const email = chosenEmail ?? `member${line.phone.slice(-8)}@example.com`;

  const { ticket } = await call('joinIdentity', { body: { ...line, language } });
  await call('joinCode', { body: { ticket, code: await sandbox.latestCode(line.phone) } });
  await call('joinPassword', { body: { ticket, password } });
  await call('joinPin', { body: { ticket, pin } });
  const { token } = await call('joinEmail', { body: { ticket, email } });
  assert(token, 'Joining gave no token');
  const { id } = await call('readMe', { as: token });
  return { ...line, id, token, password, pin, email };
}

/** Logs a member in again, and gives them the new token. */
export async function logIn({ call }: Clients, member: TestMember): Promise<TestMember> {
  const { phone, password } = member;
  return Object.assign(member, await call('logIn', { body: { phone, password } }));
}

/** Opens a ticket with the own-name check, and answers its code. */
export async function proveLine(
  { call, sandbox }: Clients,
  purpose: LinePurpose,
  { name, birthDate, phone, formerPhone }: TestLine & { formerPhone?: string }
): Promise<OpenedTicket> {
  const body = { purpose, name, birthDate, phone, formerPhone };
  const { ticket } = await call('openTicket', { body });
  const code = await sandbox.latestCode(phone);
  return { ticket, ...(await call('answerTicket', { body: { ticket, code } })) };
}

/** Answers what a ticket asks, until it is done or asks for something that `answers` lacks. */
export async function answerAll(
  world: Clients,
  progress: OpenedTicket,
  answers: TestAnswers,
  as?: Caller
): Promise<OpenedTicket> {
  const { ticket, next } = progress;
  if (next === 'done' || !answers[next]) return progress;
  const reply = await world.call('answerTicket', { as, body: { ticket, [next]: answers[next] } });
  return answerAll(world, { ticket, ...reply }, answers, as);
}

/** Resets, locks, unlocks or moves a wallet, as from a phone that is not logged in. */
export const actByLine = async (
  world: Clients,
  purpose: LinePurpose,
  line: TestLine & { formerPhone?: string },
  answers: TestAnswers = {}
): Promise<OpenedTicket> => answerAll(world, await proveLine(world, purpose, line), answers);

/** Changes a secret or the e-mail, or closes the wallet, giving the member's password and PIN. */
export async function actBySession(
  world: Clients,
  purpose: SessionPurpose,
  member: TestMember,
  answers: TestAnswers = {}
): Promise<OpenedTicket> {
  const { password, pin } = member;
  const opened = await world.call('openSessionTicket', { as: member, body: { purpose } });
  return answerAll(world, opened, { password, pin, ...answers }, member);
}
