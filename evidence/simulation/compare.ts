import assert from 'node:assert/strict';

import { readAll } from '@wallet/testkit/pages';

import type { Circle } from './circle';
import { dateOf, dayOf } from './model/calendar';
import type { Line } from './model/person';
import { expectFields } from './referee';

/** After every round: each wallet that can be read, and the allowance. */
export async function compareWallets({ members, referee, allowance, nowMs }: Circle) {
  for (const as of members) {
    const wallet = await referee.try('readWallet', { as }, { locked: !as.isActive });
    if (!wallet) continue;
    expectFields('A wallet', wallet, {
      balance: as.balance,
      reserved: as.reserved,
      dailyOutTotal: as.spentToday(nowMs),
      monthlyLoadTotal: as.loadedThisMonth(nowMs),
    });
  }

  if (!allowance?.from.isActive) return;
  const { id, from: as, isActive: active, dueAtMs } = allowance;
  const found = await referee.call('readAllowance', { as, params: { id } });
  expectFields('An allowance', found, {
    active,
    ...(active && { nextRun: dateOf(dayOf(dueAtMs)) }),
  });
}

const inWords = (lines: Pick<Line, 'type' | 'status' | 'amount'>[]) =>
  lines.map(({ type, status, amount }) => `${type} ${status} ${amount}`).sort();

/** At the end: every line of History, and what the provider was told to give back. */
export async function compareRecords(circle: Circle): Promise<void> {
  for (const as of circle.members) {
    const lines = await readAll((query) => circle.referee.call('listTransactions', { as, query }));
    const [found, modelled] = [inWords(lines), inWords(as.history)];
    const odd = found.find((line, at) => line !== modelled[at]) ?? modelled[found.length];
    assert(!odd, `History and the model part at: ${odd}`);
  }
  for (const { id, line } of circle.topups.filter(({ isCharged }) => isCharged)) {
    const charge = { cancelled: circle.stage.outside.cancelledCharges.has(id) };
    expectFields(`The charge of a ${line.status} top-up`, charge, {
      cancelled: line.status !== 'done',
    });
  }
}
