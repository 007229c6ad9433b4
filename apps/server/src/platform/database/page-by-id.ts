import type { List } from '@wallet/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { MAX } from 'uuid';

import { PAGE_QUERY_ROWS, toPage } from './paging';

/** One page of a query, newest first. Ids are ordered by time, so the last one is the cursor. */
export async function pageById<Schema, From extends keyof Schema, Item extends { id: string }>(
  query: SelectQueryBuilder<Schema, From, Item>,
  cursor: string = MAX
): Promise<List<Item>> {
  const found = await query
    .where(sql.ref('id'), '<', cursor)
    .orderBy(sql.ref('id'), 'desc')
    .limit(PAGE_QUERY_ROWS)
    .execute();
  return toPage(found, ({ id }) => id);
}
