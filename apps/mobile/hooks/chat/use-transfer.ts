import { groupDigits, routes, type Message, type Won } from '@wallet/contract';
import { useState } from 'react';

import { useMoneyAction } from '@/hooks/money/use-money-action';

import type { Conversation } from './use-conversation';

export type TransferKind = 'money' | 'request';

export interface TypedTransfer {
  amount: string;
  note: string;
}

const BLANK: TypedTransfer = { amount: '', note: '' };

/** The Send and Request sheets. What is typed is kept here, to outlast the PIN step and a top-up. */
export function useTransfer({ person, keep }: Conversation, onPosted: () => void, sending = false) {
  const [kind, setKind] = useState<TransferKind | undefined>(sending ? 'money' : undefined);
  const [typed, keepTyped] = useState(BLANK);

  function onDone(card: Message) {
    keep(card);
    setKind(undefined);
    keepTyped(BLANK);
    onPosted();
  }
  const send = useMoneyAction(routes.sendMoney, { onDone });
  const request = useMoneyAction(routes.requestMoney, { onDone });

  return {
    kind,
    typed,
    keepTyped,
    action: kind === 'request' ? request : send,
    /** A note survives closing the sheet. An amount does not, as quick amounts would add to it. */
    open(next: TransferKind, amount?: Won | null) {
      keepTyped(({ note }) => ({ note, amount: amount ? groupDigits(amount) : '' }));
      setKind(next);
    },
    close: () => setKind(undefined),
    review(amount: Won, note: string | undefined, isRepeat: boolean) {
      const body = { to: person.to, amount, note };
      if (kind === 'request') request.review({ body });
      else send.review({ body: { ...body, confirmRepeat: isRepeat } });
    },
    confirmRepeat() {
      if (send.content) send.review({ body: { ...send.content.body, confirmRepeat: true } });
    },
  };
}

export type Transfer = ReturnType<typeof useTransfer>;
