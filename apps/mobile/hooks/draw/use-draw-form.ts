import { DRAW_PEOPLE, routes, shape, TRANSFER_RANGE } from '@wallet/contract';

import { useMoneyAction } from '@/hooks/money/use-money-action';
import { useParty } from '@/hooks/people/use-party';
import { useCheckedForm } from '@/hooks/shared/use-checked-form';
import { typedAmountField } from '@/lib/typing';

const schema = shape({ amount: typedAmountField(TRANSFER_RANGE) });

export function useDrawForm() {
  const party = useParty(DRAW_PEOPLE);
  const form = useCheckedForm(schema, { amount: '' });
  const action = useMoneyAction(routes.createDraw);
  const review = form.submit(({ amount }) => {
    const participants = party.people.map(({ to }) => to);
    if (participants.length === 0) party.setPicking(true);
    else action.review({ body: { amount, participants } });
  });
  return { form, party, action, review };
}
