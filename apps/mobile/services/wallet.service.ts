import { routes, type BodyOf, type QueryOf } from '@wallet/contract';

import { call } from '@/lib/api';

export const readWallet = () => call(routes.readWallet);

export const listWaitingMoney = () => call(routes.listWaitingMoney);

export const listTransactions = (query?: QueryOf<typeof routes.listTransactions>) =>
  call(routes.listTransactions, { query });

export const readTransaction = (id: string) => call(routes.readTransaction, { params: { id } });

export const listFundingSources = () => call(routes.listFundingSources);

export const linkFundingSource = (body: BodyOf<typeof routes.linkFundingSource>) =>
  call(routes.linkFundingSource, { body });

export const unlinkFundingSource = (id: string) =>
  call(routes.unlinkFundingSource, { params: { id } });

export const listNotices = (cursor?: string) => call(routes.listNotices, { query: { cursor } });

export const markNoticesRead = (throughId: string) =>
  call(routes.markNoticesRead, { body: { throughId } });
