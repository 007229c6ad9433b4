import { MAX_SEARCH_CHARACTERS } from '@wallet/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { PagedList } from '@/components/shared/PagedList';
import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';
import { TextBox } from '@/components/shared/TextBox';
import { useThreadList } from '@/hooks/chat/use-thread-list';
import { useThreadSearch } from '@/hooks/chat/use-thread-search';
import type { ListedThread } from '@/lib/chat/thread-list';

import { ThreadPreview } from './ThreadPreview';

const startChat = () => router.navigate('/chat/new');
const showThread = ({ thread }: ListedThread) => <ThreadPreview thread={thread} />;

export function ChatsScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const sought = typed.trim();
  const threads = useThreadList();
  const matches = useThreadSearch(sought);

  const clearButton = (
    <View className="-mr-3">
      <IconButton icon="close" label={t('chat.list.clearSearch')} onPress={() => setTyped('')} />
    </View>
  );
  const searchField = (
    <View className="px-4 pb-2">
      <TextBox
        hideLabel
        icon="search-outline"
        label={t('chat.list.search')}
        placeholder={t('chat.list.search')}
        value={typed}
        onChangeText={setTyped}
        maxLength={MAX_SEARCH_CHARACTERS}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={typed !== '' && clearButton}
      />
    </View>
  );
  const empty = (
    <StatusView
      icon={sought ? 'search-outline' : 'chatbubble-ellipses-outline'}
      title={t(sought ? 'chat.list.noMatch' : 'chat.list.empty')}
      message={t(sought ? 'chat.list.noMatchHint' : 'chat.list.emptyHint')}>
      <Button compact variant="secondary" label={t('chat.list.start')} onPress={startChat} />
    </StatusView>
  );

  return (
    <Screen
      tab
      scroll={false}
      title={t('tabs.chats')}
      actions={
        <IconButton variant="main" icon="add" label={t('chat.list.newChat')} onPress={startChat} />
      }
      toolbar={threads.data?.length !== 0 && searchField}>
      <PagedList
        key={sought}
        query={sought ? matches : threads}
        renderItem={showThread}
        empty={empty}
      />
    </Screen>
  );
}
