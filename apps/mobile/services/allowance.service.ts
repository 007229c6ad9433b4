import { routes } from '@wallet/contract';

import { call } from '@/lib/api';

export const listAllowances = (cursor?: string) =>
  call(routes.listAllowances, { query: { cursor } });

export const readAllowance = (id: string) => call(routes.readAllowance, { params: { id } });

export const cancelAllowance = (id: string) => call(routes.cancelAllowance, { params: { id } });
