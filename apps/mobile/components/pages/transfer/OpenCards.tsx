import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { StatusView } from '@/components/shared/StatusView';
import type { Conversation } from '@/hooks/chat/use-conversation';
import type { CardHandlers } from '@/hooks/chat/use-thread-screen';
import { useOlderPages } from '@/hooks/chat/use-timeline';
import { openCardsOf } from '@/lib/chat/timeline';
import { explain } from '@/lib/explain';
import { serverNow } from '@/lib/server-clock';

import { MoneyCard } from './MoneyCard';

interface OpenCardsProps {
  conversation: Conversation;
  cards: CardHandlers;
}

export function OpenCards({ conversation: { timeline }, cards }: OpenCardsProps) {
  const { t } = useTranslation();
  const { read, busy, error } = useOlderPages(timeline.thread?.id, 'openCards');
  const open = openCardsOf(timeline, serverNow());
  const hasMore = timeline.cursors.openCards !== null;
  if (open.length === 0 && !hasMore) {
    return <StatusView icon="checkmark" tone="positive" title={t('chat.thread.noneOpen')} />;
  }
  return (
    <>
      {open.map((card) => (
        <MoneyCard key={card.id} card={card} handlers={cards} className="border border-inactive" />
      ))}
      <Banner tone="danger" message={error && explain(error)} />
      {hasMore && (
        <Button
          compact
          variant="link"
          label={t('chat.thread.moreOpen')}
          busy={busy}
          onPress={read}
        />
      )}
    </>
  );
}
