import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { TextField } from '@/components/shared/TextField';
import { useEmailForm } from '@/hooks/proof/use-email-form';

import { StepPage, type StepProps } from './StepPage';

export function EmailStep({ flow }: StepProps) {
  const { t } = useTranslation();
  const { form, domains, finishWith, submit } = useEmailForm(flow);
  const words = t(`membership.email.${flow.purpose === 'join' ? 'first' : 'another'}`, {
    returnObjects: true,
  });
  return (
    <StepPage
      yieldsFocus
      flow={flow}
      heading={words.heading}
      lead={t('membership.email.lead')}
      footer={<Button label={words.submit} busy={form.submitting} onPress={submit} />}>
      <TextField
        autoFocus
        control={form.control}
        name="email"
        label={t('membership.email.label')}
        hint={t('membership.email.hint')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        blurOnSubmit={false}
        onSubmitEditing={submit}
      />
      <View className="flex-row flex-wrap gap-2">
        {domains.map((domain) => (
          <Button
            key={domain}
            compact
            variant="secondary"
            label={`@${domain}`}
            onPress={() => finishWith(domain)}
          />
        ))}
      </View>
      <Banner tone="danger" message={form.formError} />
    </StepPage>
  );
}
