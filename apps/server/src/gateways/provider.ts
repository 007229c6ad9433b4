import { Webhook } from 'standardwebhooks';

import type { Log } from '../platform/log';
import type { ProviderGateway } from './gateways';
import { GatewayFault, postToPartner } from './post';
import type { GatewaySettings } from './settings';

export function createProviderGateway(
  settings: GatewaySettings['provider'],
  log: Log
): ProviderGateway {
  const verifiers = settings.callbackSecrets.map((secret) => new Webhook(secret));

  /** Only a callback ends a charge, so even a "no" here leaves the order to be given again. */
  async function order(path: string, content: object): Promise<void> {
    if (!(await postToPartner(settings, path, content))) throw new GatewayFault('order_refused');
  }

  return {
    async register({ kind, number }) {
      try {
        const source = await postToPartner(settings, '/sources', { kind, number });
        if (!source) return { outcome: 'rejected' };
        if (typeof source.id !== 'string' || !source.id) throw new GatewayFault('malformed_reply');
        return { outcome: 'registered', providerRef: source.id };
      } catch (err) {
        log.warn({ err }, 'provider unavailable');
        return { outcome: 'unavailable' };
      }
    },
    charge: ({ reference, providerRef, amount }) =>
      order('/charges', { reference, sourceId: providerRef, amount }),
    cancel: (reference) => order('/cancellations', { reference }),
    isSigned: ({ rawBody, headers }) =>
      verifiers.some((verifier) => {
        try {
          verifier.verify(rawBody, headers as Record<string, string>, { jsonParse: false });
          return true;
        } catch {
          return false;
        }
      }),
  };
}
