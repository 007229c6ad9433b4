import type { Phone, RefusalFacts } from '@wallet/contract';

import { memberKey, numberKey, type Changes, type Key, type Member, type Step } from '../ledger';
import type { Find } from '../platform/database/finder';
import { newId } from '../platform/ids';
import { refuse } from '../platform/refusal';
import type { SideRow } from './tables';

/** A thread under its keys, as one member sees it. `advance` saves what is changed on its sides. */
export interface Pair {
  own: SideRow;
  /** Absent while the other person is not a member. */
  peer?: SideRow;
}

type SideIdentity = Pick<SideRow, 'threadId' | 'ownerId'> &
  ({ peerId: string } | { waitingPhone: Phone });

/** A side that is not stored yet. `advance` inserts it along with the thread's first message. */
export const newSide = (identity: SideIdentity): SideRow => ({
  peerId: null,
  waitingPhone: null,
  typedPhone: null,
  revision: 0,
  lastMessageId: null,
  readSeq: 0,
  unread: 0,
  knowsName: false,
  blocked: false,
  hasSentMoney: false,
  recentSends: [],
  invitedOn: null,
  invitationCount: 0,
  ...identity,
});

/** The keys that a thread needs beside its owner's. */
export function peerKeys(side: SideRow | undefined): Key[] {
  if (side?.peerId) return [memberKey(side.peerId)];
  return side?.waitingPhone ? [numberKey(side.waitingPhone)] : [];
}

export async function requireSide(find: Find, ownerId: string, threadId: string): Promise<SideRow> {
  const side = await find('threadSides', { threadId, ownerId });
  return side?.lastMessageId ? side : refuse('not_found');
}

export async function pairOfMembers(step: Step, ownerId: string, peerId: string): Promise<Pair> {
  step.hold(memberKey(ownerId), memberKey(peerId));
  const [own, peer] = await Promise.all([
    step.find('threadSides', { ownerId, peerId }),
    step.find('threadSides', { ownerId: peerId, peerId: ownerId }),
  ]);
  if (own) return { own, peer };
  const threadId = newId();
  return {
    own: newSide({ threadId, ownerId, peerId }),
    peer: newSide({ threadId, ownerId: peerId, peerId: ownerId }),
  };
}

/** The thread with whoever holds a number now, or with the number itself if nobody does. */
export async function pairOfNumber(step: Step, ownerId: string, phone: Phone): Promise<Pair> {
  step.hold(numberKey(phone));
  const [holder, own] = await Promise.all([
    step.find('members', { phone }),
    step.find('threadSides', { ownerId, waitingPhone: phone }),
  ]);
  if (holder) return pairOfMembers(step, ownerId, holder.id);
  return { own: own ?? newSide({ threadId: newId(), ownerId, waitingPhone: phone }) };
}

export async function pairOfThread(step: Step, ownerId: string, threadId: string): Promise<Pair> {
  const own = await requireSide(step.find, ownerId, threadId);
  step.hold(...peerKeys(own));
  if (!own.peerId) return { own };
  return { own, peer: await step.find('threadSides', { threadId, ownerId: own.peerId }) };
}

export const peerOf = (step: Step, { peer }: Pair): Member | undefined =>
  peer && step.member(peer.ownerId);

export function requireDeliverable(step: Step, pair: Pair, facts?: RefusalFacts): void {
  if (peerOf(step, pair)?.closedAt) refuse('thread_closed', facts);
  if (pair.own.blocked) refuse('unblock_first', facts);
  if (pair.peer?.blocked) refuse('undeliverable', facts);
}

/** Saves both sides under the thread's next revision, which it returns, and tells both people. */
export function advance(changes: Changes, { own, peer }: Pair): number {
  const revision = own.revision + 1;
  for (const side of peer ? [own, peer] : [own]) {
    const isStored = side.revision > 0;
    side.revision = revision;
    // Writing every column gives all these changes one shape, and so one statement.
    const { threadId, ownerId, ...state } = side;
    if (isStored) changes.update('threadSides', { threadId, ownerId }, state);
    else changes.insert('threadSides', { ...side });
    changes.tell(ownerId, 'thread', threadId);
  }
  return revision;
}
