import { allowancesRoutes } from './api/allowances';
import { chatRoutes } from './api/chat';
import { couponsRoutes } from './api/coupons';
import { drawsRoutes } from './api/draws';
import { historyRoutes } from './api/history';
import { membershipRoutes } from './api/membership';
import { noticesRoutes } from './api/notices';
import { paymentsRoutes } from './api/payments';
import { platformRoutes } from './api/platform';
import { splitsRoutes } from './api/splits';
import { topupsRoutes } from './api/topups';
import { transfersRoutes } from './api/transfers';
import { walletRoutes } from './api/wallet';

export const routes = {
  ...platformRoutes,
  ...walletRoutes,
  ...membershipRoutes,
  ...chatRoutes,
  ...transfersRoutes,
  ...splitsRoutes,
  ...drawsRoutes,
  ...allowancesRoutes,
  ...topupsRoutes,
  ...historyRoutes,
  ...noticesRoutes,
  ...paymentsRoutes,
  ...couponsRoutes,
};

export type RouteName = keyof typeof routes;
