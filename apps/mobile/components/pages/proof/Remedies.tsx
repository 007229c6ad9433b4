import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { SupportButton } from '@/components/shared/SupportButton';
import { explain } from '@/lib/explain';
import { leaveProofFor, switchProof } from '@/lib/proof-navigation';
import type { Stop } from '@/lib/proof-steps';
import { useSession } from '@/lib/session';

import type { StepProps } from './StepPage';
import { STOPS, type Remedy } from './stops';

const FOR_GUESTS: Remedy[] = ['logIn', 'join'];

export interface StopProps extends StepProps {
  stop: Stop;
}

/** The buttons under a stop: each next step that is open to this person. */
export function Remedies({ flow, stop }: StopProps) {
  const { t } = useTranslation();
  const signedIn = useSession(({ token }) => Boolean(token));
  const retry = useMutation({ mutationFn: stop.retry });
  const remedies = STOPS[stop.name].remedies.filter(
    (remedy) => remedy !== flow.purpose && !(signedIn && FOR_GUESTS.includes(remedy))
  );

  function take(remedy: Exclude<Remedy, 'support'>) {
    if (remedy === 'edit' || remedy === 'back') flow.back();
    else if (remedy === 'retry') retry.mutate();
    else if (remedy === 'logIn') leaveProofFor('/login');
    else switchProof(remedy);
  }

  return (
    <>
      <Banner tone="danger" message={retry.error && explain(retry.error)} />
      {/* A retry that got anywhere would have replaced this page. */}
      {retry.isSuccess && <Banner tone="danger" message={t('membership.stillDown')} />}
      {remedies.map((remedy, place) => {
        const variant = place === 0 ? 'main' : 'outline';
        return remedy === 'support' ? (
          <SupportButton key={remedy} variant={variant} />
        ) : (
          <Button
            key={remedy}
            variant={variant}
            label={t(`membership.remedies.${remedy}`)}
            busy={retry.isPending}
            onPress={() => take(remedy)}
          />
        );
      })}
    </>
  );
}
