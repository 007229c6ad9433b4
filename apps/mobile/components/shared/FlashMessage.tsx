import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/shared/use-announcement';
import { useFlashText } from '@/lib/flash';

import { AppText } from './AppText';

/** Shows what `flash` was given. */
export function FlashMessage() {
  const text = useFlashText();
  useAnnouncement(text);
  return (
    <View
      aria-live="polite"
      className="absolute inset-x-6 bottom-32 items-center"
      style={{ pointerEvents: 'none' }}>
      {text ? (
        <View className="rounded-sheet bg-scrim px-5 py-3">
          <AppText weight="semibold" colour="surface" className="text-center">
            {text}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}
