import { cardStatusAt, seoulDate, type Message, type Thread } from '@wallet/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { CountBadge } from '@/components/shared/CountBadge';
import { PressableCard } from '@/components/shared/PressableCard';
import { openChat } from '@/hooks/chat/open-chat';
import { cardHeadline, cardStateLabel } from '@/lib/chat/card-words';
import { nameOf, personOfThread } from '@/lib/chat/person';
import { dateText } from '@/lib/format';
import { serverNow } from '@/lib/server-clock';

import { PersonAvatar } from '../people/PersonAvatar';

const WAITING_LOOKS = {
  money: { tone: 'positive', icon: 'wallet' },
  request: { tone: 'accent', icon: 'receipt' },
} as const;

function previewOf(message: Message, now: Date): string {
  if (message.kind === 'text') return message.text ?? '';
  const headline = cardHeadline(message);
  const status = cardStatusAt(message, now);
  // Claimed is the ordinary case, and a card that waits for the viewer has a mark of its own.
  const goesWithoutSaying =
    !status || status === 'claimed' || (status === 'pending' && !message.mine);
  return goesWithoutSaying ? headline : `${headline} · ${cardStateLabel(message, now)}`;
}

function whenText(instant: string, now: Date): string {
  const [date, today] = [seoulDate(new Date(instant)), seoulDate(now)];
  if (date === today) return dateText(instant, 'time');
  return dateText(instant, date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'date');
}

interface ThreadPreviewProps {
  thread: Thread;
}

export function ThreadPreview({ thread }: ThreadPreviewProps) {
  const { t } = useTranslation();
  const { counterpart, lastMessage, unread, waiting, blocked } = thread;
  const now = serverNow();
  const [preview, when] = [previewOf(lastMessage, now), whenText(thread.lastMessageAt, now)];
  const isCard = lastMessage.kind !== 'text';
  const mark = waiting ? t(`chat.list.waiting.${waiting}`) : blocked && t('chat.list.blocked');
  const spoken = [
    nameOf(counterpart),
    unread > 0 && t('chat.list.unread', { unread }),
    mark,
    isCard ? preview : `“${preview}”`,
    when,
  ];

  return (
    <PressableCard
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => openChat(personOfThread(thread))}
      className="flex-row gap-3 px-4 py-3.5">
      <PersonAvatar counterpart={counterpart} size={46} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="row" numberOfLines={1} className="flex-1">
            {nameOf(counterpart)}
          </AppText>
          <AppText variant="tiny">{when}</AppText>
        </View>
        <View className="flex-row items-center gap-2">
          {/* Only a card is previewed in teal, so a text cannot pass for one here either. */}
          <AppText
            colour={isCard ? 'brand' : 'muted'}
            weight={isCard ? 'semibold' : 'regular'}
            numberOfLines={isCard ? undefined : 1}
            className="flex-1">
            {preview}
          </AppText>
          <CountBadge count={unread} />
        </View>
        {mark && (
          <Chip
            label={mark}
            {...(waiting && WAITING_LOOKS[waiting])}
            className="mt-1.5 self-start"
          />
        )}
      </View>
    </PressableCard>
  );
}
