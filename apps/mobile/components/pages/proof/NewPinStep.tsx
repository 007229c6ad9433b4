import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { PinPad } from '@/components/shared/PinPad';
import { useNewPin } from '@/hooks/proof/use-new-pin';

import { RuleList } from './RuleList';
import { StepPage, type StepProps } from './StepPage';

export function NewPinStep({ flow }: StepProps) {
  const { t } = useTranslation();
  const { repeating, rules, error, edit, complete } = useNewPin(flow);
  const isChosen = flow.ticket?.next !== 'newPin';
  return (
    <StepPage
      flow={flow}
      heading={t(`membership.newPin.${flow.purpose === 'join' ? 'first' : 'another'}`)}
      lead={t('membership.newPin.lead')}
      footer={
        isChosen && (
          <Button variant="secondary" label={t('membership.newPin.keep')} onPress={flow.resume} />
        )
      }>
      <PinPad
        label={t(repeating ? 'membership.newPin.repeat' : 'membership.newPin.label')}
        error={error}
        onEdit={edit}
        onComplete={complete}>
        <RuleList centred rules={rules} />
      </PinPad>
    </StepPage>
  );
}
