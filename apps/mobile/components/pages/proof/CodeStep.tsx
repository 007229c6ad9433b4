import { formatPhone } from '@wallet/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { TextBox } from '@/components/shared/TextBox';
import { useCodeEntry } from '@/hooks/proof/use-code-entry';
import { flash } from '@/lib/flash';
import { timerText } from '@/lib/format';

import { StepPage, type StepProps } from './StepPage';

export function CodeStep({ flow }: StepProps) {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const code = useCodeEntry(flow, () => {
    flash(t('membership.code.resent'));
    field.current?.focus();
  });
  const whose = flow.step === 'guardianCode' ? 'guardian' : 'applicant';
  const phone = flow[whose]?.phone;
  const resend = {
    label: t('membership.code.resend'),
    busy: code.resending,
    onPress: code.resend,
    ...(code.resendInSeconds > 0 && {
      label: t('membership.code.resendIn', { seconds: code.resendInSeconds }),
      disabled: true,
    }),
  };
  const check = { label: t('common.next'), busy: code.checking, onPress: code.submit };

  return (
    <StepPage
      yieldsFocus
      flow={flow}
      badge={
        <Chip
          tone="positive"
          icon="shield-checkmark"
          label={t(`membership.code.${whose}.matched`)}
          className="-mb-1 self-start"
        />
      }
      heading={t(`membership.code.${whose}.heading`)}
      lead={phone && t(`membership.code.${whose}.lead`, { phone: formatPhone(phone) })}
      footer={<Button {...(code.expired ? resend : check)} />}>
      <TextBox
        autoFocus
        ref={field}
        label={t('membership.code.label')}
        hint={t('membership.code.hint')}
        error={code.expired ? t('refusals.code_expired') : code.error}
        icon="chatbox-ellipses-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        blurOnSubmit={false}
        value={code.typed}
        onChangeText={code.edit}
        onSubmitEditing={code.submit}
        trailing={
          <AppText figures role="timer" variant="row" colour={code.expired ? 'danger' : 'brand'}>
            {timerText(code.secondsLeft)}
          </AppText>
        }
      />
      {code.undelivered && (
        <Banner tone="danger" {...t('membership.code.undelivered', { returnObjects: true })} />
      )}
      <Banner tone="danger" message={code.resendError} />
      <View className="flex-row flex-wrap gap-2">
        {!code.expired && <Button compact variant="outline" className="shrink grow" {...resend} />}
        <Button
          compact
          variant="outline"
          label={t('membership.code.changeNumber')}
          onPress={flow.back}
          className="shrink grow"
        />
      </View>
    </StepPage>
  );
}
