import type { LinePurpose, TicketProgress } from '@wallet/contract';
import { CARD_NUMBER } from '@wallet/testkit/money';

import { PIN, WRONG_PIN, type Action, type Circle } from '../circle';
import { DAY_MS, dayOf } from '../model/calendar';
import type { Person } from '../model/person';

export const MEMBERS_A_CIRCLE = { min: 3, max: 5 };

const password = 'ssamji2468';
const IDENTITY = { name: '홍길동', birthDate: '1990-01-05' };
const ANSWERS = { password, pin: PIN, newPassword: password, newPin: PIN, email: 'a@example.com' };

/** Proves a line, answers all that follows, and resolves with the new session's token. */
async function prove(circle: Circle, purpose: LinePurpose, phone: string, formerPhone?: string) {
  const { referee, stage } = circle;
  const body = { purpose, phone, formerPhone, ...IDENTITY };
  const { ticket, ...opened } = await referee.call('openTicket', { body });
  const answers: Record<string, string> = { ...ANSWERS, code: await stage.outside.takeCode(phone) };
  let progress: TicketProgress = opened;
  while (progress.next !== 'done') {
    const { next } = progress;
    progress = await referee.call('answerTicket', { body: { ticket, [next]: answers[next] } });
  }
  return progress.token;
}

export async function admit(circle: Circle, as: Person): Promise<void> {
  as.startSession(await prove(circle, 'join', as.phone));
  as.standing = 'member';
  as.id = (await circle.referee.call('readMe', { as })).id;
  const body = { kind: 'card', label: 'Card', number: CARD_NUMBER } as const;
  as.sourceId = (await circle.referee.call('linkFundingSource', { as, body })).id;
}

export const join: Action = async (circle) => {
  if (circle.members.length === MEMBERS_A_CIRCLE.max) return false;
  await admit(circle, circle.dice.pick(circle.strangers));
  if (circle.strangers.length === 0) circle.addStranger();
};

/** The cards that waited for the number become the member's, and their own come back. */
export const changeNumber: Action = async (circle) => {
  const [member, stranger] = [circle.dice.pick(circle.members), circle.dice.pick(circle.strangers)];
  if (member.isPinSpent) return false;
  member.startSession(await prove(circle, 'change_number', stranger.phone, member.phone));
  member.wrongPins = 0;
  member.phone = stranger.phone;
  for (const card of circle.cards.filter(({ to }) => to === stranger)) {
    if (card.from !== member) card.to = member;
    else if (card.isOpen) card.end('cancelled', circle.nowMs);
  }
  circle.remove(stranger);
  circle.addStranger();
};

export const payOutAndClose: Action = async (circle) => {
  if (circle.members.length === MEMBERS_A_CIRCLE.min) return false;
  const member = circle.dice.pick(circle.members);
  const isHeldUp =
    member.reserved > 0 ||
    circle.cards.some(({ isOpen, from, to }) => isOpen && (from === member || to === member)) ||
    member.unusedCoupons.some(({ lastDay }) => lastDay >= dayOf(circle.nowMs));
  const fields = { amount: String(member.balance) };
  if (!(await circle.referee.operate('pay_out_and_close', member.id, !isHeldUp, fields))) return;
  member.record('transfer_out', member.balance, circle.nowMs);
  member.standing = 'closed';
  member.livePayCode = undefined;
  circle.remove(member);
  circle.addStranger(member.phone);
};

async function logInAgain({ referee }: Circle, member: Person): Promise<void> {
  const { token } = await referee.call('logIn', { body: { phone: member.phone, password } });
  member.startSession(token);
}

export const logIn: Action = (circle) => logInAgain(circle, circle.dice.pick(circle.members));

export const forgetPin: Action = async (circle) => {
  const member = circle.dice.pick(circle.members);
  for (let tries = circle.dice.between(3, 6); tries > 0; tries--) {
    await circle.act('issuePayToken', member, { body: { pin: WRONG_PIN } });
  }
};

/** On a new SIM it pauses outgoing money for a day. */
export const resetPin: Action = async (circle) => {
  const member = circle.members.find(({ isPinSpent }) => isPinSpent);
  if (!member) return false;
  const { newSims } = circle.stage.outside;
  if (circle.oneIn(2)) newSims.add(member.phone);
  member.startSession(await prove(circle, 'reset_pin', member.phone));
  member.resetPin();
  if (newSims.delete(member.phone)) member.pausedUntilMs = circle.nowMs + DAY_MS;
};

export const lockOwnWallet: Action = async (circle) => {
  const as = circle.dice.pick(circle.members);
  await circle.referee.call('lock', { as, body: { password } });
  as.lock('owner');
};

export const lockAsOperator: Action = async (circle) => {
  const member = circle.dice.pick(circle.members);
  if (!(await circle.referee.operate('lock', member.id, !member.locks.has('operator')))) return;
  member.lock('operator');
  await circle.referee.try('readMe', { as: member }, { unauthorized: true });
  await logInAgain(circle, member);
};

export const liftLock: Action = async (circle) => {
  const member = circle.members.find(({ locks }) => locks.size > 0);
  if (!member) return false;
  const reason = circle.dice.pick([...member.locks]);
  await circle.referee.operate(`lift_${reason}_lock`, member.id, true);
  member.locks.delete(reason);
};

async function setBlock(circle: Circle, as: Person, other: Person, isBlocked: boolean) {
  const found = await circle.act('lookUpRecipient', as, { body: { phone: other.phone } });
  if (!found?.threadId) return;
  const params = { id: found.threadId };
  await circle.referee.call(isBlocked ? 'blockThread' : 'unblockThread', { as, params });
  as.blocked[isBlocked ? 'add' : 'delete'](other);
}

export const block: Action = (circle) => {
  const [member, other] = circle.pickParty(1, circle.members);
  return setBlock(circle, member, other, true);
};

export const unblock: Action = async (circle) => {
  const [member, other] = circle.pickParty(1, circle.members);
  return member.blocked.has(other) && setBlock(circle, member, other, false);
};
