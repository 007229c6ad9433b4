import type { Conversation } from '@/hooks/chat/use-conversation';
import { useThreadScreen, type Arrival } from '@/hooks/chat/use-thread-screen';

import { CardSheet } from '../transfer/CardSheet';
import { TransferSheet } from '../transfer/TransferSheet';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { OpenCardsBar } from './OpenCardsBar';

interface ThreadBodyProps {
  conversation: Conversation;
  arrival: Arrival;
}

export function ThreadBody({ conversation, arrival }: ThreadBodyProps) {
  const { transfer, cardSheet, sendText, ...list } = useThreadScreen(conversation, arrival);
  return (
    <>
      <OpenCardsBar
        timeline={conversation.timeline}
        onPress={() => cardSheet.show({ type: 'open-cards' })}
      />
      <MessageList conversation={conversation} {...list} />
      <Composer conversation={conversation} onText={sendText} onTransfer={transfer.open} />
      <TransferSheet conversation={conversation} transfer={transfer} />
      <CardSheet conversation={conversation} sheet={cardSheet} cards={list.cards} />
    </>
  );
}
