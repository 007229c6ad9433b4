import { seoulDate, type ReportReason } from '@wallet/contract';

import { numberKey, openCaseOnce, type Step } from '../ledger';
import { derivedId } from '../platform/ids';
import { refuse } from '../platform/refusal';
import type { SideRow } from './tables';

function changeSide(step: Step, side: SideRow, values: Partial<SideRow>): void {
  const { threadId, ownerId, waitingPhone } = side;
  if (waitingPhone) step.hold(numberKey(waitingPhone));
  step.update('threadSides', { threadId, ownerId }, values);
  step.tell(ownerId, 'thread', threadId);
}

export async function markRead(step: Step, side: SideRow, seq: number): Promise<void> {
  const readSeq = Math.min(seq, side.revision);
  if (readSeq <= side.readSeq) return;
  const unread = readSeq === side.revision ? 0 : await countReceivedAfter(step, side, readSeq);
  changeSide(step, side, { readSeq, unread });
  if (side.peerId && unread < side.unread) step.tell(side.peerId, 'thread', side.threadId);
}

async function countReceivedAfter(step: Step, side: SideRow, seq: number): Promise<number> {
  const received = await step.db
    .selectFrom('messages')
    .select('seq')
    .where('threadId', '=', side.threadId)
    .where('seq', '>', seq)
    .where('recipientId', '=', side.ownerId)
    .limit(side.unread)
    .execute();
  return received.length;
}

/** The peer gets no event, which would give the block away. */
export function setBlocked(step: Step, side: SideRow, blocked: boolean): void {
  changeSide(step, side, { blocked });
}

/** The case is about the reported member. The same report made again that day adds none. */
export async function report(step: Step, side: SideRow, reason: ReportReason): Promise<void> {
  const { threadId, ownerId: reporterId } = side;
  const memberId = side.peerId ?? refuse('members_only');
  const id = derivedId(threadId, `report ${reporterId} ${reason} ${seoulDate(step.now)}`);
  const details = { reason, reporterId, threadId };
  await openCaseOnce(step, { id, kind: 'report', memberId, details });
}
