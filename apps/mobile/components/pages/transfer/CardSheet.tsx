import { useTranslation } from 'react-i18next';

import { MoneySheet } from '@/components/shared/MoneySheet';
import type { CardSheetState } from '@/hooks/chat/use-card-sheet';
import type { Conversation } from '@/hooks/chat/use-conversation';
import type { CardHandlers } from '@/hooks/chat/use-thread-screen';
import { actWord } from '@/lib/chat/card-words';

import { AnswerButton, AnswerSummary } from './CardAnswer';
import { CardReceipt } from './CardReceipt';
import { OpenCards } from './OpenCards';

interface CardSheetProps {
  conversation: Conversation;
  sheet: CardSheetState;
  cards: CardHandlers;
}

/** The open cards or a receipt, and the answering of a card, as the steps of one sheet. */
export function CardSheet({ sheet, ...shared }: CardSheetProps) {
  const { t } = useTranslation();
  const { view, answering, action, close } = sheet;
  if (!view && !answering) return null;

  const { counterpart } = shared.conversation.person;
  const summary = answering && (
    <AnswerSummary card={answering.card} counterpart={counterpart} phase={action.phase} />
  );
  const question = answering?.asksFirst && (
    <>
      {summary}
      <AnswerButton card={answering.card} act={answering.act} sheet={sheet} />
    </>
  );
  const [viewTitle, viewed] =
    view?.type === 'receipt'
      ? [
          t('transfer.receipt.title'),
          <CardReceipt key="receipt" cardId={view.cardId} {...shared} />,
        ]
      : [t('chat.thread.openTitle'), view && <OpenCards {...shared} />];

  return (
    <MoneySheet
      title={
        answering ? t(`transfer.questions.${actWord(answering.card, answering.act)}`) : viewTitle
      }
      action={action}
      form={question || viewed}
      closeLabel={t('common.close')}
      onClose={close}>
      {summary}
    </MoneySheet>
  );
}
