export type * from './gateways';
