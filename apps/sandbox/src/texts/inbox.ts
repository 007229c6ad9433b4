import { phoneField, type List, type Phone } from '@wallet/contract';

import { letWalletCatchUp, type Context } from '../context';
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

export async function listTexts(
  { store, sealer }: Context,
  query: Record<string, string | undefined>,
  size?: number
): Promise<List<ReceivedText>> {
  const { items, next } = await store.page<ReceivedText>('texts', query, size);
  const opened = items.map(async (item) => ({ ...item, text: await sealer.unseal(item.text) }));
  return { items: await Promise.all(opened), next };
}

export function mountTextInbox(context: Context): void {
  const readQuery = listQuery({ phone: phoneField() });
  context.http.get('/texts', async (request) => {
    await letWalletCatchUp(context);
    return listTexts(context, readQuery(request));
  });
}
