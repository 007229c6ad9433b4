import { Text, type TextProps } from 'react-native';

import { palette, type Colour } from '@/theme/tones';

const VARIANTS = {
  caption: { size: 'text-xs', weight: 'regular', colour: 'muted' },
  body: { size: 'text-sm', weight: 'regular', colour: 'ink' },
  lead: { size: 'text-base', weight: 'regular', colour: 'ink' },
  row: { size: 'text-base', weight: 'semibold', colour: 'ink' },
  title: { size: 'text-xl', weight: 'bold', colour: 'ink' },
  headline: { size: 'text-2xl', weight: 'bold', colour: 'ink' },
  // Larger already than body text at 200%, and if it grew too its digits would break across lines.
  amount: { size: 'text-[36px] leading-[44px]', weight: 'bold', colour: 'brand' },
} as const;

const WEIGHTS = { regular: 'font-normal', semibold: 'font-semibold', bold: 'font-bold' };

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  colour?: Colour;
  weight?: keyof typeof WEIGHTS;
  /** Makes it a heading of this level. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
  /** Digits of equal width, for columns of amounts and for timers. */
  figures?: boolean;
}

/** All text. Size, weight and colour come from props; `className` is for layout. */
export function AppText({
  variant = 'body',
  colour = VARIANTS[variant].colour,
  weight = VARIANTS[variant].weight,
  heading,
  figures = variant === 'amount',
  className = '',
  style,
  ...text
}: AppTextProps) {
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      allowFontScaling={variant !== 'amount'}
      lineBreakStrategyIOS="hangul-word"
      {...text}
      className={`max-w-full font-sans ${VARIANTS[variant].size} ${WEIGHTS[weight]} ${className}`}
      style={[{ color: palette[colour] }, figures && { fontVariant: ['tabular-nums'] }, style]}
    />
  );
}
