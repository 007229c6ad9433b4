import { groupDigits } from './money';

export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const formatWon = (amount: number, language: Language): string =>
  language === 'ko' ? `${groupDigits(amount)}원` : `₩${groupDigits(amount)}`;
