import {
  ALLOWANCE_SCHEDULES,
  FUNDING_KINDS,
  LANGUAGES,
  LOCK_REASONS,
  MERCHANT_CATEGORIES,
  MESSAGE_KINDS,
  MONEY_STATUSES,
  NOTICE_KINDS,
  SESSION_ENDINGS,
  TEXT_DELIVERIES,
  TRANSACTION_STATUSES,
  TRANSACTION_TYPES,
  type CodeStatus,
} from '@wallet/contract';
import type { Driver } from '@wallet/server';
import type { Row } from '@wallet/server/platform/database/tables';

import { listTables } from './dump';

/** Only production writes here, and production has no sandbox to drive it. */
const PRODUCTION_TABLES = ['key_checks'];

/** The members of a union that has no list of its own. The compiler sees that none is left out. */
const each = <Union extends string>(members: Record<Union, 1>) => Object.keys(members);

const EITHER = [true, false];

// The sandbox answers every text with its receipt, so none rests at `sent`.
const DELIVERIES = TEXT_DELIVERIES.filter((state) => state !== 'sent');

const cardStates = (kind: string, never: string) =>
  MONEY_STATUSES.filter((status) => status !== never).map((status) => `${kind} ${status}`);

/** By table, expressions over its rows and the values that each must take somewhere. */
const STATES: Record<string, Record<string, readonly unknown[]>> = {
  members: {
    language: LANGUAGES,
    'json_array_elements_text(lock_reasons)': LOCK_REASONS,
    'paused_until is null': EITHER,
    'closed_at is null': EITHER,
    'phone is null and closed_at is null': EITHER,
  },
  memberships: {
    pin_newer_than_lock: EITHER,
    'permit_opens_at is null': EITHER,
    'recorded_name is null': EITHER,
  },
  sessions: { ended_by: [null, ...SESSION_ENDINGS] },
  tickets: { next: ['code', 'newPin', 'done'], 'guardian is null': EITHER, 'line is null': EITHER },
  line_checks: {
    question: each<Row<'lineChecks'>['question']>({ own_name: 1, recycled: 1, sim_changed: 1 }),
    result: ['matched', 'mismatched', 'uncheckable', 'unavailable', 'yes', 'no'],
  },
  security_events: {
    kind: each<Row<'securityEvents'>['kind']>({
      password_changed: 1,
      pin_changed: 1,
      email_changed: 1,
      number_changed: 1,
      number_released: 1,
      name_changed: 1,
      name_recorded: 1,
      pin_locked: 1,
      owner_locked: 1,
      operator_locked: 1,
      lock_lifted: 1,
      reset_permitted: 1,
      permit_cancelled: 1,
      closed: 1,
    }),
  },
  entries: {
    kind: each<Row<'entries'>['kind']>({
      load: 1,
      load_reversal: 1,
      transfer: 1,
      hold: 1,
      claim: 1,
      refund: 1,
      payment: 1,
      coupon: 1,
      payout: 1,
    }),
  },
  transactions: {
    type: TRANSACTION_TYPES,
    "type || ' ' || status": [
      ...TRANSACTION_STATUSES.map((status) => `topup ${status}`),
      ...['pending', 'done', 'reversed'].map((status) => `transfer_out ${status}`),
    ],
    'discount > 0 and points_earned > 0': EITHER,
  },
  outcomes: { 'status = 200': EITHER },
  thread_sides: { blocked: EITHER, 'peer_id is null': EITHER },
  messages: {
    kind: MESSAGE_KINDS,
    "kind || ' ' || money_status": [
      ...cardStates('money', 'paid'),
      ...cardStates('request', 'claimed'),
      ...cardStates('split', 'claimed'),
    ],
    cancelled_by: ['sender', 'recipient'],
    text_delivery: DELIVERIES,
  },
  texts: { state: DELIVERIES.filter((state) => state !== 'skipped') },
  draws: { 'picked_card_id is null': EITHER },
  allowances: { schedule: ALLOWANCE_SCHEDULES, retrying: EITHER, active: EITHER },
  funding_sources: { kind: FUNDING_KINDS },
  notices: { kind: NOTICE_KINDS },
  merchants: { category: MERCHANT_CATEGORIES, active: EITHER },
  pay_codes: { 'receipt is null': EITHER },
  till_requests: { status: each<CodeStatus>({ open: 1, paid: 1, expired: 1 }) },
  coupon_products: { on_sale: EITHER },
  coupons: {
    'used_at is null': EITHER,
    'valid_through < (select max(created_at) from entries)': EITHER,
  },
  cases: {
    kind: each<Row<'cases'>['kind']>({ stuck_job: 1, late_topup: 1, report: 1, line_dispute: 1 }),
    'closed_at is null': EITHER,
  },
  jobs: {
    kind: [
      'announce_number_loss',
      'announce_pin_lock',
      'cancel_charge',
      'credit_points',
      'expire_card',
      'expire_topup',
      'mail_receipt',
      'request_charge',
      'run_allowance',
      'send_mail',
      'send_text',
    ],
  },
};

/** The tables that have no row, and the states that no row is in. */
export async function findGaps(driver: Driver): Promise<string[]> {
  const gaps = [];
  for (const table of await listTables(driver)) {
    if (PRODUCTION_TABLES.includes(table)) continue;
    for (const [expression, wanted] of Object.entries({
      'count(*) > 0': [true],
      ...STATES[table],
    })) {
      const { rows } = await driver.query<{ value: unknown }>(
        `select distinct ${expression} as value from ${table}`
      );
      const missing = wanted.filter((state) => !rows.some(({ value }) => value === state));
      gaps.push(...missing.map((state) => `In ${table}, ${expression} is never ${state}`));
    }
  }
  return gaps;
}
