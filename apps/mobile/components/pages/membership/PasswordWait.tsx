import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { useCountdown } from '@/hooks/shared/use-countdown';
import { timerText } from '@/lib/format';

interface PasswordWaitProps {
  until: string | undefined;
}

/** Counts down the delay that wrong passwords have earned. */
export function PasswordWait({ until }: PasswordWaitProps) {
  const { t } = useTranslation();
  const seconds = useCountdown(until);
  if (seconds === 0) return null;
  return (
    <AppText figures role="timer" weight="semibold" colour="caution">
      {t('membership.password.wait', { time: timerText(seconds) })}
    </AppText>
  );
}
