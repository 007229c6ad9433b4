import type { Won } from '@wallet/contract';

import { requireActive, requireUnpaused } from './members';
import type { Changes } from './runner/changes';
import type { Member } from './runner/step';
import type { MovementKind } from './tables';
import {
  countLoad,
  countSpending,
  credit,
  debit,
  releaseRoom,
  requireBalance,
  reserveRoom,
  uncountSpending,
} from './wallet';

/** These have no stored balance and no key, only entries, so a busy merchant is no hot row. */
type HouseAccount = 'provider' | 'holds' | 'coupon-sales' | 'payouts' | `merchant:${string}`;
type Account = Member | HouseAccount;

export interface Sum {
  amount: Won;
  /** The chat card, or else the transaction, that the money moves for. */
  causeId: string;
}

/** The only place where money moves: out of one account, into another, as two entries. */
function post(changes: Changes, kind: MovementKind, from: Account, to: Account, sum: Sum): void {
  const { amount, causeId } = sum;
  if (from === to) throw new Error('A movement needs two accounts');
  if (typeof from !== 'string') debit(changes, from, amount);
  if (typeof to !== 'string') credit(changes, to, amount);

  const enter = (account: Account, change: number) =>
    changes.insert('entries', {
      kind,
      causeId,
      account: typeof account === 'string' ? account : `wallet:${account.id}`,
      change,
      balanceAfter: typeof account === 'string' ? null : account.wallet.balance,
      createdAt: changes.now,
    });
  enter(from, -amount);
  enter(to, amount);
}

/** Outgoing money: refused while locked or paused, and counted toward the day's limit. */
function spend(changes: Changes, kind: MovementKind, from: Member, to: Account, sum: Sum): void {
  requireActive(from);
  requireUnpaused(from, changes.now);
  requireBalance(from, sum.amount);
  countSpending(changes, from, sum.amount);
  post(changes, kind, from, to, sum);
}

/** Check `hasRoomFor` first: a `max_balance` refusal from here would describe the recipient. */
export function transfer(changes: Changes, from: Member, to: Member, sum: Sum): void {
  spend(changes, 'transfer', from, to, sum);
}

/** Takes money for a recipient who cannot have it yet, and keeps room for its refund. */
export function hold(changes: Changes, sender: Member, sum: Sum): void {
  spend(changes, 'hold', sender, 'holds', sum);
  reserveRoom(changes, sender, sum.amount);
}

export function claimHold(changes: Changes, sender: Member, recipient: Member, sum: Sum): void {
  releaseRoom(changes, sender, sum.amount);
  post(changes, 'claim', 'holds', recipient, sum);
}

export function refundHold(changes: Changes, sender: Member, sum: Sum, heldAt: Date): void {
  releaseRoom(changes, sender, sum.amount);
  uncountSpending(changes, sender, sum.amount, heldAt);
  post(changes, 'refund', 'holds', sender, sum);
}

export function payMerchant(changes: Changes, member: Member, merchantId: string, sum: Sum): void {
  spend(changes, 'payment', member, `merchant:${merchantId}`, sum);
}

export function payForCoupon(changes: Changes, member: Member, sum: Sum): void {
  spend(changes, 'coupon', member, 'coupon-sales', sum);
}

/** Credits a top-up into the room that `reserveRoom` kept for it. */
export function load(changes: Changes, member: Member, sum: Sum): void {
  releaseRoom(changes, member, sum.amount);
  countLoad(changes, member, sum.amount);
  post(changes, 'load', 'provider', member, sum);
}

export function reverseLoad(changes: Changes, member: Member, sum: Sum): void {
  post(changes, 'load_reversal', member, 'provider', sum);
}

/** Records money that an operator has paid to the member's own bank account. */
export function payOut(changes: Changes, member: Member, sum: Sum): void {
  post(changes, 'payout', member, 'payouts', sum);
}
