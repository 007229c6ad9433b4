import { MAX_BADGE_COUNT, type List, type Thread } from '@wallet/contract';
import { sql } from 'kysely';
import { MAX } from 'uuid';

import { PAGE_QUERY_ROWS, toPage } from '../platform/database/paging';
import { refuse } from '../platform/refusal';
import { selectOpenCards } from './messages';
import type { SideRow } from './tables';
import { findCounterpart, showMessage, type Viewer } from './views';

type WaitingByThread = Map<string, Thread['waiting']>;

/** The viewer's threads, latest first. A side's last message is its cursor. */
export const selectRecentSides = ({ db, id }: Viewer, cursor: string = MAX) =>
  db
    .selectFrom('threadSides')
    .selectAll('threadSides')
    .where('ownerId', '=', id)
    .where('lastMessageId', '<', cursor)
    .orderBy('lastMessageId', 'desc')
    .$narrowType<{ lastMessageId: string }>();

export async function listThreads(viewer: Viewer, cursor?: string): Promise<List<Thread>> {
  const sides = await selectRecentSides(viewer, cursor).limit(PAGE_QUERY_ROWS).execute();
  const { items, next } = toPage(sides, (side) => side.lastMessageId);
  return { items: await showThreads(viewer, items), next };
}

export async function showThreads(viewer: Viewer, sides: SideRow[]): Promise<Thread[]> {
  const waiting = await findWaiting(viewer, sides);
  return Promise.all(sides.map((side) => toThread(viewer, side, waiting)));
}

export async function showThread(viewer: Viewer, side: SideRow): Promise<Thread> {
  return toThread(viewer, side, await findWaiting(viewer, [side]));
}

export async function countUnread({ db, id }: Viewer): Promise<number> {
  const sides = await db
    .selectFrom('threadSides')
    .select('unread')
    .where('ownerId', '=', id)
    .where('unread', '>', sql.lit(0))
    .limit(MAX_BADGE_COUNT)
    .execute();
  const unread = sides.reduce((sum, side) => sum + side.unread, 0);
  return Math.min(unread, MAX_BADGE_COUNT);
}

async function toThread(viewer: Viewer, side: SideRow, waiting: WaitingByThread): Promise<Thread> {
  const { threadId, ownerId, peerId, lastMessageId } = side;
  const [counterpart, last, peerSide] = await Promise.all([
    findCounterpart(viewer.find, side),
    lastMessageId ? viewer.find('messages', { id: lastMessageId }) : undefined,
    peerId ? viewer.find('threadSides', { threadId, ownerId: peerId }) : undefined,
  ]);
  const lastMessage = await showMessage(viewer, last ?? refuse('not_found'));
  return {
    id: threadId,
    memberIds: peerId ? [ownerId, peerId] : [ownerId],
    counterpart,
    lastMessage,
    lastMessageAt: lastMessage.createdAt,
    revision: side.revision,
    unread: side.unread,
    readSeq: side.readSeq,
    peerReadSeq: peerSide?.readSeq ?? 0,
    waiting: waiting.get(threadId) ?? null,
    blocked: side.blocked,
    firstContact: !side.hasSentMoney,
  };
}

async function findWaiting({ db, id, now }: Viewer, sides: SideRow[]): Promise<WaitingByThread> {
  const threadIds = sides.map(({ threadId }) => threadId);
  const newest = selectOpenCards(db, now)
    .where('threadId', '=', sql.ref<string>('listed'))
    // With `=`, the planner may walk all of the member's open cards once for each thread.
    .where('recipientId', 'is not distinct from', id)
    .orderBy('seq', 'desc')
    .limit(1);
  const cards = await db
    .selectFrom(sql`unnest(${threadIds}::uuid[])`.as('listed'))
    .crossJoinLateral(newest.as('card'))
    .select(['card.threadId', 'card.kind'])
    .execute();
  return new Map(
    cards.map(({ threadId, kind }) => [threadId, kind === 'money' ? kind : 'request'])
  );
}
