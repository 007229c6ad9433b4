import {
  routes,
  type Addressee,
  type List,
  type Phone,
  type ReportReason,
  type Thread,
} from '@wallet/contract';

import { call } from '@/lib/api';

export const lookUpRecipient = (phone: Phone) => call(routes.lookUpRecipient, { body: { phone } });

export const listThreads = (cursor?: string) => call(routes.listThreads, { query: { cursor } });

/** Reads past the pages on which nothing matched, so that an empty page means "no more". */
export async function searchThreads(query: string, cursor?: string): Promise<List<Thread>> {
  const page = await call(routes.searchThreads, { body: { query, cursor } });
  return page.items.length === 0 && page.next ? searchThreads(query, page.next) : page;
}

export const readChatBadge = () => call(routes.readChatBadge);

export const readThread = (id: string) => call(routes.readThread, { params: { id } });

export const listMessages = (id: string, cursor?: string) =>
  call(routes.listMessages, { params: { id }, query: { cursor } });

export const listThreadChanges = (id: string, since: number) =>
  call(routes.listThreadChanges, { params: { id }, query: { since: String(since) } });

export const listOpenCards = (id: string, cursor?: string) =>
  call(routes.listOpenCards, { params: { id }, query: { cursor } });

export const sendText = (to: Addressee, text: string, requestId: string) =>
  call(routes.sendText, { body: { to, text }, requestId });

export const markThreadRead = (id: string, seq: number) =>
  call(routes.markThreadRead, { params: { id }, body: { seq } });

export const blockThread = (id: string) => call(routes.blockThread, { params: { id } });

export const unblockThread = (id: string) => call(routes.unblockThread, { params: { id } });

export const reportThread = (id: string, reason: ReportReason) =>
  call(routes.reportThread, { params: { id }, body: { reason } });
