export { withDatabase, type DatabasePlace } from './database';
export { startTogether, type Own } from './parts';
export { startStandIn, type StandIn, type StandInOptions } from './stand-in';
