import { messageAt } from './testing';
import { threadRows } from './thread-rows';
import { startTimeline, withPage } from './timeline';

const timelineOf = (items, next = null) => startTimeline({ items, next, revision: 99 });
const keysOf = (rows) => rows.map(({ key }) => key);

test('days are Seoul’s', () => {
  const times = ['2027-03-01T14:59:59Z', '2027-03-01T15:00:00Z', '2027-03-02T01:00:00Z'];
  const timeline = timelineOf(times.map((createdAt, at) => messageAt(at + 1, { createdAt })));
  const types = threadRows(timeline, []).map(({ type }) => type);
  expect(types).toEqual(['day', 'message', 'day', 'message', 'message']);
});

test('an older page only adds rows above, so the reader’s rows stay as they were', () => {
  const timeline = timelineOf([messageAt(4), messageAt(3)], '3');
  const before = threadRows(timeline, []);
  const paged = withPage(timeline, 'history', '3', { items: [messageAt(1)], next: null });
  expect(threadRows(paged, []).slice(-before.length)).toEqual(before);
});

test('a run ends when the writer or the minute changes', () => {
  const nextMinute = { mine: true, createdAt: '2027-03-02T03:01:00Z' };
  const messages = [
    messageAt(1),
    messageAt(2),
    messageAt(3, { mine: true }),
    messageAt(4, nextMinute),
  ];
  const rows = threadRows(timelineOf(messages, '1'), []);
  expect(rows.map(({ endsRun }) => endsRun)).toEqual([false, true, true, true]);
});

test('the read mark is on the latest own message that the other person has read', () => {
  const messages = [1, 2, 3, 4].map((seq) => messageAt(seq, { mine: seq !== 3 }));
  const rows = threadRows({ ...timelineOf(messages), thread: { peerReadSeq: 3 } }, []);
  expect(keysOf(rows.filter(({ lastRead }) => lastRead))).toEqual(['message 2']);
});

test('of two like texts, the one that has arrived shows once and the other stays unsent', () => {
  const unsent = ['first', 'second'].map((requestId) => ({ requestId, text: 'ㅋㅋ' }));
  const arrived = messageAt(1, { mine: true, text: 'ㅋㅋ', requestId: 'first' });
  const rows = threadRows(timelineOf([arrived], '1'), unsent);
  expect(rows).toMatchObject([
    { type: 'message', key: 'first' },
    { type: 'unsent', key: 'second' },
  ]);
});
