import type { InferType } from 'yup';

import {
  amountField,
  choiceField,
  idField,
  idParams,
  instantField,
  listOf,
  pinField,
  proseField,
  shape,
  stringField,
  wonField,
} from '../fields';
import { TOPUP_RANGE } from '../limits';
import { defineRoutes } from '../route';
import { printedNumberField, type NumberReason } from '../typed-number';
import { transactionSchema } from './wallet';

export const FUNDING_KINDS = ['bank', 'card'] as const;
export type FundingKind = (typeof FUNDING_KINDS)[number];

export const MAX_FUNDING_SOURCES = 10;
export const MAX_SOURCE_LABEL_CHARACTERS = 40;
/** From the shortest account to the longest card. The provider knows which of them exist. */
const SOURCE_NUMBER_DIGITS = { min: 10, max: 19 };

export const fundingSourceSchema = shape({
  id: idField().required(),
  userId: idField().required(),
  kind: choiceField(FUNDING_KINDS).required(),
  label: stringField().required(),
  last4: stringField().required(),
  providerRef: stringField().required(),
  addedAt: instantField().required(),
});
export type FundingSource = InferType<typeof fundingSourceSchema>;

export type TopupsFieldReason = NumberReason;

export const topupsRefusals = {
  too_many_sources: 409,
  provider_unavailable: 503,
} as const;

export const topupsRoutes = defineRoutes({
  listFundingSources: {
    method: 'GET',
    path: '/funding-sources',
    summary: 'The linked bank accounts and cards, all on one page',
    access: 'member',
    reply: listOf(fundingSourceSchema),
  },
  linkFundingSource: {
    method: 'POST',
    path: '/funding-sources',
    summary: 'Links a bank account or card. Only its last four digits are kept',
    access: 'member',
    body: shape({
      kind: choiceField(FUNDING_KINDS).required(),
      label: proseField(MAX_SOURCE_LABEL_CHARACTERS).required(),
      number: printedNumberField(SOURCE_NUMBER_DIGITS),
    }),
    reply: fundingSourceSchema,
  },
  unlinkFundingSource: {
    method: 'DELETE',
    path: '/funding-sources/:id',
    summary: 'Unlinks a bank account or card. A pending top-up from it still settles',
    access: 'member',
    params: idParams,
  },
  topUp: {
    method: 'POST',
    path: '/topups',
    summary: 'Starts a top-up, pending until the provider calls back or 24 hours pass',
    access: 'member',
    requestId: 'required',
    body: shape({
      amount: amountField(TOPUP_RANGE).required(),
      sourceId: idField().required(),
      pin: pinField().required(),
    }),
    reply: transactionSchema,
  },
  reportCharge: {
    method: 'POST',
    path: '/provider/callbacks',
    summary: "The provider's signed word on how a charge ended. The first final state wins",
    access: 'provider',
    body: shape({
      reference: idField().required(),
      amount: wonField().required(),
      result: choiceField(['approved', 'declined']).required(),
    }),
  },
});
