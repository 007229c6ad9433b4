import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { openChat } from '@/hooks/chat/open-chat';

import { PersonPicker } from '../people/PersonPicker';

export function NewChatScreen() {
  const { t } = useTranslation();
  const { intent } = useLocalSearchParams<{ intent?: string }>();
  return (
    <Screen gutter="list" title={t(intent === 'send' ? 'chat.people.sendTo' : 'chat.list.newChat')}>
      <PersonPicker onPick={(person) => openChat(person, { replace: true, intent })} />
    </Screen>
  );
}
