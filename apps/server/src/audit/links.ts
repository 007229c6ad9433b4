import type { Checks } from './sql';

/** By the column that they point to, the columns that go without a foreign key for speed. */
export const LINKS = {
  'members.id': [
    'audit_trail.member_id',
    'cases.member_id',
    'coupons.member_id',
    'line_checks.member_id',
    'messages.payer_id',
    'messages.recipient_id',
    'messages.sender_id',
    'new_numbers.member_id',
    'notices.member_id',
    'pay_codes.member_id',
    'security_events.member_id',
    'sessions.member_id',
    'thread_sides.owner_id',
    'thread_sides.peer_id',
    'transactions.counterparty_id',
    'transactions.member_id',
  ],
  'wallets.member_id': ['members.id'],
  'merchants.id': ['till_requests.merchant_id', 'transactions.merchant_id'],
  'coupon_products.id': ['coupons.product_id'],
  'thread_sides.thread_id': ['messages.thread_id'],
  'messages.id': ['thread_sides.last_message_id', 'transactions.message_id'],
  'transactions.id': [
    'approved_charges.transaction_id',
    'messages.recipient_transaction_id',
    'messages.sender_transaction_id',
    'transactions.refund_of_id',
  ],
};

const tableOf = (column: string) => column.split('.')[0];

export const LINK_CHECKS: Checks = Object.fromEntries(
  Object.entries(LINKS).flatMap(([target, sources]) =>
    sources.map((source) => [
      `each ${source} is in ${target}`,
      /* sql */ `
        select ${source} from ${tableOf(source)}
        where ${source} is not null
          and not exists (select from ${tableOf(target)} linked
            where linked.${target.split('.')[1]} = ${source})`,
    ])
  )
);
