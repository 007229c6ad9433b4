import { CARD_NUMBER, freshPhone, join, type World } from '@wallet/testkit';

const MEMBERS = 16;
const STRANGERS = 4;

export type Clients = Pick<World, 'call' | 'send' | 'sandbox'>;

async function joinWithCard(node: Clients) {
  const member = await join(node);
  const card = { kind: 'card', label: 'Card', number: CARD_NUMBER } as const;
  const source = await node.call('linkFundingSource', { as: member, body: card });
  return { ...member, sourceId: source.id };
}

export type Player = Awaited<ReturnType<typeof joinWithCard>>;

/** Members with empty wallets, and whom and what they can spend on. */
export async function gatherCast(node: Clients) {
  const members: Player[] = [];
  while (members.length < MEMBERS) members.push(await joinWithCard(node));
  return {
    members,
    strangers: Array.from({ length: STRANGERS }, freshPhone),
    tills: await node.sandbox.tills(),
    products: (await node.call('listCouponProducts', { as: members[0] })).items,
  };
}

export type Cast = Awaited<ReturnType<typeof gatherCast>>;
