import { after, DAY_MS } from '@wallet/contract';

import type { Api } from '../platform/http/api';
import type { Services } from '../services';
import { mountMerchants } from './merchants';
import { mountPayCodes } from './pay-codes';
import { handlePointsCredits } from './points';
import { mountPointsCards } from './points-cards';
import { mountTillRequests } from './till-requests';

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
