import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SessionEndedBanner } from '@/components/pages/shell/SessionEndedBanner';
import { AppText } from '@/components/shared/AppText';
import { BrandMark } from '@/components/shared/BrandMark';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { useLogIn } from '@/hooks/membership/use-login-form';
import { openProof } from '@/lib/proof-navigation';

import { LoginFields } from './LoginFields';

export function LogInScreen() {
  const { t } = useTranslation();
  const login = useLogIn();
  return (
    <Screen
      title={t('membership.login.title')}
      footer={
        <Button
          label={t('membership.login.title')}
          busy={login.form.submitting}
          onPress={login.submit}
        />
      }>
      <SessionEndedBanner />
      <View className="items-center gap-3 py-4">
        <BrandMark size={64} />
        <AppText variant="title" className="text-center">
          {t('membership.login.greeting')}
        </AppText>
      </View>
      <LoginFields {...login} />
      <View className="-mx-3 -mt-2 flex-row flex-wrap justify-between">
        <Button
          compact
          variant="link"
          label={t('membership.password.forgot')}
          onPress={() => openProof('reset_password')}
          className="shrink"
        />
        <Button
          compact
          variant="quiet"
          label={t('membership.login.otherTrouble')}
          onPress={() => router.push('/help')}
          className="shrink"
        />
      </View>
    </Screen>
  );
}
