import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { extractCode, oneTimeCodeField, SECOND_MS } from '@wallet/contract';
import { useState } from 'react';

import { useCountdown } from '@/hooks/shared/use-countdown';
import { explain, explainReason } from '@/lib/explain';
import { isRefusal } from '@/lib/refusal';
import { readTicket } from '@/services/tickets.service';

import type { ProofFlow } from './use-proof-flow';

const DELIVERY_POLL_MS = 2 * SECOND_MS;

const wholeCode = oneTimeCodeField().required();

/** A text that failed may yet arrive on a later try, so this asks until it has. */
function useDelivery({ ticket }: ProofFlow, expired: boolean) {
  const { data } = useQuery({
    queryKey: ['code-delivery', ticket?.code?.resendAt],
    queryFn: ticket && !expired ? () => readTicket(ticket.ticket) : skipToken,
    refetchInterval: ({ state }) => state.data?.code?.delivery !== 'delivered' && DELIVERY_POLL_MS,
    gcTime: 0,
  });
  return data?.code?.delivery;
}

/** The one-time code: it is sent off as soon as it is whole, however it was entered. */
export function useCodeEntry(flow: ProofFlow, onResent: () => void) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const secondsLeft = useCountdown(flow.ticket?.expiresAt);
  const resendInSeconds = useCountdown(flow.ticket?.code?.resendAt);
  const expired = secondsLeft === 0;
  const delivery = useDelivery(flow, expired);

  const check = useMutation({
    mutationFn: (code: string) =>
      flow.answer(flow.step === 'guardianCode' ? { guardianCode: code } : { code }),
    onError(failure) {
      // Mending a refused code in place would send it again at each digit, and spend the tries.
      if (isRefusal(failure)) setTyped('');
      setError(explain(failure));
    },
  });

  const resend = useMutation({
    mutationFn: flow.resendCode,
    onSuccess() {
      setTyped('');
      setError(undefined);
      onResent();
    },
  });

  function edit(text: string) {
    if (check.isPending) return;
    const code = extractCode(text);
    setTyped(code);
    setError(undefined);
    if (wholeCode.isValidSync(code)) check.mutate(code);
  }

  const submit = () =>
    wholeCode.isValidSync(typed) ? edit(typed) : setError(explainReason('code_digits'));

  return {
    typed,
    edit,
    submit,
    checking: check.isPending,
    error,
    secondsLeft,
    expired,
    undelivered: delivery === 'failed',
    resend: () => resend.mutate(),
    resending: resend.isPending,
    resendError: resend.error && explain(resend.error),
    resendInSeconds,
  };
}
