import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SessionEndedBanner } from '@/components/pages/shell/SessionEndedBanner';
import { AppText } from '@/components/shared/AppText';
import { BrandMark } from '@/components/shared/BrandMark';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { openProof } from '@/lib/proof-navigation';

import { LanguageSwitch } from './LanguageSwitch';
import { PointList } from './PointList';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { open, chat, pay } = t('membership.welcome.points', { returnObjects: true });
  return (
    <Screen
      footer={
        <>
          <Button label={t('membership.welcome.join')} onPress={() => openProof('join')} />
          <Button
            variant="outline"
            label={t('membership.login.title')}
            onPress={() => router.push('/login')}
          />
        </>
      }>
      <View className="gap-4 pt-2">
        <LanguageSwitch />
        <SessionEndedBanner />
      </View>
      <View className="grow items-center justify-center gap-2 py-2">
        <BrandMark />
        <AppText variant="amount" heading={1} className="pt-2">
          {t('common.appName')}
        </AppText>
        <AppText variant="lead" colour="muted" className="text-center">
          {t('membership.welcome.tagline')}
        </AppText>
      </View>
      <PointList
        points={[
          { icon: 'phone-portrait-outline', ...open },
          { icon: 'chatbubble-ellipses-outline', ...chat },
          { icon: 'barcode-outline', ...pay },
        ]}
      />
      <Button
        compact
        variant="link"
        icon="lock-closed-outline"
        label={t('membership.welcome.lostPhone')}
        onPress={() => router.push('/lost-phone')}
        className="-mb-5 -mt-1"
      />
    </Screen>
  );
}
