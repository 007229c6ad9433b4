import { LANGUAGES, type Language } from '@wallet/contract';
import { getLocales } from 'expo-localization';
import { initReactI18next } from 'react-i18next';

import { createTranslator } from '@/locales';

const spoken = getLocales().flatMap(({ languageCode }) =>
  LANGUAGES.filter((language) => language === languageCode)
);

/** Starts in the phone's language. A member's own choice comes from the server once signed in. */
export const i18n = createTranslator(spoken[0] ?? 'en');
initReactI18next.init(i18n);

export const currentLanguage = (): Language => (i18n.language === 'ko' ? 'ko' : 'en');

export const showLanguage = (language: Language): void => void i18n.changeLanguage(language);
