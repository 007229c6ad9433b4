import { useTranslation } from 'react-i18next';

import { SessionEndedBanner } from '@/components/pages/shell/SessionEndedBanner';
import { AppText } from '@/components/shared/AppText';
import { BrandMark } from '@/components/shared/BrandMark';
import { Screen } from '@/components/shared/Screen';

export default function Welcome() {
  const { t } = useTranslation();
  return (
    <Screen>
      <SessionEndedBanner />
      <BrandMark />
      <AppText variant="headline" heading={1}>
        {t('common.appName')}
      </AppText>
    </Screen>
  );
}
