import { View } from 'react-native';

import { TONES, type Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

/** A short status. It cannot be pressed. */
export function Chip({ label, tone = 'neutral', icon, className = '' }: ChipProps) {
  const { ink, wash } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-card px-2.5 py-1 ${wash} ${className}`}>
      {icon && <Icon name={icon} size={12} colour={ink} />}
      <AppText variant="caption" weight="semibold" colour={ink} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
