import { LINE_PURPOSES, SESSION_PURPOSES, type Purpose } from '@wallet/contract';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useLocked } from '@/hooks/session/use-me';
import { forgetDrafts } from '@/lib/proof-drafts';
import { useSignedIn } from '@/lib/session';

/** The act that the address names, for as long as it is open to this person. */
export function useProofPurpose(): Purpose | undefined {
  const { purpose: named } = useLocalSearchParams();
  const signedIn = useSignedIn();
  const locked = useLocked();

  // The profile is masked, so a member's full details must not wait here for whoever has the phone.
  useEffect(() => (signedIn ? forgetDrafts : undefined), [signedIn]);

  if (signedIn && named === 'join') return undefined;
  const open = signedIn && !locked ? [...LINE_PURPOSES, ...SESSION_PURPOSES] : LINE_PURPOSES;
  return open.find((purpose) => purpose === named);
}
