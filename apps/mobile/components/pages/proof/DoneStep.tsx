import { useTranslation } from 'react-i18next';

import { ResultPage } from '@/components/pages/membership/ResultPage';
import { Banner } from '@/components/shared/Banner';
import { goBack } from '@/lib/navigation';
import { leaveProofFor } from '@/lib/proof-navigation';
import { useSignedIn } from '@/lib/session';

import type { StepProps } from './StepPage';

export function DoneStep({ flow: { purpose, ticket } }: StepProps) {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  // Joining ends on Home and closing on Welcome, with no page between.
  if (purpose === 'join' || purpose === 'close') return null;

  function leave() {
    if (!signedIn) leaveProofFor('/welcome');
    else if (ticket?.token) leaveProofFor('/');
    else goBack();
  }

  const { title, done } = t(`membership.acts.${purpose}`, { returnObjects: true });
  return (
    <ResultPage title={title} {...done} onDone={leave}>
      <Banner
        tone="caution"
        message={ticket?.pausedUntil && t('membership.paused', { until: ticket.pausedUntil })}
      />
    </ResultPage>
  );
}
