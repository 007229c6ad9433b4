import type { List, Message } from '@wallet/contract';

import { PAGE_QUERY_ROWS, toPage } from '../platform/database/paging';
import { selectOpenCards } from './messages';
import { requireSide } from './pairs';
import type { MessageRow } from './tables';
import { showThread } from './threads';
import { showMessage, type Viewer } from './views';

type MessageQuery = ReturnType<typeof selectOpenCards>;

const selectMessages = ({ db }: Viewer): MessageQuery => db.selectFrom('messages').selectAll();

const visibleIn = (messages: MessageQuery, viewer: Viewer, threadId: string) =>
  messages
    .where('threadId', '=', threadId)
    .where((is) => is('senderId', '=', viewer.id).or('recipientId', '=', viewer.id));

async function showPage(
  viewer: Viewer,
  rows: MessageRow[],
  order: 'seq' | 'revision'
): Promise<List<Message>> {
  const { items, next } = toPage(rows, (row) => row[order]);
  return { items: await Promise.all(items.map((row) => showMessage(viewer, row))), next };
}

async function pageBack(messages: MessageQuery, viewer: Viewer, threadId: string, cursor?: string) {
  // Read before the page, so that catching up from it brings all that the page may have missed.
  const { revision } = await requireSide(viewer.find, viewer.id, threadId);
  const rows = await visibleIn(messages, viewer, threadId)
    .where('seq', '<', cursor ? Number(cursor) : revision + 1)
    .orderBy('seq', 'desc')
    .limit(PAGE_QUERY_ROWS)
    .execute();
  return { page: await showPage(viewer, rows, 'seq'), revision };
}

export async function listMessages(viewer: Viewer, threadId: string, cursor?: string) {
  const { page, revision } = await pageBack(selectMessages(viewer), viewer, threadId, cursor);
  return { ...page, revision };
}

export async function listOpenCards(viewer: Viewer, threadId: string, cursor?: string) {
  return (await pageBack(selectOpenCards(viewer.db, viewer.now), viewer, threadId, cursor)).page;
}

export async function listChanges(viewer: Viewer, threadId: string, since: number) {
  const side = await requireSide(viewer.find, viewer.id, threadId);
  // What changes meanwhile moves past this revision, and so is left whole for the next call.
  const upToNow = (order: 'seq' | 'revision') =>
    visibleIn(selectMessages(viewer), viewer, threadId)
      .where(order, '>', since)
      .where(order, '<=', side.revision)
      .orderBy(order)
      .limit(PAGE_QUERY_ROWS);

  // Most messages never change, and only those that have are in the index of revisions.
  const [posted, changed, thread] = await Promise.all([
    upToNow('seq').whereRef('revision', '=', 'seq').execute(),
    upToNow('revision').whereRef('revision', '>', 'seq').execute(),
    showThread(viewer, side),
  ]);
  const rows = [...posted, ...changed].sort((one, other) => one.revision - other.revision);
  return { ...(await showPage(viewer, rows, 'revision')), thread };
}
