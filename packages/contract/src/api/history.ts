import { defineRoutes } from '../route';

export type HistoryFieldReason = never;

export const historyRefusals = {} as const;

export const historyRoutes = defineRoutes({});
