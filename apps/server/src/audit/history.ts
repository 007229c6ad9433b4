import { mismatches, unexplainedMovements, walletOf, type Checks } from './sql';

const WALLET = walletOf('member_id');

export const HISTORY_CHECKS: Checks = {
  'History shows what each card moved': mismatches(
    ['card_id', 'account', 'type', 'status', 'amount'],
    /* sql */ `
      select cause_id, account,
        case when change < 0 then 'transfer_out' when kind = 'refund' then 'refund'
          else 'transfer_in' end,
        case when kind <> 'hold' or claimed then 'done' when refunded then 'reversed'
          else 'pending' end,
        abs(change)
      from (
        select cause_id, account, kind, change,
          bool_or(kind = 'claim') over card as claimed,
          bool_or(kind = 'refund') over card as refunded
        from entries where kind in ('transfer', 'hold', 'claim', 'refund') and account <> 'holds'
        window card as (partition by cause_id)
      ) moved`,
    // A transfer out without a card is a payout.
    /* sql */ `
      select coalesce(message_id, id), ${WALLET}, type, status, amount from transactions
      where message_id is not null or type not in ('topup', 'payment', 'coupon', 'transfer_out')`
  ),

  // A top-up that was reversed while it was pending has moved nothing.
  'History shows each top-up, payment, coupon and payout': unexplainedMovements(
    ['load', 'load_reversal', 'payment', 'coupon', 'payout'],
    /* sql */ `
      with undone as (
        select id, member_id, amount from transactions
        where type = 'topup' and status = 'reversed'
          and id in (select cause_id from entries where kind = 'load')
      )
      select id, 'load', 'provider', ${WALLET}, amount from transactions
      where type = 'topup' and status = 'done'
      union all
      select id, 'load', 'provider', ${WALLET}, amount from undone
      union all
      select id, 'load_reversal', ${WALLET}, 'provider', amount from undone
      union all
      select id,
        case when status <> 'done' then null when type = 'transfer_out' then 'payout' else type end,
        ${WALLET},
        case type when 'payment' then 'merchant:' || merchant_id when 'coupon' then 'coupon-sales'
          else 'payouts' end,
        amount
      from transactions where type in ('payment', 'coupon', 'transfer_out') and message_id is null`
  ),

  'each reversed transfer has one refund linked to it': mismatches(
    ['id', 'member_id', 'amount'],
    /* sql */ `select id, member_id, amount from transactions
      where type = 'transfer_out' and status = 'reversed'`,
    /* sql */ `select coalesce(refund_of_id, id), member_id, amount from transactions
      where type = 'refund'`
  ),

  'each load was approved by the provider': /* sql */ `
    select cause_id from entries
    where kind = 'load' and change > 0
      and not exists (select from approved_charges where transaction_id = cause_id)`,

  'each coupon was paid for, and each one paid for was issued': mismatches(
    ['id', 'member_id', 'price'],
    /* sql */ `select coupons.id, member_id, price
      from coupons left join coupon_products on coupon_products.id = product_id`,
    /* sql */ `select id, member_id, amount from transactions where type = 'coupon'`
  ),
};
