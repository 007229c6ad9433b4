import { LANGUAGES } from '@wallet/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { showLanguage } from '@/lib/i18n';

/** Each language under its own name, so that anyone can find theirs. Joining saves the choice. */
export function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('more.language')}
      className="flex-row self-end rounded-full bg-surface shadow-card">
      {LANGUAGES.map((language) => {
        const chosen = language === i18n.language;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={chosen}
            onPress={() => showLanguage(language)}
            className={`justify-center rounded-full px-4 ${chosen ? 'bg-brand' : ''}`}>
            <AppText weight="semibold" colour={chosen ? 'surface' : 'muted'}>
              {t('more.languageName', { lng: language })}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
