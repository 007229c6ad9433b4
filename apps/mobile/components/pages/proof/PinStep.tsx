import { useTranslation } from 'react-i18next';

import { PinPad } from '@/components/shared/PinPad';

import { ForgotLink } from './ForgotLink';
import { StepPage, type StepProps } from './StepPage';

export function PinStep({ flow }: StepProps) {
  const { t } = useTranslation();
  return (
    <StepPage
      flow={flow}
      heading={t('membership.pin.heading')}
      lead={t(flow.purpose === 'close' ? 'membership.pin.closingLead' : 'membership.pin.lead')}>
      <PinPad label={t('membership.pin.label')} onComplete={(pin) => flow.answer({ pin })}>
        <ForgotLink flow={flow} secret="pin" />
      </PinPad>
    </StepPage>
  );
}
