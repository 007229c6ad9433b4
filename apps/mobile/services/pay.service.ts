import { routes, type QueryOf } from '@wallet/contract';

import { call } from '@/lib/api';

export const listPartners = (query: QueryOf<typeof routes.listPartners>) =>
  call(routes.listPartners, { query });

export const readPayToken = (id: string) => call(routes.readPayToken, { params: { id } });

export const readBill = (id: string) => call(routes.readBill, { params: { id } });

export const readPointsCard = () => call(routes.readPointsCard);

export const linkPointsCard = (number: string) => call(routes.linkPointsCard, { body: { number } });

export const unlinkPointsCard = () => call(routes.unlinkPointsCard);
