import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { TOPUP_RANGE, type Merchant } from '@wallet/contract';
import { addMerchant, issueTillKey } from '@wallet/server';

import type { World } from './world';

interface Payer {
  token: string;
  pin: string;
}

/** The sandbox's provider and points partner both accept it. */
export const CARD_NUMBER = '4242424242424242';

/** Starts a top-up from the member's card, which is linked first if they have none. */
export async function startTopup(world: World, member: Payer, amount: number) {
  const { items } = await world.call('listFundingSources', { as: member });
  const card = { kind: 'card', label: 'Test card', number: CARD_NUMBER } as const;
  const source = items[0] ?? (await world.call('linkFundingSource', { as: member, body: card }));
  return world.call('topUp', {
    as: member,
    body: { amount, sourceId: source.id, pin: member.pin },
  });
}

/** Loads 10,000 to 2,000,000 won. It asks for the callback at once, and leaves the clock alone. */
export async function topUp(world: World, member: Payer, amount: number): Promise<void> {
  const parts =
    amount > TOPUP_RANGE.max ? [Math.floor(amount / 2), Math.ceil(amount / 2)] : [amount];
  for (const part of parts) {
    const { id } = await startTopup(world, member, part);
    await world.settle();
    const { status } = await world.sandbox.sendCallback(id, { result: 'approved' });
    assert.equal(status, 204);
  }
}

export const balanceOf = async (world: World, member: Pick<Payer, 'token'>): Promise<number> =>
  (await world.call('readWallet', { as: member })).balance;

/** A till at a new merchant, which gives no discount or points unless told to. */
export function openTill({ services }: World, terms: Partial<Omit<Merchant, 'id'>> = {}) {
  return services.runner.run({
    keys: [],
    decide(step) {
      const merchantId = addMerchant(step, {
        name: 'Test Shop',
        category: 'shopping',
        discountRate: 0,
        pointsEligible: false,
        ...terms,
      });
      return { merchantId, key: issueTillKey(step, { merchantId, label: 'Test till' }) };
    },
  });
}

/** A till's sale of one eligible item, under a new reference. */
export const saleOf = (price: number) => ({
  reference: randomUUID(),
  items: [{ price, quantity: 1, eligible: true }],
});

/** Shows a new pay code to a till, and resolves with its approval. */
export async function payAtTill(world: World, member: Payer, till: { key: string }, price: number) {
  const { code } = await world.call('issuePayToken', { as: member, body: { pin: member.pin } });
  return world.call('chargePayToken', { as: till, body: { code, ...saleOf(price) } });
}
