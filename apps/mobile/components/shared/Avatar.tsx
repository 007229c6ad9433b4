import { View } from 'react-native';

import { TONES, type Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { IconCircle } from './Icon';

interface AvatarProps {
  /** Masked or not. Without a letter in it, as for a phone number, an icon stands in. */
  name?: string | null;
  tone?: Tone;
  size?: number;
}

const firstLetters = (name: string) =>
  name
    .split(' ')
    .flatMap((word) => /^\p{L}\p{M}*/u.exec(word) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

export function Avatar({ name, tone = 'accent', size = 40 }: AvatarProps) {
  const letters = firstLetters(name ?? '');
  if (!letters) return <IconCircle name="person-outline" tone={tone} size={size} />;
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${TONES[tone].wash}`}
      style={{ width: size, height: size }}>
      <AppText
        weight="bold"
        colour={TONES[tone].ink}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size }}>
        {letters}
      </AppText>
    </View>
  );
}
