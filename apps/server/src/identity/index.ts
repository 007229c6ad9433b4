export * from './codes';
export { passwordCounters, sessionPasswordCounters } from './limits';
export {
  announceNumberLoss,
  checkRecycling,
  checkSimChange,
  holderOf,
  reachMember,
  takeLine,
} from './lines';
export * from './own-name-check';
export type * from './tables';
export * from './tries';
