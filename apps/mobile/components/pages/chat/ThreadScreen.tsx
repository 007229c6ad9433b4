import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { ErrorView, LoadingView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useConversation } from '@/hooks/chat/use-conversation';
import { captionOf, nameOf } from '@/lib/chat/person';

import { SafetySheet } from './SafetySheet';
import { ThreadBody } from './ThreadBody';

export function ThreadScreen() {
  const { t } = useTranslation();
  const { arrival, person, forgotten, query } = useConversation();
  const [safetyOpen, setSafetyOpen] = useState(false);
  if (forgotten) return <Redirect href="/chat/new" />;

  const thread = query.data?.timeline.thread;
  const menuButton = thread?.counterpart.id && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('chat.safety.title')}
      onPress={() => setSafetyOpen(true)}
    />
  );
  return (
    <Screen
      scroll={false}
      ground="calm"
      title={person ? nameOf(person.counterpart) : t('tabs.chats')}
      subtitle={person && captionOf(person.counterpart)}
      actions={menuButton}>
      {query.data ? (
        <ThreadBody conversation={query.data} arrival={arrival} />
      ) : (
        <View className="flex-1 p-4">
          {query.error ? (
            <ErrorView error={query.error} onRetry={query.refetch} />
          ) : (
            <LoadingView />
          )}
        </View>
      )}
      {thread && safetyOpen && <SafetySheet thread={thread} onClose={() => setSafetyOpen(false)} />}
    </Screen>
  );
}
