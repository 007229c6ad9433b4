import { TRANSFER_RANGE } from './limits';
import { won, type Won } from './money';
import type { Parsed } from './typed-text';

export interface Shares {
  owner: Won;
  others: Won[];
}

export type SharesReason = 'shares_incomplete' | 'shares_sum' | 'share_out_of_range';

/** Each share is rounded down, and the owner takes what is left over. */
export function evenShares(total: Won, otherCount: number): Shares {
  const each = won(Math.floor(total / (otherCount + 1)));
  return { owner: won(total - each * otherCount), others: new Array<Won>(otherCount).fill(each) };
}

/** Even shares if no amount is given. Otherwise the amounts given, of which the owner's may be left out as 0. */
export function workOutShares(
  total: Won,
  amounts: (Won | undefined)[],
  ownerAmount?: Won
): Parsed<Shares, SharesReason> {
  const given = amounts.filter((amount) => amount !== undefined);
  const isEven = given.length === 0 && ownerAmount === undefined;
  const { owner, others } = isEven
    ? evenShares(total, amounts.length)
    : { owner: ownerAmount ?? won(0), others: given };

  if (others.length < amounts.length) return { ok: false, reason: 'shares_incomplete' };
  if (others.some((share) => share < TRANSFER_RANGE.min || share > TRANSFER_RANGE.max)) {
    return { ok: false, reason: 'share_out_of_range' };
  }
  return others.reduce<number>((sum, share) => sum + share, owner) === total
    ? { ok: true, value: { owner, others } }
    : { ok: false, reason: 'shares_sum' };
}
