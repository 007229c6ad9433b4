import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';

import { flash } from '@/lib/flash';
import { readSupport } from '@/services/session.service';

/** The issuer's support number, once the server has given it, and a way to dial it. */
export function useSupportLine() {
  const { data } = useQuery({ queryKey: ['support'], queryFn: readSupport, staleTime: Infinity });
  const phone = data?.supportPhone;
  function dial() {
    // A tablet cannot dial, so it shows the number.
    if (phone) openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(() => flash(phone));
  }
  return { phone, dial };
}
