import { DAY_MS, monthOf } from './calendar';
import type { Line, Person } from './person';

export class Topup {
  readonly line: Line;
  /** Whether the provider has said that it took the member's money. */
  isCharged = false;

  constructor(
    readonly id: string,
    readonly owner: Person,
    amount: number,
    nowMs: number
  ) {
    this.line = owner.record('topup', amount, nowMs, 'pending');
  }

  get isPending(): boolean {
    return this.line.status === 'pending';
  }

  get isReversible(): boolean {
    const { status, amount } = this.line;
    return this.isPending || (status === 'done' && amount <= this.owner.balance);
  }

  /** The first final state wins. */
  hear(result: 'approved' | 'declined', nowMs: number): void {
    this.isCharged ||= result === 'approved';
    if (!this.isPending) return;
    this.line.status = result === 'approved' ? 'done' : 'failed';
    if (result === 'approved') this.line.loadedIn = monthOf(nowMs);
  }

  reverse(): void {
    this.line.status = 'reversed';
  }

  expireBy(nowMs: number): void {
    if (this.isPending && nowMs >= this.line.atMs + DAY_MS) this.reverse();
  }
}
