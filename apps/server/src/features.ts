import { mountAllowances } from './allowances';
import { mountChat } from './chat';
import { mountCoupons } from './coupons';
import { mountDraws } from './draws';
import { mountHistory } from './history';
import { mountLedger } from './ledger';
import { mountMembership } from './membership';
import { mountNotices } from './notices';
import { mountOutbox } from './outbox';
import { mountPayments } from './payments';
import { mountSplits } from './splits';
import { mountTopups } from './topups';
import { mountTransfers } from './transfers';
import type { Api } from './platform/http/api';
import { mountPlatform } from './platform/http/platform-routes';
import type { Services } from './services';

/** Each adds its routes, guards, job handlers and sweeps. */
export const FEATURES: ((api: Api, services: Services) => void)[] = [
  mountPlatform,
  mountLedger,
  mountOutbox,
  mountMembership,
  mountChat,
  mountTransfers,
  mountTopups,
  mountHistory,
  mountNotices,
  mountPayments,
  mountCoupons,
  mountSplits,
  mountDraws,
  mountAllowances,
];
