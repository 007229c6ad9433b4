import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { useLostPhoneLock } from '@/hooks/membership/use-login-form';

import { LoginFields } from './LoginFields';
import { OtherWaysToLock } from './OtherWaysToLock';
import { Prompt } from './Prompt';
import { ResultPage } from './ResultPage';

/** Locks a wallet from any phone. The password comes first, as a code would go to the lost SIM. */
export function LostPhoneScreen() {
  const { t } = useTranslation();
  const { login, locked } = useLostPhoneLock();
  const { title, done } = t('membership.acts.lock', { returnObjects: true });
  if (locked) {
    return <ResultPage title={title} {...done} onDone={() => router.dismissTo('/welcome')} />;
  }
  return (
    <Screen
      title={title}
      footer={
        <Button
          icon="lock-closed"
          label={t('membership.lostPhone.lock')}
          busy={login.form.submitting}
          onPress={login.submit}
        />
      }>
      <Prompt heading={t('membership.lostPhone.heading')} lead={t('membership.lostPhone.lead')} />
      <LoginFields {...login} />
      <OtherWaysToLock />
    </Screen>
  );
}
