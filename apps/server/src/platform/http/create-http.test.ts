import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import zlib from 'node:zlib';

import { API_PREFIX } from '@wallet/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { realClock } from '../clock';
import { createLog } from '../log';
import { Api } from './api';
import { createHttp } from './create-http';
import { MAX_BODY_BYTES, MAX_BODY_DEPTH } from './limits';
import { serveWebApp } from './web-app';

const ECHO = `${API_PREFIX}/echo`;
const TILL = `${API_PREFIX}/pos/payments`;

function serve(settings = {}, log = createLog('silent')) {
  const { http } = new Api(createHttp({ log, settings }), realClock);
  for (const url of [ECHO, TILL]) http.post(url, (request) => ({ address: request.ip }));
  onTestFinished(() => http.close());
  const post = ({ headers, ...rest } = {}) =>
    http.inject({
      method: 'POST',
      url: ECHO,
      payload: '{}',
      headers: { 'content-type': 'application/json', ...headers },
      ...rest,
    });
  return { http, post };
}

describe('a body', () => {
  const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

  test.each([
    ['at the size limit', `"${'a'.repeat(MAX_BODY_BYTES - 2)}"`, 200],
    ['past the size limit', `"${'a'.repeat(MAX_BODY_BYTES - 1)}"`, 413],
    ['at the nesting limit', nested(MAX_BODY_DEPTH), 200],
    ['past the nesting limit', nested(MAX_BODY_DEPTH + 1), 413],
    ['nested after a string that ends in a backslash', `["\\\\",${nested(5000)}]`, 413],
    ['with brackets and quotes in its text', JSON.stringify({ text: '"[{'.repeat(300) }), 200],
    ['with many shallow items', JSON.stringify(Array(300).fill({ list: [] })), 200],
  ])('%s', async (_, payload, status) => {
    expect((await serve().post({ payload })).statusCode).toBe(status);
  });
});

describe('the request rate', () => {
  function serveInFrozenTime(rateLimits) {
    const time = vi.spyOn(performance, 'now').mockReturnValue(0);
    const { post } = serve({ rateLimits });
    const statuses = async (...requests) =>
      (await Promise.all(requests.map(post))).map(({ statusCode }) => statusCode);
    return { post, statuses, time };
  }
  const bearing = (authorization, url = ECHO) => ({ url, headers: { authorization } });

  test('is limited for each address, until the next second', async () => {
    const { post, statuses, time } = serveInFrozenTime({ perAddress: 2 });
    expect(await statuses({}, {}, { remoteAddress: '127.0.0.2' })).toEqual([200, 200, 200]);

    const refused = await post();
    expect(refused.json()).toEqual({ status: 429, code: 'rate_limited' });
    expect(refused.headers['retry-after']).toBe('1');

    time.mockReturnValue(1000);
    expect(await statuses({})).toEqual([200]);
  });

  test('is limited for each session however its header is spelt, but not for a till', async () => {
    const { statuses } = serveInFrozenTime({ perSession: 1 });
    const [one, other] = ['a'.repeat(43), 'b'.repeat(43)];
    expect(
      await statuses(
        bearing(`Bearer ${one}`),
        bearing(`bearer  ${one}`),
        bearing(`Bearer ${other}`),
        bearing(`Bearer ${other}`, TILL)
      )
    ).toEqual([200, 429, 200, 200]);
  });
});

test.each([
  ['no proxy is declared', undefined, '127.0.0.1'],
  ['another proxy is declared', ['127.0.0.2'], '127.0.0.1'],
  ['it is the declared proxy', ['127.0.0.0/30'], '127.0.0.9'],
])("a peer's word on the client's address when %s", async (_, trustedProxies, address) => {
  const headers = { 'x-forwarded-for': '127.0.0.66, 127.0.0.9' };
  expect((await serve({ trustedProxies }).post({ headers })).json()).toEqual({ address });
});

test('the log names the route and nothing that the caller sent', async () => {
  const lines = [];
  const { http, post } = serve({}, createLog('info', { write: (line) => lines.push(line) }));
  http.post(`${API_PREFIX}/fail/:id`, ({ body }) => {
    throw new Error(`Could not store ${body}`);
  });

  const reply = await post({
    url: `${API_PREFIX}/fail/01000000001?name=secret`,
    payload: '{"pin":"secret"}',
    headers: { authorization: 'Bearer secret' },
  });

  expect(reply.json()).toEqual({ status: 500, code: 'internal_error' });
  expect(JSON.parse(lines.at(-1))).toMatchObject({ route: `${API_PREFIX}/fail/:id`, status: 500 });
  expect(lines.join()).not.toMatch(/secret|01000000001|127\.0\.0\.1/);
});

test('closing answers the request under way first', async () => {
  const { http } = serve();
  let closed;
  http.get('/slow', async () => {
    closed = http.close();
    await vi.waitUntil(() => !http.server.listening);
    return 'answered';
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });

  expect(await (await fetch(`${url}/slow`)).text()).toBe('answered');
  await closed;
});

describe('the web app', () => {
  const SCRIPT = `/entry-${'0'.repeat(32)}.js`;

  async function serveApp() {
    const root = fs.mkdtempSync(path.join(os.tmpdir(), 'wallet-'));
    onTestFinished(() => fs.rmSync(root, { recursive: true }));
    fs.writeFileSync(path.join(root, 'index.html'), 'the page');
    fs.writeFileSync(path.join(root, SCRIPT), 'the script');
    fs.writeFileSync(path.join(root, `${SCRIPT}.br`), zlib.brotliCompressSync('the script'));
    const { http } = serve();
    await serveWebApp(http, root);
    return (url, headers) => http.inject({ url, headers: { accept: 'text/html', ...headers } });
  }

  test('is served at its own addresses, under a policy that names no other host', async () => {
    const { body, headers } = await (await serveApp())('/chats/1');
    expect(body).toBe('the page');
    expect(headers['cache-control']).toBe('no-cache');
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
    expect(headers['content-security-policy']).not.toMatch(/http|\*|'unsafe-eval'/);
  });

  test('has scripts that are precompressed and cached for good', async () => {
    const { headers } = await (await serveApp())(SCRIPT, { 'accept-encoding': 'gzip, br' });
    expect(headers['content-encoding']).toBe('br');
    expect(headers['cache-control']).toContain('immutable');
  });

  test('leaves the API its own refusals, which no other site may read', async () => {
    const reply = await (await serveApp())(`${API_PREFIX}/nothing`, { origin: 'https://a.test' });
    expect(reply.json().code).toBe('not_found');
    expect(reply.headers['x-content-type-options']).toBe('nosniff');
    expect(reply.headers).not.toHaveProperty('access-control-allow-origin');
  });
});
