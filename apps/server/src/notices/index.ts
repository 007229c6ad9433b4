export { notify } from './notify';
export { queueReceipt } from './receipts';
export { mountNotices } from './routes';
