import {
  foldTyped,
  formatPhone,
  parsePhone,
  type Counterpart,
  type List,
  type Thread,
} from '@wallet/contract';
import { sql } from 'kysely';

import { PAGE_QUERY_ROWS, toPage } from '../platform/database/paging';
import { selectRecentSides, showThreads } from './threads';
import { toCounterpart, type Viewer } from './views';

/** A page looks through 1,000 threads at most, and reads the later ones only if it is not full. */
const THREADS_SEARCHED_A_STEP = [100, 900];
const HANGUL_VOWELS_AND_FINALS = /[\u1161-\u11FF]/g;

/** Hangul is taken apart into letters, so a syllable that is still being typed matches. */
const lettersOf = (text: string) =>
  foldTyped(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(/(?!\*)[\s\p{M}\p{P}]/gu, '');

/** It looks only at what the viewer is shown, so a search cannot guess at what a mask hides. */
function matcherFor(query: string): (counterpart: Counterpart) => boolean {
  const phone = parsePhone(query);
  const sought = lettersOf(phone.ok ? formatPhone(phone.value) : query);
  return ({ name, phoneLabel }) => {
    const letters = lettersOf(name ?? '');
    const initials = letters.replace(HANGUL_VOWELS_AND_FINALS, '');
    const shown = [letters, initials, lettersOf(phoneLabel ?? '')];
    return sought !== '' && shown.some((text) => text.includes(sought));
  };
}

function readCounterparts(viewer: Viewer, cursor: string | undefined, count: number) {
  const peer = viewer.db
    .selectFrom('members')
    .select(['name', 'phone', 'closedAt'])
    .where('id', '=', sql.ref<string>('peerId'))
    .limit(1);
  return selectRecentSides(viewer, cursor)
    .leftJoinLateral(peer.as('peer'), (join) => join.onTrue())
    .selectAll('peer')
    .limit(count)
    .execute();
}

export async function searchThreads(
  viewer: Viewer,
  { query, cursor }: { query: string; cursor?: string }
): Promise<List<Thread>> {
  const matches = matcherFor(query);
  const found = [];
  let searchedUpTo = cursor;
  for (const count of THREADS_SEARCHED_A_STEP) {
    const searched = await readCounterparts(viewer, searchedUpTo, count);
    for (const side of searched) {
      const { name, phone, closedAt } = side;
      const peer = name === null ? undefined : { name, phone, closedAt };
      if (matches(toCounterpart(side, peer))) found.push(side);
    }
    searchedUpTo = searched[count - 1]?.lastMessageId;
    if (!searchedUpTo || found.length >= PAGE_QUERY_ROWS) break;
  }
  const { items, next } = toPage(found, (side) => side.lastMessageId);
  return { items: await showThreads(viewer, items), next: next ?? searchedUpTo ?? null };
}
