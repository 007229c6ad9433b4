import { after, REPEAT_GUARD_MS } from '@wallet/contract';

import { fundsProblem, repeatProblem } from './send-checks';
import { messageAt } from './testing';

test.each([
  [{ balance: 5_000, dailyOutTotal: 1_995_000 }, undefined],
  [
    { balance: 4_999, dailyOutTotal: 0 },
    { code: 'insufficient_balance', shortBy: 1 },
  ],
  [
    { balance: 0, dailyOutTotal: 1_995_001 },
    { code: 'daily_limit', remaining: 4_999 },
  ],
])('sending 5,000 from %o foresees %o', (wallet, problem) => {
  expect(fundsProblem(wallet, 5_000)).toEqual(problem && expect.objectContaining(problem));
});

const sent = messageAt(1, { mine: true, kind: 'money', amount: 5_000 });
const sentAt = new Date(sent.createdAt);

test('the same amount is a repeat for two minutes', () => {
  const at = (elapsedMs) => repeatProblem([sent], 5_000, after(sentAt, elapsedMs));
  expect(at(REPEAT_GUARD_MS - 1)).toMatchObject({
    code: 'possible_repeat',
    sentAt: sent.createdAt,
  });
  expect(at(REPEAT_GUARD_MS)).toBeUndefined();
});

test.each([{ amount: 5_001 }, { mine: false }, { kind: 'request' }, { originId: 'allowance' }])(
  'a card with %o makes no repeat',
  (difference) => {
    expect(repeatProblem([{ ...sent, ...difference }], 5_000, sentAt)).toBeUndefined();
  }
);
