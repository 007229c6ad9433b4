import {
  startOfSeoulDate,
  TRANSACTION_TYPES,
  type List,
  type QueryOf,
  type routes,
  type TransactionType,
  after,
  DAY_MS,
  seoulMonth,
} from '@wallet/contract';
import { sql } from 'kysely';

import type { TransactionRow } from '../ledger';
import { PAGE_QUERY_ROWS, toPage } from '../platform/database/paging';
import type { Platform } from '../platform/platform';
import { refuseField } from '../platform/refusal';

const LONGEST_MONTH_MS = 31 * DAY_MS;

const startOf = (month: string) => startOfSeoulDate(`${month}-01`);
const monthAfter = (month: string) => seoulMonth(after(startOf(month), LONGEST_MONTH_MS));

/** Reads at most a page of each type from the index and merges them, however long History is. */
export async function pageOfHistory(
  { db, find }: Pick<Platform, 'db' | 'find'>,
  memberId: string,
  { type, month, cursor }: QueryOf<typeof routes.listTransactions>
): Promise<List<TransactionRow>> {
  let newest = db
    .selectFrom('transactions')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('type', '=', sql<TransactionType>`wanted`)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_ROWS);
  if (month) {
    newest = newest
      .where('createdAt', '>=', startOf(month))
      .where('createdAt', '<', startOf(monthAfter(month)));
  }
  if (cursor) {
    const last = await find('transactions', { id: cursor });
    if (last?.memberId !== memberId) refuseField('cursor', 'invalid');
    newest = newest.where(sql<boolean>`(created_at, id) < (${last.createdAt}, ${last.id})`);
  }

  const { rows } = await sql<TransactionRow>`
    select line.* from unnest(${type ? [type] : TRANSACTION_TYPES}::text[]) wanted, lateral ${newest} line
    order by created_at desc, id desc limit ${PAGE_QUERY_ROWS}`.execute(db);
  return toPage(rows, ({ id }) => id);
}
