import { skipToken, useQuery } from '@tanstack/react-query';
import type { Phone } from '@wallet/contract';

import { personAtNumber } from '@/lib/chat/person';
import { lookUpRecipient } from '@/services/chat.service';

/** Who has a number now. It is asked again when a thread changes, as one with them may have begun. */
export const usePersonAtNumber = (phone: Phone | undefined) =>
  useQuery({
    queryKey: ['thread', 'recipient', phone],
    queryFn: phone ? async () => personAtNumber(phone, await lookUpRecipient(phone)) : skipToken,
    gcTime: 0,
  });
