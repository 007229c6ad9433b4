import { cardStatusAt, type List, type Message, type Thread } from '@wallet/contract';

/** All that the app knows of one thread. Replies may be merged into it in any order. */
export interface Timeline {
  /** Absent until the first catching up. */
  thread?: Thread;
  /** Oldest first. Those before the `history` cursor are stray cards, with gaps between them. */
  messages: Message[];
  /** Every change up to this revision has been merged. */
  revision: number;
  /** Where each list's next page starts, or null once it is all here. */
  cursors: { history: string | null; openCards: string | null };
}

export type TimelinePart = keyof Timeline['cursors'];

export const EMPTY_TIMELINE: Timeline = {
  messages: [],
  revision: 0,
  cursors: { history: null, openCards: null },
};

/** Of two copies of a message the later revision stays, whichever arrived last. */
export function withMessages(timeline: Timeline, arrived: Message[]): Timeline {
  const byId = new Map(timeline.messages.map((message) => [message.id, message]));
  const news = arrived.filter(({ id, revision }) => revision > (byId.get(id)?.revision ?? 0));
  if (news.length === 0) return timeline;
  for (const message of news) byId.set(message.id, message);
  return { ...timeline, messages: [...byId.values()].sort((one, other) => one.seq - other.seq) };
}

/** Adds the page that was read at `cursor`, unless the list has since moved on from there. */
export function withPage(
  timeline: Timeline,
  part: TimelinePart,
  cursor: string | null,
  { items, next }: List<Message>
): Timeline {
  if (timeline.cursors[part] !== cursor) return timeline;
  return { ...withMessages(timeline, items), cursors: { ...timeline.cursors, [part]: next } };
}

export const startTimeline = (latest: List<Message> & { revision: number }): Timeline =>
  withPage({ ...EMPTY_TIMELINE, revision: latest.revision }, 'history', null, latest);

export const withChanges = (timeline: Timeline, changed: Message[], thread: Thread): Timeline => ({
  ...withMessages(timeline, changed),
  thread,
  revision: thread.revision,
});

/** The unbroken run of messages that ends with the latest. */
export const historyOf = ({ messages, cursors }: Timeline): Message[] =>
  messages.filter(({ seq }) => seq >= Number(cursors.history ?? 0));

/** Those that wait for the viewer come first, then the newest. */
export const openCardsOf = ({ messages }: Timeline, now: Date): Message[] =>
  messages
    .filter((message) => cardStatusAt(message, now) === 'pending')
    .sort((one, other) => Number(one.mine) - Number(other.mine) || other.seq - one.seq);
