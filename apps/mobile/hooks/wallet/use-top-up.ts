import {
  groupDigits,
  MAX_BALANCE,
  routes,
  shape,
  TOPUP_RANGE,
  type FundingSource,
} from '@wallet/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useMoneyAction } from '@/hooks/money/use-money-action';
import { useCheckedForm } from '@/hooks/shared/use-checked-form';
import { amountSoFar, typedAmountField } from '@/lib/typing';

import { useFundingSources } from './use-funding-sources';
import { useShortfall } from './use-shortfall';
import { useWallet } from './use-wallet';

const schema = shape({ amount: typedAmountField(TOPUP_RANGE) });

const toCover = (shortBy: number) =>
  shortBy > 0 ? groupDigits(Math.min(Math.max(shortBy, TOPUP_RANGE.min), TOPUP_RANGE.max)) : '';

export function useTopUp() {
  const form = useCheckedForm(schema, { amount: toCover(useShortfall()) });
  const amount = amountSoFar(useWatch({ control: form.control, name: 'amount' }));
  const action = useMoneyAction(routes.topUp);
  const wallet = useWallet().data;

  const sources = useFundingSources();
  const [picked, pickSource] = useState<FundingSource>();
  const source = picked ?? sources.data?.[0];
  // `first` is a member who pressed Top up with nothing linked, and so goes on to the PIN.
  const [linking, setLinking] = useState<'first' | 'another'>();

  const reviewWith = (from: FundingSource | undefined) =>
    form.submit(({ amount }) => {
      setLinking(from ? undefined : 'first');
      if (from) action.review({ body: { amount, sourceId: from.id } });
    });

  return {
    form,
    action,
    amount,
    balance: wallet?.balance,
    room: wallet && MAX_BALANCE - wallet.balance - wallet.reserved,
    sources,
    source,
    pickSource,
    review: reviewWith(source),
    linking: linking !== undefined,
    startLinking: () => setLinking('another'),
    stopLinking: () => setLinking(undefined),
    onLinked(linked: FundingSource) {
      pickSource(linked);
      if (linking === 'first') reviewWith(linked)();
      else setLinking(undefined);
    },
  };
}
