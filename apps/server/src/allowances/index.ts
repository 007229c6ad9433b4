export { mountAllowances } from './routes';
export { stopAllowances } from './schedule';
