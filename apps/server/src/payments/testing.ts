import { join, openTill, saleOf, topUp, type TestMember, type World } from '@wallet/testkit';

export const showCode = (world: World, member: TestMember, requestId?: string | null) =>
  world.call('issuePayToken', { as: member, body: { pin: member.pin }, requestId });

/** A member with 10,000 won, at the till of a new merchant. */
export async function atTheTill(world: World, terms?: Parameters<typeof openTill>[1]) {
  const member = await join(world);
  await topUp(world, member, 10_000);
  const till = await openTill(world, terms);
  const scan = ({ code }: { code: string }, sale = saleOf(1000), as = till) =>
    world.call('chargePayToken', { as, body: { code, ...sale } });
  return { member, till, scan };
}
