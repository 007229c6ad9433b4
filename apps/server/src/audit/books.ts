import { mismatches, MOVEMENTS, walletOf, type Checks } from './sql';

export const BOOK_CHECKS: Checks = {
  'the books sum to zero': /* sql */ `
    select sum(change) || ' won' from entries having sum(change) <> 0`,

  'each movement is made once, between the two accounts of its kind': /* sql */ `
    select cause_id from ${MOVEMENTS}
    where (
      sides = 2 and imbalance = 0 and source <> target
      and (kind, split_part(source, ':', 1), split_part(target, ':', 1)) in (
        ('load', 'provider', 'wallet'),
        ('load_reversal', 'wallet', 'provider'),
        ('transfer', 'wallet', 'wallet'),
        ('hold', 'wallet', 'holds'),
        ('claim', 'holds', 'wallet'),
        ('refund', 'holds', 'wallet'),
        ('payment', 'wallet', 'merchant'),
        ('coupon', 'wallet', 'coupon-sales'),
        ('payout', 'wallet', 'payouts')
      )
    ) is not true`,

  'each balance is the sum of its entries': mismatches(
    ['account', 'balance'],
    /* sql */ `select account, sum(change) from entries where account like 'wallet:%'
      group by account having sum(change) <> 0`,
    /* sql */ `select ${walletOf('member_id')}, balance from wallets where balance <> 0`
  ),

  'each entry’s balance follows from the one before it': /* sql */ `
    select id from (
      select id, balance_after,
        change + lag(balance_after, 1, 0) over (partition by account order by id) as chained
      from entries where account like 'wallet:%'
    ) chains
    where balance_after is distinct from chained`,

  'reserved room equals pending top-ups and own holds': mismatches(
    ['member_id', 'reserved'],
    /* sql */ `select member_id, sum(amount) from (
        select member_id, amount from transactions where type = 'topup' and status = 'pending'
        union all
        select sender_id, amount from messages where kind = 'money' and money_status = 'pending'
      ) pending group by member_id`,
    /* sql */ `select member_id, reserved from wallets where reserved <> 0`
  ),

  'a closed wallet is empty': /* sql */ `
    select id from members join wallets on member_id = id
    where closed_at is not null and (balance, reserved) <> (0, 0)`,
};
