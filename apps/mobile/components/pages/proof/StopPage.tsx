import { CLOSE_BLOCKERS, type Problem } from '@wallet/contract';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PointList } from '@/components/pages/membership/PointList';
import { Prompt } from '@/components/pages/membership/Prompt';
import { Chip } from '@/components/shared/Chip';
import { Screen } from '@/components/shared/Screen';
import type { Stop } from '@/lib/proof-steps';
import { useSignedIn } from '@/lib/session';

import { RemedyButton } from './RemedyButton';
import type { StepProps } from './StepPage';
import { remediesFor, STOPS } from './stops';

const BLOCKER_ICONS = {
  balance: 'cash-outline',
  pending: 'hourglass-outline',
  coupon: 'ticket-outline',
} as const;

function MismatchAdvice({ triesLeft }: Problem) {
  const { t } = useTranslation();
  const { spelling, family, company } = t('membership.mismatchAdvice', { returnObjects: true });
  return (
    <>
      <Chip
        label={t('membership.checksLeft', { count: Number(triesLeft) })}
        className="-mt-2 self-center"
      />
      <PointList
        points={[
          { icon: 'text-outline', ...spelling },
          { icon: 'people-outline', ...family },
          { icon: 'business-outline', ...company },
        ]}
      />
    </>
  );
}

function ClosingBlockers({ blockers }: Problem) {
  const { t } = useTranslation();
  const words = t('membership.closeBlockers', { returnObjects: true });
  const found = CLOSE_BLOCKERS.filter((one) => Array.isArray(blockers) && blockers.includes(one));
  return <PointList points={found.map((one) => ({ icon: BLOCKER_ICONS[one], ...words[one] }))} />;
}

/** Rounded up, so that whoever comes back at the minute shown is not turned away. */
function waitEndOf({ until, opensAt = until }: Problem) {
  return typeof opensAt === 'string' && roundToNearestMinutes(opensAt, { roundingMethod: 'ceil' });
}

interface StopPageProps extends StepProps {
  stop: Stop;
}

/** Why the flow cannot go on as it is, and what to do about it. */
export function StopPage({ flow, stop }: StopPageProps) {
  const { t } = useTranslation();
  const { name, problem } = stop;
  const [likeliest = 'back', ...others] = remediesFor(name, flow.purpose, useSignedIn());
  return (
    <Screen
      title={t(`membership.acts.${flow.purpose}.title`)}
      onBack={flow.back}
      footer={<RemedyButton variant="main" flow={flow} stop={stop} remedy={likeliest} />}>
      <View className="grow justify-center gap-4">
        <Prompt
          emblem={STOPS[name]}
          heading={t(`membership.stops.${name}.heading`)}
          lead={t(`membership.stops.${name}.lead`, { until: waitEndOf(problem) })}
        />
        {name === 'mismatch' && <MismatchAdvice {...problem} />}
        {name === 'cannotClose' && <ClosingBlockers {...problem} />}
      </View>
      <View className="-mb-6 gap-2">
        {others.map((remedy) => (
          <RemedyButton key={remedy} variant="outline" flow={flow} stop={stop} remedy={remedy} />
        ))}
      </View>
    </Screen>
  );
}
