import { useQuery } from '@tanstack/react-query';

import { useLocked } from '@/hooks/session/use-me';
import { readChatBadge } from '@/services/chat.service';

/** The count on the Chats tab. */
export function useChatsBadge(): number {
  const enabled = !useLocked();
  const { data } = useQuery({ queryKey: ['thread', 'badge'], queryFn: readChatBadge, enabled });
  return enabled && data ? data.unread : 0;
}
