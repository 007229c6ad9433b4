import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const GROUNDS = { plain: '', raised: 'bg-surface', main: 'bg-action' };

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof GROUNDS;
  disabled?: boolean;
  /** Marks that something new waits behind it. Say so in the label too. */
  dot?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
  dot,
}: IconButtonProps) {
  const ground = disabled && variant !== 'plain' ? 'bg-inactive' : GROUNDS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${ground}`}>
      <Icon name={icon} size={22} colour={disabled ? 'muted' : 'ink'} />
      {dot && <View className="absolute right-2 top-2 h-2 w-2 rounded-full bg-accent" />}
    </Touchable>
  );
}
