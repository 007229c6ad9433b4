export type * from './gateways';
export { openGateways, type OpenGateways } from './open';
export { readGatewaySettings, type GatewaySettings } from './settings';
