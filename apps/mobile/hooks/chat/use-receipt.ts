import { useQuery } from '@tanstack/react-query';

import type { Timeline } from '@/lib/chat/timeline';
import { Refusal } from '@/lib/refusal';
import { readCard } from '@/services/cards.service';

/** An address may pair a card with another thread, whose person must not be shown as its own. */
async function readCardIn(threadId: string | undefined, cardId: string) {
  const card = await readCard(cardId);
  if (card.threadId !== threadId) throw new Refusal({ status: 404, code: 'not_found' });
  return card;
}

/** A card with all that its receipt shows, however far back in the thread it is. */
export function useReceipt(cardId: string, { thread, messages }: Timeline) {
  const query = useQuery({
    queryKey: ['thread', thread?.id, 'card', cardId],
    queryFn: () => readCardIn(thread?.id, cardId),
  });
  const [read, shown] = [query.data, messages.find(({ id }) => id === cardId)];
  const card = shown && shown.revision > (read?.revision ?? 0) ? shown : read;
  const data = card && { card, transactionId: read?.transactionId };
  return { data, error: query.error, refetch: query.refetch };
}
