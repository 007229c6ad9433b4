import type { NoticeKind, RefusalCode, Won } from '@wallet/contract';

import type { Changes } from '../ledger';
import { newId } from '../platform/ids';

export interface NewNotice {
  kind: NoticeKind;
  amount: Won;
  /** The top-up's transaction, the card's thread, or the allowance. */
  subjectId: string;
  /** What an allowance's run was refused with. */
  cause?: RefusalCode | null;
}

declare module '../platform/database/tables' {
  interface Tables {
    notices: Required<NewNotice> & { memberId: string; id: string; createdAt: Date };
    noticeMarks: { memberId: string; readThroughId: string };
  }
}

/** Puts a notice behind a member's bell. It holds facts, and the app puts them into words. */
export function notify(changes: Changes, memberId: string, notice: NewNotice): void {
  const { kind, amount, subjectId, cause = null } = notice;
  const createdAt = changes.now;
  changes.insert('notices', { memberId, id: newId(), kind, amount, subjectId, cause, createdAt });
  changes.tell(memberId, 'notices');
}
