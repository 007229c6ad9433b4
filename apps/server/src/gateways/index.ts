export type * from './gateways';
export { openGateways, type OpenGateways } from './open';
export { isLoopback, readGatewaySettings, type GatewaySettings } from './settings';
