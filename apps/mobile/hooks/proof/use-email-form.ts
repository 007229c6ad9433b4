import { emailField, shape } from '@wallet/contract';
import { useWatch } from 'react-hook-form';

import { useDraftForm } from './use-draft-form';
import type { ProofFlow } from './use-proof-flow';

const COMMON_DOMAINS = ['naver.com', 'gmail.com', 'daum.net'];

const schema = shape({ email: emailField().required() });

export function useEmailForm(flow: ProofFlow) {
  const form = useDraftForm('email', schema);
  const [mailbox, begun = ''] = useWatch({ control: form.control, name: 'email' }).split('@');
  return {
    form,
    /** The endings that one tap would finish the address with. */
    domains: COMMON_DOMAINS.filter(
      (domain) => mailbox && domain !== begun && domain.startsWith(begun)
    ),
    finishWith(domain: string) {
      form.setValue('email', `${mailbox}@${domain}`, { shouldValidate: true });
      form.setFocus('email');
    },
    submit: form.submit(flow.answer),
  };
}
