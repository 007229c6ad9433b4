export { AllowanceScreen as default } from '@/components/pages/allowance/AllowanceScreen';
