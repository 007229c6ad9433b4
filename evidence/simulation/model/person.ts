import type { LockReason, RefusalCode, TransactionStatus, TransactionType } from '@wallet/contract';

import { dayOf, monthOf } from './calendar';

// The model takes only types from the product. It stores no total: each is summed from History.

const MAX_BALANCE = 2_000_000;
const MAX_SPENT_A_DAY = 2_000_000;
const PIN_TRIES = 5;

export interface Line {
  type: TransactionType;
  status: TransactionStatus;
  amount: number;
  atMs: number;
  /** The month in which a top-up was credited. */
  loadedIn?: string;
}

/** A request must be refused with one of the codes that are true, and must succeed if none is. */
export type Bars = Partial<Record<RefusalCode, boolean>>;

const isOutgoing = ({ type }: Line) =>
  type === 'transfer_out' || type === 'payment' || type === 'coupon';

export class Person {
  standing: 'stranger' | 'member' | 'closed' = 'stranger';
  id = '';
  token = '';
  sourceId = '';
  readonly history: Line[] = [];
  readonly locks = new Set<LockReason>();
  readonly blocked = new Set<Person>();
  wrongPins = 0;
  pausedUntilMs = 0;
  hasPointsCard = false;
  livePayCode?: string;
  unusedCoupons: { id: string; lastDay: number }[] = [];

  constructor(public phone: string) {}

  get balance(): number {
    const isCredited = (line: Line) => !isOutgoing(line) && line.status === 'done';
    return this.#sum(isCredited) - this.#sum(isOutgoing);
  }

  get reserved(): number {
    return this.#sum(({ status }) => status === 'pending');
  }

  get room(): number {
    return MAX_BALANCE - this.balance - this.reserved;
  }

  get isActive(): boolean {
    return this.standing === 'member' && this.locks.size === 0;
  }

  get isPinSpent(): boolean {
    return this.wrongPins === PIN_TRIES;
  }

  canReceive(amount: number): boolean {
    return this.isActive && amount <= this.room;
  }

  spentToday(nowMs: number): number {
    const isToday = ({ atMs }: Line) => dayOf(atMs) === dayOf(nowMs);
    return this.#sum((line) => isOutgoing(line) && line.status !== 'reversed' && isToday(line));
  }

  leftToday(nowMs: number): number {
    return MAX_SPENT_A_DAY - this.spentToday(nowMs);
  }

  loadedThisMonth(nowMs: number): number {
    const month = monthOf(nowMs);
    return this.#sum(({ loadedIn }) => loadedIn === month);
  }

  record(type: Line['type'], amount: number, atMs: number, status: Line['status'] = 'done'): Line {
    const line = { type, status, amount, atMs, loadedIn: undefined };
    this.history.push(line);
    return line;
  }

  /** What stops an act before it is even looked at. It counts the PIN, if there is one. */
  passGate(isPinRight?: boolean): Bars | undefined {
    if (this.standing !== 'member') return { unauthorized: true };
    if (this.locks.size > 0) return { locked: true };
    if (isPinRight === undefined) return undefined;
    if (this.isPinSpent) return { pin_spent: true };
    this.wrongPins = isPinRight ? 0 : this.wrongPins + 1;
    if (this.isPinSpent) this.lock('pin');
    return isPinRight ? undefined : { wrong_pin: true };
  }

  barsOnSpending(amount: number, nowMs: number): Bars {
    return {
      locked: !this.isActive,
      paused: nowMs < this.pausedUntilMs,
      insufficient_balance: amount > this.balance,
      daily_limit: amount > this.leftToday(nowMs),
    };
  }

  barsOnReaching(...others: Person[]): Bars {
    return {
      unblock_first: others.some((other) => this.blocked.has(other)),
      undeliverable: others.some((other) => other.blocked.has(this)),
    };
  }

  lock(reason: LockReason): void {
    this.locks.add(reason);
    this.livePayCode = undefined;
  }

  resetPin(): void {
    this.locks.delete('pin');
    this.wrongPins = 0;
  }

  startSession(token = ''): void {
    this.token = token;
    this.livePayCode = undefined;
  }

  #sum(counts: (line: Line) => boolean): number {
    return this.history.reduce((sum, line) => (counts(line) ? sum + line.amount : sum), 0);
  }
}

export const codesOf = (bars: Bars): string[] =>
  Object.entries(bars).flatMap(([code, applies]) => (applies ? code : []));
