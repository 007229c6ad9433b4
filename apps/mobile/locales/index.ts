import { formatWon, type Language } from '@wallet/contract';
import { createInstance } from 'i18next';

import { DATE_STYLES } from './dates';
import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ko };
  }
}

/** Texts may format their values: `{{max, won}}`, or a style of `DATE_STYLES` in Seoul's time. */
export function createTranslator(language: Language) {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { ko: { translation: ko }, en: { translation: en } },
    initAsync: false,
    // React shows every string as text, so escaping here would only show the escapes.
    interpolation: { escapeValue: false },
  });

  const { formatter } = translator.services;
  formatter?.add('won', (amount: number, shownIn) =>
    formatWon(amount, shownIn === 'ko' ? 'ko' : 'en')
  );
  for (const [name, style] of Object.entries(DATE_STYLES)) {
    const inSeoul = { ...style, timeZone: 'Asia/Seoul' };
    const formats: Record<string, Intl.DateTimeFormat> = {};
    formatter?.add(name, (instant: string | Date, shownIn = language) =>
      (formats[shownIn] ??= new Intl.DateTimeFormat(shownIn, inSeoul)).format(new Date(instant))
    );
  }
  return translator;
}
