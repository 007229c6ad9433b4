import { useQuery } from '@tanstack/react-query';

import { personOfThread } from '@/lib/chat/person';
import { listThreads } from '@/services/chat.service';

async function readRecentPeople() {
  const { items } = await listThreads();
  return items
    .filter(({ blocked, counterpart }) => !blocked && counterpart.standing !== 'closed')
    .map(personOfThread);
}

/** The people of the latest threads who can still be reached. */
export const useRecentPeople = () =>
  useQuery({ queryKey: ['thread', 'recent-people'], queryFn: readRecentPeople });
