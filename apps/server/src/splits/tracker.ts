import type { CardDetail, SplitGroup, SplitShare } from '@wallet/contract';

import { readCard, type Viewer } from '../chat';
import type { SplitRow } from './tables';

type ShareCard = Pick<CardDetail, 'id' | 'threadId' | 'amount' | 'moneyStatus' | 'counterpart'>;

function toShare({ id, threadId, amount, moneyStatus, counterpart }: ShareCard): SplitShare {
  if (!amount || !moneyStatus) throw new Error('A share is a request for money');
  const paid = moneyStatus === 'paid';
  return {
    userId: counterpart.id,
    amount,
    paid,
    moneyStatus,
    counterpart,
    threadId,
    messageId: id,
  };
}

const ownerShare = ({ ownerId, ownerAmount }: SplitRow): SplitShare => ({
  userId: ownerId,
  amount: ownerAmount,
  paid: true,
  moneyStatus: 'paid',
  counterpart: null,
  threadId: null,
  messageId: null,
});

function statusOf(shares: SplitShare[]): SplitGroup['status'] {
  if (shares.some(({ moneyStatus }) => moneyStatus === 'pending')) return 'open';
  return shares.every(({ paid }) => paid) ? 'settled' : 'cancelled';
}

export function toSplitGroup(split: SplitRow, cards: ShareCard[]): SplitGroup {
  const { id, ownerId, total, note, createdAt } = split;
  const shares = [...cards.map(toShare), ownerShare(split)];
  const status = statusOf(shares);
  return { id, ownerId, total, note, shares, status, createdAt: createdAt.toISOString() };
}

export async function showSplit(viewer: Viewer, split: SplitRow): Promise<SplitGroup> {
  return toSplitGroup(split, await Promise.all(split.cardIds.map((id) => readCard(viewer, id))));
}
