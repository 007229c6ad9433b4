import { randomUUID } from 'node:crypto';

import { TRANSACTION_TYPES } from '@wallet/contract';
import { join, topUp, useWorld } from '@wallet/testkit';
import { expect, test } from 'vitest';

const world = useWorld();

const list = (as, query?) => world.call('listTransactions', { as, query });
const idsOf = (lines) => lines.map(({ id }) => id);

async function allIds(as, query = {}) {
  const { items, next } = await list(as, query);
  return [...idsOf(items), ...(next ? await allIds(as, { ...query, cursor: next }) : [])];
}

/** Lines at exact instants, which no route can make. */
async function memberWith(lines) {
  const member = await join(world);
  const common = { memberId: member.id, status: 'done', amount: 1, discount: 0, pointsEarned: 0 };
  const rows = lines.map((line) => ({ id: randomUUID(), type: 'payment', ...common, ...line }));
  await world.services.db.insertInto('transactions').values(rows).execute();
  return { member, rows };
}

test('pages miss and repeat nothing, though many lines share an instant', async () => {
  const { member, rows } = await memberWith(
    Array.from({ length: 100 }, (_, n) => ({
      type: TRANSACTION_TYPES[n % 11] ?? 'payment',
      createdAt: new Date(Date.UTC(2025, 0, 10) + (n % 7)),
    }))
  );
  rows.sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1));
  expect(await allIds(member)).toEqual(idsOf(rows));
  const payments = rows.filter(({ type }) => type === 'payment');
  expect(await allIds(member, { type: 'payment', month: '2025-01' })).toEqual(idsOf(payments));
});

test("a month is Seoul's, to the millisecond", async () => {
  const instants = [
    '2023-12-31T23:59:59.999',
    '2024-01-01T00:00:00.000',
    '2024-02-29T23:59:59.999',
    '2024-03-01T00:00:00.000',
  ];
  const { member, rows } = await memberWith(instants.map((at) => ({ createdAt: `${at}+09:00` })));
  for (const { id, createdAt } of rows) {
    expect(await allIds(member, { month: createdAt.slice(0, 7) })).toEqual([id]);
  }
});

test('a transfer names the other person as the member may see them, even while locked', async () => {
  const sender = await join(world, { name: '성춘향' });
  const recipient = await join(world, { name: '이몽룡' });
  await topUp(world, sender, 10_000);
  const body = { to: { phone: recipient.phone }, amount: 3000, pin: sender.pin };
  const { threadId } = await world.call('sendMoney', { as: sender, body });
  await world.call('lock', { as: sender, body: { password: sender.password } });

  const [sent, loaded] = (await list(sender)).items;
  expect(sent).toMatchObject({ type: 'transfer_out', counterpartName: '이*룡', threadId });
  expect(loaded).toMatchObject({ type: 'topup', counterpartName: null, threadId: null });
  expect((await list(recipient)).items).toMatchObject([{ counterpartName: '성춘향', threadId }]);

  const read = (as) => world.call('readTransaction', { as, params: { id: sent.id } });
  expect(await read(sender)).toEqual(sent);
  await expect(read(recipient)).rejects.toMatchObject({ code: 'not_found' });
});

test("a bad filter, or somebody else's cursor, is refused by name", async () => {
  const { rows } = await memberWith([{ createdAt: new Date(0) }]);
  const member = await join(world);
  expect(await list(member, { type: '', month: '' })).toEqual({ items: [], next: null });
  for (const [field, value] of [
    ['type', 'gift'],
    ['month', '2025-13'],
    ['cursor', 'next'],
    ['cursor', rows[0].id],
  ]) {
    const refusal = { code: 'invalid_input', field };
    await expect(list(member, { [field]: value })).rejects.toMatchObject(refusal);
  }
});
