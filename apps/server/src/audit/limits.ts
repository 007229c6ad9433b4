import { mismatches, seoulDateOf, walletOf, type Checks } from './sql';

/** Each claim or refund, beside the entry that took its money from the sender. */
const RELEASES = /* sql */ `
  entries released join entries held
    on held.cause_id = released.cause_id and held.kind = 'hold' and held.change < 0
    and released.kind in ('claim', 'refund') and released.change > 0`;

// Nodes' clocks differ a little, and a wallet that has reached a date never goes back from it.
const BOOKED_ON = `max(${seoulDateOf('created_at')}) over (partition by account order by id)`;

/** A refund counts against the day of its debit. */
const SPENDING = /* sql */ `(
  select id, account, -change as spent, ${BOOKED_ON} as day from entries
  where kind in ('transfer', 'hold', 'payment', 'coupon') and change < 0
  union all
  select released.id, held.account, -released.change, ${seoulDateOf('held.created_at')}
  from ${RELEASES} where released.kind = 'refund'
) spending`;

const LOADING = /* sql */ `(
  select account, change, to_char(${BOOKED_ON}, 'YYYY-MM') as month from entries
  where kind = 'load' and change > 0
) loading`;

export const LIMIT_CHECKS: Checks = {
  'no balance was ever negative': /* sql */ `
    select id from entries where balance_after < 0`,

  'no balance, with its own holds, ever passed 2,000,000': /* sql */ `
    select id from (
      select id, sum(change) over (partition by account order by id) as taken from (
        select id, account, change from entries
        where account like 'wallet:%' and kind not in ('hold', 'refund')
        union all
        select released.id, held.account, held.change from ${RELEASES}
        where released.kind = 'claim'
      ) room
    ) running
    where taken > 2000000`,

  'each top-up and transfer is within its range': /* sql */ `
    select cause_id from entries
    where change > 0 and case
      when kind = 'load' then change not between 10000 and 1000000
      when kind in ('transfer', 'hold') then change not between 100 and 1000000
    end`,

  'no discount passed 25%, and no payment earned more than a point per 1,000': /* sql */ `
    select id from transactions
    where discount not between 0 and (amount + discount) / 4
      or points_earned not in (0, amount / 1000)`,

  'nobody ever spent more than 2,000,000 in a day': /* sql */ `
    select id from (
      select id, sum(spent) over (partition by account, day order by id) as total from ${SPENDING}
    ) running
    where total > 2000000`,

  'each daily total is what was spent on the latest day': mismatches(
    ['account', 'day', 'total'],
    /* sql */ `select * from (
        select distinct on (account) account, day, sum(spent) as total from ${SPENDING}
        group by account, day order by account, day desc
      ) latest where total <> 0`,
    /* sql */ `select ${walletOf('member_id')}, out_date, out_total from wallets
      where out_total <> 0`
  ),

  'each monthly total is what was loaded in the latest month': mismatches(
    ['account', 'month', 'total'],
    /* sql */ `select distinct on (account) account, month, sum(change) from ${LOADING}
      group by account, month order by account, month desc`,
    /* sql */ `select ${walletOf('member_id')}, load_month, load_total from wallets
      where load_total <> 0`
  ),
};
