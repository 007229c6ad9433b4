import type { Changes } from '../ledger';
import { newId } from '../platform/ids';
import type { NewNotice } from './tables';

/** Puts a notice behind a member's bell. It holds facts, and the app puts them into words. */
export function notify(changes: Changes, memberId: string, notice: NewNotice): void {
  const { kind, amount, subjectId, cause = null } = notice;
  const createdAt = changes.now;
  changes.insert('notices', { memberId, id: newId(), kind, amount, subjectId, cause, createdAt });
  changes.tell(memberId, 'notices');
}
