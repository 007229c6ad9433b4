import { isTypedInHangul } from '@wallet/contract';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextBox, type TextBoxProps } from '@/components/shared/TextBox';
import { useBoundInput, type Binding } from '@/hooks/shared/use-bound-input';
import { useCaptureGuard } from '@/hooks/shared/use-capture-guard';

interface PasswordFieldProps<Typed extends FieldValues, Checked>
  extends Binding<Typed, Checked>, Partial<TextBoxProps> {}

/** Hidden text does not show that the keyboard is in Hangul, so this says so at the first letter. */
export function PasswordField<Typed extends FieldValues, Checked>({
  control,
  name,
  ...box
}: PasswordFieldProps<Typed, Checked>) {
  const { t } = useTranslation();
  const input = useBoundInput({ control, name });
  useCaptureGuard();
  return (
    <TextBox
      secureTextEntry
      label={t('membership.password.label')}
      icon="lock-closed-outline"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      blurOnSubmit={false}
      {...box}
      {...input}
      error={isTypedInHangul(input.value) ? t('reasons.password_hangul') : input.error}
    />
  );
}
