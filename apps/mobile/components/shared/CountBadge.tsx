import { View } from 'react-native';

import { AppText } from './AppText';

const LARGEST_SHOWN = 99;

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** Hidden from screen readers: put the count in the label of whatever it sits on. */
export function CountBadge({ count, className = '' }: CountBadgeProps) {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={`min-w-5 items-center rounded-full bg-action px-1.5 py-0.5 ${className}`}>
      <AppText variant="tiny" weight="bold" colour="ink" numberOfLines={1}>
        {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
      </AppText>
    </View>
  );
}
