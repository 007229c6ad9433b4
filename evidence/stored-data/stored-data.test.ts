import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { audit, migrate } from '@wallet/server';
import { createDatabase, officeBrowser, readAll, startWorld } from '@wallet/testkit';
import { beforeAll, describe, expect, test } from 'vitest';

import { withDatabase } from '../../apps/cli/src/database';
import { DUMP_OF_THIS_RELEASE, DUMPS, restoreDump } from './dump';
import { SECRETS } from './membership-story';
import { findGaps } from './states';

const EIGHT_DAYS_SECONDS = 8 * 24 * 3600;
const ENDED = expect.stringMatching(/done|reversed/);
const dumps = new Set([...(await fs.readdir(DUMPS)), DUMP_OF_THIS_RELEASE]);

async function emptyPlace() {
  if (process.env.TEST_DATABASE_URL) return createDatabase(process.env.TEST_DATABASE_URL);
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'wallet-stored-'));
  return { folder, drop: () => fs.rm(folder, { recursive: true }) };
}

describe.each([...dumps])('the data of %s', (name) => {
  let world, tables, operator, untouched, members;

  beforeAll(async () => {
    const { drop, ...database } = await emptyPlace();
    await withDatabase(database, async (driver) => {
      ({ tables, operator } = await restoreDump(driver, name));
      await migrate(driver);
      untouched = { findings: await audit(driver), gaps: await findGaps(driver) };
    });

    world = await startWorld({ database });
    // Whatever the date today, all that was pending has then run its course.
    await world.sandbox.advance(EIGHT_DAYS_SECONDS);
    members = [];
    for (const { id, phone } of tables.members.filter((member) => member.phone)) {
      members.push({ id, ...(await world.call('logIn', { body: { phone, ...SECRETS } })) });
    }
    return () => world.close().then(drop);
  });

  const rowsOf = (table, column, { id }) => tables[table].filter((row) => row[column] === id);

  test.runIf(name === DUMP_OF_THIS_RELEASE)('has every table, and every state', () => {
    expect(untouched.gaps).toEqual([]);
  });

  test('passes the audit once migrated, and again after its waiting jobs', async () => {
    expect(untouched.findings).toEqual([]);
    expect(await audit(world.services.driver)).toEqual([]);
    const left = await Promise.all(
      tables.jobs.map(({ id }) => world.services.find('jobs', { id }))
    );
    expect(left.filter((job) => job && job.kind !== 'run_allowance')).toEqual([]);
    expect(await world.sandbox.credits()).toMatchObject([{ points: 6 }]);
  });

  test('gives each member their History, with what was pending ended', async () => {
    for (const as of members) {
      const stored = rowsOf('transactions', 'member_id', as).map(({ id, type, amount, status }) =>
        expect.objectContaining({ id, type, amount, status: status === 'pending' ? ENDED : status })
      );
      const lines = await readAll((query) => world.call('listTransactions', { as, query }));
      expect(lines).toEqual(expect.arrayContaining(stored));
    }
  });

  test('gives each sender their messages, with what was pending expired', async () => {
    for (const { id, thread_id, sender_id, text, amount, money_status } of tables.messages) {
      const [as, params] = [members.find((member) => member.id === sender_id), { id: thread_id }];
      const moneyStatus = money_status?.replace('pending', 'expired') ?? null;
      const messages = await readAll((query) => world.call('listMessages', { as, params, query }));
      expect(messages).toContainEqual(expect.objectContaining({ id, text, amount, moneyStatus }));
    }
  });

  test.each([
    ['splits', 'owner_id', 'readSplit', ({ total }) => ({ total })],
    ['draws', 'owner_id', 'readDraw', ({ amount }) => ({ amount })],
    ['allowances', 'from_id', 'readAllowance', ({ amount, schedule }) => ({ amount, schedule })],
    ['outcomes', 'owner_id', 'readOutcome', ({ status }) => ({ status })],
  ])('gives back each of its %s', async (table, column, route, fieldsOf) => {
    expect.hasAssertions();
    for (const as of members) {
      for (const row of rowsOf(table, column, as)) {
        const params = { id: row.id, requestId: row.request_id };
        expect(await world.call(route, { as, params })).toMatchObject(fieldsOf(row));
      }
    }
  });

  test('keeps the coupons and the PIN of a member who shops', async () => {
    const as = members.find(({ id }) => id === tables.coupons[0].member_id);
    const codesOf = (coupons) => coupons.map(({ code }) => code).sort();
    expect(codesOf((await world.call('listMyCoupons', { as })).items)).toEqual(
      codesOf(tables.coupons)
    );
    expect(await world.call('issuePayToken', { as, body: SECRETS })).toMatchObject({ used: false });
  });

  test('shows its operator every member, and the cases', async () => {
    const { open } = officeBrowser(world);
    await open('/login', operator);
    for (const page of ['/cases', '/audit', ...tables.members.map(({ id }) => `/members/${id}`)]) {
      expect((await open(page)).status).toBe(200);
    }
  });
});
