import { sql, type Expression, type SelectQueryBuilder } from 'kysely';

/**
 * Keeps the rows with one value in an index's first column, in an order that only that index has.
 * Given a plain `=`, the planner may instead filter all of an index on the query's own order.
 */
export const alongIndex =
  (firstColumn: Expression<unknown>, text: Expression<unknown> | string) =>
  <Schema, From extends keyof Schema, Item>(query: SelectQueryBuilder<Schema, From, Item>) =>
    query.where(sql<boolean>`${firstColumn} = any(array[${text}])`).orderBy(firstColumn, 'desc');
