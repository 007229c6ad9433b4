import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/pages/membership/PasswordField';
import { PasswordWait } from '@/components/pages/membership/PasswordWait';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { usePasswordForm } from '@/hooks/membership/use-password-form';

import { ForgotLink } from './ForgotLink';
import { StepPage, type StepProps } from './StepPage';

export function PasswordStep({ flow }: StepProps) {
  const { t } = useTranslation();
  const { form, waitUntil, submit } = usePasswordForm((password) => flow.answer({ password }));
  return (
    <StepPage
      yieldsFocus
      flow={flow}
      heading={t('membership.password.heading')}
      lead={t('membership.password.lead')}
      footer={<Button label={t('common.next')} busy={form.submitting} onPress={submit} />}>
      <PasswordField autoFocus control={form.control} name="password" onSubmitEditing={submit} />
      <PasswordWait until={waitUntil} />
      <Banner tone="danger" message={form.formError} />
      <ForgotLink flow={flow} secret="password" />
    </StepPage>
  );
}
