export { adoptThreads } from './adopt';
export {
  postMessage,
  reviseMessage,
  selectOpenCards,
  selectPendingCards,
  withdrawInvitation,
  type NewMessage,
} from './messages';
export { refuseUntilTomorrow } from './new-numbers';
export {
  pairOfMembers,
  pairOfThread,
  peerKeys,
  peerOf,
  requireDeliverable,
  type Pair,
} from './pairs';
export { actToward, actTowardParticipants } from './reach';
export { mountChat } from './routes';
export type { MessageRow, SideRow } from './tables';
export {
  counterpartIn,
  describeCards,
  isPartyTo,
  nameSeenBy,
  readCard,
  showCard,
  toMessage,
  transactionIdOf,
  viewerOf,
  type Viewer,
} from './views';
