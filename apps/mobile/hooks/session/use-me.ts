import { useQuery } from '@tanstack/react-query';

import { useSignedIn } from '@/lib/session';
import { readMe } from '@/services/session.service';

/** The signed-in member. Live events keep it fresh, so mounting one more reader costs no call. */
export function useMe() {
  const signedIn = useSignedIn();
  return useQuery({ queryKey: ['me'], queryFn: readMe, enabled: signedIn, staleTime: Infinity });
}

export const useLocked = (): boolean => useMe().data?.status === 'locked';
