/** A main path runs on both, which covers each language and the narrowest and widest screens. */
export const PHONES = [
  { language: 'ko', viewport: { width: 430, height: 932 } },
  { language: 'en', viewport: { width: 320, height: 640 } },
] as const;
