import { phoneField, type Phone } from '@wallet/contract';

import type { Context } from '../context';
import { listQuery } from '../http';

export interface ReceivedText {
  id: number;
  phone: Phone;
  text: string;
  receivedAt: string;
}

export async function deliverText({ store, sealer, now }: Context, phone: Phone, text: string) {
  await store.rows(
    'insert into sandbox.texts (phone, text, "receivedAt") values ($1, $2, $3)',
    phone,
    await sealer.seal(text),
    await now()
  );
}

export function mountTextInbox({ http, store, sealer }: Context): void {
  const readQuery = listQuery({ phone: phoneField() });
  http.get('/texts', async (request) => {
    const { items, next } = await store.page<ReceivedText>('texts', readQuery(request));
    const opened = items.map(async (item) => ({ ...item, text: await sealer.unseal(item.text) }));
    return { items: await Promise.all(opened), next };
  });
}
