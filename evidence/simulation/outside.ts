import type { Gateways } from '@wallet/server';
import { eventually } from '@wallet/testkit/poll';

const carrier = 'simulated';

/**
 * Outside parties that agree at once. The sandbox's real protocols would be slower than the wallet
 * itself, and the seed must decide when each callback comes.
 */
export function createOutside() {
  const codes = new Map<string, string>();
  const newSims = new Set<string>();
  const cancelledCharges = new Set<string>();

  const gateways: Gateways = {
    carrier: {
      match: async ({ spellings: [spelling = ''] }) => ({ outcome: 'matched', carrier, spelling }),
      simChangedWithin: async (phone) => ({ outcome: newSims.has(phone) ? 'yes' : 'no', carrier }),
      recycledSince: async () => ({ outcome: 'no', carrier }),
    },
    texts: {
      async send({ to, body }) {
        const code = /(?<!\d)\d{6}(?!\d)/.exec(body)?.[0];
        if (code) codes.set(to, code);
        return { outcome: 'accepted', partIds: [] };
      },
      onReceipt() {},
    },
    mail: { send: async () => 'accepted' },
    provider: {
      register: async () => ({ outcome: 'registered', providerRef: 'simulated' }),
      charge: async () => {},
      cancel: async (reference) => void cancelledCharges.add(reference),
      isSigned: () => true,
    },
    points: { checkCard: async () => 'valid', credit: async () => 'credited' },
  };

  const takeCode = (phone: string) =>
    eventually('a code', () => codes.get(phone)).finally(() => codes.delete(phone));

  return { gateways, newSims, cancelledCharges, takeCode };
}
