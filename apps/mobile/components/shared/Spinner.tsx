import { ActivityIndicator } from 'react-native';

import { palette, type Colour } from '@/theme/tones';

interface SpinnerProps {
  /** Leave it out when text beside the spinner says what is happening. */
  label?: string;
  size?: 'small' | 'large';
  colour?: Colour;
}

export function Spinner({ label, size, colour = 'brand' }: SpinnerProps) {
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={!label}
      size={size}
      color={palette[colour]}
    />
  );
}
