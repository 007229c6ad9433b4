import type { List } from '@wallet/contract';

export async function readAll<Item>(
  readPage: (query: { cursor?: string }) => Promise<List<Item>>,
  cursor?: string
): Promise<Item[]> {
  const { items, next } = await readPage({ cursor });
  return next ? [...items, ...(await readAll(readPage, next))] : items;
}
