import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView, LoadingView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';

import type { StepProps } from './StepPage';

/** A signed-in member's change needs no details, so this only fetches its first question. */
export function OpeningStep({ flow }: StepProps) {
  const { t } = useTranslation();
  const { mutate: begin, error } = useMutation({ mutationFn: flow.begin });
  useEffect(() => begin(), [begin]);
  return (
    <Screen title={t(`membership.acts.${flow.purpose}.title`)}>
      {error ? <ErrorView error={error} onRetry={begin} /> : <LoadingView />}
    </Screen>
  );
}
