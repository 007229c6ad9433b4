import {
  eventually,
  freshPhone,
  join,
  logInOperator,
  openTill,
  payAtTill,
  saleOf,
  startTopup,
  topUp,
  useWorld,
} from '@wallet/testkit';
import { beforeAll, expect, test } from 'vitest';

import { audit, CHECKS, describeFinding } from '.';
import { LINKS } from './links';

const world = useWorld();
let ann, ben;

const send = (from, to, amount, route = 'sendMoney') =>
  world.call(route, {
    as: from,
    body: { to: { phone: to.phone }, amount, pin: from.pin, confirmRepeat: true },
  });
const answer = (route, as, { id }) =>
  world.call(route, { as, params: { id }, body: { pin: as.pin } });

beforeAll(async () => {
  const [cho, operator, till] = [
    await join(world),
    await logInOperator(world),
    await openTill(world),
  ];
  [ann, ben] = [await join(world), await join(world)];
  const { pin } = ann;
  await topUp(world, ann, 500_000);

  const { threadId } = await send(ann, ben, 1000);
  await answer('payCard', ann, await send(ben, ann, 2000, 'requestMoney'));
  await send(ann, { phone: freshPhone() }, 3000);
  await answer('cancelCard', ann, await send(ann, { phone: freshPhone() }, 4000));
  const phone = freshPhone();
  const held = await send(ann, { phone }, 5000);
  await answer('claimCard', await join(world, { phone }), held);

  await payAtTill(world, ann, till, 6000);
  await world.call('openTillRequest', { as: till, body: saleOf(1000) });
  const [product] = (await world.call('listCouponProducts', { as: ann })).items;
  await world.call('buyCoupon', { as: ann, body: { productId: product.id, pin } });

  const participants = [{ phone: ben.phone }];
  await world.call('createSplit', { as: ann, body: { total: 14_000, participants, pin } });
  const draw = () =>
    world.call('createDraw', { as: ann, body: { amount: 800, participants, pin } });
  await eventually('a draw to pick Ben', async () => (await draw()).winnerId === ben.id);
  await world.call('reportThread', { as: ben, params: { id: threadId }, body: { reason: 'spam' } });

  await topUp(world, cho, 20_000);
  await operator.act(
    'reverse_topup',
    (await world.call('listTransactions', { as: cho })).items[0].id
  );
  await topUp(world, cho, 30_000);
  await operator.act('pay_out_and_close', cho.id, { amount: '30000' });
  await world.sandbox.setModes({ provider: 'silent' });
  await startTopup(world, ann, 40_000);
  await world.settle();
});

/** The audit joins the transaction that corrupts the data, and its rollback puts all of it right. */
async function auditAfter(corruption) {
  const connection = await world.services.driver.connect();
  await connection.query('begin isolation level repeatable read');
  await connection.query('set local session_replication_role = replica');
  const planting = connection.query(corruption);
  const [{ affectedRows }, findings] = await Promise.all([
    planting,
    audit({ connect: async () => connection }),
  ]);
  expect(affectedRows).toBeGreaterThan(0);
  return findings;
}

const repeatEntries = (kind, asKind = kind) =>
  `insert into entries (kind, cause_id, account, change, balance_after, created_at)
   select '${asKind}', cause_id, account, change, balance_after, created_at
   from entries where kind = '${kind}'`;

/** The words of the rule that must be named, and the corruption. */
const CORRUPTIONS = [
  ['sum to zero', `delete from entries where account = 'coupon-sales'`],
  ['each movement is made once', repeatEntries('load')],
  ['each movement is made once', `update entries set account = 'holds' where account = 'payouts'`],
  ['sum of its entries', `update wallets set balance = balance + 1 where balance = 3000`],
  ['sum of its entries', `update wallets set balance = 0 where balance = 3000`],
  ['follows from the one before', `update entries set balance_after = 7 where change = 1000`],
  ['follows from the one before', `update entries set balance_after = null where change = 5000`],
  ['reserved room', `update wallets set reserved = 40000 where reserved > 0`],
  ['reserved room', `update transactions set status = 'failed' where amount = 40000`],
  ['closed wallet', `update members set closed_at = now()`],
  ['held money equals', `update messages set money_status = 'expired' where amount = 3000`],
  ['each card moved', repeatEntries('claim', 'refund')],
  ['each card moved', repeatEntries('refund')],
  ['each card moved', `delete from entries where kind = 'refund'`],
  ['each card moved', `update messages set money_status = 'paid' where kind = 'split'`],
  ['each card moved', `update messages set recipient_id = sender_id where amount = 5000`],
  ['deadline allow', `update messages set settled_at = expires_at where amount = 5000`],
  ['deadline allow', `update messages set money_status = 'expired' where amount = 4000`],
  ['deadline allow', `update messages set expires_at = created_at where amount = 3000`],
  ['shares of a split', `update splits set owner_amount = owner_amount - 1`],
  ['a draw asks one payer', `update draws set picked_card_id = null`],
  ['what each card moved', `delete from transactions where type = 'transfer_in' and amount = 1000`],
  ['what each card moved', `update transactions set status = 'pending' where amount = 5000`],
  ['each top-up, payment', `update transactions set amount = 5999 where type = 'payment'`],
  ['each top-up, payment', `update transactions set status = 'failed' where type = 'coupon'`],
  ['each top-up, payment', `update transactions set status = 'done' where amount = 40000`],
  ['each top-up, payment', `delete from entries where kind = 'load_reversal'`],
  ['one refund linked', `update transactions set refund_of_id = null`],
  ['approved by the provider', `delete from approved_charges`],
  ['each coupon was paid for', `delete from coupons`],
  ['ever negative', `update entries set balance_after = -1 where kind = 'payout'`],
  ['with its own holds', `update entries set change = 2000001 where change = 500000`],
  // The balance alone stays within the maximum, and only the pending hold takes it past.
  ['with its own holds', `update entries set change = 1508001 where change = -6000`],
  ['within its range', `update entries set change = change / 20 where abs(change) = 1000`],
  ['within its range', `update entries set change = change * 3 where abs(change) = 500000`],
  ['no discount passed', `update transactions set discount = 2001 where type = 'payment'`],
  ['a point per 1,000', `update transactions set points_earned = 7 where type = 'payment'`],
  ['in a day', `update entries set change = -2000001 where change = -6000`],
  ['daily total', `update wallets set out_total = out_total + 4000 where out_total > 0`],
  ['daily total', `update wallets set out_date = out_date - 1`],
  ['monthly total', `update wallets set load_total = 0`],
  ...Object.values(LINKS)
    .flat()
    .map((link) => {
      const [table, column] = link.split('.');
      const oneRow = `ctid = (select ctid from ${table} order by ${column} limit 1)`;
      return [
        `each ${link} is in`,
        `update ${table} set ${column} = gen_random_uuid() where ${oneRow}`,
      ];
    }),
];

test.each(CORRUPTIONS)('names "%s" after: %s', async (words, corruption) => {
  const rules = (await auditAfter(corruption)).map(({ rule }) => rule);
  expect(rules).toContainEqual(expect.stringContaining(words));
});

test('has no rule that no corruption above breaks', () => {
  const isTried = (rule) => CORRUPTIONS.some(([words]) => rule.includes(words));
  expect(Object.keys(CHECKS).filter((rule) => !isTried(rule))).toEqual([]);
});

test('counts every offender and keeps only a few', async () => {
  const { rows } = await world.services.driver.query('select id from messages');
  const findings = await auditAfter('update messages set payer_id = id');
  expect(findings.map(describeFinding)).toEqual([
    expect.stringMatching(`^Broken by ${rows.length}: each messages.payer_id is in members.id`),
  ]);
  expect(findings[0].examples).toHaveLength(5);
});

test('finds nothing in sound books, even while money moves', async () => {
  let isOver = false;
  const traffic = (async () => {
    while (!isOver) await Promise.all([send(ann, ben, 100), send(ben, ann, 100)]);
  })();
  const findings = await audit(world.services.driver).finally(() => (isOver = true));
  await traffic;
  expect(findings).toEqual([]);
});
