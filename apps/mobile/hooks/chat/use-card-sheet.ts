import { actNeedsPin, messageSchema, routes, type Message } from '@wallet/contract';
import { useState } from 'react';

import { useMoneyAction } from '@/hooks/money/use-money-action';
import { useWallet } from '@/hooks/wallet/use-wallet';
import { fundsProblem } from '@/lib/chat/send-checks';
import { isRefusal } from '@/lib/refusal';

import type { Conversation } from './use-conversation';

/** The acts that end a card. */
export type Answer = 'claim' | 'pay' | 'decline' | 'cancel';

type CardView = { type: 'open-cards' } | { type: 'receipt'; cardId: string };

interface Answering {
  card: Message;
  act: Answer;
  /** A button comes first: there is no PIN to confirm with, or the balance must be seen to. */
  asksFirst: boolean;
}

/** The sheet about cards: the open ones or a receipt, and over either the answering of one. */
export function useCardSheet({ timeline, keep }: Conversation, cardId?: string) {
  const [view, show] = useState<CardView | undefined>(
    cardId ? { type: 'receipt', cardId } : undefined
  );
  const [begun, setBegun] = useState<Answering>();
  const wallet = useWallet().data;

  function onDone(card: Message) {
    keep(card);
    setBegun(undefined);
  }
  function onRefused(error: unknown) {
    if (isRefusal(error, 'card_closed')) keep(messageSchema.cast(error.problem.card));
    if (isRefusal(error, 'insufficient_balance')) setBegun(begun && { ...begun, asksFirst: true });
  }
  const actions = {
    claim: useMoneyAction(routes.claimCard, { onDone, onRefused }),
    pay: useMoneyAction(routes.payCard, { onDone, onRefused }),
    decline: useMoneyAction(routes.declineCard, { onDone, onRefused }),
    cancel: useMoneyAction(routes.cancelCard, { onDone, onRefused }),
  };
  const askPin = (card: Message, act: Answer) => actions[act].review({ params: { id: card.id } });

  const action = actions[begun?.act ?? 'claim'];
  const isAnswering = begun && (begun.asksFirst || action.active);
  const latest = begun && timeline.messages.find(({ id }) => id === begun.card.id);
  return {
    view,
    show,
    answering: isAnswering ? { ...begun, card: latest ?? begun.card } : undefined,
    action,
    askPin,
    onDone,
    onRefused,
    answer(card: Message, act: Answer) {
      const lacksFunds = act === 'pay' && wallet && fundsProblem(wallet, card.amount ?? 0);
      const asksFirst = Boolean(lacksFunds) || !actNeedsPin(card, act);
      setBegun({ card, act, asksFirst });
      if (!asksFirst) askPin(card, act);
    },
    close() {
      setBegun(undefined);
      show(undefined);
    },
  };
}

export type CardSheetState = ReturnType<typeof useCardSheet>;
