import fc from 'fast-check';

import { mergeThreads } from './thread-list';

const THREADS = 12;
const PAGE = 3;

const threadAt = (id, place) => ({ id, lastMessage: { id: String(place).padStart(4, '0') } });
const sighting = (thread, turn) => ({ id: thread.id, thread, turn });

test('whatever moves to the top between pages, the list is the start of the server’s', () => {
  const steps = fc.array(fc.oneof(fc.constant('page'), fc.nat(THREADS - 1)), { maxLength: 20 });
  fc.assert(
    fc.property(steps, (happenings) => {
      let server = Array.from({ length: THREADS }, (_, at) => threadAt(`t${at}`, THREADS - at));
      let [turn, cursor] = [THREADS, '9999'];
      const [paged, single] = [[], []];
      const belowCursor = () => server.filter(({ lastMessage }) => lastMessage.id < cursor);

      for (const happening of ['page', ...happenings]) {
        turn++;
        if (happening === 'page') {
          const page = belowCursor().slice(0, PAGE);
          paged.push(...page.map((thread) => sighting(thread, turn)));
          cursor = page.at(-1)?.lastMessage.id ?? cursor;
        } else {
          const moved = threadAt(`t${happening}`, turn);
          server = [moved, ...server.filter(({ id }) => id !== moved.id)];
          single.unshift(sighting(moved, turn));
        }
        const unread = belowCursor().length;
        expect(mergeThreads(paged, single, unread > 0)).toEqual(server.slice(0, THREADS - unread));
      }
    }),
    { seed: 1 }
  );
});

test('a page read later overrules a thread read singly before it', () => {
  const [stale, fresh] = [5, 0].map((unread) => ({ ...threadAt('one', 1), unread }));
  expect(mergeThreads([sighting(fresh, 2)], [sighting(stale, 1)], false)).toEqual([fresh]);
});

test('a thread that changes below the last page waits for its own', () => {
  const [top, low] = [threadAt('top', 9), threadAt('low', 1)];
  expect(mergeThreads([sighting(top, 1)], [sighting(low, 2)], true)).toEqual([top]);
});

test('a thread that was merged into another leaves the list', () => {
  const paged = [sighting(threadAt('gone', 1), 1)];
  expect(mergeThreads(paged, [{ id: 'gone', turn: 2 }], false)).toEqual([]);
});
