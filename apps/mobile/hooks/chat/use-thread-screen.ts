import type { CardAct, Message } from '@wallet/contract';
import { router } from 'expo-router';

import { flash } from '@/lib/flash';
import { i18n } from '@/lib/i18n';
import { remindCard } from '@/services/cards.service';

import { useCardSheet } from './use-card-sheet';
import type { Conversation } from './use-conversation';
import { useOutbox } from './use-outbox';
import { useReading } from './use-reading';
import { useTransfer } from './use-transfer';

/** What pressing a card, or one of its buttons, does. */
export interface CardHandlers {
  open: (card: Message) => void;
  /** A thread that is blocked or closed takes nothing new, though its cards can still be ended. */
  allows: (act: CardAct) => boolean;
  act: (card: Message, act: CardAct) => Promise<void>;
}

/** What the address asked for: the Send sheet, or a card's receipt. */
export interface Arrival {
  intent?: string;
  card?: string;
}

/** Ties an open thread's list, composer and sheets together. */
export function useThreadScreen(conversation: Conversation, arrival: Arrival) {
  const reading = useReading(conversation.timeline.thread);
  const outbox = useOutbox(conversation);
  const transfer = useTransfer(conversation, reading.goToLatest, arrival.intent === 'send');
  const cardSheet = useCardSheet(conversation, arrival.card);

  const { person, timeline } = conversation;
  const reachable = person.counterpart.standing !== 'closed' && !timeline.thread?.blocked;
  const cards: CardHandlers = {
    allows: (act) => reachable || (act !== 'remind' && act !== 'send_back'),
    open({ id: cardId, kind, mine, originId }) {
      if (kind === 'split' && mine) router.navigate(`/split/${originId}`);
      else cardSheet.show({ type: 'receipt', cardId });
    },
    async act(card, act) {
      if (act === 'remind') {
        conversation.keep(await remindCard(card.id));
        flash(i18n.t('transfer.remindedFlash'));
      } else if (act === 'send_back') {
        cardSheet.close();
        transfer.open('money', card.amount);
      } else {
        cardSheet.answer(card, act);
      }
    },
  };

  function sendText(text: string) {
    outbox.send(text);
    reading.goToLatest();
  }

  return { reading, outbox, transfer, cardSheet, cards, sendText };
}
