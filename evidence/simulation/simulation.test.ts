import { expect, test } from 'vitest';

import { simulate } from './simulate';

// Like a test world, it runs on PostgreSQL where there is one, and otherwise in memory.
const serverUrl = process.env.TEST_DATABASE_URL;

test('a short run agrees with the model, meets each limit and ends with a clean audit', async () => {
  const circleNumbers = [...Array(6).keys()];
  const { tally } = await simulate({ seed: 'short', actions: 2400, circleNumbers, serverUrl });
  expect(Object.values(tally).flatMap(Object.keys)).toEqual(
    expect.arrayContaining([
      'insufficient_balance',
      'max_balance',
      'daily_limit',
      'wrong_pin',
      'locked',
      'card_closed',
      'code_used',
      'code_expired',
    ])
  );
});

test('a seed replays', async () => {
  const replay = () => simulate({ seed: 'again', actions: 200, circleNumbers: [7], serverUrl });
  expect((await replay()).tally).toEqual((await replay()).tally);
});
