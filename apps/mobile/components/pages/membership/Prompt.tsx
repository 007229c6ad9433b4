import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconCircle, type IconName } from '@/components/shared/Icon';
import { drawReaderFocus } from '@/lib/reader-focus';
import type { Tone } from '@/theme/tones';

export interface PromptProps {
  heading: string;
  lead?: string;
  /** Makes it an announcement, centred under this icon, rather than a question. */
  emblem?: { icon: IconName; tone: Tone };
  /** Set when a field below takes the focus instead. */
  yieldsFocus?: boolean;
}

/** What a page asks or announces. Steps share one screen, so it calls screen readers to itself. */
export function Prompt({ heading, lead, emblem, yieldsFocus }: PromptProps) {
  const align = emblem ? 'text-center' : '';
  return (
    <View
      accessible
      ref={yieldsFocus ? undefined : drawReaderFocus}
      className="gap-2 pb-2 web:outline-none">
      {emblem && (
        <View className="items-center pb-3 pt-4">
          <IconCircle name={emblem.icon} tone={emblem.tone} size={72} />
        </View>
      )}
      <AppText variant="headline" heading={2} className={align}>
        {heading}
      </AppText>
      {lead ? (
        <AppText colour="muted" className={align}>
          {lead}
        </AppText>
      ) : null}
    </View>
  );
}
