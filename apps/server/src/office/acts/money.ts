import { MAX_BALANCE, type Won } from '@wallet/contract';

import { payOut, recordTransaction } from '../../ledger';
import { closeAsOperator } from '../../membership';
import { refuse, refuseField } from '../../platform/refusal';
import { holdTopup, isReversible, reverseTopup } from '../../topups';
import { money } from '../html/parts';
import { defineAct, typedNumberField } from './act';
import { aboutMember, isOpen } from './members';

const PAYOUT_LABELS = { ko: '잔액 환급', en: 'Payout' };

export const payOutAndClose = defineAct({
  name: 'pay_out_and_close',
  title: 'Record a payout and close',
  explanation:
    "This empties the wallet and closes it for good. It sends no money: once it is recorded, have the bank pay the amount to an account in the member's own name.",
  subject: aboutMember,
  appliesTo: isOpen,
  fields: {
    amount: {
      label: 'Amount to pay out',
      hint: 'In won. It must be the whole balance, which may be 0.',
      schema: typedNumberField<Won>(0, MAX_BALANCE),
    },
  },
  async decide(step, { id: memberId }, { amount }) {
    const member = step.member(memberId);
    const { balance } = member.wallet;
    if (amount < balance) refuseField('amount', 'amount_below_min', { min: balance });
    if (amount > 0) {
      const label = PAYOUT_LABELS[member.language];
      const line = { memberId, type: 'transfer_out', amount, label } as const;
      payOut(step, member, { amount, causeId: recordTransaction(step, line).id });
    }
    await closeAsOperator(step, member);
    return money(amount);
  },
});

export const reverseTopupAct = defineAct({
  name: 'reverse_topup',
  title: 'Reverse the top-up',
  explanation:
    'The provider is told to cancel the charge. A finished top-up leaves the balance, which must cover it.',
  async subject(find, id) {
    const row = (await find('transactions', { id })) ?? refuse('not_found');
    const member = await aboutMember(find, row.memberId);
    return { ...member, row, name: `${member.name} · ${money(row.amount)} · ${row.status}` };
  },
  appliesTo: isReversible,
  async decide(step, { id, amount, status }) {
    reverseTopup(step, await holdTopup(step, id));
    return `${money(amount)}, which was ${status}`;
  },
});
