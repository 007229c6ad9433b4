import { defineRoutes } from '../route';

export type CouponsFieldReason = never;

export const couponsRefusals = {} as const;

export const couponsRoutes = defineRoutes({});
