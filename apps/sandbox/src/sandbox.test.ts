import { once } from 'node:events';
import http from 'node:http';

import { MERCHANT_CATEGORIES } from '@wallet/contract';
import {
  balanceOf,
  freshPhone,
  join,
  officeBrowser,
  startTopup,
  topUp,
  useWorld,
} from '@wallet/testkit';
import { afterEach, describe, expect, test, vi } from 'vitest';

const world = useWorld();
afterEach(() => world.sandbox.resetModes());

async function send(method, path, body, headers) {
  const response = await fetch(world.sandboxUrl + path, {
    method,
    headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
    body: JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}

test('has a till in every category', async () => {
  const tills = await world.sandbox.tills();
  expect(tills.map(({ category }) => category).sort()).toEqual(MERCHANT_CATEGORIES.toSorted());
  expect(tills.slice(0, 2)).toMatchObject([
    { category: 'convenience', discountRate: 25 },
    { category: 'cafe', discountRate: 0, pointsEligible: true },
  ]);
});

test.each([
  ['PUT', '/lines', { phone: '02-123-4567', name: '홍길동', birthDate: '1990-01-05' }, 'phone'],
  [
    'PUT',
    '/lines',
    { phone: '010-0000-0001', name: '홍길동', birthDate: '1990-02-30' },
    'birthDate',
  ],
  ['PUT', '/modes', { carrier: 'sideways' }, 'carrier'],
  ['POST', '/clock/advance', { seconds: -1 }, 'seconds'],
  ['POST', '/clock/advance', { seconds: 1e15 }, 'seconds'],
  ['GET', '/texts?phone=none', undefined, 'phone'],
  ['GET', '/texts?cursor=first', undefined, 'cursor'],
])('%s %s refuses %j', async (method, path, body, field) => {
  expect(JSON.parse((await send(method, path, body)).text)).toMatchObject({
    status: 400,
    code: 'invalid_input',
    field,
  });
});

test('reads a number in a query however it is written, its plus unescaped included', async () => {
  const { phone } = await join(world);
  for (const written of [phone, `0${phone.slice(3)}`])
    expect(JSON.parse((await send('GET', `/texts?phone=${written}`)).text).items[0].phone).toBe(
      phone
    );
});

// The wait is bounded in real time, so what it achieves would depend on the machine's load.
test.each([
  ['GET', '/texts', undefined],
  ['PUT', '/modes', { provider: 'decline' }],
])("%s %s first lets the wallet's due jobs run", async (method, path, body) => {
  const drain = vi.spyOn(world.services.jobs, 'drain');
  await world.sandbox.ask(method, path, body);
  expect(drain).toHaveBeenCalledOnce();
});

test.each(['/mail?to', '/charges?reference'])('%s takes a NUL without failing', async (filter) => {
  expect(await world.sandbox.ask('GET', `${filter}=a%00`)).toEqual({ items: [], next: null });
});

test('pages a long list, newest first', async () => {
  const phones = Array.from({ length: 101 }, freshPhone);
  for (const phone of phones) await world.sandbox.addLine({ phone });
  const first = await world.sandbox.ask('GET', '/lines');
  const second = await world.sandbox.ask('GET', `/lines?cursor=${first.next}`);
  expect([...first.items, second.items[0]].map(({ phone }) => phone)).toEqual(phones.reverse());
});

describe("the provider's callback", () => {
  async function joinAndStartTopup() {
    const member = await join(world);
    const { id } = await startTopup(world, member, 10_000);
    return { member, reference: id };
  }

  test('comes by itself', async () => {
    const { member } = await joinAndStartTopup();
    await expect.poll(() => balanceOf(world, member)).toBe(10_000);
  });

  test('comes before the reversal when the clock jumps days at once', async () => {
    const { member } = await joinAndStartTopup();
    await world.sandbox.advance(3 * 86_400);
    expect(await balanceOf(world, member)).toBe(10_000);
  });

  test('can be withheld, delayed and repeated', async () => {
    await world.sandbox.setModes({ provider: 'silent' });
    const { member, reference } = await joinAndStartTopup();
    await world.settle();
    await world.sandbox.sendCallback(reference, { delaySeconds: 3600 });
    await world.sandbox.advance(3000);
    expect(await balanceOf(world, member)).toBe(0);
    await world.sandbox.advance(600);
    expect(await balanceOf(world, member)).toBe(10_000);
    expect(await world.sandbox.sendCallback(reference)).toEqual({ status: 204 });
  });
});

describe('a page on another site', () => {
  test.each(['https://elsewhere.example', 'http://127.0.0.1:1', 'null'])(
    'at %s changes nothing',
    async (origin) => {
      expect(await send('PUT', '/modes', { texts: 'down' }, { origin })).toMatchObject({
        status: 403,
      });
      expect(await send('POST', '/console/set-mode', { texts: 'down' }, { origin })).toMatchObject({
        status: 403,
      });
      expect(await world.sandbox.ask('GET', '/modes')).toMatchObject({ texts: 'up' });
    }
  );

  test('reads nothing under a host name of its own', async () => {
    const request = http.get(`${world.sandboxUrl}/texts`, {
      headers: { host: 'elsewhere.example' },
    });
    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(403);
  });
});

describe('the console', () => {
  const act = async (action, form) => (await send('POST', `/console/${action}`, form)).text;

  test('registers a line as it is typed, and shows its name as text', async () => {
    const form = { name: '<img src=x>', birthDate: '1990년 1월 5일', phone: '010 0000 7777' };
    expect(await act('set-line', form)).toContain('&lt;img src=x&gt;, 1990-01-05, 010-0000-7777');
    const { text: page } = await send('GET', '/');
    expect(page).toContain('&lt;img src=x&gt;');
    expect(page).not.toContain('<img src=x>');
    expect(await act('set-line', { ...form, phone: '010' })).toContain('Korean mobile number');
  });

  test('gives each line that names no number a new one', async () => {
    const form = { name: 'JOHN DOE', birthDate: '19900105', phone: '' };
    const first = await act('set-line', form);
    expect(first).toMatch(/010-0000-\d{4}/);
    expect(await act('set-line', form)).not.toBe(first);
  });

  test('shows a login that opens the back office', async () => {
    const { text: page } = await send('GET', '/');
    const [, name, password] = /Operator (\S+)\s*Password (\S+)/.exec(page.replace(/<.*?>/g, ''));
    expect(await officeBrowser(world).open('/login', { name, password })).toMatchObject({
      status: 303,
    });
  });

  test("has a till that charges a member's code once, and follows a QR until it is paid", async () => {
    const member = await join(world);
    await topUp(world, member, 10_000);
    const withPin = { as: member, body: { pin: member.pin } };
    const [{ merchantId }] = await world.sandbox.tills();
    const sale = {
      merchantId,
      price: '₩4,000',
      code: (await world.call('issuePayToken', withPin)).code,
    };
    expect(await act('charge-code', sale)).toContain('₩3,000 charged, ₩1,000 off');
    expect(await act('charge-code', sale)).toContain('has been used');

    const [id] = /(?<=ssamji-till:)[\w-]+/.exec(await act('show-qr', { ...sale, fullPrice: 'on' }));
    await world.call('payBill', { ...withPin, params: { id } });
    expect((await send('GET', `/console/qr?merchantId=${merchantId}&id=${id}`)).text).toContain(
      '₩4,000 charged'
    );
    expect(await balanceOf(world, member)).toBe(3000);
  });
});
