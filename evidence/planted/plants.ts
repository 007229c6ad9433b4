/** A fault that a slip of the hand could put in the money code. */
export interface Plant {
  fault: string;
  /** Under `apps/server/src`. */
  file: string;
  right: string;
  wrong: string;
}

export const PLANTS: Plant[] = [
  {
    fault: 'the last won of a balance cannot be spent',
    file: 'ledger/wallet.ts',
    right: 'balance < amount',
    wrong: 'balance <= amount',
  },
  {
    fault: 'reserved room is given away',
    file: 'ledger/wallet.ts',
    right: 'wallet.balance + wallet.reserved + amount',
    wrong: 'wallet.balance + amount',
  },
  {
    fault: 'the daily limit leaves out its last won',
    file: 'ledger/wallet.ts',
    right: 'spent + amount > MAX_DAILY_OUT',
    wrong: 'spent + amount >= MAX_DAILY_OUT',
  },
  {
    fault: 'a refund frees the limit of a later day',
    file: 'ledger/wallet.ts',
    right: 'member.wallet.outDate !== seoulDate(spentAt)',
    wrong: 'member.wallet.outTotal < amount',
  },
  {
    fault: 'a claim is booked from the wrong account',
    file: 'ledger/movements.ts',
    right: `'claim', 'holds'`,
    wrong: `'claim', 'provider'`,
  },
  {
    fault: 'a wrong PIN is not counted',
    file: 'ledger/pin.ts',
    right: 'kept = step.evenIfRefused',
    wrong: 'kept = step',
  },
  {
    fault: 'a request id is forgotten',
    file: 'ledger/runner/command.ts',
    right: 'if (!once) return;',
    wrong: 'return;',
  },
  {
    fault: 'a refused command keeps its writes',
    file: 'ledger/runner/command.ts',
    right: 'return { verdict: { refusal: error }, changes: step.evenIfRefused }',
    wrong:
      'step.beginWith(step.evenIfRefused); return { verdict: { refusal: error }, changes: step }',
  },
  {
    fault: 'two commands on one wallet share a commit',
    file: 'ledger/runner/key-queue.ts',
    right: 'this.#busy.has(key) || promised.has(key)',
    wrong: 'promised.has(key)',
  },
  {
    fault: 'a card lives a millisecond too long',
    file: 'transfers/cards.ts',
    right: 'after(step.now, CARD_LIFETIME_MS)',
    wrong: 'after(step.now, CARD_LIFETIME_MS + 1)',
  },
  {
    fault: 'a locked member is credited at once',
    file: 'transfers/money.ts',
    right: `statusOf(member) === 'active'`,
    wrong: `statusOf(member) !== 'closed'`,
  },
  {
    fault: 'History calls a refunded transfer done',
    file: 'transfers/money.ts',
    right: `{ status: 'reversed' }`,
    wrong: `{ status: 'done' }`,
  },
  {
    fault: 'a repeated approval cancels a credited charge',
    file: 'topups/topups.ts',
    right: `{ transactionId })) return;`,
    wrong: `{ transactionId })) return step.schedule(cancelCharge, { reference: transactionId });`,
  },
  {
    fault: 'a pay code works twice',
    file: 'payments/pay-codes.ts',
    right: `if (payCode.receipt) return 'paid';`,
    wrong: '',
  },
  {
    fault: 'a discount is floored per line',
    file: 'payments/pricing.ts',
    right: '(price * discountPercent) / 100) * quantity',
    wrong: '(price * quantity * discountPercent) / 100)',
  },
  {
    fault: 'a failed allowance is retried for ever',
    file: 'allowances/schedule.ts',
    right: 'if (wasRetry) return moveOn(allowance, now);',
    wrong: '',
  },
];
