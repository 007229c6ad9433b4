import { formatPhone, PASSWORD_LENGTH } from '@wallet/contract';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { PasswordField } from '@/components/pages/membership/PasswordField';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { useNewPasswordForm } from '@/hooks/proof/use-new-password-form';

import { RuleList } from './RuleList';
import { StepPage, type StepProps } from './StepPage';

/** Without these, iOS suggests a password with hyphens in it. */
const SUGGESTION_RULES = `minlength: ${PASSWORD_LENGTH.min}; maxlength: ${PASSWORD_LENGTH.max}; required: lower, upper; required: digit;`;

export function NewPasswordStep({ flow }: StepProps) {
  const { t } = useTranslation();
  const { form, rules, submit } = useNewPasswordForm(flow);
  const field = {
    control: form.control,
    autoComplete: 'new-password',
    passwordRules: SUGGESTION_RULES,
  } as const;
  return (
    <StepPage
      yieldsFocus
      flow={flow}
      heading={t(`membership.newPassword.${flow.purpose === 'join' ? 'first' : 'another'}`)}
      lead={t('membership.newPassword.lead')}
      footer={<Button label={t('common.next')} busy={form.submitting} onPress={submit} />}>
      <View role="form" className="gap-4">
        {/* Unseen: it tells a password manager which login to save the password under. */}
        {flow.applicant && (
          <TextInput
            aria-hidden
            tabIndex={-1}
            autoComplete="username"
            value={formatPhone(flow.applicant.phone)}
            className="absolute h-px w-px opacity-0"
          />
        )}
        <PasswordField
          {...field}
          autoFocus
          name="newPassword"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('repeated')}
        />
        <RuleList rules={rules} />
        <PasswordField
          {...field}
          name="repeated"
          label={t('membership.newPassword.repeat')}
          onSubmitEditing={submit}
        />
      </View>
      <Banner tone="danger" message={form.formError} />
    </StepPage>
  );
}
