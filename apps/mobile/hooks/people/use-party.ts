import { useState } from 'react';

import type { Person } from '@/lib/chat/person';

/** The others who take part in a split or a draw. `max` counts the member too. */
export function useParty({ max }: { max: number }) {
  const [people, setPeople] = useState<Person[]>([]);
  const [picking, setPicking] = useState(false);
  const size = people.length + 1;
  const full = size === max;

  function toggle(person: Person) {
    const others = people.filter(({ key }) => key !== person.key);
    if (others.length < people.length) setPeople(others);
    else if (!full) setPeople([...people, person]);
  }

  return { people, size, max, full, toggle, picking, setPicking };
}

export type Party = ReturnType<typeof useParty>;
