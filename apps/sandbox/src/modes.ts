import { setTimeout as sleep } from 'node:timers/promises';

import { choiceField, shape } from '@wallet/contract';
import type { InferType } from 'yup';

import { letWalletCatchUp, type Context } from './context';
import { reject } from './http';

/** `slow` is long enough to see a pending state. `hanging` outlasts every time-out of the wallet's. */
const DELAYS_MS: Record<string, number> = { slow: 2000, hanging: 30_000 };

const COMMON = ['up', 'slow', 'down'] as const;
const CARRIER = [...COMMON, 'hanging', 'throttled', 'malformed'] as const;

/** How each party can behave. It starts in the first. */
export const MODE_CHOICES = {
  alpha: CARRIER,
  beta: CARRIER,
  texts: [...COMMON, 'throttled', 'undeliverable'],
  mail: COMMON,
  provider: ['approve', 'decline', 'silent', 'down'],
  points: COMMON,
} as const;

export type Party = keyof typeof MODE_CHOICES;
export type Modes = { [P in Party]: (typeof MODE_CHOICES)[P][number] };

const modeChangeSchema = shape({
  /** Both carriers at once. */
  carrier: choiceField(CARRIER),
  alpha: choiceField(CARRIER),
  beta: choiceField(CARRIER),
  texts: choiceField(MODE_CHOICES.texts),
  mail: choiceField(MODE_CHOICES.mail),
  provider: choiceField(MODE_CHOICES.provider),
  points: choiceField(MODE_CHOICES.points),
});
export type ModeChange = InferType<typeof modeChangeSchema>;

export async function readModes({ store }: Context): Promise<Modes> {
  const set = await store.rows<{ party: Party; mode: string }>('select * from sandbox.modes');
  return Object.fromEntries([
    ...Object.entries(MODE_CHOICES).map(([party, [first]]) => [party, first]),
    ...set.map(({ party, mode }) => [party, mode]),
  ]) as Modes;
}

/** Takes as long as the party's mode says, rejects if it is down, and otherwise gives the mode. */
export async function behave<P extends Party>(context: Context, party: P): Promise<Modes[P]> {
  const mode = (await readModes(context))[party];
  const delayMs = DELAYS_MS[mode];
  if (delayMs) await sleep(delayMs, undefined, { signal: context.closing });
  return mode === 'down' ? reject(503, 'unavailable') : mode;
}

export async function setModes(context: Context, change: unknown): Promise<Modes> {
  const { carrier, ...named } = modeChangeSchema.validateSync(change);
  await letWalletCatchUp(context);
  await context.store.rows(
    `insert into sandbox.modes select * from json_each_text($1::text::json)
     on conflict (party) do update set mode = excluded.mode`,
    JSON.stringify({ ...named, alpha: named.alpha ?? carrier, beta: named.beta ?? carrier })
  );
  return readModes(context);
}

export function mountModes(context: Context): void {
  context.http.get('/modes', () => readModes(context));
  context.http.put('/modes', ({ body }) => setModes(context, body));
}
