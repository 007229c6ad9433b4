import { defineRoutes } from '../route';

export type PaymentsFieldReason = never;

export const paymentsRefusals = {} as const;

export const paymentsRoutes = defineRoutes({});
