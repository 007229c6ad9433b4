import {
  evenShares,
  groupDigits,
  routes,
  shape,
  SPLIT_PEOPLE,
  SPLIT_TOTAL_RANGE,
  TRANSFER_RANGE,
  won,
  workOutShares,
} from '@wallet/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useMoneyAction } from '@/hooks/money/use-money-action';
import { useParty } from '@/hooks/people/use-party';
import { useCheckedForm } from '@/hooks/shared/use-checked-form';
import type { Person } from '@/lib/chat/person';
import { explainReason } from '@/lib/explain';
import { amountSoFar, typedAmountField } from '@/lib/typing';

export const SPLIT_WAYS = ['even', 'custom'] as const;
export type SplitWay = (typeof SPLIT_WAYS)[number];

const OWN_KEY = 'own';
const OWN_SHARE_RANGE = { min: won(0), max: SPLIT_TOTAL_RANGE.max };

/** The total and a share for each of these keys. An even split has none to type. */
function schemaFor(keys: string[]) {
  const shareField = (key: string) =>
    typedAmountField(key === OWN_KEY ? OWN_SHARE_RANGE : TRANSFER_RANGE);
  return shape({
    total: typedAmountField(SPLIT_TOTAL_RANGE),
    shares: shape(Object.fromEntries(keys.map((key) => [key, shareField(key)]))),
  });
}

const withOwner = (people: Person[]) => [{ key: OWN_KEY, counterpart: null }, ...people];

export function useSplitForm() {
  const party = useParty(SPLIT_PEOPLE);
  const { people } = party;
  const [way, setWay] = useState<SplitWay>('even');
  const typedKeys = way === 'custom' ? withOwner(people).map(({ key }) => key) : [];
  const form = useCheckedForm(schemaFor(typedKeys), {
    total: '',
    shares: {} as Record<string, string>,
  });
  const action = useMoneyAction(routes.createSplit, {
    onDone: ({ id }) => router.replace(`/split/${id}`),
  });

  const typed = useWatch({ control: form.control });
  const total = amountSoFar(typed.total);
  const typedShare = (key: string) =>
    way === 'custom' ? amountSoFar(typed.shares?.[key]) : undefined;
  const even = evenShares(total, people.length);
  const rows = withOwner(people).map((person, at) => ({
    ...person,
    evenShare: even.others[at - 1] ?? even.owner,
  }));
  const participants = people.map(({ key, to }) => ({ ...to, amount: typedShare(key) }));
  const ownerAmount = typedShare(OWN_KEY);
  const shares = workOutShares(
    total,
    participants.map(({ amount }) => amount),
    ownerAmount
  );

  return {
    form,
    action,
    party,
    rows,
    way,
    /** What the others are asked for, once the shares add up. */
    asked: shares.ok ? total - shares.value.owner : 0,
    /** What custom shares leave of the total. It is negative when they pass it. */
    unassigned: typedKeys.reduce<number>((left, key) => left - (typedShare(key) ?? 0), total),
    problem:
      !shares.ok && form.formState.isSubmitSuccessful
        ? explainReason(shares.reason, TRANSFER_RANGE)
        : undefined,
    chooseWay(chosen: SplitWay) {
      setWay(chosen);
      if (chosen === 'even' || total === 0 || rows.some(({ key }) => typed.shares?.[key])) return;
      for (const { key, evenShare } of rows) form.setValue(`shares.${key}`, groupDigits(evenShare));
    },
    review: form.submit(() => {
      if (people.length === 0) party.setPicking(true);
      else if (shares.ok) action.review({ body: { total, participants, ownerAmount } });
    }),
  };
}

export type SplitForm = ReturnType<typeof useSplitForm>;
