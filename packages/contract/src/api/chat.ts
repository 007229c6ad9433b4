import { defineRoutes } from '../route';

export type ChatFieldReason = never;

export const chatRefusals = {} as const;

export const chatRoutes = defineRoutes({});
