import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be pressed: a button by default, 44 points or more, and dimmed while held. */
export function Touchable({ className = '', ...pressable }: PressableProps) {
  return (
    <Pressable
      role="button"
      {...pressable}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
    />
  );
}
