import type { Counterpart, Message } from '@wallet/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { QueryView } from '@/components/shared/QueryView';
import { Summary, SummaryRow } from '@/components/shared/Summary';
import type { Conversation } from '@/hooks/chat/use-conversation';
import { useReceipt } from '@/hooks/chat/use-receipt';
import type { CardHandlers } from '@/hooks/chat/use-thread-screen';
import { dateText } from '@/lib/format';

import { CardButtons } from './CardButtons';
import { CardFace } from './CardFace';

function Particulars({ card, counterpart }: { card: Message; counterpart: Counterpart }) {
  const { t } = useTranslation();
  const moment = (instant: string | null) => instant && dateText(instant, 'moment');
  const asks = card.kind === 'request' || card.kind === 'split';
  const [sender, recipient] = asks ? (['askedBy', 'askedOf'] as const) : (['from', 'to'] as const);
  const facts = [
    [card.mine ? recipient : sender, counterpart.name ?? t('chat.people.non_member')],
    ['number', counterpart.phoneLabel],
    ['createdAt', moment(card.createdAt)],
    [card.settledAt ? 'settledAt' : 'expiresAt', moment(card.settledAt ?? card.expiresAt)],
  ] as const;
  return (
    <Summary>
      {facts.map(([fact, value]) =>
        value ? <SummaryRow key={fact} label={t(`transfer.receipt.${fact}`)} value={value} /> : null
      )}
    </Summary>
  );
}

interface CardReceiptProps {
  cardId: string;
  conversation: Conversation;
  cards: CardHandlers;
}

export function CardReceipt({ cardId, conversation, cards }: CardReceiptProps) {
  const { t } = useTranslation();
  return (
    <QueryView query={useReceipt(cardId, conversation.timeline)}>
      {({ card, transactionId }) => (
        <>
          <CardFace card={card} />
          <Particulars card={card} counterpart={conversation.person.counterpart} />
          <CardButtons card={card} handlers={cards} />
          {card.kind === 'split' && card.mine && (
            <Button
              compact
              variant="secondary"
              label={t('split.tracker.title')}
              onPress={() => router.navigate(`/split/${card.originId}`)}
            />
          )}
          {transactionId && (
            <Button
              compact
              variant="secondary"
              label={t('transfer.receipt.inHistory')}
              onPress={() => router.navigate(`/history/${transactionId}`)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
