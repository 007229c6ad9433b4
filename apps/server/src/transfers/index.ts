export { cancel as cancelCard } from './acts';
export { findCard, keysOfCard, lockCard, openCard } from './cards';
export { handOverCards, hasOpenCards } from './holders';
export { refundOverdueHolds } from './jobs';
export { mountTransfers } from './routes';
export { sendMoney } from './send';
