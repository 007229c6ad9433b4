export { PayTabScreen as default } from '@/components/pages/pay/PayTabScreen';
