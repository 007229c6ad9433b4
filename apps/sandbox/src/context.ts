import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Merchant } from '@wallet/contract';
import type { FastifyInstance } from 'fastify';

import type { Callback } from './provider';
import type { SandboxStore } from './store';

export const LOOPBACK = '127.0.0.1';

/** Shorter than a slow party's delay, so that it is still seen to be slow. */
const CATCH_UP_MS = 1000;

export interface Till extends Omit<Merchant, 'id'> {
  merchantId: string;
  key: string;
}

/** What the sandbox is told of the wallet that it surrounds. */
export interface WalletLink {
  url: string;
  officeUrl: string;
  operator: { name: string; password: string };
  listTills(): Promise<Till[]>;
  now(): Date;
  runDueJobs(): Promise<unknown>;
  advanceClock(seconds: number): Promise<unknown>;
  /** Has `deliverCallback` called from then on by the wallet's clock, until it succeeds. */
  scheduleCallback(callback: Callback, dueAt: Date): Promise<void>;
}

/** What every simulated party is built from. */
export interface Context {
  http: FastifyInstance;
  store: SandboxStore;
  /** Delivered texts hold codes, which even the sandbox's tables do not show. */
  sealer: { seal(text: string): Promise<string>; unseal(sealed: string): Promise<string> };
  /** The wallet needs the sandbox's addresses to start, so it is known only later. */
  wallet: Promise<WalletLink>;
  now: () => Promise<Date>;
  closing: AbortSignal;
}

/**
 * The wallet calls most parties just after it has answered. Waiting briefly for that lets whoever
 * had the answer read its text, or change a mode, without overtaking the call.
 */
export async function letWalletCatchUp({ wallet }: Context): Promise<void> {
  const patience = sleep(CATCH_UP_MS, undefined, { ref: false });
  await Promise.race([wallet.then((link) => link.runDueJobs()), patience]);
}

/** The wallet's settings for reaching a party, as an issuer would put them in the environment. */
export type Environment = Record<string, string>;

export const newSecret = (bytes = 24): string => randomBytes(bytes).toString('hex');
