import { skipToken, useQuery } from '@tanstack/react-query';
import type { Message } from '@wallet/contract';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { usePersonAtNumber } from '@/hooks/people/use-person-at-number';
import { personOfThread, type Person } from '@/lib/chat/person';
import { EMPTY_TIMELINE, type Timeline } from '@/lib/chat/timeline';
import { isRefusal } from '@/lib/refusal';
import { readCard } from '@/services/cards.service';

import { expectedPerson, UNSTARTED } from './open-chat';
import { keepMessage, useTimeline } from './use-timeline';

type ThreadParams = { id: string; intent?: string; card?: string };

/** What every part of an open thread works from. */
export interface Conversation {
  person: Person;
  timeline: Timeline;
  /** Takes the message in a reply to the member's own act. */
  keep: (message: Message) => void;
}

/** The thread that the route names. The route follows when it begins, or is merged into another. */
export function useConversation() {
  const params = useLocalSearchParams<ThreadParams>();
  const navigation = useNavigation<{ setParams: (params: ThreadParams) => void }>();
  const [arrival] = useState({ ...params, person: expectedPerson(params.id) });
  const threadId = params.id === UNSTARTED ? undefined : params.id;

  const query = useTimeline(threadId);
  const thread = query.data?.thread;
  const atNumber = usePersonAtNumber(threadId ? undefined : arrival.person?.to.phone).data;
  const person = thread ? personOfThread(thread) : (atNumber ?? arrival.person);

  const movedCardId = isRefusal(query.error, 'not_found') && thread?.lastMessage.id;
  const { data: movedCard } = useQuery({
    queryKey: ['moved-card', movedCardId],
    queryFn: movedCardId ? () => readCard(movedCardId) : skipToken,
  });

  // What was asked for on arrival is dropped too, so that reloading does not ask for it again.
  const id = movedCard?.threadId ?? atNumber?.threadId ?? params.id;
  useEffect(
    () => navigation.setParams({ id, intent: undefined, card: undefined }),
    [navigation, id]
  );

  function keep(message: Message) {
    keepMessage(message);
    if (message.threadId !== threadId) navigation.setParams({ id: message.threadId });
  }

  // Once there, the conversation never goes back to loading, which would close a sheet mid-send.
  const timeline = query.data ?? (arrival.id === UNSTARTED ? EMPTY_TIMELINE : undefined);
  const conversation: Conversation | undefined = person && timeline && { person, timeline, keep };
  return {
    arrival,
    person,
    /** The page was reloaded before the first message, which forgets who it was for. */
    forgotten: !threadId && !person,
    query: { data: conversation, error: query.error, refetch: query.refetch },
  };
}
