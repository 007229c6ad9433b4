import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';

interface SpeakerProps {
  mine: boolean;
  /** Leaves a wider gap below. */
  roomy: boolean;
  /** The read mark. */
  mark?: string;
  /** The time, or that it is being sent. */
  aside?: string;
  children: ReactNode;
}

/** Puts a message on its sender's side. The margin is always kept, so a mark never rewraps a text. */
export function Speaker({ mine, roomy, mark, aside, children }: SpeakerProps) {
  const [direction, edge] = mine ? ['flex-row-reverse', 'items-end'] : ['flex-row', 'items-start'];
  return (
    <View className={`items-end gap-1.5 ${direction} ${roomy ? 'pb-3' : 'pb-1'}`}>
      {children}
      <View className={`w-[58px] ${edge}`}>
        {mark ? (
          <AppText variant="tiny" weight="semibold" colour="brand">
            {mark}
          </AppText>
        ) : null}
        {aside ? <AppText variant="tiny">{aside}</AppText> : null}
      </View>
    </View>
  );
}

interface BubbleProps {
  mine: boolean;
  text: string;
}

/** Plain text in one size and colour, with no links, so that nothing typed can pass for a card. */
export function Bubble({ mine, text }: BubbleProps) {
  const { t } = useTranslation();
  const look = mine ? 'rounded-br-[4px] bg-brand' : 'rounded-bl-[4px] bg-surface';
  return (
    <View
      accessible
      role="group"
      aria-label={t(mine ? 'chat.thread.saidByMe' : 'chat.thread.saidByThem', { text })}
      className={`shrink overflow-hidden rounded-card px-3.5 py-2 ${look}`}>
      <AppText selectable variant="lead" colour={mine ? 'surface' : 'ink'}>
        {text}
      </AppText>
    </View>
  );
}
