import type { InferType } from 'yup';

import { choiceField, idField, idParams, listOf, shape, stringField } from '../fields';
import { defineRoutes } from '../route';
import { TRANSACTION_TYPES, transactionSchema } from './wallet';

export const historyLineSchema = transactionSchema.shape({
  /** The other person as this member may see them: a name, a masked name or a number. */
  counterpartName: stringField().nullable().defined(),
  /** The thread that holds the card. */
  threadId: idField().nullable().defined(),
});
export type HistoryLine = InferType<typeof historyLineSchema>;

export const historyRoutes = defineRoutes({
  listTransactions: {
    method: 'GET',
    path: '/transactions',
    summary: 'History, by type and by month in Seoul',
    access: 'session',
    query: shape({
      type: choiceField(TRANSACTION_TYPES),
      month: stringField().matches(/^[12]\d{3}-(0[1-9]|1[0-2])$/),
      cursor: idField(),
    }),
    reply: listOf(historyLineSchema),
  },
  readTransaction: {
    method: 'GET',
    path: '/transactions/:id',
    summary: 'One line of History',
    access: 'session',
    params: idParams,
    reply: historyLineSchema,
  },
});
