import { LegendList } from '@legendapp/list/react-native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Spinner } from '@/components/shared/Spinner';
import { StatusView } from '@/components/shared/StatusView';
import type { Conversation } from '@/hooks/chat/use-conversation';
import type { Reading } from '@/hooks/chat/use-reading';
import { useOlderPages } from '@/hooks/chat/use-timeline';
import { threadRows, type ThreadRow } from '@/lib/chat/thread-rows';

import { ThreadLine, type ThreadLineProps } from './ThreadLine';

const TYPICAL_ROW_HEIGHT = 52;
/** In screens. Older messages are there before the reader is. */
const READ_AHEAD = 1;
const GUTTERS = { padding: 16, paddingTop: 4, paddingBottom: 4 };

const keyOf = ({ key }: ThreadRow) => key;
const typeOf = (row: ThreadRow) => (row.type === 'message' ? row.message.kind : row.type);

interface MessageListProps extends Omit<ThreadLineProps, 'row'> {
  conversation: Conversation;
  reading: Reading;
}

function FirstWords({ conversation }: Pick<MessageListProps, 'conversation'>) {
  const { t } = useTranslation();
  const words = conversation.person.counterpart.standing === 'non_member' ? 'invite' : 'empty';
  return (
    <ScrollView contentContainerClassName="grow">
      <StatusView
        icon="paper-plane-outline"
        tone="accent"
        title={t(`chat.thread.${words}`)}
        message={t(`chat.thread.${words}Hint`)}
      />
    </ScrollView>
  );
}

export function MessageList({ conversation, reading, ...line }: MessageListProps) {
  const { t } = useTranslation();
  const { timeline } = conversation;
  const { attachList, atLatest, goToLatest } = reading;
  const { unsent } = line.outbox;
  const rows = useMemo(() => threadRows(timeline, unsent), [timeline, unsent]);
  const older = useOlderPages(timeline.thread?.id, 'history');
  if (rows.length === 0) return <FirstWords conversation={conversation} />;

  const unread = timeline.thread?.unread ?? 0;
  const olderNotice = (
    <View className="h-14 items-center justify-center">
      {older.error ? (
        <Button compact variant="link" label={t('chat.thread.retryOlder')} onPress={older.read} />
      ) : (
        <Spinner label={t('common.loading')} />
      )}
    </View>
  );
  return (
    <View role="region" aria-label={t('chat.thread.messages')} className="flex-1">
      <LegendList
        ref={attachList}
        data={rows}
        extraData={line}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={({ item }) => <ThreadLine row={item} {...line} />}
        recycleItems={false}
        estimatedItemSize={TYPICAL_ROW_HEIGHT}
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition
        onStartReached={older.read}
        onStartReachedThreshold={READ_AHEAD}
        ListHeaderComponent={timeline.cursors.history ? olderNotice : undefined}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        style={{ flex: 1 }}
        contentContainerStyle={GUTTERS}
      />
      {!atLatest && (
        <Button
          compact
          variant={unread > 0 ? 'main' : 'outline'}
          icon="arrow-down"
          label={unread > 0 ? t('chat.thread.newBelow', { unread }) : t('chat.thread.toLatest')}
          onPress={goToLatest}
          className="absolute bottom-3 self-center shadow-card"
        />
      )}
    </View>
  );
}
