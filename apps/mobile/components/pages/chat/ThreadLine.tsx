import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { InlineError } from '@/components/shared/InlineError';
import type { Outbox } from '@/hooks/chat/use-outbox';
import type { CardHandlers } from '@/hooks/chat/use-thread-screen';
import type { MessageRow, ThreadRow, UnsentText } from '@/lib/chat/thread-rows';
import { explain } from '@/lib/explain';
import { dateText, dayHeading } from '@/lib/format';
import { isRefusal } from '@/lib/refusal';

import { MoneyCard } from '../transfer/MoneyCard';
import { Bubble, Speaker } from './Bubble';

export interface ThreadLineProps {
  row: ThreadRow;
  cards: CardHandlers;
  outbox: Outbox;
}

function DayDivider({ instant }: { instant: string }) {
  return (
    <View className="flex-row items-center gap-3 pb-4 pt-3">
      <View className="h-px flex-1 bg-edge opacity-60" />
      <AppText variant="caption" weight="semibold" heading={2} className="shrink">
        {dayHeading(instant)}
      </AppText>
      <View className="h-px flex-1 bg-edge opacity-60" />
    </View>
  );
}

function SentMessage({ row, cards }: { row: MessageRow; cards: CardHandlers }) {
  const { t } = useTranslation();
  const { message, endsRun, lastRead } = row;
  const isText = message.kind === 'text';
  return (
    <Speaker
      mine={message.mine}
      roomy={endsRun || !isText}
      mark={lastRead ? t('chat.thread.read') : undefined}
      aside={endsRun || !isText ? dateText(message.createdAt, 'time') : undefined}>
      {isText ? (
        <Bubble mine={message.mine} text={message.text ?? ''} />
      ) : (
        <MoneyCard card={message} handlers={cards} className="w-64 shrink" />
      )}
    </Speaker>
  );
}

function UnsentMessage({ unsent, outbox }: { unsent: UnsentText; outbox: Outbox }) {
  const { t } = useTranslation();
  const { text, failure } = unsent;
  const failed = failure !== undefined;
  const [resend, discard] = [() => outbox.resend(unsent), () => outbox.discard(unsent)];
  return (
    <>
      <Speaker mine roomy={!failed} aside={failed ? undefined : t('chat.thread.sending')}>
        <Bubble mine text={text} />
      </Speaker>
      {failed && (
        <View className="flex-row flex-wrap items-center justify-end pb-1">
          <InlineError
            variant="caption"
            message={isRefusal(failure) ? explain(failure) : t('chat.thread.unsent')}
          />
          <View className="flex-row">
            <Button compact variant="link" label={t('chat.thread.resend')} onPress={resend} />
            <Button compact variant="quiet" label={t('chat.thread.discard')} onPress={discard} />
          </View>
        </View>
      )}
    </>
  );
}

export function ThreadLine({ row, cards, outbox }: ThreadLineProps) {
  if (row.type === 'day') return <DayDivider instant={row.instant} />;
  if (row.type === 'unsent') return <UnsentMessage unsent={row.unsent} outbox={outbox} />;
  return <SentMessage row={row} cards={cards} />;
}
