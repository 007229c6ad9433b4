import { defineRoutes } from '../route';

export type TopupsFieldReason = never;

export const topupsRefusals = {} as const;

export const topupsRoutes = defineRoutes({});
