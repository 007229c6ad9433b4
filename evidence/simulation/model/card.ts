import type { MoneyStatus } from '@wallet/contract';

import { HOUR_MS } from './calendar';
import type { Bars, Line, Person } from './person';

export const CARD_LIFE_MS = 168 * HOUR_MS;

export class Card {
  /** An allowance's card is never named to the model, and so can only expire. */
  id?: string;
  status: MoneyStatus = 'pending';
  /** A joiner is shown only the cards that were still pending. */
  isHiddenFromRecipient = false;
  #held?: Line;

  /** Money is credited at once to someone who can take it all, and is otherwise held. */
  constructor(
    readonly kind: 'money' | 'request' | 'split',
    readonly from: Person,
    public to: Person,
    readonly amount: number,
    readonly atMs: number
  ) {
    if (kind !== 'money') return;
    this.#held = from.record('transfer_out', amount, atMs, 'pending');
    if (to.canReceive(amount)) this.accept(atMs);
  }

  get isOpen(): boolean {
    return this.status === 'pending';
  }

  barsOnAccepting(nowMs: number): Bars {
    const { from, to, amount } = this;
    if (this.kind !== 'money') {
      const isWelcome = from.canReceive(amount) && !from.blocked.has(to);
      return { ...to.barsOnSpending(amount, nowMs), card_unavailable: !isWelcome };
    }
    return {
      max_balance: amount > to.room,
      card_unavailable: from.locks.has('owner') || from.locks.has('operator'),
    };
  }

  /** The recipient claims the money, or pays the request. */
  accept(nowMs: number): void {
    const { from, to, amount } = this;
    if (this.#held) {
      this.status = 'claimed';
      this.#held.status = 'done';
      to.record('transfer_in', amount, nowMs);
    } else {
      this.status = 'paid';
      to.record('transfer_out', amount, nowMs);
      from.record('transfer_in', amount, nowMs);
    }
  }

  end(status: 'cancelled' | 'expired', nowMs: number): void {
    this.status = status;
    this.isHiddenFromRecipient = this.to.standing === 'stranger';
    if (!this.#held) return;
    this.#held.status = 'reversed';
    this.from.record('refund', this.amount, nowMs);
  }

  expireBy(nowMs: number): void {
    if (this.isOpen && nowMs >= this.atMs + CARD_LIFE_MS) this.end('expired', nowMs);
  }
}
