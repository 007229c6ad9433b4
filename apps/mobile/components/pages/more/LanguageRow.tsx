import { LANGUAGES } from '@wallet/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/shared/Banner';
import { Row } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { useLanguageChange } from '@/hooks/more/use-language-change';
import { explain } from '@/lib/explain';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const change = useLanguageChange(() => setChoosing(false));
  const choose = () => {
    change.reset();
    setChoosing(true);
  };
  return (
    <>
      <Row
        icon="language-outline"
        tone="accent"
        title={t('more.language')}
        caption={t('more.languageName')}
        onPress={choose}
      />
      <Sheet
        open={choosing}
        onClose={() => setChoosing(false)}
        busy={change.isPending}
        title={t('more.language')}
        message={t('more.languageUse')}>
        <View role="radiogroup" aria-label={t('more.language')} className="-mx-4">
          {LANGUAGES.map((language) => (
            <Row
              key={language}
              title={t('more.languageName', { lng: language })}
              selected={language === i18n.language}
              disabled={change.isPending}
              onPress={() => change.mutate(language)}
            />
          ))}
        </View>
        <Banner tone="danger" message={change.error && explain(change.error)} />
      </Sheet>
    </>
  );
}
