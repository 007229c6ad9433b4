import { useWorld } from '@wallet/testkit';
import { beforeAll, expect, test } from 'vitest';

import { settleTopups } from './callbacks';
import { gatherCast } from './cast';
import { Dice } from '../dice';
import { Journal } from './journal';
import { playScene, topUp } from './scenes';
import { verify } from './verify';

const world = useWorld();
let check, entries, transfer, others;

beforeAll(async () => {
  const dice = new Dice('verify');
  const cast = await gatherCast(world);
  const journal = new Journal([world], dice);
  for (const member of cast.members) await topUp(journal, member, 100_000);
  await settleTopups(world);
  for (let scene = 0; scene < 40; scene++) await playScene(cast, journal, dice);
  await settleTopups(world);

  check = (told) => verify(world, cast.members, told);
  entries = journal.entries;
  transfer = entries.find(({ answer }) => answer.body.moneyStatus === 'claimed');
  others = entries.filter((entry) => entry !== transfer);
});

test('an action whose answer was lost is looked up, and all else agrees', async () => {
  expect(await check([...others, { ...transfer, answer: undefined }])).toEqual({
    doneUnanswered: 1,
    findings: [],
  });
});

test('an acknowledged transfer that is not there is found out', async () => {
  const { findings } = await check([...entries, transfer]);
  expect(findings).toContainEqual(expect.stringMatching(/1 missing: .*transfer_in/));
  expect(findings).toContainEqual(expect.stringContaining('won instead of'));
});

test('a transfer that nobody was told of is found out', async () => {
  const { findings } = await check(others);
  expect(findings).toContainEqual(expect.stringMatching(/1 too many: .*transfer_out/));
});
