import { Image } from 'react-native';

interface BrandMarkProps {
  size?: number;
}

/** The app's icon: a ssamji, the drawstring pouch that Koreans once kept their coins in. */
export function BrandMark({ size = 88 }: BrandMarkProps) {
  return (
    <Image
      aria-hidden
      source={require('@/assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
