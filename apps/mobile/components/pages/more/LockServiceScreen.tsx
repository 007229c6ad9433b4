import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/pages/membership/PasswordField';
import { PasswordWait } from '@/components/pages/membership/PasswordWait';
import { Prompt } from '@/components/pages/membership/Prompt';
import { OtherWaysToLock } from '@/components/pages/membership/OtherWaysToLock';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { useOwnLock } from '@/hooks/more/use-own-lock';

export function LockServiceScreen() {
  const { t } = useTranslation();
  const { form, waitUntil, submit } = useOwnLock();
  return (
    <Screen
      title={t('membership.acts.lock.title')}
      footer={
        <Button
          icon="lock-closed"
          label={t('membership.lostPhone.lock')}
          busy={form.submitting}
          onPress={submit}
        />
      }>
      <Prompt heading={t('more.lock.heading')} lead={t('more.lock.lead')} />
      <PasswordField control={form.control} name="password" onSubmitEditing={submit} />
      <PasswordWait until={waitUntil} />
      <Banner tone="danger" message={form.formError} />
      <Banner message={t('more.lock.toUnlock')} />
      <OtherWaysToLock />
    </Screen>
  );
}
