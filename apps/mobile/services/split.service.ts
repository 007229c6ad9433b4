import { routes } from '@wallet/contract';

import { call } from '@/lib/api';

export const listSplits = (cursor?: string) => call(routes.listSplits, { query: { cursor } });

export const readSplit = (id: string) => call(routes.readSplit, { params: { id } });

export const cancelSplit = (id: string) => call(routes.cancelSplit, { params: { id } });
