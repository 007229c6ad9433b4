import { array, type InferType } from 'yup';

import { amountField, idField, idParams, instantField, pinField, shape, wonField } from '../fields';
import { TRANSFER_RANGE } from '../limits';
import { defineRoutes } from '../route';
import { addresseeSchema, counterpartSchema } from './chat';

/** The owner included. */
export const DRAW_PEOPLE = { min: 2, max: 10 };

export const drawParticipantSchema = shape({
  /** A member's id. A non-member goes by the id of their result card. */
  id: idField().required(),
  /** Null for the owner, as is the thread. */
  counterpart: counterpartSchema.nullable().defined(),
  threadId: idField().nullable().defined(),
});
export type DrawParticipant = InferType<typeof drawParticipantSchema>;

export const drawSchema = shape({
  id: idField().required(),
  ownerId: idField().required(),
  /** The participants in the order given, then the owner. */
  participants: array(drawParticipantSchema).required(),
  participantIds: array(idField().required()).required(),
  /** The participant who pays. */
  winnerId: idField().required(),
  amount: wonField().required(),
  createdAt: instantField().required(),
});
export type Draw = InferType<typeof drawSchema>;

export const drawsRoutes = defineRoutes({
  createDraw: {
    method: 'POST',
    path: '/draws',
    summary: 'Pick who pays, post the result to everyone, and ask the payer',
    access: 'member',
    requestId: 'required',
    body: shape({
      amount: amountField(TRANSFER_RANGE).required(),
      participants: array(addresseeSchema)
        .min(DRAW_PEOPLE.min - 1)
        .max(DRAW_PEOPLE.max - 1)
        .required(),
      pin: pinField().required(),
    }),
    reply: drawSchema,
  },
  readDraw: {
    method: 'GET',
    path: '/draws/:id',
    summary: 'A stored draw. Only the owner sees it',
    access: 'member',
    params: idParams,
    reply: drawSchema,
  },
});
