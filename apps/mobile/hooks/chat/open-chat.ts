import { router } from 'expo-router';

import type { Person } from '@/lib/chat/person';
import { onSessionEnd } from '@/lib/session';

/** Stands in the route for a thread that has no message, and so no id, yet. */
export const UNSTARTED = 'first';

// A number never goes in a route, so the person waits here for the screen that is opening.
let expected: Person | undefined;
onSessionEnd(() => (expected = undefined));

const routeIdOf = ({ threadId }: Person) => threadId ?? UNSTARTED;

export const expectedPerson = (routeId: string): Person | undefined =>
  expected && routeIdOf(expected) === routeId ? expected : undefined;

interface Opening {
  /** Going back then skips the screen that the member is on. */
  replace?: boolean;
  /** `send` opens the Send sheet on arrival. */
  intent?: string;
}

export function openChat(person: Person, { replace, intent }: Opening = {}): void {
  expected = person;
  const params = { id: routeIdOf(person), intent };
  router[replace ? 'replace' : 'navigate']({ pathname: '/chat/[id]', params });
}
