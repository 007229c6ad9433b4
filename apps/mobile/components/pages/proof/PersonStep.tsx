import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { PhoneField, TextField } from '@/components/shared/TextField';
import { usePersonForm } from '@/hooks/proof/use-person-form';
import { isLinePurpose } from '@/lib/proof-steps';

import { Consent } from './Consent';
import { StepPage, type StepProps } from './StepPage';
import { Tick } from './Tick';

/** The own-name check, of the person themselves or of a child's guardian. */
export function PersonStep({ flow }: StepProps) {
  const { t } = useTranslation();
  const { step, purpose } = flow;
  const subject = step === 'identity' && isLinePurpose(purpose) ? purpose : 'guardian';
  const own = subject !== 'guardian';
  const { form, submit, moved, toggleMoved, readBirthDate, consent } = usePersonForm(
    flow,
    own ? 'identity' : 'guardian'
  );
  return (
    <StepPage
      flow={flow}
      {...t(`membership.person.prompts.${subject}`, { returnObjects: true })}
      footer={
        <>
          <Banner tone="danger" message={form.formError} />
          <Button label={t('common.next')} busy={form.submitting} onPress={submit} />
        </>
      }>
      <TextField
        control={form.control}
        name="name"
        label={t(
          subject === 'change_name' ? 'membership.person.newName' : 'membership.person.name'
        )}
        hint={t('membership.person.nameHint')}
        icon="person-outline"
        autoComplete={own ? 'name' : 'off'}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('birthDate')}
      />
      <TextField
        control={form.control}
        name="birthDate"
        label={t('membership.person.birthDate')}
        hint={t('membership.person.birthDateHint')}
        confirmation={readBirthDate && t('membership.person.bornOn', { date: readBirthDate })}
        icon="calendar-outline"
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneField
        control={form.control}
        name="phone"
        label={t(moved ? 'membership.person.newPhone' : 'membership.person.phone')}
        autoComplete={own ? 'tel' : 'off'}
        enterKeyHint={moved ? 'next' : 'go'}
        blurOnSubmit={false}
        onSubmitEditing={moved ? () => form.setFocus('formerPhone') : submit}
      />
      {toggleMoved && (
        <Tick label={t('membership.person.moved')} checked={moved} onToggle={toggleMoved} />
      )}
      {moved && (
        <PhoneField
          control={form.control}
          name="formerPhone"
          label={t('membership.person.formerPhone')}
          enterKeyHint="go"
          blurOnSubmit={false}
          onSubmitEditing={submit}
        />
      )}
      <Consent {...consent} />
    </StepPage>
  );
}
