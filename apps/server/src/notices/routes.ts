import { after, DAY_MS, routes } from '@wallet/contract';

import { pageById } from '../platform/database/page-by-id';
import type { Api } from '../platform/http/api';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';
import { handleReceipts } from './receipts';

/** History is the record of what happened. A notice only draws the eye to it. */
const NOTICE_LIFE_MS = 365 * DAY_MS;

export function mountNotices(api: Api, services: Services): void {
  const { db, find, act, sweeper } = services;
  handleReceipts(services);
  sweeper.add((now) =>
    db.deleteFrom('notices').where('createdAt', '<', after(now, -NOTICE_LIFE_MS)).execute()
  );

  api.handle(routes.listNotices, async ({ caller: { memberId }, query: { cursor } }) => {
    const notices = db
      .selectFrom('notices')
      .select(['id', 'kind', 'amount', 'subjectId', 'cause', 'createdAt'])
      .where('memberId', '=', memberId);
    const [{ items, next }, mark] = await Promise.all([
      pageById(notices, cursor),
      find('noticeMarks', { memberId }),
    ]);
    return {
      items: items.map((notice) => ({
        ...notice,
        unread: !mark || notice.id > mark.readThroughId,
        createdAt: notice.createdAt.toISOString(),
      })),
      next,
    };
  });

  api.handle(routes.markNoticesRead, (call) =>
    act(call, {
      async decide(step, { id: memberId }) {
        const readThroughId = call.body.throughId;
        const [notice, mark] = await Promise.all([
          step.find('notices', { memberId, id: readThroughId }),
          step.find('noticeMarks', { memberId }),
        ]);
        if (!notice) refuse('not_found');
        if (mark && mark.readThroughId >= readThroughId) return;

        if (mark) step.update('noticeMarks', { memberId }, { readThroughId });
        else step.insert('noticeMarks', { memberId, readThroughId });
        step.tell(memberId, 'notices');
      },
    })
  );
}
