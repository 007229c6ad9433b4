import type { InferType } from 'yup';

import {
  amountField,
  flagField,
  idField,
  idParams,
  listOf,
  pageQuery,
  pinField,
  proseField,
  shape,
} from '../fields';
import { TRANSFER_RANGE } from '../limits';
import { defineRoutes } from '../route';
import { HOUR_MS, MINUTE_MS } from '../time';
import { addresseeSchema, counterpartSchema, messageFields, messageSchema } from './chat';

export const MAX_NOTE_CHARACTERS = 100;
export const CARD_LIFETIME_MS = 168 * HOUR_MS;
export const REPEAT_GUARD_MS = 2 * MINUTE_MS;
export const MAX_OPEN_REQUESTS = 3;
/** From one sender to one non-member. */
export const MAX_INVITATIONS_A_DAY = 3;

export const noteField = () => proseField(MAX_NOTE_CHARACTERS);

/** A card away from its thread, with all that its receipt shows. */
export const cardDetailSchema = shape({
  ...messageFields,
  counterpart: counterpartSchema,
  /** The viewer's own line in History, once the card has moved their money. */
  transactionId: idField().nullable().defined(),
});
export type CardDetail = InferType<typeof cardDetailSchema>;

const newCardFields = {
  to: addresseeSchema,
  amount: amountField(TRANSFER_RANGE).required(),
  note: noteField(),
  pin: pinField().required(),
};

const cardAct = {
  method: 'POST',
  access: 'member',
  requestId: 'optional',
  params: idParams,
  reply: messageSchema,
} as const;

export type TransfersFieldReason = 'duplicate_person';

export const transfersRefusals = {
  /** With `sentAt`. Send again under a new request id, with `confirmRepeat`. */
  possible_repeat: 409,
  /** With the present `moneyStatus`, and the whole `card`. */
  card_closed: 409,
  /** The act is not one that this side of this card has. */
  wrong_act: 409,
  /** The other side cannot give or take the money just now. The card stays open. */
  card_unavailable: 409,
  /** With `max`. */
  too_many_open_requests: 409,
  already_reminded: 409,
} as const;

export const transfersRoutes = defineRoutes({
  sendMoney: {
    method: 'POST',
    path: '/transfers',
    summary: 'Send money. It is credited at once, or else held for the recipient to claim',
    access: 'member',
    requestId: 'required',
    body: shape({ ...newCardFields, confirmRepeat: flagField() }),
    reply: messageSchema,
  },
  requestMoney: {
    method: 'POST',
    path: '/requests',
    summary: 'Ask for money',
    access: 'member',
    requestId: 'required',
    body: shape(newCardFields),
    reply: messageSchema,
  },
  listWaitingMoney: {
    method: 'GET',
    path: '/transfers/waiting',
    summary: 'Held money that waits for the member to claim it',
    access: 'member',
    query: pageQuery,
    reply: listOf(cardDetailSchema),
  },
  readCard: {
    method: 'GET',
    path: '/messages/:id',
    summary: 'One card, with what its receipt shows',
    access: 'member',
    params: idParams,
    reply: cardDetailSchema,
  },
  claimCard: {
    ...cardAct,
    path: '/messages/:id/claim',
    summary: 'Take held money',
    body: shape({ pin: pinField().required() }),
  },
  payCard: {
    ...cardAct,
    path: '/messages/:id/pay',
    summary: 'Pay a request',
    body: shape({ pin: pinField().required() }),
  },
  cancelCard: {
    ...cardAct,
    path: '/messages/:id/cancel',
    summary: 'Withdraw a request, or with the PIN take held money back',
    body: shape({ pin: pinField() }),
  },
  declineCard: {
    ...cardAct,
    path: '/messages/:id/decline',
    summary: 'Turn down a request, or with the PIN return held money',
    body: shape({ pin: pinField() }),
  },
  remindCard: {
    ...cardAct,
    path: '/messages/:id/remind',
    summary: 'Remind the recipient of a pending card, once a day',
  },
});
