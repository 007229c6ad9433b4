import { formatPhone, LIST_PAGE_ITEMS, maskPhone } from '@wallet/contract';
import { actBySession, join, logInOperator, topUp, useWorld } from '@wallet/testkit';
import { beforeAll, expect, test } from 'vitest';

import { newCase } from '../../platform/cases';

const world = useWorld();
let operator;
beforeAll(async () => {
  operator = await logInOperator(world);
});

const pageAt = async (path) => (await operator.open(path)).page;

async function find(sought) {
  const { status, page } = await operator.open('/members', { sought });
  expect(status).toBe(200);
  return page.match(/(?<=href="\/members\/)[\w-]+/g) ?? [];
}

test('a member is found by number, whole name or id, however it is typed', async () => {
  const member = await join(world, { name: 'MARY-ANN SAMPLE' });
  const { id, phone } = member;
  for (const sought of [phone, formatPhone(phone), ' mary ann sample', id.toUpperCase()]) {
    expect(await find(sought)).toEqual([id]);
  }
  for (const sought of ['', 'mary', '%', "'\0"]) expect(await find(sought)).toEqual([]);

  await actBySession(world, 'close', member);
  expect(await find(phone)).toEqual([id]);
});

test("a member's page shows checks, locks and History, and nothing unmasked", async () => {
  const member = await join(world, { name: '성춘향', birthDate: '1988-04-08' });
  await topUp(world, member, 25_000);
  await world.call('lock', { as: member, body: { password: member.password } });

  const page = await pageAt(`/members/${member.id}`);
  const { name, phone, birthDate, email } = member;
  for (const shown of ['성*향', maskPhone(phone), '₩25,000', 'Matched', 'Owner locked']) {
    expect(page).toContain(shown);
  }
  for (const hidden of [name, phone.slice(3), formatPhone(phone), birthDate, email, 'Test card']) {
    expect(page).not.toContain(hidden);
  }
  expect(page.match(/lift_\w+/g)).toEqual(['lift_owner_lock']);
});

test('what people type stays text', async () => {
  const typed = '"><b>Tom & Sons</b>';
  const terms = { name: typed, category: 'cafe', pointsEligible: 'true', reason: typed };
  const refused = await operator.submit('add_merchant', '', { ...terms, discountRate: '26' });
  await operator.act('add_merchant', '', { ...terms, discountRate: '0' });
  for (const page of [refused.page, await pageAt('/merchants'), await pageAt('/audit')]) {
    expect(page).toContain('&quot;&gt;&lt;b&gt;Tom &amp; Sons');
    expect(page).not.toContain('<b>');
  }
});

test('open cases are listed newest first, whatever their ids, until they are closed', async () => {
  const cases = Array.from({ length: LIST_PAGE_ITEMS + 2 }, (_, age) =>
    newCase({ kind: 'stuck_job', memberId: null, details: {} }, new Date(100 - age))
  );
  await world.services.db.insertInto('cases').values(cases).execute();
  const [closed, ...open] = cases.map(({ id }) => id);
  await operator.act('close_case', closed);
  expect((await operator.submit('close_case', closed)).status).toBe(404);

  const first = await pageAt('/cases');
  const second = await pageAt(`/cases${/\?cursor=[\w-]+/.exec(first)}`);
  expect((first + second).match(/(?<=close_case\/)[\w-]+/g)).toEqual(open);
});
