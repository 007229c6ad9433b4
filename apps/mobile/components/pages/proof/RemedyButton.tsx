import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { SupportButton } from '@/components/shared/SupportButton';
import { explain } from '@/lib/explain';
import { leaveProofFor, switchProof } from '@/lib/proof-navigation';
import type { Stop } from '@/lib/proof-steps';

import type { StepProps } from './StepPage';
import type { Remedy } from './stops';

function RetryButton({ retry }: Stop) {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: retry });
  return (
    <>
      <Banner tone="danger" message={error && explain(error)} />
      {/* A retry that got anywhere would have replaced this page. */}
      {isSuccess && <Banner tone="danger" message={t('membership.stillDown')} />}
      <Button label={t('membership.remedies.retry')} busy={isPending} onPress={mutate} />
    </>
  );
}

interface RemedyButtonProps extends StepProps {
  stop: Stop;
  remedy: Remedy;
  variant: 'main' | 'outline';
}

export function RemedyButton({ flow, stop, remedy, variant }: RemedyButtonProps) {
  const { t } = useTranslation();
  if (remedy === 'retry') return <RetryButton {...stop} />;
  if (remedy === 'support') return <SupportButton variant={variant} />;

  const take = () => {
    if (remedy === 'edit' || remedy === 'back') flow.back();
    else if (remedy === 'logIn') leaveProofFor('/login');
    else switchProof(remedy);
  };
  return <Button variant={variant} label={t(`membership.remedies.${remedy}`)} onPress={take} />;
}
