import { groupDigits, routes, shape, TRANSFER_RANGE, type Allowance } from '@wallet/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useMoneyAction } from '@/hooks/money/use-money-action';
import { useCheckedForm } from '@/hooks/shared/use-checked-form';
import { comingRun, startingTomorrow, timingOf } from '@/lib/allowance-timing';
import { nameOf, type Person } from '@/lib/chat/person';
import { flash } from '@/lib/flash';
import { i18n } from '@/lib/i18n';
import { refresh } from '@/lib/query-client';
import { serverNow } from '@/lib/server-clock';
import { amountSoFar, typedAmountField } from '@/lib/typing';
import { cancelAllowance } from '@/services/allowance.service';

const schema = shape({ amount: typedAmountField(TRANSFER_RANGE) });

function backToList(outcome: 'scheduled' | 'changed' | 'stopped') {
  void refresh('allowances');
  flash(i18n.t(`allowance.outcomes.${outcome}`));
  router.dismissTo('/allowance');
}

export async function stopAllowance(id: string): Promise<void> {
  await cancelAllowance(id);
  backToList('stopped');
}

/** A new allowance or, given one, its new terms. The recipient of an existing one stays. */
export function useAllowanceForm(edited?: Allowance) {
  const form = useCheckedForm(schema, { amount: edited ? groupDigits(edited.amount) : '' });
  const [timing, setTiming] = useState(() =>
    edited ? timingOf(edited) : startingTomorrow('weekly', serverNow())
  );
  const [recipient, setRecipient] = useState<Person>();
  const [picking, setPicking] = useState(false);
  const create = useMoneyAction(routes.createAllowance, { onDone: () => backToList('scheduled') });
  const edit = useMoneyAction(routes.editAllowance, { onDone: () => backToList('changed') });
  const nextRun = comingRun(timing, serverNow(), edited);

  return {
    form,
    action: edited ? edit : create,
    amount: amountSoFar(useWatch({ control: form.control, name: 'amount' })),
    timing,
    setTiming,
    nextRun,
    recipient,
    recipientName: recipient ? nameOf(recipient.counterpart) : edited?.toName,
    picking,
    setPicking,
    pick(person: Person) {
      setRecipient(person);
      setPicking(false);
    },
    review: form.submit(({ amount }) => {
      if (!nextRun) return;
      const terms = { amount, ...timing };
      if (edited) edit.review({ params: { id: edited.id }, body: terms });
      else if (recipient) create.review({ body: { to: recipient.to, ...terms } });
      else setPicking(true);
    }),
  };
}

export type AllowanceForm = ReturnType<typeof useAllowanceForm>;
