import { usePasswordForm } from '@/hooks/membership/use-password-form';
import { refresh } from '@/lib/query-client';
import { lock } from '@/services/membership.service';

/** Once the profile reads locked, the locked notice takes the screen's place by itself. */
export const useOwnLock = () =>
  usePasswordForm((password) => lock(password).then(() => refresh('me')));
