import { startWorld } from '@wallet/testkit';

import { writeDump } from './dump';
import { recycleNumber, tellMembershipStory } from './membership-story';
import { tellMoneyStory } from './money-story';
import { findGaps } from './states';

const world = await startWorld();
const { driver, clock, jobs } = world.services;
try {
  const recycledPhone = await recycleNumber(world);
  const endings = [await tellMoneyStory(world), await tellMembershipStory(world, recycledPhone)];
  await world.settle();
  await jobs.stop();
  for (const end of endings) await end();

  const gaps = await findGaps(driver);
  console.log(gaps.join('\n') || `Wrote ${await writeDump(driver, clock.now())}`);
  if (gaps.length > 0) process.exitCode = 1;
} finally {
  await world.close();
}
