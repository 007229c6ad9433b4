import {
  CONSENT_VERSION,
  nameField,
  parseBirthDate,
  phoneField,
  PROOF_TABLE,
  shape,
  typedBirthDateField,
} from '@wallet/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useDrafts } from '@/lib/proof-drafts';
import { isRefusal } from '@/lib/refusal';

import { useDraftForm } from './use-draft-form';
import type { ProofFlow } from './use-proof-flow';

const person = {
  name: nameField().required(),
  birthDate: typedBirthDateField().required(),
  phone: phoneField().required(),
};
const onSameLine = shape(person);
const onNewLine = shape({ ...person, formerPhone: phoneField().required() });

const guardianFieldOf = (error: unknown) =>
  (['birthDate', 'phone'] as const).find(
    (field) => isRefusal(error) && error.problem.field === `guardian.${field}`
  );

/** The details that go to the carrier, the person's own or their guardian's, and the consent. */
export function usePersonForm(flow: ProofFlow, step: 'identity' | 'guardian') {
  const newLine = step === 'identity' ? PROOF_TABLE[flow.purpose].newLine : undefined;
  const [saysMoved, setSaysMoved] = useState(useDrafts.getState()[step].formerPhone !== '');
  const moved = newLine === 'required' || (newLine === 'optional' && saysMoved);
  const [terms, setTerms] = useState<'hidden' | 'reading' | 'asking'>('hidden');

  const form = useDraftForm(step, moved ? onNewLine : onSameLine);
  const [typedDate, given] = useWatch({ control: form.control, name: ['birthDate', 'consent'] });
  const birthDate = parseBirthDate(typedDate);

  const submit = form.submit(async (details) => {
    // The tick may be under the keyboard, so ask for it rather than send the person to find it.
    if (!form.getValues('consent')) return setTerms('asking');
    const check = step === 'identity' ? flow.identify : flow.nameGuardian;
    await check({ ...details, consentVersion: CONSENT_VERSION }).catch((error: unknown) =>
      form.showError(error, guardianFieldOf(error))
    );
  });

  function toggleMoved() {
    form.setValue('formerPhone', '');
    setSaysMoved(!saysMoved);
  }

  return {
    form,
    submit,
    /** Whether the wallet is to move here from a former number. */
    moved,
    toggleMoved: newLine === 'optional' ? toggleMoved : undefined,
    readBirthDate: birthDate.ok ? birthDate.value : undefined,
    consent: {
      given,
      toggle: () => form.setValue('consent', !given),
      shown: terms !== 'hidden',
      show: () => setTerms('reading'),
      hide: () => setTerms('hidden'),
      agree() {
        form.setValue('consent', true);
        setTerms('hidden');
        if (terms === 'asking') submit();
      },
    },
  };
}

export type PersonForm = ReturnType<typeof usePersonForm>;
