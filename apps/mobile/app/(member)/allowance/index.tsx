export { AllowancesScreen as default } from '@/components/pages/allowance/AllowancesScreen';
