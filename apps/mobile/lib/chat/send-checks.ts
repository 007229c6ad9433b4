import {
  MAX_DAILY_OUT,
  REFUSAL_STATUS,
  REPEAT_GUARD_MS,
  type Message,
  type Problem,
  type RefusalCode,
  type RefusalFacts,
  type Wallet,
} from '@wallet/contract';

// The server decides. These foresee its refusals, so that nobody enters a PIN only to be told no.

const foreseen = (code: RefusalCode, facts: RefusalFacts): Problem => ({
  status: REFUSAL_STATUS[code],
  code,
  ...facts,
});

export const remainingToday = ({ dailyOutTotal }: Wallet): number => MAX_DAILY_OUT - dailyOutTotal;

/** The limit comes first, as a top-up would not help with it. */
export function fundsProblem(wallet: Wallet, amount: number): Problem | undefined {
  const [remaining, shortBy] = [remainingToday(wallet), amount - wallet.balance];
  if (amount > remaining) return foreseen('daily_limit', { max: MAX_DAILY_OUT, remaining });
  return shortBy > 0 ? foreseen('insufficient_balance', { shortBy }) : undefined;
}

export function repeatProblem(messages: Message[], amount: number, now: Date): Problem | undefined {
  const twin = messages.findLast(
    (card) => card.mine && card.kind === 'money' && !card.originId && card.amount === amount
  );
  const isRecent = twin && now.getTime() - Date.parse(twin.createdAt) < REPEAT_GUARD_MS;
  return isRecent ? foreseen('possible_repeat', { sentAt: twin.createdAt }) : undefined;
}
