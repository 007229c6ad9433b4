import { randomUUID } from 'node:crypto';

import { join, logInOperator, officeBrowser, useWorld } from '@wallet/testkit';
import { expect, test } from 'vitest';

import { ACTS } from './acts';
import { addOperator, removeOperator } from './operators';

const HOUR_SECONDS = 3600;
const world = useWorld();

const isLoggedIn = async (browser) => (await browser.open('/cases')).status === 200;
const tryLogin = (name, password) => officeBrowser(world).open('/login', { name, password });

test("every page and act sends a visitor to log in, even with a member's token", async () => {
  const { id, token } = await join(world);
  const pages = ['/members', `/members/${id}`, `/members/${id}/history`, '/cases', '/audit'];
  const acts = ACTS.map(({ name, makesNew }) => `/acts/${name}${makesNew ? '' : `/${id}`}`);
  const headers = { origin: world.officeUrl, cookie: `office_session=${token}` };
  const { open } = officeBrowser(world);
  const answers = await Promise.all([
    ...[...pages, '/merchants', '/coupons', ...acts].map((path) => open(path, undefined, headers)),
    ...acts.map((path) => open(path, { formId: randomUUID(), reason: 'None' }, headers)),
  ]);
  expect(new Set(answers.map((each) => each.headers.get('location')))).toEqual(new Set(['/login']));
  expect((await world.call('readMe', { as: token })).status).toBe('active');
});

test('a name is read as typed, and its cookie is kept from scripts and other sites', async () => {
  const password = await addOperator(world.services.driver, 'Desk.One');
  const { headers } = await tryLogin(' DESK.ONE ', password);
  expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
  expect(headers.get('cache-control')).toBe('no-store');
  const stored = await world.services.find('operators', { name: 'desk.one' });
  expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
  await expect(addOperator(world.services.driver, 'desk one')).rejects.toThrow('a letter');
});

test('wrong passwords read like an unknown name, and bring a delay that passes', async () => {
  const { name, password } = await logInOperator(world);
  for (const tried of [name, 'nobody']) {
    expect((await tryLogin(tried, 'mistyped')).page).toContain('The name or the password is wrong');
  }
  const answers = await Promise.all(Array.from({ length: 10 }, () => tryLogin(name, 'mistyped')));
  expect(answers.find(({ status }) => status === 429).page).toContain('Too many tries');
  await world.sandbox.advance(15 * 60);
  expect((await tryLogin(name, password)).status).toBe(303);
});

test.each([
  ['after 8 hours', () => world.sandbox.advance(8 * HOUR_SECONDS)],
  ['with a new password', ({ name }) => addOperator(world.services.driver, name)],
  ['with the operator', ({ name }) => removeOperator(world.services.driver, name)],
  ['on logging out', ({ open }) => open('/logout', {})],
])('a session ends %s', async (_, end) => {
  const operator = await logInOperator(world);
  expect(await isLoggedIn(operator)).toBe(true);
  await end(operator);
  expect(await isLoggedIn(operator)).toBe(false);
  const left = await world.services.find('operatorSessions', { operatorName: operator.name });
  expect(left).toBeUndefined();
});

test('a form is taken only from a page of the back office', async () => {
  const [operator, member] = [await logInOperator(world), await join(world)];
  const post = (headers) =>
    operator.open(`/acts/lock/${member.id}`, { formId: randomUUID(), reason: 'Lost' }, headers);
  for (const headers of [
    {},
    { origin: 'null' },
    { origin: world.url },
    { 'sec-fetch-site': 'same-site' },
    { 'sec-fetch-site': 'cross-site' },
  ]) {
    expect((await post(headers)).status).toBe(401);
  }
  expect((await world.call('readMe', { as: member })).status).toBe('active');
  expect((await post({ 'sec-fetch-site': 'same-origin' })).status).toBe(303);
});
