import type { Action } from '../circle';
import { Topup } from '../model/topup';
import { expectFields } from '../referee';

export const topUp: Action = async (circle) => {
  const member = circle.dice.pick(circle.members);
  const amount = circle.pickAmount(10_000, 1_000_000, [member.room]);
  const body = { amount, sourceId: member.sourceId, pin: circle.typePin() };
  const reply = await circle.act('topUp', member, { body }, { max_balance: amount > member.room });
  if (!reply) return;
  expectFields('A new top-up', reply, { status: 'pending', amount });
  circle.topups.push(new Topup(reply.id, member, amount, circle.nowMs));
};

/** It may be late, repeated, the opposite of an earlier one, or for the wrong amount. */
export const callBack: Action = async (circle) => {
  const topup = circle.pickItem(circle.topups, ({ isPending }) => isPending);
  if (!topup) return false;
  const result = circle.oneIn(8) ? 'declined' : 'approved';
  const isAmiss = circle.oneIn(30);
  const body = {
    reference: topup.id,
    amount: topup.line.amount + Number(isAmiss),
    result,
  } as const;
  await circle.referee.try('reportCharge', { body }, { invalid_input: isAmiss });
  if (!isAmiss) topup.hear(result, circle.nowMs);
};

export const reverseTopup: Action = async (circle) => {
  const topup = circle.topups.at(-circle.dice.between(1, 5));
  if (!topup) return false;
  if (await circle.referee.operate('reverse_topup', topup.id, topup.isReversible)) topup.reverse();
};
