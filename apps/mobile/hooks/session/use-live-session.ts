import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useOnline } from '@/hooks/shared/use-online';
import { useSupportLine } from '@/hooks/shared/use-support-line';
import { openEventStream } from '@/lib/event-stream';
import { showLanguage } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { useMe } from './use-me';

/** Follows the signed-in member's language, and their events while online and in front. */
export function useLiveSession(): void {
  const token = useSession((session) => session.token);
  const online = useOnline();
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  useEffect(() => {
    if (token && online && inFront) return openEventStream(token);
  }, [token, online, inFront]);

  const language = useMe().data?.language;
  useEffect(() => {
    if (language) showLanguage(language);
  }, [language]);

  // Read now, as support is most wanted once the server cannot be reached.
  useSupportLine();
}
