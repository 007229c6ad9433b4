import { routes } from '@wallet/contract';

import { call } from '@/lib/api';

// The acts that take a PIN go through `useMoneyAction` instead.

export const readCard = (id: string) => call(routes.readCard, { params: { id } });

export const remindCard = (id: string) => call(routes.remindCard, { params: { id } });

export const withdrawRequest = (id: string) =>
  call(routes.cancelCard, { params: { id }, body: {} });

export const declineRequest = (id: string) =>
  call(routes.declineCard, { params: { id }, body: {} });
