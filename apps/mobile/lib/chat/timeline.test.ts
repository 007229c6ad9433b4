import fc from 'fast-check';

import { messageAt } from './testing';
import {
  historyOf,
  openCardsOf,
  startTimeline,
  withChanges,
  withMessages,
  withPage,
} from './timeline';

const DEADLINE = '2027-03-09T03:00:00.000Z';

const request = (seq, more) =>
  messageAt(seq, { kind: 'request', moneyStatus: 'pending', expiresAt: DEADLINE, ...more });
const seqsOf = (messages) => messages.map(({ seq }) => seq);

const opened = startTimeline({ items: [messageAt(9), request(8)], next: '8', revision: 9 });
const olderPage = { items: [messageAt(5), request(2)], next: null };

test('replies give the same timeline in any order, however often each comes', () => {
  const [paid, reminded] = [
    request(2, { moneyStatus: 'paid', revision: 11 }),
    request(8, { revision: 12 }),
  ];
  const replies = [
    (timeline) => withPage(timeline, 'history', '8', olderPage),
    (timeline) => withMessages(timeline, [messageAt(10)]),
    (timeline) => withMessages(timeline, [request(8), request(2)]),
    (timeline) => withChanges(timeline, [messageAt(10), paid, reminded], { revision: 12 }),
  ];
  const orders = fc.shuffledSubarray([...replies, ...replies], { minLength: replies.length * 2 });
  fc.assert(
    fc.property(orders, (order) => {
      const timeline = order.reduce((merged, reply) => reply(merged), opened);
      expect(historyOf(timeline)).toEqual([
        paid,
        messageAt(5),
        reminded,
        messageAt(9),
        messageAt(10),
      ]);
    }),
    { seed: 1 }
  );
});

test('a change to an old card shows in the history only once its page is there', () => {
  const changed = withChanges(opened, [request(2, { revision: 10 })], { revision: 10 });
  expect(seqsOf(historyOf(changed))).toEqual([8, 9]);
  expect(seqsOf(historyOf(withPage(changed, 'history', '8', olderPage)))).toEqual([2, 5, 8, 9]);
});

test('a reply to the member’s own act does not move catching up past what came before it', () => {
  expect(withMessages(opened, [messageAt(12)]).revision).toBe(9);
});

test('a page read before the timeline started afresh is dropped, as it would leave a hole', () => {
  const afresh = startTimeline({ items: [messageAt(900)], next: '900', revision: 900 });
  expect(withPage(afresh, 'history', '8', olderPage)).toBe(afresh);
});

test('open cards put those to answer first, and lose each at the instant of its deadline', () => {
  const timeline = withMessages(opened, [request(2), request(10, { mine: true })]);
  expect(seqsOf(openCardsOf(timeline, new Date(Date.parse(DEADLINE) - 1)))).toEqual([8, 2, 10]);
  expect(openCardsOf(timeline, new Date(DEADLINE))).toEqual([]);
});
