import {
  cardStatusAt,
  formatPhone,
  maskName,
  maskPhone,
  type CardDetail,
  type Counterpart,
  type Message,
} from '@wallet/contract';

import type { MemberRow, Step } from '../ledger';
import type { Find } from '../platform/database/finder';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';
import { peerOf, requireSide, type Pair } from './pairs';
import type { MessageRow, SideRow } from './tables';

/** A member who reads, and the moment at which they do. */
export interface Viewer {
  id: string;
  now: Date;
  find: Find;
  db: Step['db'];
}

export const viewerOf = ({ clock, find, db }: Services, caller: { memberId: string }): Viewer => ({
  id: caller.memberId,
  now: clock.now(),
  find,
  db,
});

const shownName = (side: SideRow | undefined, name: string) =>
  side?.knowsName ? name : maskName(name);

export async function nameSeenBy(find: Find, viewerId: string, memberId: string): Promise<string> {
  const [side, member] = await Promise.all([
    find('threadSides', { ownerId: viewerId, peerId: memberId }),
    find('members', { id: memberId }),
  ]);
  const { name } = member ?? refuse('not_found');
  return viewerId === memberId ? name : shownName(side, name);
}

type Peer = Pick<MemberRow, 'name' | 'phone' | 'closedAt'>;

export function toCounterpart(side: SideRow, peer: Peer | undefined): Counterpart {
  const phone = peer ? peer.phone : side.waitingPhone;
  const memberStanding = peer?.closedAt ? 'closed' : 'member';
  return {
    id: side.peerId,
    standing: peer ? memberStanding : 'non_member',
    name: peer ? shownName(side, peer.name) : null,
    phoneLabel: phone && (phone === side.typedPhone ? formatPhone(phone) : maskPhone(phone)),
  };
}

export const counterpartIn = (step: Step, pair: Pair): Counterpart =>
  toCounterpart(pair.own, peerOf(step, pair));

export async function findCounterpart(find: Find, side: SideRow): Promise<Counterpart> {
  return toCounterpart(side, side.peerId ? await find('members', { id: side.peerId }) : undefined);
}

/** A draw's result needs `showMessage`, which also names the payer. */
export function toMessage(row: MessageRow, viewerId: string, now: Date): Message {
  const mine = row.senderId === viewerId;
  const moneyStatus = cardStatusAt(row, now);
  const settledAt = moneyStatus === 'expired' ? row.expiresAt : row.settledAt;
  return {
    id: row.id,
    threadId: row.threadId,
    seq: row.seq,
    revision: row.revision,
    senderId: row.senderId,
    mine,
    requestId: mine ? row.requestId : null,
    kind: row.kind,
    text: row.text,
    amount: row.amount,
    moneyStatus,
    cancelledBy: row.cancelledBy,
    textDelivery: row.textDelivery,
    originId: row.originId,
    payer: null,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt?.toISOString() ?? null,
    remindedAt: row.remindedAt?.toISOString() ?? null,
    settledAt: settledAt?.toISOString() ?? null,
  };
}

export async function showMessage({ id, now, find }: Viewer, row: MessageRow): Promise<Message> {
  const message = toMessage(row, id, now);
  if (row.kind !== 'draw') return message;
  const name = row.payerId && (await nameSeenBy(find, id, row.payerId));
  return { ...message, payer: { isViewer: row.payerId === id, name } };
}

export const isPartyTo = (row: MessageRow, memberId: string): boolean =>
  row.senderId === memberId || row.recipientId === memberId;

export const transactionIdOf = (row: MessageRow, memberId: string): string | null =>
  row.senderId === memberId ? row.senderTransactionId : row.recipientTransactionId;

export async function showCard(viewer: Viewer, row: MessageRow): Promise<CardDetail> {
  const side = await requireSide(viewer.find, viewer.id, row.threadId);
  return {
    ...(await showMessage(viewer, row)),
    counterpart: await findCounterpart(viewer.find, side),
    transactionId: transactionIdOf(row, viewer.id),
  };
}

export async function readCard(viewer: Viewer, id: string): Promise<CardDetail> {
  const row = await viewer.find('messages', { id });
  return row && isPartyTo(row, viewer.id) ? showCard(viewer, row) : refuse('not_found');
}

/** For History, by card: its thread, and the other person's name or, for a non-member, number. */
export async function describeCards(services: Services, memberId: string, cardIds: string[]) {
  const viewer = viewerOf(services, { memberId });
  const cards = await Promise.all(cardIds.map((id) => readCard(viewer, id)));
  return new Map(
    cards.map(({ id, threadId, counterpart: { name, phoneLabel } }) => [
      id,
      { threadId, counterpartName: name ?? phoneLabel },
    ])
  );
}
