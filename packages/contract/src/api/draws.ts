import { defineRoutes } from '../route';

export type DrawsFieldReason = never;

export const drawsRefusals = {} as const;

export const drawsRoutes = defineRoutes({});
