import { defineRoutes } from '../route';

export type TransfersFieldReason = never;

export const transfersRefusals = {} as const;

export const transfersRoutes = defineRoutes({});
