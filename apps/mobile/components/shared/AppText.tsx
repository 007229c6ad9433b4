import { Text, type TextProps } from 'react-native';

import { palette, type Colour } from '@/theme/tones';

const VARIANTS = {
  caption: { size: 'text-xs', weight: 'regular', colour: 'muted' },
  body: { size: 'text-sm', weight: 'regular', colour: 'ink' },
  lead: { size: 'text-base', weight: 'regular', colour: 'ink' },
  row: { size: 'text-base', weight: 'semibold', colour: 'ink' },
  title: { size: 'text-xl', weight: 'bold', colour: 'ink' },
  headline: { size: 'text-2xl', weight: 'bold', colour: 'ink' },
  tiny: {
    size: 'text-xs web:text-[length:min(0.75rem,18px)] web:leading-[calc(4/3)]',
    weight: 'regular',
    colour: 'muted',
  },
  screenTitle: {
    size: 'text-xl web:text-[length:min(1.25rem,28px)] web:leading-[1.4]',
    weight: 'bold',
    colour: 'ink',
  },
  sum: {
    size: 'text-2xl web:text-[length:min(1.5rem,30px)] web:leading-[calc(4/3)]',
    weight: 'bold',
    colour: 'brand',
  },
  amount: { size: 'text-[36px] leading-[44px]', weight: 'bold', colour: 'brand' },
} as const;

/**
 * Where large text stops growing: digits would break across lines, and the bars that never scroll
 * away would fill the screen. A browser ignores this, so the sizes above repeat it.
 */
const MAX_SCALES: Partial<Record<keyof typeof VARIANTS, number>> = {
  tiny: 1.5,
  screenTitle: 1.4,
  sum: 1.25,
  amount: 1,
};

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
      maxFontSizeMultiplier={MAX_SCALES[variant]}
      lineBreakStrategyIOS="hangul-word"
      {...text}
      className={`max-w-full font-sans ${VARIANTS[variant].size} ${WEIGHTS[weight]} ${className}`}
      style={[{ color: palette[colour] }, figures && { fontVariant: ['tabular-nums'] }, style]}
    />
  );
}
