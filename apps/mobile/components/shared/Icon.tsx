import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { palette, TONES, type Colour, type Tone } from '@/theme/tones';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** Always decoration: the meaning is in the text or label beside it. */
export function Icon({ name, size = 20, colour = 'ink' }: IconProps) {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={palette[colour]} />
    </View>
  );
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  /** A rounded square, for things rather than people and actions. */
  tile?: boolean;
}

export function IconCircle({ name, tone = 'brand', size = 40, tile }: IconCircleProps) {
  return (
    <View
      className={`items-center justify-center ${tile ? 'rounded-control' : 'rounded-full'} ${TONES[tone].wash}`}
      style={{ width: size, height: size }}>
      <Icon name={name} size={size / 2} colour={TONES[tone].ink} />
    </View>
  );
}
