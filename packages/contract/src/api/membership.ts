import { defineRoutes } from '../route';

export type MembershipFieldReason = never;

export const membershipRefusals = {} as const;

export const membershipRoutes = defineRoutes({});
