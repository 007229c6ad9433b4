import { after, DAY_MS } from '@wallet/contract';

import type { Api } from '../platform/http/api';
import type { Services } from '../services';
import { mountMerchants } from './merchants';
import { mountPayCodes } from './pay-codes';
import { handlePointsCredits, mountPointsCards } from './points';
import { mountTillRequests } from './till-requests';

export { addMerchant, changeMerchant, issueTillKey, revokeTillKey } from './merchants';
export type { MerchantRow } from './tables';

/** For this long an old code is told apart from one that never was. */
const EXPIRED_CODES_KEPT_MS = 30 * DAY_MS;

export function mountPayments(api: Api, services: Services): void {
  mountMerchants(api, services);
  mountPayCodes(api, services);
  mountTillRequests(api, services);
  mountPointsCards(api, services);
  handlePointsCredits(services);

  const { sweeper, db } = services;
  for (const table of ['payCodes', 'tillRequests'] as const) {
    sweeper.add((now) =>
      db.deleteFrom(table).where('expiresAt', '<', after(now, -EXPIRED_CODES_KEPT_MS)).execute()
    );
  }
}
