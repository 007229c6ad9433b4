import { unescape } from 'node:querystring';
import { mock } from 'node:test';

import type { Page, Response } from '@playwright/test';

import type { Product } from './product';

/** The fields, of any request or reply, whose values must be kept nowhere. */
const PERSONAL_FIELD =
  /(name|phone|phoneLabel|birthDate|email|number|text|note|balance|amount|total|price|pin|password|code|ticket|token)$/i;
/** A smaller figure cannot be told from a status or a count. */
const SMALLEST_FIGURE = 1000;
/** Ids, ports, durations and places in the source, whose digits match a figure only by chance. */
const CHANCE_DIGITS =
  /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|\/\/[\w.]+:\d+|"ms":\d+|\.[jt]s:\d+:\d+/g;

type Secret = [field: string, value: string];

function secretsIn(value: unknown, field = ''): Secret[] {
  if (value && typeof value === 'object') {
    return Object.entries(value).flatMap(([name, inner]) => secretsIn(inner, name));
  }
  const isRefusalCode = field === 'code' && /^[a-z_]+$/.test(String(value));
  const canBeTold = typeof value === 'number' ? value >= SMALLEST_FIGURE : Boolean(value);
  return PERSONAL_FIELD.test(field) && canBeTold && !isRefusalCode ? [[field, String(value)]] : [];
}

/** Digits are found however they are grouped, and a mobile number with or without its +82. */
function holds(text: string, secret: string): boolean {
  if (!/^\+?[\d -]+$/.test(secret)) return text.includes(secret);
  const digits = secret.replace(/^\+82|\D/g, '');
  const start = secret.startsWith('+82') ? '' : '(?<![\\da-z])';
  return new RegExp(`${start}${[...digits].join('[ ,-]?')}(?![\\da-z])`).test(text);
}

/** All that the browser keeps for the app, by place. */
export async function keptBy(page: Page): Promise<Record<string, unknown[]>> {
  const { cookies, origins } = await page.context().storageState({ indexedDB: true });
  const inPage = await page.evaluate(async () => {
    const cached = [];
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const request of await cache.keys()) {
        cached.push(name, request.url, await (await cache.match(request))?.text());
      }
    }
    return { 'session storage': Object.entries(sessionStorage), 'cache storage': cached };
  });
  return {
    ...inPage,
    cookies,
    'local storage': origins.flatMap(({ localStorage }) => localStorage),
    IndexedDB: origins.flatMap(({ indexedDB }) => indexedDB ?? []),
  };
}

/**
 * Learns what is personal from all that the test and its browsers exchange with the server, so that
 * no test has to list it, and then looks for it wherever it could have been left.
 */
export function startPrivacySearch(world: Product) {
  const logStart = world.readLog?.().length;
  const spies = [mock.method(world, 'call'), mock.method(world, 'refusal')];
  const pages: Page[] = [];
  const exchanged: unknown[] = [];
  // The web app has no crash reporter, so whatever it has to say about a fault is on the console.
  const traces: Record<string, unknown[]> = { URLs: [], console: [], 'HTTP cache': [] };

  async function readExchange(response: Response) {
    const { 'content-type': type, 'cache-control': caching } = response.headers();
    if (!type?.includes('json')) return;
    // A reply that a page has left behind can no longer be read.
    const body = await response.json().catch(() => undefined);
    if (caching !== 'no-store') traces['HTTP cache'].push(body);
    exchanged.push(body);
  }

  async function usedSecrets() {
    const calls = spies.flatMap((spy) => spy.mock.calls);
    const replies = await Promise.allSettled(calls.map(({ result }) => result));
    return secretsIn([exchanged, replies, calls.map((call) => call.arguments)]);
  }

  async function places() {
    const kept = await Promise.all(pages.map(keptBy));
    const titles = await Promise.all(pages.map((page) => page.title()));
    return [...kept, traces, { titles }, { log: world.readLog?.().slice(logStart) ?? '' }]
      .flatMap((found) => Object.entries(found))
      .map(([place, found]) => [place, typeof found === 'string' ? found : JSON.stringify(found)])
      .map(([place, text]) => [place, unescape(text).replace(CHANCE_DIGITS, ' ')]);
  }

  return {
    watch(page: Page) {
      pages.push(page);
      page.on('console', (message) => traces.console.push(message.text()));
      page.on('framenavigated', (frame) => traces.URLs.push(frame.url()));
      page.on('response', readExchange);
      page.on('request', (request) => {
        traces.URLs.push(request.url());
        exchanged.push(request.postDataJSON());
      });
    },

    /** Each leak, as `pin 281937 in local storage`. */
    async findLeaks(): Promise<string[]> {
      const secrets = await usedSecrets();
      if (secrets.length === 0) throw new Error('The search has nothing to look for');
      const leaks = (await places()).flatMap(([place, text]) =>
        secrets
          .filter(([field]) => field !== 'token' || place !== 'session storage')
          .filter(([, value]) => holds(text, value))
          .map(([field, value]) => `${field} ${value} in ${place}`)
      );
      return [...new Set(leaks)];
    },

    stop: () => spies.forEach((spy) => spy.mock.restore()),
  };
}
