import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { useLocked } from '@/hooks/session/use-me';

import { LockedNotice } from './LockedNotice';

interface LockGateProps {
  /** Whether a locked member keeps this screen. */
  exempt: boolean;
  tab?: boolean;
  children: ReactNode;
}

/** The layouts put this around every signed-in screen, so a new one is closed while locked. */
export function LockGate({ exempt, tab, children }: LockGateProps) {
  const { t } = useTranslation();
  if (!useLocked() || exempt) return children;
  return (
    <Screen title={t('locked.screenTitle')} tab={tab}>
      <LockedNotice />
    </Screen>
  );
}
