import { MINUTE_MS, seoulDate, type Message } from '@wallet/contract';

import { historyOf, type Timeline } from './timeline';

/** A text that shows in its thread before the server has it. */
export interface UnsentText {
  requestId: string;
  personKey: string;
  text: string;
  /** Why the last try failed. Absent while one is under way. */
  failure?: unknown;
}

export interface MessageRow {
  type: 'message';
  key: string;
  message: Message;
  /** The last of what one person wrote within a minute. Only it shows the time. */
  endsRun: boolean;
  /** The latest of the viewer's messages that the other person has read. */
  lastRead: boolean;
}

export type ThreadRow =
  | MessageRow
  | { type: 'day'; key: string; instant: string }
  | { type: 'unsent'; key: string; unsent: UnsentText };

const dayOf = ({ createdAt }: Message) => seoulDate(new Date(createdAt));
const runOf = ({ mine, createdAt }: Message) =>
  `${mine} ${Math.floor(Date.parse(createdAt) / MINUTE_MS)}`;

/** A live event can bring a text before its own reply does, or in place of a reply that was lost. */
export const hasArrived = ({ requestId }: UnsentText, { messages }: Timeline): boolean =>
  messages.some((message) => message.requestId === requestId);

/** What a thread shows, from the top. An older page only ever adds rows above the others. */
export function threadRows(timeline: Timeline, unsentTexts: UnsentText[]): ThreadRow[] {
  const history = historyOf(timeline);
  const peerReadSeq = timeline.thread?.peerReadSeq ?? 0;
  const lastRead = history.findLast(({ mine, seq }) => mine && seq <= peerReadSeq);

  const rows: ThreadRow[] = [];
  history.forEach((message, at) => {
    const [above, below] = [history[at - 1], history[at + 1]];
    const startsDay = above ? dayOf(above) !== dayOf(message) : !timeline.cursors.history;
    if (startsDay) rows.push({ type: 'day', key: `day ${message.id}`, instant: message.createdAt });
    rows.push({
      type: 'message',
      // A text keeps the row that it had while unsent.
      key: message.requestId ?? message.id,
      message,
      endsRun: !below || runOf(below) !== runOf(message),
      lastRead: message === lastRead,
    });
  });
  for (const unsent of unsentTexts) {
    if (!hasArrived(unsent, timeline)) rows.push({ type: 'unsent', key: unsent.requestId, unsent });
  }
  return rows;
}
