export { mountTopups } from './routes';
export { holdTopup, isReversible, reverseTopup, transactionStatusAt } from './topups';
