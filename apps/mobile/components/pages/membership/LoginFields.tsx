import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/shared/Banner';
import { PhoneField } from '@/components/shared/TextField';
import type { LoginForm } from '@/hooks/membership/use-login-form';

import { PasswordField } from './PasswordField';
import { PasswordWait } from './PasswordWait';

/** The number and password, marked up so that a password manager fills both. */
export function LoginFields({ form, waitUntil, submit }: LoginForm) {
  const { t } = useTranslation();
  return (
    <View role="form" className="gap-4">
      <PhoneField
        control={form.control}
        name="phone"
        label={t('membership.person.phone')}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={submit} />
      <PasswordWait until={waitUntil} />
      <Banner tone="danger" message={form.formError} />
    </View>
  );
}
