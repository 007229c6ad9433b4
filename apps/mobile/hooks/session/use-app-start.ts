import { hideAsync as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { watchConnectivity } from '@/lib/connectivity';
import { describePage } from '@/lib/page';
import { restoreSession, useSession } from '@/lib/session';

/** Starts what runs as long as the app does. `ready` turns true once the session is known. */
export function useAppStart() {
  const token = useSession((session) => session.token);
  useEffect(() => {
    void restoreSession().then(hideSplash);
    return watchConnectivity();
  }, []);

  const { t, i18n } = useTranslation();
  useEffect(() => describePage(t('common.appName'), i18n.language), [t, i18n.language]);

  return { ready: token !== undefined, signedIn: Boolean(token) };
}
