import { routes, type HistoryLine } from '@wallet/contract';

import { describeCards } from '../chat';
import { toTransaction, type TransactionRow } from '../ledger';
import type { Api } from '../platform/http/api';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';
import { transactionStatusAt } from '../topups';
import { pageOfHistory } from './lines';

export function mountHistory(api: Api, services: Services): void {
  /** Looks up the cards of all these rows at once, and returns the way to show each. */
  async function presenterOf(rows: TransactionRow[], viewerId: string) {
    const messageIds = rows.flatMap(({ messageId }) => messageId ?? []);
    const cards = await describeCards(services, viewerId, messageIds);
    const now = services.clock.now();
    return (row: TransactionRow): HistoryLine => {
      const card = row.messageId ? cards.get(row.messageId) : undefined;
      return {
        ...toTransaction(row),
        status: transactionStatusAt(now, row),
        counterpartName: card?.counterpartName ?? null,
        threadId: card?.threadId ?? null,
      };
    };
  }

  api.handle(routes.listTransactions, async ({ caller: { memberId }, query }) => {
    const { items, next } = await pageOfHistory(services, memberId, query);
    return { items: items.map(await presenterOf(items, memberId)), next };
  });

  api.handle(routes.readTransaction, async ({ caller: { memberId }, params: { id } }) => {
    const row = await services.find('transactions', { id });
    if (row?.memberId !== memberId) refuse('not_found');
    const present = await presenterOf([row], memberId);
    return present(row);
  });
}
