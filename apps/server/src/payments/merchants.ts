import { routes, type Merchant } from '@wallet/contract';

import type { Changes } from '../ledger';
import type { Find } from '../platform/database/finder';
import { pageById } from '../platform/database/page-by-id';
import type { Api } from '../platform/http/api';
import { fingerprint, newId, newToken } from '../platform/ids';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';
import type { MerchantRow } from './tables';

export const toMerchant = ({ active: _active, ...merchant }: MerchantRow): Merchant => merchant;

export async function findActiveMerchant(find: Find, id: string): Promise<MerchantRow> {
  const merchant = await find('merchants', { id });
  return merchant?.active ? merchant : refuse('merchant_suspended');
}

export function addMerchant(changes: Changes, terms: Omit<Merchant, 'id'>): string {
  const id = newId();
  changes.insert('merchants', { id, ...terms, active: true });
  return id;
}

export function changeMerchant(changes: Changes, { id, ...terms }: MerchantRow): void {
  changes.update('merchants', { id }, terms);
}

/** Returns the key, which cannot be read again: only its fingerprint is stored. */
export function issueTillKey(
  changes: Changes,
  { merchantId, label, key = newToken() }: { merchantId: string; label: string; key?: string }
): string {
  changes.insert('tillKeys', {
    fingerprint: fingerprint(key),
    merchantId,
    id: newId(),
    label,
    issuedAt: changes.now,
  });
  return key;
}

export function revokeTillKey(changes: Changes, id: string): void {
  changes.delete('tillKeys', { id });
}

export function mountMerchants(api: Api, { db, find }: Services): void {
  api.guard('till', async ({ bearer }) => {
    const key = bearer && (await find('tillKeys', { fingerprint: fingerprint(bearer) }));
    return key ? { merchantId: key.merchantId } : refuse('unauthorized');
  });

  api.handle(routes.listPartners, async ({ query: { category, cursor } }) => {
    const partners = db.selectFrom('merchants').selectAll().where('active', '=', true);
    const wanted = category ? partners.where('category', '=', category) : partners;
    const { items, next } = await pageById(wanted, cursor);
    return { items: items.map(toMerchant), next };
  });
}
