import { array, type InferType } from 'yup';

import {
  amountField,
  choiceField,
  flagField,
  idField,
  idParams,
  instantField,
  listOf,
  pageQuery,
  pinField,
  shape,
  stringField,
  wonField,
} from '../fields';
import { TRANSFER_RANGE } from '../limits';
import { won } from '../money';
import { defineRoutes } from '../route';
import type { SharesReason } from '../shares';
import { addresseeFields, counterpartSchema, MONEY_STATUSES, namesOneAddressee } from './chat';
import { noteField } from './transfers';

/** The owner included. */
export const SPLIT_PEOPLE = { min: 2, max: 20 };
export const SPLIT_TOTAL_RANGE = {
  min: TRANSFER_RANGE.min,
  max: won(TRANSFER_RANGE.max * SPLIT_PEOPLE.max),
};

export const splitShareSchema = shape({
  /** Null for a non-member. */
  userId: idField().nullable().defined(),
  amount: wonField().required(),
  paid: flagField().required(),
  moneyStatus: choiceField(MONEY_STATUSES).required(),
  /** Null on the owner's own share, as are the two below. */
  counterpart: counterpartSchema.nullable().defined(),
  threadId: idField().nullable().defined(),
  messageId: idField().nullable().defined(),
});
export type SplitShare = InferType<typeof splitShareSchema>;

export const splitGroupSchema = shape({
  id: idField().required(),
  ownerId: idField().required(),
  total: wonField().required(),
  note: stringField().nullable().defined(),
  /** The participants in the order given, then the owner. */
  shares: array(splitShareSchema).required(),
  /** `cancelled` once no share is pending and some went unpaid. */
  status: choiceField(['open', 'settled', 'cancelled']).required(),
  createdAt: instantField().required(),
});
export type SplitGroup = InferType<typeof splitGroupSchema>;

export type SplitsFieldReason = SharesReason;

export const splitsRoutes = defineRoutes({
  createSplit: {
    method: 'POST',
    path: '/splits',
    summary: 'Ask each participant for a share: even, unless amounts are given',
    access: 'member',
    requestId: 'required',
    body: shape({
      total: amountField(SPLIT_TOTAL_RANGE).required(),
      participants: array(
        shape({ ...addresseeFields, amount: amountField(TRANSFER_RANGE) }).test(namesOneAddressee)
      )
        .min(SPLIT_PEOPLE.min - 1)
        .max(SPLIT_PEOPLE.max - 1)
        .required(),
      ownerAmount: amountField({ min: won(0), max: SPLIT_TOTAL_RANGE.max }),
      note: noteField(),
      pin: pinField().required(),
    }),
    reply: splitGroupSchema,
  },
  listSplits: {
    method: 'GET',
    path: '/splits',
    summary: 'The splits that the member started',
    access: 'member',
    query: pageQuery,
    reply: listOf(splitGroupSchema),
  },
  readSplit: {
    method: 'GET',
    path: '/splits/:id',
    summary: 'Who has paid. Only the owner sees it',
    access: 'member',
    params: idParams,
    reply: splitGroupSchema,
  },
  cancelSplit: {
    method: 'POST',
    path: '/splits/:id/cancel',
    summary: 'Withdraw the requests that are still unpaid',
    access: 'member',
    params: idParams,
    reply: splitGroupSchema,
  },
});
