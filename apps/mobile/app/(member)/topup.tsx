export { TopUpScreen as default } from '@/components/pages/topup/TopUpScreen';
