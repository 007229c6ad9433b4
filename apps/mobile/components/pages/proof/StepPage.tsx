import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Prompt, type PromptProps } from '@/components/pages/membership/Prompt';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Screen } from '@/components/shared/Screen';
import type { ProofFlow } from '@/hooks/proof/use-proof-flow';

export interface StepProps {
  flow: ProofFlow;
}

interface StepPageProps extends StepProps, PromptProps {
  /** Above the heading. */
  badge?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every step: the act's title, how far along it is, and the question. */
export function StepPage({ flow, badge, footer, children, ...prompt }: StepPageProps) {
  const { t } = useTranslation();
  const { purpose, progress, restartedBy } = flow;
  const cause = restartedBy?.cause === 'wrong_codes' ? 'wrongCodes' : 'expired';
  return (
    <Screen title={t(`membership.acts.${purpose}.title`)} onBack={flow.back} footer={footer}>
      {progress && (
        <View className="-mt-2 flex-row items-center gap-3">
          <View className="flex-1">
            <ProgressBar
              label={t('membership.progress', progress)}
              value={progress.place}
              max={progress.total}
            />
          </View>
          <AppText aria-hidden figures weight="semibold" colour="brand">
            {progress.place}/{progress.total}
          </AppText>
        </View>
      )}
      <Banner tone="danger" message={restartedBy && t(`membership.restarted.${cause}`)} />
      {badge}
      <Prompt {...prompt} />
      {/* Named by the question, which is thus spoken when a field in it takes the focus. */}
      <View role="group" aria-label={prompt.heading} className="grow gap-4">
        {children}
      </View>
    </Screen>
  );
}
