export { LostPhoneScreen as default } from '@/components/pages/membership/LostPhoneScreen';
