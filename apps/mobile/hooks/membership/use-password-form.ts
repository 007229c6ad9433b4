import { passwordField, shape } from '@wallet/contract';
import { useTranslation } from 'react-i18next';

import { useCheckedForm } from '@/hooks/shared/use-checked-form';

import { usePasswordTry } from './use-password-try';

const schema = shape({ password: passwordField().required() });

/** Asks someone who is already known for their present password. */
export function usePasswordForm(act: (password: string) => Promise<unknown>) {
  const { t } = useTranslation();
  const form = useCheckedForm(schema, { password: '' });
  const { waitUntil, heed } = usePasswordTry((why) =>
    form.setError('password', { message: t(`membership.password.${why}`) }, { shouldFocus: true })
  );
  return { form, waitUntil, submit: form.submit(({ password }) => act(password).catch(heed)) };
}
