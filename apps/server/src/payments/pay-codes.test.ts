import { randomUUID } from 'node:crypto';

import {
  balanceOf,
  join,
  logIn,
  logInOperator,
  openTill,
  payAtTill,
  saleOf,
  topUp,
  useWorld,
} from '@wallet/testkit';
import { describe, expect, test } from 'vitest';

import { DAY_SECONDS } from '../testing';
import { atTheTill, showCode } from './testing';

const world = useWorld();

const stateOf = (member, { id }) => world.call('readPayToken', { as: member, params: { id } });
const expectDecline = (answer, code) => expect(answer).rejects.toMatchObject({ code });

describe('an approval', () => {
  test('discounts eligible items only, and reaches the member at once', async () => {
    const { member, till, scan } = await atTheTill(world, { name: 'Corner', discountRate: 25 });
    const token = await showCode(world, member);
    const events = await world.events(member);
    const items = [
      { price: 4000, quantity: 1, eligible: true },
      { price: 500, quantity: 2, eligible: false },
    ];
    const approval = await scan(token, { reference: '영수증 #1', items });
    expect(approval).toMatchObject({ amount: 4000, discount: 1000, pointsEarned: 0 });

    await events.next('payment', token.id);
    expect(await stateOf(member, token)).toMatchObject({
      status: 'paid',
      receipt: { ...approval, merchantName: 'Corner', suggestPointsCard: false },
    });
    const wallet = await world.call('readWallet', { as: member });
    expect(wallet).toMatchObject({ balance: 6000, dailyOutTotal: 4000 });
    const { items: lines } = await world.call('listTransactions', { as: member });
    expect(lines[0]).toMatchObject({ id: approval.transactionId, merchantId: till.merchantId });
  });

  test('goes to one of several tills that race for a code', async () => {
    const { member, scan } = await atTheTill(world);
    const token = await showCode(world, member);
    const tills = await Promise.all(Array.from({ length: 6 }, () => openTill(world)));
    const answers = await Promise.allSettled(tills.map((till) => scan(token, saleOf(1000), till)));
    expect(answers.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(5).fill('code_used'));
    expect(await balanceOf(world, member)).toBe(9000);
  });

  test('alone uses a code up, and a decline tells the till no figure', async () => {
    const { member, till, scan } = await atTheTill(world);
    const decline = async ({ code }, price) =>
      world.refusal('chargePayToken', { as: till, body: { code, ...saleOf(price) } });
    const token = await showCode(world, member);
    expect(await decline(token, 10_001)).toEqual({ status: 409, code: 'insufficient_balance' });
    await scan(token, saleOf(10_000));

    await topUp(world, member, 2_000_000);
    await payAtTill(world, member, till, 1_990_000);
    const next = await showCode(world, member);
    expect(await decline(next, 1)).toEqual({ status: 409, code: 'daily_limit' });
  });
});

describe("a till's reference", () => {
  test('gets its first answer again, at once or after the code is long gone', async () => {
    const { member, scan } = await atTheTill(world);
    const [token, sale] = [await showCode(world, member), saleOf(1000)];
    const answers = await Promise.all(Array.from({ length: 6 }, () => scan(token, sale)));
    expect(await balanceOf(world, member)).toBe(9000);

    await world.sandbox.advance(31 * DAY_SECONDS);
    await expectDecline(scan(token), 'not_found');
    expect(answers).toEqual(Array(6).fill(await scan(token, sale)));
  });

  test("charges once even when it comes with two members' codes at once", async () => {
    const { member, scan } = await atTheTill(world);
    const { member: other } = await atTheTill(world);
    const tokens = [await showCode(world, member), await showCode(world, other)];
    const sale = saleOf(1000);
    const [first, second] = await Promise.all(tokens.map((token) => scan(token, sale)));
    expect(second).toEqual(first);
    expect((await balanceOf(world, member)) + (await balanceOf(world, other))).toBe(19_000);
  });

  test("repeats a decline, refuses another basket, and is its merchant's own", async () => {
    const { member, scan } = await atTheTill(world);
    const [token, sale] = [await showCode(world, member), saleOf(15_000)];
    await expectDecline(scan(token, sale), 'insufficient_balance');
    await topUp(world, member, 10_000);
    await expectDecline(scan(token, sale), 'insufficient_balance');
    await expectDecline(scan(token, { ...sale, items: saleOf(1).items }), 'request_id_reused');
    expect(await scan(token, sale, await openTill(world))).toMatchObject({ amount: 15_000 });
  });
});

describe('a pay code', () => {
  test('is 20 digits, is not stored, and comes again for the same request id', async () => {
    const { member, scan } = await atTheTill(world);
    const requestId = randomUUID();
    const token = await showCode(world, member, requestId);
    expect(token.code).toMatch(/^\d{20}$/);
    expect(await showCode(world, member, requestId)).toEqual(token);
    const outcome = await world.call('readOutcome', { as: member, params: { requestId } });
    expect(outcome.body).toEqual(token);
    await scan({ code: token.code.replace(/\d{4}/g, '$& ') });

    for (const table of ['payCodes', 'outcomes']) {
      const rows = await world.services.db.selectFrom(table).selectAll().execute();
      expect(JSON.stringify(rows)).not.toContain(token.code);
    }
  });

  test('needs the PIN but no request id, and only its owner reads its state', async () => {
    const [member, other] = [await join(world), await join(world)];
    await expectDecline(showCode(world, { ...member, pin: '000001' }), 'wrong_pin');
    const token = await showCode(world, member, null);
    expect(await stateOf(member, token)).toMatchObject({ status: 'open', receipt: null });
    await expectDecline(stateOf(other, token), 'not_found');
  });

  test('expires after 3 minutes, and still says so weeks later', async () => {
    const { member, scan } = await atTheTill(world);
    const token = await showCode(world, member);
    await world.sandbox.advance(120);
    expect((await stateOf(member, token)).status).toBe('open');
    await world.sandbox.advance(60);
    expect((await stateOf(member, token)).status).toBe('expired');
    await expectDecline(scan(token), 'code_expired');
    await world.sandbox.advance(21 * DAY_SECONDS);
    await expectDecline(scan(token), 'code_expired');
  });

  test.each([
    ['a newer code', (member) => showCode(world, member)],
    ['a login', (member) => logIn(world, member)],
    [
      'a lock, even once it is lifted',
      async (member) => {
        await world.call('lock', { as: member, body: { password: member.password } });
        await (await logInOperator(world)).act('lift_owner_lock', member.id);
      },
    ],
  ])('is voided by %s', async (_, happen) => {
    const { member, scan } = await atTheTill(world);
    const token = await showCode(world, member);
    await happen(member);
    await expectDecline(scan(token), 'code_expired');
    expect((await stateOf(member, token)).status).toBe('expired');
  });
});

test('a till needs its key and a basket that costs something', async () => {
  const { member, scan } = await atTheTill(world);
  const token = await showCode(world, member);
  await expectDecline(scan(token, saleOf(1000), member), 'unauthorized');

  const [item] = saleOf(1000).items;
  const faults = [{ price: 0 }, { price: -1 }, { price: 1.5 }, { price: '10' }, { quantity: 0 }];
  for (const items of [[], [null], ...faults.map((fault) => [{ ...item, ...fault }])]) {
    await expectDecline(scan(token, { reference: 'one', items }), 'invalid_input');
  }
  const items = [item, { ...item, price: 0 }];
  expect(await scan(token, { reference: 'one', items })).toMatchObject({ amount: 1000 });
});
