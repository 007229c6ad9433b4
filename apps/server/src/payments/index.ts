export { addMerchant, changeMerchant, issueTillKey, revokeTillKey } from './merchants';
export { mountPayments } from './routes';
export type { MerchantRow } from './tables';
