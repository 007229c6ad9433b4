import { fileURLToPath } from 'node:url';

import { createRouteClient, createSandboxClient, startWorld, type World } from '@wallet/testkit';

export const WEB_ROOT = fileURLToPath(new URL('../../apps/mobile/dist', import.meta.url));

type Outside =
  'url' | 'officeUrl' | 'sandboxUrl' | 'call' | 'send' | 'refusal' | 'sandbox' | 'settle' | 'close';

/** The product under test. Its insides, such as `services`, are there only if it runs in-process. */
export type Product = Pick<World, Outside> & Partial<World>;

/** The product that is running at WALLET_URL, or else a new stand-in with the built web app. */
export async function reachProduct(): Promise<Product> {
  const {
    WALLET_URL: url,
    WALLET_OFFICE_URL: officeUrl,
    WALLET_SANDBOX_URL: sandboxUrl,
  } = process.env;
  if (!url) return startWorld({ settings: { webRoot: WEB_ROOT } });
  if (!officeUrl || !sandboxUrl) {
    throw new Error('WALLET_URL needs WALLET_OFFICE_URL and WALLET_SANDBOX_URL beside it');
  }

  const sandbox = createSandboxClient(sandboxUrl);
  return {
    ...createRouteClient(url),
    url,
    officeUrl,
    sandboxUrl,
    sandbox,
    settle: () => sandbox.advance(0),
    close: async () => {},
  };
}
