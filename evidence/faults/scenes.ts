import { randomUUID } from 'node:crypto';

import type { TransactionType } from '@wallet/contract';
import { saleOf } from '@wallet/testkit';

import type { Cast, Player } from './cast';
import type { Dice } from '../dice';
import type { Journal, Trace } from './journal';

interface Stage extends Cast {
  journal: Journal;
  dice: Dice;
  member: Player;
  other: Player;
  amount: number;
  /** Unique, so that a message can be told from a repeat of itself. */
  note: string;
}

const line = ({ id }: Player, type: TransactionType, amount: number): Trace => ({
  memberId: id,
  type,
  amount,
});
const message = ({ id }: Player, text: string): Trace => ({ memberId: id, text });

export const topUp = (journal: Journal, member: Player, amount: number, insists?: boolean) =>
  journal.perform({
    route: 'topUp',
    request: { as: member, body: { amount, sourceId: member.sourceId, pin: member.pin } },
    traces: () => [line(member, 'topup', amount)],
    insists,
  });

const send = ({ journal, member, other, amount, note }: Stage, phone: string = other.phone) =>
  journal.perform({
    route: 'sendMoney',
    request: {
      as: member,
      body: { to: { phone }, amount, note, pin: member.pin, confirmRepeat: true },
    },
    traces: ({ moneyStatus }) => [
      message(member, note),
      line(member, 'transfer_out', amount),
      ...(moneyStatus === 'claimed' ? [line(other, 'transfer_in', amount)] : []),
    ],
  });

/** Two attempts race for the card, each under an id of its own. */
async function holdAndTakeBack(stage: Stage) {
  const { journal, dice, strangers, member, amount } = stage;
  const card = await send(stage, dice.pick(strangers));
  if (!card) return;
  const cancel = () =>
    journal.perform({
      route: 'cancelCard',
      request: { as: member, params: { id: card.id }, body: { pin: member.pin } },
      traces: () => [line(member, 'refund', amount)],
    });
  await Promise.all([cancel(), cancel()]);
}

async function splitAndPay({ journal, dice, strangers, member, other, amount, note }: Stage) {
  const participants = [{ phone: other.phone }, { phone: dice.pick(strangers) }];
  const total = amount * (participants.length + 1);
  const split = await journal.perform({
    route: 'createSplit',
    request: { as: member, body: { total, participants, note, pin: member.pin } },
    traces: () => participants.map(() => message(member, note)),
  });
  const id = split?.shares[0]?.messageId;
  if (!id) return;
  const pay = () =>
    journal.perform({
      route: 'payCard',
      request: { as: other, params: { id }, body: { pin: other.pin } },
      traces: () => [line(other, 'transfer_out', amount), line(member, 'transfer_in', amount)],
    });
  await Promise.all([pay(), pay()]);
}

async function payAtTill({ journal, dice, tills, member, amount }: Stage) {
  const token = await journal.perform({
    route: 'issuePayToken',
    request: { as: member, body: { pin: member.pin } },
    traces: () => [],
  });
  if (!token) return;
  await journal.perform({
    route: 'chargePayToken',
    request: { as: dice.pick(tills), body: { code: token.code, ...saleOf(amount) } },
    traces: (approval) => [line(member, 'payment', approval.amount)],
    insists: true,
  });
}

function buyCoupon({ journal, dice, products, member }: Stage) {
  const { id: productId, price } = dice.pick(products);
  return journal.perform({
    route: 'buyCoupon',
    request: { as: member, body: { productId, pin: member.pin } },
    traces: () => [line(member, 'coupon', price)],
  });
}

const write = ({ journal, member, other, note }: Stage) =>
  journal.perform({
    route: 'sendText',
    request: { as: member, body: { to: { phone: other.phone }, text: note } },
    traces: () => [message(member, note)],
  });

const load = ({ journal, member, amount }: Stage) => topUp(journal, member, 15_000 + amount);

const SCENES: ((stage: Stage) => Promise<unknown>)[] = [
  ...[send, send, send, send],
  ...[holdAndTakeBack, splitAndPay, payAtTill, buyCoupon, write, load],
];

/** One thing that a member might do, in one action or a few. */
export function playScene(cast: Cast, journal: Journal, dice: Dice): Promise<unknown> {
  const member = dice.pick(cast.members);
  const other = dice.pick(cast.members.filter((each) => each !== member));
  const amount = dice.between(100, 999);
  return dice.pick(SCENES)({ ...cast, journal, dice, member, other, amount, note: randomUUID() });
}
