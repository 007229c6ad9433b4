import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PointList } from '@/components/pages/membership/PointList';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { SupportButton } from '@/components/shared/SupportButton';
import { explain } from '@/lib/explain';

import { StepPage, type StepProps } from './StepPage';

function PermitBriefing({ flow }: StepProps) {
  const { t } = useTranslation();
  const words = t('membership.briefings.permit', { returnObjects: true });
  return (
    <StepPage
      flow={flow}
      heading={words.heading}
      lead={words.lead}
      footer={<SupportButton variant="main" />}>
      <PointList
        points={[
          { icon: 'call-outline', ...words.call },
          { icon: 'hourglass-outline', ...words.wait },
          { icon: 'key-outline', ...words.reset },
        ]}
      />
      <Button
        variant="outline"
        label={words.proceed}
        onPress={flow.begin}
        className="-mb-6 mt-auto"
      />
    </StepPage>
  );
}

function ClosingBriefing({ flow }: StepProps) {
  const { t } = useTranslation();
  const words = t('membership.briefings.closing', { returnObjects: true });
  const { mutate: begin, isPending, error } = useMutation({ mutationFn: flow.begin });
  return (
    <StepPage
      flow={flow}
      heading={words.heading}
      lead={words.lead}
      footer={
        <>
          <Banner tone="danger" message={error && explain(error)} />
          <Button variant="destructive" label={words.proceed} busy={isPending} onPress={begin} />
        </>
      }>
      <PointList
        points={[
          { icon: 'wallet-outline', ...words.empty },
          { icon: 'chatbubbles-outline', ...words.stops },
          { icon: 'document-text-outline', ...words.records },
        ]}
      />
    </StepPage>
  );
}

export const BriefingStep = ({ flow }: StepProps) =>
  flow.purpose === 'close' ? <ClosingBriefing flow={flow} /> : <PermitBriefing flow={flow} />;
