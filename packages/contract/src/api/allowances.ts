import { defineRoutes } from '../route';

export type AllowancesFieldReason = never;

export const allowancesRefusals = {} as const;

export const allowancesRoutes = defineRoutes({});
