export { TransactionScreen as default } from '@/components/pages/history/TransactionScreen';
