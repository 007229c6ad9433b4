import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { openCardsOf, type Timeline } from '@/lib/chat/timeline';
import { serverNow } from '@/lib/server-clock';

interface OpenCardsBarProps {
  timeline: Timeline;
  onPress: () => void;
}

/** Stays above the messages while any card, however old, still waits for an answer. */
export function OpenCardsBar({ timeline, onPress }: OpenCardsBarProps) {
  const { t } = useTranslation();
  const open = openCardsOf(timeline, serverNow());
  if (open.length === 0) return null;

  const toAnswer = open.filter(({ mine }) => !mine).length;
  const orMore = timeline.cursors.openCards ? '+' : '';
  return (
    <Touchable
      onPress={onPress}
      className="mx-4 mb-1 flex-row items-center gap-2 rounded-control bg-surface px-3 py-2 shadow-card">
      <Icon name="time-outline" size={18} colour="brand" />
      <AppText weight="semibold" colour="brand" className="shrink grow">
        {t('chat.thread.openCards', { amount: open.length + orMore })}
      </AppText>
      {toAnswer > 0 && (
        <Chip
          tone="accent"
          label={t('chat.thread.needAnswer', { amount: toAnswer + orMore })}
          className="shrink"
        />
      )}
      <Icon name="chevron-forward" size={16} colour="muted" />
    </Touchable>
  );
}
