import { Pressable, type PressableProps } from 'react-native';

import { pressedBySpace } from '@/lib/page';

export interface TouchableProps extends PressableProps {
  onPress: () => void;
}

/** Anything that can be pressed: a button by default, 44 points or more, and dimmed while held. */
export function Touchable({ role = 'button', className = '', ...pressable }: TouchableProps) {
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && !pressable.disabled && pressedBySpace(pressable.onPress))}
      {...pressable}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
    />
  );
}
