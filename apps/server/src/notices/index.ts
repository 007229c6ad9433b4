export { notify, type NewNotice } from './notify';
export { queueReceipt } from './receipts';
export { mountNotices } from './routes';
