import { defineRoutes } from '../route';

export type SplitsFieldReason = never;

export const splitsRefusals = {} as const;

export const splitsRoutes = defineRoutes({});
