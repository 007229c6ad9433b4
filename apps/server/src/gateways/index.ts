export type Gateways = object;
