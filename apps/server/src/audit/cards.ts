import { mismatches, unexplainedMovements, walletOf, type Checks } from './sql';

const SENDER = walletOf('sender_id');
const RECIPIENT = walletOf('recipient_id');

// Money that was credited at once never had a deadline.
const WAS_HELD = `kind = 'money' and expires_at is not null`;

export const CARD_CHECKS: Checks = {
  'held money equals the pending cards': /* sql */ `
    select held - pending || ' won' from
      (select coalesce(sum(change), 0) from entries where account = 'holds') ledger (held),
      (select coalesce(sum(amount), 0) from messages
        where kind = 'money' and money_status = 'pending') cards (pending)
    where held <> pending`,

  'each card moved what its state says, once': unexplainedMovements(
    ['transfer', 'hold', 'claim', 'refund'],
    /* sql */ `
      select id, 'transfer', ${SENDER}, ${RECIPIENT}, amount from messages
      where kind = 'money' and expires_at is null
      union all
      select id, 'transfer', ${RECIPIENT}, ${SENDER}, amount from messages
      where money_status = 'paid'
      union all
      select id, 'hold', ${SENDER}, 'holds', amount from messages where ${WAS_HELD}
      union all
      select id, 'claim', 'holds', ${RECIPIENT}, amount from messages
      where ${WAS_HELD} and money_status = 'claimed'
      union all
      select id, 'refund', 'holds', ${SENDER}, amount from messages
      where ${WAS_HELD} and money_status in ('cancelled', 'expired')`
  ),

  'each card is in a state that its kind and deadline allow': /* sql */ `
    select id from messages
    where case
      when kind in ('text', 'draw') then money_status is null
      when expires_at is null then kind = 'money' and money_status = 'claimed'
      when expires_at <> created_at + interval '168 hours' then false
      when money_status = 'pending' then settled_at is null
      when money_status = 'expired' then settled_at >= expires_at
      when money_status = 'cancelled' then settled_at < expires_at and cancelled_by is not null
      when money_status = 'claimed' then settled_at < expires_at and kind = 'money'
      when money_status = 'paid' then settled_at < expires_at and kind <> 'money'
    end is not true`,

  'the shares of a split sum to its total': mismatches(
    ['id', 'asked'],
    /* sql */ `select id, total - owner_amount from splits`,
    /* sql */ `select origin_id, sum(amount) from messages where kind = 'split' group by origin_id`
  ),

  'a draw asks one payer, unless it picked its owner': mismatches(
    ['id', 'amount'],
    /* sql */ `select id, amount from draws where picked_card_id is not null`,
    /* sql */ `select origin_id, amount from messages
      where kind = 'request' and origin_id is not null`
  ),
};
