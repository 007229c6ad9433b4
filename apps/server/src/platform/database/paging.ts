import { LIST_PAGE_ITEMS, type List } from '@wallet/contract';

/** The `limit` for a page's query. The row past the page shows that there is another. */
export const PAGE_QUERY_ROWS = LIST_PAGE_ITEMS + 1;

export function toPage<Item>(found: Item[], cursorOf: (item: Item) => string | number): List<Item> {
  const items = found.slice(0, LIST_PAGE_ITEMS);
  const last = items.at(-1);
  return { items, next: last && found.length > items.length ? String(cursorOf(last)) : null };
}
