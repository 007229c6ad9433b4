import { defineRoutes } from '../route';

export type NoticesFieldReason = never;

export const noticesRefusals = {} as const;

export const noticesRoutes = defineRoutes({});
