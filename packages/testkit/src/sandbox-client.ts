import { randomInt } from 'node:crypto';

import type { List, Phone } from '@wallet/contract';
import type {
  Callback,
  Charge,
  Credit,
  Line,
  LineChange,
  ModeChange,
  ReceivedMail,
  ReceivedText,
  Till,
} from '@wallet/sandbox';

import { eventually } from './poll';

// Processes that share a sandbox start far apart, and each counts up from there.
let lastSubscriber = randomInt(10_000_000, 90_000_000);

/** A number that nobody has yet. */
export const freshPhone = (): Phone => `+8210${++lastSubscriber}` as Phone;

/** Plays the outside world through the sandbox's routes. Lists come whole, newest first. */
export function createSandboxClient(url: string) {
  async function ask<Answer>(method: string, path: string, body?: object): Promise<Answer> {
    const response = await fetch(url + path, {
      method,
      headers: body && { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} was refused: ${await response.text()}`);
    return (await response.json()) as Answer;
  }

  async function list<Item>(path: string, query: Record<string, string> = {}): Promise<Item[]> {
    const { items, next } = await ask<List<Item>>(
      'GET',
      `${path}?${new URLSearchParams(query).toString()}`
    );
    return next ? [...items, ...(await list<Item>(path, { ...query, cursor: next }))] : items;
  }

  const timeOf = ({ now }: { now: string }) => new Date(now);
  const advance = async (seconds: number) =>
    timeOf(await ask('POST', '/clock/advance', { seconds }));
  const texts = async (phone: string) =>
    (await list<ReceivedText>('/texts', { phone })).map(({ text }) => text);

  return {
    url,
    ask,
    /** Registers a line, under a fresh number unless one is given. */
    async addLine(change: Partial<Omit<LineChange, 'phone'>> & { phone?: string } = {}) {
      const { phone, name, birthDate } = await ask<Line>('PUT', '/lines', {
        ...change,
        phone: change.phone ?? freshPhone(),
        name: change.name ?? '홍길동',
        birthDate: change.birthDate ?? '1990-01-05',
      });
      return { phone, name, birthDate };
    },
    changeSim: (phone: string) => ask<Line>('POST', '/lines/sim-change', { phone }),
    texts,
    /** The newest code sent to a number, once every text that is due has gone out. */
    latestCode: (phone: string) =>
      eventually('a code', async () => {
        await advance(0);
        return /(?<!\d)\d{6}(?!\d)/.exec((await texts(phone)).join('\n'))?.[0];
      }),
    mail: (to = '') => list<ReceivedMail>('/mail', { to }),
    setModes: (modes: ModeChange) => ask<ModeChange>('PUT', '/modes', modes),
    /** Puts every party back as it began. */
    resetModes: () =>
      ask<ModeChange>('PUT', '/modes', {
        carrier: 'up',
        texts: 'up',
        mail: 'up',
        points: 'up',
        provider: 'approve',
      }),
    now: async () => timeOf(await ask('GET', '/clock')),
    advance,
    tills: () => list<Till>('/tills'),
    charges: (reference = '') => list<Charge>('/charges', { reference }),
    /** Sends one more callback. `status` is the wallet's answer, or null for a delayed one. */
    sendCallback: (
      reference: string,
      change: Partial<Omit<Callback, 'reference'>> & { delaySeconds?: number } = {}
    ) => ask<{ status: number | null }>('POST', '/charges/callback', { reference, ...change }),
    credits: (reference = '') => list<Credit>('/credits', { reference }),
  };
}

export type SandboxClient = ReturnType<typeof createSandboxClient>;
