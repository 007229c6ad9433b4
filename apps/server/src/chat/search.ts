import {
  foldTyped,
  formatPhone,
  parsePhone,
  type Counterpart,
  type List,
  type Thread,
} from '@wallet/contract';

import { toPage } from '../platform/database/paging';
import { selectRecentSides, showThreads } from './threads';
import { toCounterpart, type Viewer } from './views';

/** One page looks through this many threads, however few of them match. */
const THREADS_SEARCHED_A_PAGE = 1000;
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

export async function searchThreads(
  viewer: Viewer,
  { query, cursor }: { query: string; cursor?: string }
): Promise<List<Thread>> {
  const searched = await selectRecentSides(viewer, cursor)
    .leftJoin('members', 'members.id', 'peerId')
    .select(['name', 'phone', 'closedAt'])
    .limit(THREADS_SEARCHED_A_PAGE)
    .execute();

  const matches = matcherFor(query);
  const found = searched.filter((side) => {
    const { name, phone, closedAt } = side;
    return matches(toCounterpart(side, name === null ? undefined : { name, phone, closedAt }));
  });
  const { items, next } = toPage(found, (side) => side.lastMessageId);
  const searchedUpTo = searched[THREADS_SEARCHED_A_PAGE - 1]?.lastMessageId ?? null;
  return { items: await showThreads(viewer, items), next: next ?? searchedUpTo };
}
