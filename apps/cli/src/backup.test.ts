import { randomUUID } from 'node:crypto';

import { balanceOf, createDatabase, freshPhone, join, topUp } from '@wallet/testkit';
import { startPostgres } from '@wallet/testkit/postgres';
import { runCommand, startProduct } from '@wallet/testkit/product';
import { findProgram } from '@wallet/testkit/programs';
import { describe, expect, onTestFinished, test } from 'vitest';

import { withDatabase } from './database';

const WEEK_SECONDS = 7 * 24 * 60 * 60;

async function startOn({ url }) {
  const product = await startProduct({ DATABASE_URL: url });
  onTestFinished(product.close);
  return product;
}

describe.skipIf(!findProgram('postgres'))('a backup of a live database', () => {
  test('restores money, first answers and waiting jobs, and can be audited', async () => {
    const postgres = await startPostgres();
    onTestFinished(() => postgres.close());
    const [live, spare] = [await createDatabase(postgres.url), await createDatabase(postgres.url)];
    const original = await startOn(live);
    const member = await join(original);
    await topUp(original, member, 50_000);
    const body = { to: { phone: freshPhone() }, amount: 5000, pin: member.pin };
    const request = { as: member, body, requestId: randomUUID() };
    const held = await original.call('sendMoney', request);
    await original.settle();

    await postgres.run('pg_dump', '--format=custom', '--file=wallet.dump', live.url);
    const restoreFlags = ['--single-transaction', '--no-owner', `--dbname=${spare.url}`];
    await postgres.run('pg_restore', ...restoreFlags, 'wallet.dump');
    const restored = await startOn(spare);

    expect(await restored.call('sendMoney', request)).toEqual(held);
    expect(await balanceOf(restored, member)).toBe(45_000);
    await restored.sandbox.advance(WEEK_SECONDS);
    expect(await balanceOf(restored, member)).toBe(50_000);

    const audit = () => runCommand(['audit'], { DATABASE_URL: spare.url });
    expect(await audit()).toEqual({ status: 0, output: 'The audit is clean.\n' });
    await withDatabase(spare, (driver) => driver.query('update wallets set balance = balance + 1'));
    expect(await audit()).toEqual({ status: 1, output: expect.stringContaining(member.id) });
  });
});
