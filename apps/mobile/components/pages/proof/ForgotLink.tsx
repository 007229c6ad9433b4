import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { switchProof } from '@/lib/proof-navigation';
import { purposeAfterForgetting } from '@/lib/proof-steps';

import type { StepProps } from './StepPage';

interface ForgotLinkProps extends StepProps {
  secret: 'password' | 'pin';
}

/** No question is a dead end: this turns to the act that does without the secret. */
export function ForgotLink({ flow, secret }: ForgotLinkProps) {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="link"
      label={t(`membership.${secret}.forgot`)}
      onPress={() => switchProof(purposeAfterForgetting(secret, flow.purpose))}
      className="max-w-full self-center"
    />
  );
}
