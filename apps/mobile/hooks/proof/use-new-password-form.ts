import { newPasswordField, PASSWORD_RULES, shape, stringField } from '@wallet/contract';
import { useWatch } from 'react-hook-form';
import { ref } from 'yup';

import { tickRules } from '@/lib/secret-rules';

import { useDraftForm } from './use-draft-form';
import type { ProofFlow } from './use-proof-flow';

const schema = shape({
  newPassword: newPasswordField().required(),
  repeated: stringField().oneOf([ref('newPassword')], 'password_differs'),
});

export function useNewPasswordForm(flow: ProofFlow) {
  const form = useDraftForm('newPassword', schema);
  const typed = useWatch({ control: form.control, name: 'newPassword' });
  return {
    form,
    rules: tickRules(PASSWORD_RULES, typed),
    submit: form.submit(({ newPassword }) => flow.answer({ newPassword })),
  };
}
