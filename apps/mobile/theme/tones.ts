import palette from './palette.json';

export { palette };

export type Colour = keyof typeof palette;

/** A meaning, as a colour for text and icons on the wash behind them. Each pair passes WCAG AA. */
export const TONES = {
  neutral: { ink: 'muted', wash: 'bg-line' },
  brand: { ink: 'brand', wash: 'bg-brandWash' },
  accent: { ink: 'accent', wash: 'bg-accentWash' },
  positive: { ink: 'positive', wash: 'bg-positiveWash' },
  caution: { ink: 'caution', wash: 'bg-cautionWash' },
  danger: { ink: 'danger', wash: 'bg-dangerWash' },
} as const satisfies Record<string, { ink: Colour; wash: string }>;

export type Tone = keyof typeof TONES;

/** In a wide window the app and its sheets keep a phone's width. */
export const COLUMN = 'w-full max-w-[480px] flex-1 self-center';
