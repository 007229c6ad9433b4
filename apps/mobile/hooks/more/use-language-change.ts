import { useMutation } from '@tanstack/react-query';

import { refresh } from '@/lib/query-client';
import { setLanguage } from '@/services/membership.service';

/** The app follows the profile's language, so saving it is all that a change takes. */
export const useLanguageChange = (onChanged: () => void) =>
  useMutation({ mutationFn: setLanguage, onSuccess: () => refresh('me').then(onChanged) });
