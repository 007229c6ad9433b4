/** Each rule in words, and a query whose one column names whatever breaks it. */
export type Checks = Record<string, string>;

/** The entries of each kind and cause, folded into one row. Money moved twice has four. */
export const MOVEMENTS = /* sql */ `(
  select kind, cause_id, count(*) as sides, sum(change) as imbalance,
    sum(change) filter (where change > 0) as amount,
    min(account) filter (where change < 0) as source,
    min(account) filter (where change > 0) as target
  from entries group by kind, cause_id
) movements`;

export const walletOf = (memberId: string): string => `('wallet:' || ${memberId}) collate "C"`;

export const seoulDateOf = (instant: string): string =>
  `(${instant} at time zone interval '+09:00')::date`;

/** The first of `columns` in each row that one query gives more often than the other. */
export function mismatches(columns: [string, ...string[]], one: string, other: string): string {
  return /* sql */ `
    select distinct ${columns[0]} from (
      select *, 1 from (${one}) one union all select *, -1 from (${other}) other
    ) both_sides (${columns.join()}, weight)
    group by ${columns.join()} having sum(weight) <> 0`;
}

/** The causes whose movements of these kinds are not exactly those that `expected` lists. */
export const unexplainedMovements = (kinds: string[], expected: string): string =>
  mismatches(
    ['cause_id', 'kind', 'source', 'target', 'amount'],
    /* sql */ `select cause_id, kind, source, target, amount from ${MOVEMENTS}
      where kind = any('{${kinds.join()}}')`,
    expected
  );
