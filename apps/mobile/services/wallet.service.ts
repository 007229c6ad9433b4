import { routes } from '@wallet/contract';

import { call } from '@/lib/api';

export const readWallet = () => call(routes.readWallet);
