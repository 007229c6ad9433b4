import { setMaxListeners } from 'node:events';

import type { FastifyInstance } from 'fastify';

import { mountCarrier } from './carrier/camara';
import { CARRIERS, mountLines } from './carrier/lines';
import { mountClock } from './clock';
import { mountConsole } from './console/routes';
import type { Context, Environment, WalletLink } from './context';
import { createHttp } from './http';
import { startMailServer } from './mail';
import { mountModes } from './modes';
import { mountPoints } from './points';
import { Provider, type Callback } from './provider';
import { startTextCentre } from './texts/centre';
import { mountTextInbox } from './texts/inbox';
import { Receipts } from './texts/receipts';

export interface SandboxOptions extends Pick<Context, 'store' | 'sealer'> {
  /** Opens the sandbox's HTTP port, and resolves with its URL. */
  listen: (http: FastifyInstance) => Promise<string>;
  onError: (error: unknown) => void;
}

export interface Sandbox {
  url: string;
  environment: Environment;
  /** Whatever needs the wallet or its clock waits for this. */
  surround(wallet: WalletLink): void;
  /** Rejects unless the wallet accepts it. */
  deliverCallback(callback: Callback): Promise<void>;
  close(): Promise<void>;
}

/** The outside world on loopback: two carriers, texts, mail, a top-up provider, points and tills. */
export async function createSandbox({
  listen,
  onError,
  ...kept
}: SandboxOptions): Promise<Sandbox> {
  let surround: Sandbox['surround'] = () => {};
  const wallet = new Promise<WalletLink>((resolve) => (surround = resolve));
  const closer = new AbortController();
  const closing = closer.signal;
  setMaxListeners(0, closing);
  const http = createHttp((error) => closing.aborted || onError(error));
  const context = { ...kept, http, wallet, closing, now: async () => (await wallet).now() };

  async function close() {
    closer.abort();
    await http.close();
  }

  try {
    return { ...(await startParties(context, listen)), surround, close };
  } catch (error) {
    await close();
    throw error;
  }
}

async function startParties(context: Context, listen: SandboxOptions['listen']) {
  const receipts = new Receipts();
  mountModes(context);
  mountClock(context, receipts);
  mountTextInbox(context);
  context.http.get('/tills', async () => ({
    items: await (await context.wallet).listTills(),
    next: null,
  }));
  await mountLines(context);

  const provider = new Provider(context);
  const carriers = CARRIERS.map((name) => mountCarrier(context, name));
  const points = mountPoints(context);
  const texts = await startTextCentre(context, receipts);
  const mail = await startMailServer(context);
  mountConsole(context, provider);
  const url = await listen(context.http);

  const environment = {
    CARRIERS: CARRIERS.join(),
    ...texts,
    ...mail,
    ...provider.environment(url),
  };
  for (const settingsAt of [...carriers, points]) Object.assign(environment, settingsAt(url));
  return {
    url,
    environment,
    async deliverCallback(callback: Callback) {
      const status = await provider.callBack(callback);
      if (status >= 300) throw new Error(`The wallet answered a callback with ${status}`);
    },
  };
}
