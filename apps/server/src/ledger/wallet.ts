import {
  MAX_BALANCE,
  MAX_DAILY_OUT,
  seoulDate,
  seoulMonth,
  won,
  type Wallet,
  type Won,
} from '@wallet/contract';

import { refuse } from '../platform/refusal';
import type { Changes } from './runner/changes';
import type { Member } from './runner/step';
import type { WalletRow } from './tables';

const spentOn = (wallet: WalletRow, date: string) =>
  won(wallet.outDate >= date ? wallet.outTotal : 0);
const loadedIn = (wallet: WalletRow, month: string) =>
  won(wallet.loadMonth >= month ? wallet.loadTotal : 0);
// Nodes' clocks differ a little. Around midnight, a total must not fall back to the day before.
const later = (one: string, other: string) => (one > other ? one : other);

export const toWallet = (wallet: WalletRow, now: Date): Wallet => ({
  userId: wallet.memberId,
  balance: wallet.balance,
  reserved: wallet.reserved,
  dailyOutTotal: spentOn(wallet, seoulDate(now)),
  monthlyLoadTotal: loadedIn(wallet, seoulMonth(now)),
  updatedAt: wallet.updatedAt.toISOString(),
});

export const hasRoomFor = ({ wallet }: Member, amount: Won): boolean =>
  wallet.balance + wallet.reserved + amount <= MAX_BALANCE;

function requireRoom(member: Member, amount: Won): void {
  const { balance, reserved } = member.wallet;
  if (!hasRoomFor(member, amount)) refuse('max_balance', { max: MAX_BALANCE, balance, reserved });
}

export function requireBalance({ wallet: { balance } }: Member, amount: Won): void {
  if (balance < amount) refuse('insufficient_balance', { shortBy: amount - balance });
}

function changeWallet(changes: Changes, member: Member, values: Partial<WalletRow>): void {
  // Writing every column gives all wallet changes one shape, and so one statement.
  const { memberId, ...state } = Object.assign(member.wallet, values, { updatedAt: changes.now });
  changes.update('wallets', { memberId }, state);
  changes.tell(memberId, 'wallet');
}

export function debit(changes: Changes, member: Member, amount: Won): void {
  requireBalance(member, amount);
  changeWallet(changes, member, { balance: won(member.wallet.balance - amount) });
}

export function credit(changes: Changes, member: Member, amount: Won): void {
  requireRoom(member, amount);
  changeWallet(changes, member, { balance: won(member.wallet.balance + amount) });
}

export function reserveRoom(changes: Changes, member: Member, amount: Won): void {
  requireRoom(member, amount);
  changeWallet(changes, member, { reserved: won(member.wallet.reserved + amount) });
}

export function releaseRoom(changes: Changes, member: Member, amount: Won): void {
  changeWallet(changes, member, { reserved: won(member.wallet.reserved - amount) });
}

export function countSpending(changes: Changes, member: Member, amount: Won): void {
  const outDate = later(member.wallet.outDate, seoulDate(changes.now));
  const spent = spentOn(member.wallet, outDate);
  if (spent + amount > MAX_DAILY_OUT) {
    refuse('daily_limit', { max: MAX_DAILY_OUT, remaining: MAX_DAILY_OUT - spent });
  }
  changeWallet(changes, member, { outDate, outTotal: won(spent + amount) });
}

/** A refund frees the limit of its debit's day, and of no other. */
export function uncountSpending(
  changes: Changes,
  member: Member,
  amount: Won,
  spentAt: Date
): void {
  if (member.wallet.outDate !== seoulDate(spentAt)) return;
  changeWallet(changes, member, { outTotal: won(member.wallet.outTotal - amount) });
}

export function countLoad(changes: Changes, member: Member, amount: Won): void {
  const loadMonth = later(member.wallet.loadMonth, seoulMonth(changes.now));
  changeWallet(changes, member, {
    loadMonth,
    loadTotal: won(loadedIn(member.wallet, loadMonth) + amount),
  });
}
