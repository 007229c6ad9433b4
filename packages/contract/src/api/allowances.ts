import type { InferType } from 'yup';

import { ALLOWANCE_SCHEDULES } from '../allowance-dates';
import {
  amountField,
  choiceField,
  dateField,
  flagField,
  idField,
  idParams,
  integerField,
  listOf,
  pageQuery,
  pinField,
  shape,
  stringField,
  wonField,
} from '../fields';
import { TRANSFER_RANGE } from '../limits';
import { defineRoutes } from '../route';
import { addresseeSchema } from './chat';

export const allowanceSchema = shape({
  id: idField().required(),
  fromId: idField().required(),
  toId: idField().required(),
  /** Masked, unless the recipient has shown the giver their name. */
  toName: stringField().required(),
  amount: wonField().required(),
  schedule: choiceField(ALLOWANCE_SCHEDULES).required(),
  /** Null on a one-off. */
  dayValue: integerField().nullable().defined(),
  nextRun: dateField().required(),
  /** The last run failed, and `nextRun` is its one retry. */
  retrying: flagField().required(),
  active: flagField().required(),
});
export type Allowance = InferType<typeof allowanceSchema>;

const termFields = {
  amount: amountField(TRANSFER_RANGE).required(),
  schedule: choiceField(ALLOWANCE_SCHEDULES).required(),
  dayValue: integerField()
    .when('schedule', { is: 'weekly', then: (day) => day.min(1).max(7).required() })
    .when('schedule', { is: 'monthly', then: (day) => day.min(1).max(31).required() }),
  date: dateField().when('schedule', { is: 'once', then: (date) => date.required() }),
  pin: pinField().required(),
};

/** `date_passed`: 09:00 in Seoul on that date has gone by. */
export type AllowancesFieldReason = 'date_passed';

export const allowancesRefusals = { allowance_ended: 409 } as const;

export const allowancesRoutes = defineRoutes({
  createAllowance: {
    method: 'POST',
    path: '/allowances',
    summary: 'Schedule money for a member: on a `date`, or by `dayValue` (weekly: 1 is Monday)',
    access: 'member',
    requestId: 'required',
    body: shape({ to: addresseeSchema, ...termFields }),
    reply: allowanceSchema,
  },
  listAllowances: {
    method: 'GET',
    path: '/allowances',
    summary: 'The active allowances that the member gives',
    access: 'member',
    query: pageQuery,
    reply: listOf(allowanceSchema),
  },
  readAllowance: {
    method: 'GET',
    path: '/allowances/:id',
    summary: 'One allowance that the member gives or gave',
    access: 'member',
    params: idParams,
    reply: allowanceSchema,
  },
  editAllowance: {
    method: 'PUT',
    path: '/allowances/:id',
    summary: 'Change the amount or the schedule',
    access: 'member',
    requestId: 'required',
    params: idParams,
    body: shape(termFields),
    reply: allowanceSchema,
  },
  cancelAllowance: {
    method: 'POST',
    path: '/allowances/:id/cancel',
    summary: 'Stop an allowance',
    access: 'member',
    params: idParams,
    reply: allowanceSchema,
  },
});
