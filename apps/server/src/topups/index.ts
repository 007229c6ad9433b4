export { mountTopups } from './routes';
export { holdTopup, isReversible, reverseTopup } from './topups';
